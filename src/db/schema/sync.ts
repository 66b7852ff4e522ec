import { integer, sqliteTable, text, unique } from 'drizzle-orm/sqlite-core';

import type { Account, Partnership } from '../../domain/model/account';
import type { RecordType } from '../../domain/model/records';

/** One row for each record whose current version the server has not acknowledged. */
export const outbox = sqliteTable(
  'outbox',
  {
    /** Changes with each write, so that an acknowledgement never removes a later edit. */
    sequence: integer('sequence').primaryKey({ autoIncrement: true }),
    type: text('type').$type<RecordType>().notNull(),
    id: text('id').notNull(),
    /** Why the server refused this version. The row is not pushed again until the next edit. */
    rejectionMessage: text('rejection_message'),
  },
  (table) => [unique().on(table.type, table.id)],
);

/** A single row. */
export const syncState = sqliteTable('sync_state', {
  id: integer('id').primaryKey(),
  /** The account that this device's records sync with. It stays set after signing out. */
  account: text('account', { mode: 'json' }).$type<Account>(),
  cursor: text('cursor'),
  /** The partnership that `partner_records` belongs to. */
  partnershipId: text('partnership_id'),
  partnership: text('partnership', { mode: 'json' }).$type<Partnership>(),
  /** Server clock minus device clock. */
  clockOffsetMs: integer('clock_offset_ms').notNull().default(0),
});
