import type { records } from '../../db/schema/sync.js';
import type { Change } from '../../schemas/sync.js';

/** One state of a record, in the form that is stored and compared. */
export type RecordVersion = Omit<typeof records.$inferSelect, 'ownerId' | 'revision'>;

/** The record types that a partner can read. */
export const SHARED_TYPES: RecordVersion['type'][] = ['place', 'rankingEntry'];

export function getRecordKey({ type, id }: Pick<RecordVersion, 'type' | 'id'>): string {
  return `${type}:${id}`;
}

function listReferencedPlaceIds(change: Change): string[] {
  if (change.type === 'rankingEntry') return [change.id];
  if ('retracted' in change || change.deleted || !change.data) return [];
  switch (change.type) {
    case 'visit':
      return [change.data.placeId];
    case 'comparison':
      return [change.data.winnerId, change.data.loserId].filter((id) => id !== null);
    case 'trip':
      return change.data.days.flatMap((day) => day.stops.flatMap((stop) => stop.placeId ?? []));
    default:
      return [];
  }
}

export function convertToVersion(change: Change): RecordVersion {
  const retracted = 'retracted' in change;
  return {
    type: change.type,
    id: change.id,
    updatedAt: new Date(change.updatedAt),
    visibilityVersion: change.type === 'place' ? change.visibilityVersion : 0,
    retracted,
    data: retracted || change.deleted ? null : JSON.stringify(change.data),
    placeIds: listReferencedPlaceIds(change),
  };
}

export function convertToChange(version: Omit<RecordVersion, 'placeIds'>): Change {
  const { type, id, visibilityVersion, retracted } = version;
  const updatedAt = version.updatedAt.toISOString();
  if (retracted) return { type: 'place', id, updatedAt, visibilityVersion, retracted };

  const deleted = version.data === null;
  // The push that stored `data` validated it against the schema of `type`.
  const data = JSON.parse(version.data ?? 'null') as never;
  return type === 'place'
    ? { type, id, updatedAt, deleted, data, visibilityVersion }
    : { type, id, updatedAt, deleted, data };
}

function compareContent(left: string | null, right: string | null): number {
  if (left === right) return 0;
  if (left === null) return 1;
  if (right === null) return -1;
  return left > right ? 1 : -1;
}

/**
 * Returns a positive number if `left` wins, and 0 if the versions are identical. The order is
 * `visibilityVersion`, retraction, `updatedAt`, tombstone, then the greater serialized `data`.
 */
export function compareVersions(left: RecordVersion, right: RecordVersion): number {
  return (
    left.visibilityVersion - right.visibilityVersion ||
    Number(left.retracted) - Number(right.retracted) ||
    left.updatedAt.getTime() - right.updatedAt.getTime() ||
    compareContent(left.data, right.data)
  );
}
