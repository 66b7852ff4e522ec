import type { Trip, TripRequest, Waypoint } from '../../model/trip';
import { createEmptyDay } from '../days';
import { estimateDriveMinutes } from '../driveEstimate';
import { MAX_DRIVE_MINUTES } from '../rules';
import { validateRequest } from '../validateRequest';
import { recomputeTrip } from './recomputeTrip';

const MIN_ROAD_TRIP_DAY_COUNT = 3;

/** Returns the town in which each day ends, or null where the day's stops decide it. */
function listDayEnds({ type, origin, destination }: TripRequest): (Waypoint | null)[] {
  if (type === 'day') return [origin];
  if (type === 'weekend') return [destination ?? origin, origin];
  const end = destination ?? origin;
  const dayCount = Math.max(
    MIN_ROAD_TRIP_DAY_COUNT,
    Math.ceil(estimateDriveMinutes(origin, end) / MAX_DRIVE_MINUTES),
  );
  return [...Array.from({ length: dayCount - 1 }, () => null), end];
}

/** Returns a trip with no stops, for the user to fill. It makes no request. */
export function createManualTrip(request: TripRequest, id: string): Trip {
  validateRequest(request);
  const { origin, startDate } = request;
  const ends = listDayEnds(request);
  const days = ends.map((end, index) => {
    const start = index === 0 ? origin : (ends[index - 1] ?? null);
    return createEmptyDay({ index, start, end, startDate, departure: start ?? origin });
  });
  return recomputeTrip({ ...request, id, days, source: null }, null, new Map());
}
