import { isNotNull } from 'drizzle-orm';
import { index, integer, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { PartnerRecordType, RecordType } from '../../domain/model/records';

/**
 * The user's records, one JSON document each. The app queries them in memory, so only the fields
 * that sync decides by are columns.
 */
export const records = sqliteTable(
  'records',
  {
    type: text('type').$type<RecordType>().notNull(),
    id: text('id').notNull(),
    /** Null for a tombstone, and for a retraction of a place that this device never held. */
    data: text('data'),
    /** Epoch milliseconds on the server's clock. */
    updatedAt: integer('updated_at').notNull(),
    visibilityVersion: integer('visibility_version').notNull(),
    isPrivate: integer('is_private', { mode: 'boolean' }).notNull(),
    /** True while a place's notes were last edited on this device. */
    hasLocalNotes: integer('has_local_notes', { mode: 'boolean' }).notNull(),
    /** The places whose privacy the record inherits. A tombstone keeps them. */
    parentPlaceId: text('parent_place_id'),
    secondParentPlaceId: text('second_parent_place_id'),
  },
  (table) => [
    primaryKey({ columns: [table.type, table.id] }),
    index('records_parent_place').on(table.parentPlaceId).where(isNotNull(table.parentPlaceId)),
    index('records_second_parent_place')
      .on(table.secondParentPlaceId)
      .where(isNotNull(table.secondParentPlaceId)),
  ],
);

/** The partner's shared records. Deleted and retracted ones leave no row. */
export const partnerRecords = sqliteTable(
  'partner_records',
  {
    type: text('type').$type<PartnerRecordType>().notNull(),
    id: text('id').notNull(),
    data: text('data').notNull(),
  },
  (table) => [primaryKey({ columns: [table.type, table.id] })],
);

/** Notes written on this device that an edit from another device replaced. */
export const previousNotes = sqliteTable('previous_notes', {
  id: integer('id').primaryKey({ autoIncrement: true }),
  placeId: text('place_id').notNull(),
  notes: text('notes').notNull(),
  /** ISO 8601 instant. */
  replacedAt: text('replaced_at').notNull(),
});
