import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

/** Links and file rows that wait for a location, one JSON document each. Never synced. */
export const importQueue = sqliteTable('import_queue', {
  sequence: integer('sequence').primaryKey(),
  id: text('id').notNull().unique(),
  data: text('data').notNull(),
});

/** The rows of a file import in progress. Nothing reads them until their batch is activated. */
export const stagedImports = sqliteTable('staged_imports', {
  sequence: integer('sequence').primaryKey(),
  importBatchId: text('import_batch_id').notNull(),
  target: text('target', { enum: ['place', 'queuedImport'] }).notNull(),
  id: text('id').notNull(),
  data: text('data').notNull(),
});
