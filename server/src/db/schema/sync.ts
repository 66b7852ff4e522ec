import {
  bigint,
  boolean,
  integer,
  pgTable,
  primaryKey,
  text,
  timestamp,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { users } from './accounts.js';

export const records = pgTable(
  'records',
  {
    ownerId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    type: text({
      enum: ['place', 'rankingEntry', 'visit', 'comparison', 'datePlan', 'trip'],
    }).notNull(),
    id: uuid().notNull(),
    /** Unique per owner, and reassigned on every write. */
    revision: bigint({ mode: 'number' }).notNull(),
    updatedAt: timestamp({ withTimezone: true, precision: 3 }).notNull(),
    /** Always 0 unless `type` is 'place'. */
    visibilityVersion: integer().notNull(),
    retracted: boolean().notNull(),
    /** JSON as text, because jsonb refuses U+0000. Null for a tombstone or retraction. */
    data: text(),
    /** The places whose retraction erases or scrubs this record. */
    placeIds: uuid().array().notNull().default([]),
  },
  (table) => [
    primaryKey({ columns: [table.ownerId, table.id, table.type] }),
    uniqueIndex('records_owner_revision_index').on(table.ownerId, table.revision),
  ],
);

/** Holds one row. Cursors that name another epoch are refused. */
export const syncState = pgTable('sync_state', {
  epoch: uuid().primaryKey().defaultRandom(),
});
