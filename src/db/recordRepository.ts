import { and, eq, isNotNull, isNull, not, sql, type SQL } from 'drizzle-orm';

import type {
  RecordByType,
  RecordChange,
  RecordMaps,
  RecordType,
  StoredRecord,
} from '../domain/model/records';
import type { AppDatabase } from './database';
import { parseRecordMap, selectJsonArray } from './recordJson';
import { records } from './schema/records';

export type RecordRow = typeof records.$inferSelect;

/** A stored record with the state that only this device keeps. */
export type DeviceRecord = StoredRecord & { hasLocalNotes: boolean };

export function parseRecordRow({
  type,
  id,
  data,
  updatedAt,
  visibilityVersion,
  isPrivate,
  hasLocalNotes,
}: RecordRow): DeviceRecord {
  const record = data === null ? null : (JSON.parse(data) as RecordByType[RecordType]);
  return {
    type,
    id,
    record,
    updatedAt,
    visibilityVersion,
    isPrivate,
    hasLocalNotes,
  } as DeviceRecord;
}

function getParentPlaceIds(change: RecordChange): (string | null)[] {
  if (change.type === 'rankingEntry') return [change.id];
  if (change.type === 'visit' && change.record) return [change.record.placeId];
  if (change.type === 'comparison' && change.record)
    return [change.record.winnerId, change.record.loserId];
  return [];
}

/** Row access to the user's records. `writeLocalChanges` and sync decide what is written. */
export function createRecordRepository(database: AppDatabase) {
  const selectRecord = database
    .select()
    .from(records)
    .where(and(eq(records.type, sql.placeholder('type')), eq(records.id, sql.placeholder('id'))))
    .prepare();

  const upsertRecord = database
    .insert(records)
    .values({
      type: sql.placeholder('type'),
      id: sql.placeholder('id'),
      data: sql.placeholder('data'),
      updatedAt: sql.placeholder('updatedAt'),
      visibilityVersion: sql.placeholder('visibilityVersion'),
      isPrivate: sql.placeholder('isPrivate'),
      hasLocalNotes: sql.placeholder('hasLocalNotes'),
      parentPlaceId: sql.placeholder('parentPlaceId'),
      secondParentPlaceId: sql.placeholder('secondParentPlaceId'),
    })
    .onConflictDoUpdate({
      target: [records.type, records.id],
      set: {
        data: sql`excluded.data`,
        updatedAt: sql`excluded.updated_at`,
        visibilityVersion: sql`excluded.visibility_version`,
        isPrivate: sql`excluded.is_private`,
        hasLocalNotes: sql`excluded.has_local_notes`,
        parentPlaceId: sql`coalesce(excluded.parent_place_id, parent_place_id)`,
        secondParentPlaceId: sql`coalesce(excluded.second_parent_place_id, second_parent_place_id)`,
      },
    })
    .prepare();

  function loadRecordMap<Type extends RecordType>(type: Type) {
    const row = database
      .select({ json: selectJsonArray(records.data) })
      .from(records)
      .where(and(eq(records.type, type), isNotNull(records.data)))
      .get();
    return parseRecordMap<Type>(row?.json);
  }

  return {
    /** Loads the live records of every type. */
    loadAtlas(): RecordMaps {
      return {
        place: loadRecordMap('place'),
        rankingEntry: loadRecordMap('rankingEntry'),
        visit: loadRecordMap('visit'),
        comparison: loadRecordMap('comparison'),
        datePlan: loadRecordMap('datePlan'),
        trip: loadRecordMap('trip'),
      };
    },

    /** Lists every record with its version, tombstones and retractions included. */
    listStoredRecords(): StoredRecord[] {
      return database.select().from(records).all().map(parseRecordRow);
    },

    loadTrips: () => loadRecordMap('trip'),

    findRecord(type: RecordType, id: string): DeviceRecord | undefined {
      const row = selectRecord.get({ type, id });
      return row && parseRecordRow(row);
    },

    /** Inserts new places in one statement. `source` selects their `id` and `data`. */
    insertPlaces(source: SQL, updatedAt: number): void {
      database.run(
        sql`insert into ${records} (type, id, data, updated_at, visibility_version, is_private, has_local_notes)
          select 'place', id, data, ${updatedAt}, 0, json_extract(data, '$.isPrivate'), 1 from (${source})`,
      );
    },

    /** Keeps those of private places, which still hold back their dependent records. */
    deletePublicTombstones(): void {
      database
        .delete(records)
        .where(and(isNull(records.data), not(records.isPrivate)))
        .run();
    },

    saveRecord(stored: DeviceRecord): void {
      const [parentPlaceId = null, secondParentPlaceId = null] = getParentPlaceIds(stored);
      upsertRecord.run({
        type: stored.type,
        id: stored.id,
        data: stored.record && JSON.stringify(stored.record),
        updatedAt: stored.updatedAt,
        visibilityVersion: stored.visibilityVersion,
        isPrivate: stored.isPrivate,
        hasLocalNotes: stored.hasLocalNotes,
        parentPlaceId,
        secondParentPlaceId,
      });
    },
  };
}
