import { sql, type SQL } from 'drizzle-orm';

import type { QueuedImport } from '../domain/import/queuedImport';
import type { AppDatabase } from './database';
import { selectJsonArray } from './recordJson';
import { importQueue } from './schema/imports';

/** Selects `id` and `data` for each document, so that one statement writes any number of them. */
export function selectDocuments(documents: readonly { id: string }[]): SQL {
  return sql`select json_extract(value, '$.id') as id, value as data from json_each(${JSON.stringify(documents)})`;
}

export function createImportQueueRepository(database: AppDatabase) {
  /** `source` selects `id` and `data`. SQLite needs the `where` to parse an upsert of a select. */
  function saveFromQuery(source: SQL): void {
    database.run(
      sql`insert into ${importQueue} (id, data) select id, data from (${source}) where true on conflict (id) do update set data = excluded.data`,
    );
  }

  return {
    saveFromQuery,

    /** Loads the items by id, oldest first. */
    loadItems(): ReadonlyMap<string, QueuedImport> {
      const row = database
        .select({ json: selectJsonArray(importQueue.data) })
        .from(importQueue)
        .get();
      const items = JSON.parse(row?.json ?? '[]') as QueuedImport[];
      return new Map(items.map((item) => [item.id, item]));
    },

    saveItems(items: readonly QueuedImport[]): void {
      saveFromQuery(selectDocuments(items));
    },

    deleteItems(ids: readonly string[]): void {
      database
        .delete(importQueue)
        .where(sql`${importQueue.id} in (select value from json_each(${JSON.stringify(ids)}))`)
        .run();
    },
  };
}
