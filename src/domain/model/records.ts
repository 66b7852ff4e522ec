import type { DatePlan } from './datePlan';
import type { Place } from './place';
import type { Comparison, RankingEntry } from './ranking';
import type { Trip } from './trip';
import type { Visit } from './visit';

/** The record types that the device stores and syncs. */
export interface RecordByType {
  place: Place;
  rankingEntry: RankingEntry;
  visit: Visit;
  comparison: Comparison;
  datePlan: DatePlan;
  trip: Trip;
}
export type RecordType = keyof RecordByType;

export const RECORD_TYPES: readonly RecordType[] = [
  'place',
  'rankingEntry',
  'visit',
  'comparison',
  'datePlan',
  'trip',
];

/** A write to one record. `record` is null for a delete. */
export type RecordChange<Type extends RecordType = RecordType> = {
  [T in Type]: { type: T; id: string; record: RecordByType[T] | null };
}[Type];

export function createUpsert<Type extends RecordType>(
  type: Type,
  record: RecordByType[Type],
): RecordChange<Type> {
  return { type, id: record.id, record };
}

export function createDeletion<Type extends RecordType>(
  type: Type,
  id: string,
): RecordChange<Type> {
  return { type, id, record: null };
}
