import { and, count, eq, gt, isNull, not, notExists, or, sql, type SQL } from 'drizzle-orm';
import { alias } from 'drizzle-orm/sqlite-core';

import type { RecordType } from '../domain/model/records';
import type { AppDatabase } from './database';
import { parseRecordRow, type DeviceRecord } from './recordRepository';
import { records } from './schema/records';
import { outbox } from './schema/sync';

export interface PendingRecord {
  sequence: number;
  stored: DeviceRecord;
}

export interface OutboxCounts {
  pendingCount: number;
  rejectedCount: number;
}

const parentPlaces = alias(records, 'parent_places');
const isRecordOfOutboxRow = and(eq(records.type, outbox.type), eq(records.id, outbox.id));

export function createOutboxRepository(database: AppDatabase) {
  const hasNoPrivateParent = notExists(
    database
      .select({ id: parentPlaces.id })
      .from(parentPlaces)
      .where(
        and(
          eq(parentPlaces.type, 'place'),
          sql`${parentPlaces.id} in (${records.parentPlaceId}, ${records.secondParentPlaceId})`,
          eq(parentPlaces.isPrivate, true),
        ),
      ),
  );
  /**
   * The one privacy filter of the outbox. It holds back a private place's dependent records, and the
   * place itself unless it has been public, in which case it is pushed as a retraction.
   */
  const isPushable = and(
    hasNoPrivateParent,
    or(not(records.isPrivate), gt(records.visibilityVersion, 0)),
  );

  const isRowOfRecord = and(
    eq(outbox.type, sql.placeholder('type')),
    eq(outbox.id, sql.placeholder('id')),
  );
  const selectRow = database
    .select({ sequence: outbox.sequence })
    .from(outbox)
    .where(isRowOfRecord)
    .prepare();
  const deleteRow = database.delete(outbox).where(isRowOfRecord).prepare();
  const insertRow = database
    .insert(outbox)
    .values({ type: sql.placeholder('type'), id: sql.placeholder('id') })
    .prepare();

  const selectPending = database
    .select({ sequence: outbox.sequence, row: records })
    .from(outbox)
    .innerJoin(records, isRecordOfOutboxRow)
    .where(
      and(
        gt(outbox.sequence, sql.placeholder('afterSequence')),
        isPushable,
        isNull(outbox.rejectionMessage),
      ),
    )
    .orderBy(outbox.sequence)
    .limit(sql.placeholder('limit'))
    .prepare();
  const selectCounts = database
    .select({ rowCount: count(), rejectedCount: count(outbox.rejectionMessage) })
    .from(outbox)
    // SQLite keeps the order of a cross join. It would otherwise scan every record.
    .crossJoin(records)
    .where(and(isRecordOfOutboxRow, isPushable))
    .prepare();
  const deleteSequences = database
    .delete(outbox)
    .where(sql`${outbox.sequence} in (select value from json_each(${sql.placeholder('json')}))`)
    .prepare();

  function enqueueWhere(condition: SQL | undefined): void {
    const keys = database
      .select({ type: records.type, id: records.id })
      .from(records)
      .where(condition);
    database.run(sql`insert or replace into ${outbox} (type, id) ${keys.getSQL()}`);
  }

  return {
    enqueue(type: RecordType, id: string): void {
      deleteRow.run({ type, id });
      insertRow.run({ type, id });
    },

    /** Enqueues the ranking entry, visits and comparisons of a place. */
    enqueueDependents(placeId: string): void {
      enqueueWhere(
        or(eq(records.parentPlaceId, placeId), eq(records.secondParentPlaceId, placeId)),
      );
    },

    /** Enqueues the new places whose `id` is selected by `source`. */
    enqueuePlaces(source: SQL): void {
      database.run(sql`insert into ${outbox} (type, id) select 'place', id from (${source})`);
    },

    /** Replaces the outbox with one row for each stored record. */
    enqueueAll(): void {
      database.delete(outbox).run();
      enqueueWhere(undefined);
    },

    dequeue(type: RecordType, id: string): void {
      deleteRow.run({ type, id });
    },

    isEnqueued(type: RecordType, id: string): boolean {
      return selectRow.get({ type, id }) !== undefined;
    },

    /** Lists the oldest pushable records. */
    listPending(afterSequence: number, limit: number): PendingRecord[] {
      return selectPending
        .all({ afterSequence, limit })
        .map(({ sequence, row }) => ({ sequence, stored: parseRecordRow(row) }));
    },

    acknowledge(sequences: number[]): void {
      deleteSequences.run({ json: JSON.stringify(sequences) });
    },

    reject(sequence: number, rejectionMessage: string): void {
      database.update(outbox).set({ rejectionMessage }).where(eq(outbox.sequence, sequence)).run();
    },

    countRecords(): OutboxCounts {
      const { rowCount = 0, rejectedCount = 0 } = selectCounts.get() ?? {};
      return { pendingCount: rowCount - rejectedCount, rejectedCount };
    },
  };
}
