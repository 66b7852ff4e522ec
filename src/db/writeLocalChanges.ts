import type { SQL } from 'drizzle-orm';

import type { Place } from '../domain/model/place';
import type { LocalChange, RecordChange } from '../domain/model/records';
import { applyPlacePrivacy, listStops } from '../domain/trips/stops';
import type { DeviceRecord } from './recordRepository';
import type { Repositories } from './repositories';

type PlaceChange = Extract<LocalChange, { type: 'place' }>;

/** `updatedAt` increases with each write to a record, also when the clock goes back. */
function getNextUpdatedAt(
  change: LocalChange,
  previous: DeviceRecord | undefined,
  now: number,
): number {
  return Math.max(change.restoredVersion?.updatedAt ?? now, (previous?.updatedAt ?? -1) + 1);
}

function isPrivateAfter(change: PlaceChange, previous: DeviceRecord | undefined): boolean {
  if (previous?.isPrivate && !change.canPublish) return true;
  return change.record?.isPrivate ?? false;
}

function getNextPlace(
  change: PlaceChange,
  previous: DeviceRecord | undefined,
  updatedAt: number,
): DeviceRecord {
  const isPrivate = isPrivateAfter(change, previous);
  const isToggled = previous !== undefined && previous.isPrivate !== isPrivate;
  const previousNotes = previous?.type === 'place' ? previous.record?.notes : undefined;
  return {
    type: 'place',
    id: change.id,
    record: change.record && { ...change.record, isPrivate },
    updatedAt,
    visibilityVersion: Math.max(
      (previous?.visibilityVersion ?? 0) + (isToggled ? 1 : 0),
      change.restoredVersion?.visibilityVersion ?? 0,
    ),
    isPrivate,
    hasLocalNotes: change.record?.notes !== previousNotes || (previous?.hasLocalNotes ?? false),
  };
}

/**
 * Removes the details of newly private places from trips, so that none outlives the place's deletion.
 * The trips keep their versions, because the server does the same when it receives the retractions.
 */
function redactTrips(records: Repositories['records'], privatePlaces: Map<string, Place>) {
  if (privatePlaces.size === 0) return [];
  return [...records.loadTrips().values()]
    .filter((trip) => listStops(trip).some(({ placeId }) => placeId && privatePlaces.has(placeId)))
    .flatMap((trip): RecordChange[] => {
      const stored = records.findRecord('trip', trip.id);
      if (stored?.type !== 'trip') return [];
      const redacted = { ...stored, record: applyPlacePrivacy(trip, privatePlaces) };
      records.saveRecord(redacted);
      return [redacted];
    });
}

/**
 * Writes each change with its outbox row and returns the changes as stored. The caller provides the
 * transaction. `deviceTime` is in epoch milliseconds.
 */
export function writeLocalChanges(
  { records, outbox, syncState }: Repositories,
  changes: readonly LocalChange[],
  deviceTime: number,
): RecordChange[] {
  const now = deviceTime + syncState.getState().clockOffsetMs;
  const newPrivatePlaces = new Map<string, Place>();

  const storedChanges = changes.map((change) => {
    const previous = records.findRecord(change.type, change.id);
    const updatedAt = getNextUpdatedAt(change, previous, now);
    const next: DeviceRecord =
      change.type === 'place'
        ? getNextPlace(change, previous, updatedAt)
        : { ...change, updatedAt, visibilityVersion: 0, isPrivate: false, hasLocalNotes: false };
    records.saveRecord(next);

    const isEditOfPrivatePlace = previous?.isPrivate && next.isPrivate;
    if (!isEditOfPrivatePlace) outbox.enqueue(next.type, next.id);
    // A retraction erased the place's dependent records on the server.
    if (previous?.isPrivate && !next.isPrivate) outbox.enqueueDependents(next.id);
    if (next.type === 'place' && next.record?.isPrivate && !isEditOfPrivatePlace)
      newPrivatePlaces.set(next.id, next.record);
    return next;
  });
  return [...storedChanges, ...redactTrips(records, newPrivatePlaces)];
}

/**
 * Writes any number of places with unused ids, and their outbox rows, in two statements. `source`
 * selects their `id` and `data`. The caller provides the transaction.
 */
export function writeNewPlaces(
  { records, outbox, syncState }: Repositories,
  source: SQL,
  deviceTime: number,
): void {
  records.insertPlaces(source, deviceTime + syncState.getState().clockOffsetMs);
  outbox.enqueuePlaces(source);
}
