import { type Coordinates, getDistanceKm } from '../geo/coordinates';

const HIGHWAY_MINUTES_PER_KM = 0.72;
/** Local streets add up to this much to a drive, most of it within `LOCAL_RANGE_KM`. */
const LOCAL_EXTRA_MINUTES = 15;
const LOCAL_RANGE_KM = 8;

/** Estimates a drive from the great-circle distance: 5 minutes for 2 km, 87 for 100 km. */
export function estimateDriveMinutes(from: Coordinates, to: Coordinates): number {
  const distanceKm = getDistanceKm(from, to);
  const localMinutes = LOCAL_EXTRA_MINUTES * (1 - Math.exp(-distanceKm / LOCAL_RANGE_KM));
  return Math.ceil(distanceKm * HIGHWAY_MINUTES_PER_KM + localMinutes);
}

/** Identifies a drive by its endpoints. */
export function getDriveKey(from: Coordinates, to: Coordinates): string {
  return `${from.lat},${from.lon}>${to.lat},${to.lon}`;
}

/** Returns a routed duration in whole minutes, at least 1. */
export function roundDriveMinutes(durationMinutes: number): number {
  return Math.max(1, Math.ceil(durationMinutes));
}
