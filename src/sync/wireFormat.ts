import type { SyncChange } from '../api/sync';
import { createPlaceFields, type PlaceFields } from '../domain/model/place';
import type { StoredRecord } from '../domain/model/records';
import type { Stop, Trip } from '../domain/model/trip';

type IsPrivatePlace = (placeId: string) => boolean;

function redactStop({ id, kind, arrive, stayMinutes, driveMinutes, placeId }: Stop): Stop {
  return { id, kind, arrive, stayMinutes, driveMinutes, placeId, venue: null };
}

export function redactPrivateStops(trip: Trip, isPrivatePlace: IsPrivatePlace): Trip {
  const days = trip.days.map((day) => ({
    ...day,
    stops: day.stops.map((stop) =>
      stop.placeId !== null && isPrivatePlace(stop.placeId) ? redactStop(stop) : stop,
    ),
  }));
  return { ...trip, days };
}

/** Converts a record to what a push sends. A private place becomes a retraction, with no content. */
export function encodeChange(stored: StoredRecord, isPrivatePlace: IsPrivatePlace): SyncChange {
  const { type, id, visibilityVersion } = stored;
  const updatedAt = new Date(stored.updatedAt).toISOString();
  if (stored.isPrivate) return { type: 'place', id, updatedAt, visibilityVersion, retracted: true };

  const record =
    stored.type === 'trip' && stored.record
      ? redactPrivateStops(stored.record, isPrivatePlace)
      : stored.record;
  // JSON omits the undefined fields.
  const data = record && { ...record, id: undefined, isPrivate: undefined };
  return {
    type,
    id,
    updatedAt,
    deleted: data === null,
    data,
    visibilityVersion: type === 'place' ? visibilityVersion : undefined,
  } as SyncChange;
}

function decodeRecord(change: SyncChange): object | null {
  if (!('data' in change) || !change.data) return null;
  const { id, updatedAt, data } = change;
  if (change.type !== 'place') return { ...data, id };
  return { createdAt: updatedAt, ...createPlaceFields(data as PlaceFields), id };
}

/** Converts a pulled change. A retraction becomes a private place with no record. */
export function decodeChange(change: SyncChange): StoredRecord {
  return {
    type: change.type,
    id: change.id,
    record: decodeRecord(change),
    updatedAt: Date.parse(change.updatedAt),
    visibilityVersion: ('visibilityVersion' in change && change.visibilityVersion) || 0,
    isPrivate: 'retracted' in change && change.retracted === true,
  } as StoredRecord;
}
