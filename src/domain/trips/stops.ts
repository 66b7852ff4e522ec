import type { Place } from '../model/place';
import type { Stop, StopKind, StopVenue, Trip } from '../model/trip';
import type { ListedVenue } from './provider';
import { DEFAULT_STAY_MINUTES, TARGET_MINUTES } from './rules';
import { formatClockTime } from './time';

export type PlacesById = ReadonlyMap<string, Place>;

/** What a stop visits. */
export type StopTarget = Pick<Stop, 'placeId' | 'venue'>;

export const EMPTY_TARGET: StopTarget = { placeId: null, venue: null };

export function isEmptySlot(stop: Stop): boolean {
  return stop.venue === null && stop.placeId === null;
}

/** Returns a stop whose drive and arrival are not computed yet. */
export function createStop(id: string, kind: StopKind, { placeId, venue }: StopTarget): Stop {
  return {
    id,
    kind,
    arrive: formatClockTime(TARGET_MINUTES[kind]),
    stayMinutes: DEFAULT_STAY_MINUTES[kind],
    driveMinutes: 0,
    placeId,
    venue,
  };
}

export function createPlaceVenue(place: Omit<StopVenue, 'verified' | 'openInterval'>): StopVenue {
  const { name, lat, lon, category, externalId, city } = place;
  return { name, lat, lon, category, externalId, city, verified: false, openInterval: null };
}

/** `openAt` is the instant of the query that returned `listing`. */
export function createListedVenue(listing: ListedVenue, openAt: string): StopVenue {
  const { name, lat, lon, category, externalId, city, openState, closesAt } = listing;
  const openInterval = openState === 'open' ? { from: openAt, until: closesAt } : null;
  return { name, lat, lon, category, externalId, city, verified: true, openInterval };
}

/** A private place is referenced by its id alone. */
export function createPlaceTarget(place: Place): StopTarget {
  return { placeId: place.id, venue: place.isPrivate ? null : createPlaceVenue(place) };
}

/** Returns the stop's venue, reading a private one from `places`. For use on this device only. */
export function resolveVenue(stop: StopTarget, places: PlacesById): StopVenue | null {
  if (stop.venue) return stop.venue;
  const place = stop.placeId === null ? undefined : places.get(stop.placeId);
  return place ? createPlaceVenue(place) : null;
}

export function mapStops(trip: Trip, transform: (stop: Stop) => Stop): Trip {
  return { ...trip, days: trip.days.map((day) => ({ ...day, stops: day.stops.map(transform) })) };
}

export function listStops(trip: Trip): Stop[] {
  return trip.days.flatMap((day) => day.stops);
}

/**
 * Removes the venue of each stop whose place is now private, and restores it for a place that no
 * longer is. Requests and exports read only `stop.venue`, so they cannot reveal a private place.
 */
export function applyPlacePrivacy(trip: Trip, places: PlacesById): Trip {
  return mapStops(trip, (stop) => {
    const place = stop.placeId === null ? undefined : places.get(stop.placeId);
    if (!place || place.isPrivate === (stop.venue === null)) return stop;
    return { ...stop, ...createPlaceTarget(place) };
  });
}
