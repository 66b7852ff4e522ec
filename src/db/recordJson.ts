import { sql, type Column, type SQL } from 'drizzle-orm';

import { RecordMap } from '../domain/model/RecordMap';
import type { RecordByType, RecordType } from '../domain/model/records';

/**
 * Aggregates a column of JSON documents into one JSON array. One string and one `JSON.parse` load a
 * large atlas several times faster than a result row for each record.
 */
export function selectJsonArray(column: Column): SQL<string | null> {
  return sql`'[' || group_concat(${column}) || ']'`;
}

/** Parses the result of `selectJsonArray`, which is null when no row matched. */
export function parseRecordMap<Type extends RecordType>(json: string | null | undefined) {
  return new RecordMap(JSON.parse(json ?? '[]') as RecordByType[Type][]);
}
