import { getDistanceKm } from '../geo/coordinates';
import type { TripRequest } from '../model/trip';
import { MAX_TRIP_KM } from './rules';
import { TripPlanningError } from './TripPlanningError';

/** Two data sources place the centre of one town up to this far apart. */
const SAME_TOWN_KM = 1;

/** Throws a `TripPlanningError` for the faults that need no look-up. */
export function validateRequest({ origin, destination }: TripRequest): void {
  if (!destination) return;
  const distanceKm = getDistanceKm(origin, destination);
  if (distanceKm < SAME_TOWN_KM) throw new TripPlanningError('sameTown');
  if (distanceKm > MAX_TRIP_KM) throw new TripPlanningError('tripTooLong');
}
