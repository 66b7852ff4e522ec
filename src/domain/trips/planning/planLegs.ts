import type { TripRequest, Waypoint } from '../../model/trip';
import type { TripDataProvider } from '../provider';
import { MAX_TRIP_KM } from '../rules';
import { TripPlanningError } from '../TripPlanningError';
import {
  createHomewardLeg,
  createOutboundLeg,
  createRoundTripLeg,
  createTownLeg,
  type Leg,
  MAX_LEG_MINUTES,
} from './leg';
import { createPath, getPathEnd, type Path } from './path';
import { planLoop } from './planLoop';
import { splitRoute } from './splitRoute';

async function fetchPath(from: Waypoint, to: Waypoint, provider: TripDataProvider): Promise<Path> {
  const route = await provider.fetchRoute(from, to);
  if (typeof route === 'string') throw new TripPlanningError(route);
  if (route.distanceKm > MAX_TRIP_KM) throw new TripPlanningError('tripTooLong');
  return createPath(route);
}

/** Returns one leg for each day of the trip. */
export async function planLegs(
  { type, origin, destination }: TripRequest,
  provider: TripDataProvider,
): Promise<Leg[]> {
  if (!destination) {
    if (type === 'road') return planLoop(origin, provider);
    const leg = createTownLeg(origin);
    return type === 'day' ? [leg] : [leg, leg];
  }
  if (type === 'road') {
    const path = await fetchPath(origin, destination, provider);
    return splitRoute(origin, destination, path, provider);
  }
  const [outboundPath, homewardPath] = await Promise.all([
    fetchPath(origin, destination, provider),
    fetchPath(destination, origin, provider),
  ]);
  const legs =
    type === 'day'
      ? [createRoundTripLeg(origin, destination, outboundPath, homewardPath)]
      : [
          createOutboundLeg(origin, destination, outboundPath),
          createHomewardLeg(destination, origin, homewardPath),
        ];
  if (legs.some((leg) => getPathEnd(leg.path).minutes > MAX_LEG_MINUTES)) {
    throw new TripPlanningError('driveTooLong');
  }
  return legs;
}
