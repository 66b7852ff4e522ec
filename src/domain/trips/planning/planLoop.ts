import {
  type Coordinates,
  getDistanceKm,
  getLongitudeScale,
  isValidCoordinates,
  KM_PER_LATITUDE_DEGREE,
} from '../../geo/coordinates';
import type { Waypoint } from '../../model/trip';
import type { Town, TripDataProvider } from '../provider';
import {
  createHomewardLeg,
  createOutboundLeg,
  createTownLeg,
  type Leg,
  MAX_LEG_MINUTES,
} from './leg';
import { createPath, type Path } from './path';

const LOOP_RADIUS_KM = 90;
const BEARING_COUNT = 6;
const MIN_POPULATION = 30_000;
const MIN_TOWN_SEPARATION_KM = 40;
const MAX_TOWN_SEPARATION_KM = 170;
const MAX_ATTEMPT_COUNT = 3;

function listProbes({ lat, lon }: Coordinates): Coordinates[] {
  const latRadius = LOOP_RADIUS_KM / KM_PER_LATITUDE_DEGREE;
  const lonRadius = latRadius / getLongitudeScale(lat);
  return Array.from({ length: BEARING_COUNT }, (_, index) => {
    const bearing = (2 * Math.PI * index) / BEARING_COUNT;
    return { lat: lat + latRadius * Math.cos(bearing), lon: lon + lonRadius * Math.sin(bearing) };
  }).filter(isValidCoordinates);
}

function isOneLegApart(first: Coordinates, second: Coordinates): boolean {
  const distanceKm = getDistanceKm(first, second);
  return distanceKm >= MIN_TOWN_SEPARATION_KM && distanceKm <= MAX_TOWN_SEPARATION_KM;
}

/** Returns the pairs of towns that form a triangle with `origin`, most populous first. */
function listTownPairs(origin: Waypoint, towns: readonly Town[]): [Town, Town][] {
  const distinctTowns = [...new Map(towns.map((town) => [town.name, town])).values()].filter(
    (town) => isOneLegApart(origin, town),
  );
  const getWeight = ([first, second]: [Town, Town]) => first.population * second.population;
  return distinctTowns
    .flatMap((first, index) =>
      distinctTowns.slice(index + 1).map((second): [Town, Town] => [first, second]),
    )
    .filter(([first, second]) => isOneLegApart(first, second))
    .sort((first, second) => getWeight(second) - getWeight(first));
}

function toWaypoint({ name, lat, lon }: Town): Waypoint {
  return { name, lat, lon };
}

/**
 * Plans a road trip around one city: three days through two neighbouring towns and back. Where the
 * roads allow no such loop, all three days are spent in the city.
 */
export async function planLoop(origin: Waypoint, provider: TripDataProvider): Promise<Leg[]> {
  async function fetchDayPath(from: Waypoint, to: Waypoint): Promise<Path | null> {
    const route = await provider.fetchRoute(from, to);
    const isDrivable = typeof route !== 'string' && route.durationMinutes <= MAX_LEG_MINUTES;
    return isDrivable ? createPath(route) : null;
  }

  const towns = await Promise.all(
    listProbes(origin).map((probe) => provider.fetchNearestTown(probe, MIN_POPULATION)),
  );
  const pairs = listTownPairs(
    origin,
    towns.filter((town) => town !== null),
  );
  for (const pair of pairs.slice(0, MAX_ATTEMPT_COUNT)) {
    const [first, second] = [toWaypoint(pair[0]), toWaypoint(pair[1])];
    const [outboundPath, middlePath, homewardPath] = await Promise.all([
      fetchDayPath(origin, first),
      fetchDayPath(first, second),
      fetchDayPath(second, origin),
    ]);
    if (outboundPath && middlePath && homewardPath) {
      return [
        createOutboundLeg(origin, first, outboundPath),
        createOutboundLeg(first, second, middlePath),
        createHomewardLeg(second, origin, homewardPath),
      ];
    }
  }
  return [createTownLeg(origin), createTownLeg(origin), createTownLeg(origin)];
}
