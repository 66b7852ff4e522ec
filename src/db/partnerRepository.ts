import { and, eq, sql } from 'drizzle-orm';

import type { PartnerRecordType, RecordChange, RecordMaps } from '../domain/model/records';
import type { AppDatabase } from './database';
import { parseRecordMap, selectJsonArray } from './recordJson';
import { partnerRecords } from './schema/records';

export function createPartnerRepository(database: AppDatabase) {
  const upsertRecord = database
    .insert(partnerRecords)
    .values({
      type: sql.placeholder('type'),
      id: sql.placeholder('id'),
      data: sql.placeholder('data'),
    })
    .onConflictDoUpdate({
      target: [partnerRecords.type, partnerRecords.id],
      set: { data: sql`excluded.data` },
    })
    .prepare();
  const deleteRecord = database
    .delete(partnerRecords)
    .where(
      and(
        eq(partnerRecords.type, sql.placeholder('type')),
        eq(partnerRecords.id, sql.placeholder('id')),
      ),
    )
    .prepare();

  function loadRecordMap<Type extends PartnerRecordType>(type: Type) {
    const row = database
      .select({ json: selectJsonArray(partnerRecords.data) })
      .from(partnerRecords)
      .where(eq(partnerRecords.type, type))
      .get();
    return parseRecordMap<Type>(row?.json);
  }

  return {
    loadAtlas(): RecordMaps<PartnerRecordType> {
      return { place: loadRecordMap('place'), rankingEntry: loadRecordMap('rankingEntry') };
    },

    applyChange({ type, id, record }: RecordChange<PartnerRecordType>): void {
      if (record) upsertRecord.run({ type, id, data: JSON.stringify(record) });
      else deleteRecord.run({ type, id });
    },

    deleteAll(): void {
      database.delete(partnerRecords).run();
    },
  };
}
