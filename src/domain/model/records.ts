import type { DatePlan } from './datePlan';
import type { Place } from './place';
import type { Comparison, RankingEntry } from './ranking';
import type { RecordMap } from './RecordMap';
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

export type PartnerRecordType = 'place' | 'rankingEntry';

export type RecordMaps<Type extends RecordType = RecordType> = {
  readonly [T in Type]: RecordMap<RecordByType[T]>;
};

/** What decides between two versions of one record. */
export interface RecordVersion {
  /** Epoch milliseconds. */
  updatedAt: number;
  /** Counts a place's privacy toggles; 0 for other record types. */
  visibilityVersion: number;
}

/** A change made on this device. */
export type LocalChange = RecordChange & {
  /** The version that the record had in the backup that is being restored. */
  restoredVersion?: RecordVersion;
  /**
   * Set for an edit of a place's current state. Any other write, such as an undo, may hold a copy from
   * before a retraction, so it leaves a private place private.
   */
  canPublish?: boolean;
};

/** A record, tombstone or retraction as a device stores it. */
export type StoredRecord<Type extends RecordType = RecordType> = RecordChange<Type> &
  RecordVersion & {
    /** For a place, also after its deletion; false for other record types. */
    isPrivate: boolean;
  };
