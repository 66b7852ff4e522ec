import type { Waypoint } from '../../model/trip';
import type { Town, TripDataProvider } from '../provider';
import { createOutboundLeg, estimateAccessMinutes, type Leg, MAX_LEG_MINUTES } from './leg';
import {
  getPathEnd,
  getPointAt,
  type Path,
  type Projection,
  projectOntoPath,
  rebasePath,
  slicePath,
} from './path';

/** The road driven before a night. It is below `MAX_LEG_MINUTES` to leave a choice of stops. */
const SPLIT_MINUTES = 335;
/** Nobody stops for the night this close to the destination. */
const MIN_LAST_LEG_MINUTES = 40;
const MAX_TOWN_DISTANCE_KM = 4;
const MAX_SETBACK_MINUTES = 130;

/** A town this close to one several times its size is a suburb, and the larger town is preferred. */
const SUBURB_MINUTES = 25;
const SUBURB_POPULATION_RATIO = 3;

/** `setbackMinutes` is the probed point of the road, counted back from the split. */
function createProbes(minPopulation: number, setbacks: readonly number[]) {
  return setbacks.map((setbackMinutes) => ({ minPopulation, setbackMinutes }));
}

/** Tried in order, until one finds a town. */
const TOWN_SEARCHES = [
  [...createProbes(15_000, [4, 16, 28, 40, 52, 64]), ...createProbes(70_000, [15, 45])],
  createProbes(2000, [3, 12, 21, 30, 40, 50, 65, 80, 95, 110]),
  createProbes(0, [3, 15, 30, 50, 75, 100, 125]),
];

interface Overnight {
  town: Waypoint;
  offsetMinutes: number;
}

type RoadTown = Town & Projection;

function isSuburbOf(town: RoadTown, other: RoadTown): boolean {
  return (
    other.population > SUBURB_POPULATION_RATIO * town.population &&
    Math.abs(other.offsetMinutes - town.offsetMinutes) <= SUBURB_MINUTES
  );
}

function selectLastTown(towns: readonly Town[], path: Path, limitMinutes: number) {
  const section = slicePath(path, limitMinutes - MAX_SETBACK_MINUTES, Infinity);
  const reachableTowns = towns
    .map((town) => ({ ...town, ...projectOntoPath(section, town) }))
    .filter(
      ({ distanceKm, offsetMinutes }) =>
        distanceKm <= MAX_TOWN_DISTANCE_KM &&
        offsetMinutes + estimateAccessMinutes(distanceKm) <= limitMinutes,
    )
    .sort((first, second) => second.offsetMinutes - first.offsetMinutes);
  return reachableTowns.find((town) => !reachableTowns.some((other) => isSuburbOf(town, other)));
}

/** Returns the last suitable town that `path` passes in time to be reached by `limitMinutes`. */
async function findOvernight(
  path: Path,
  limitMinutes: number,
  provider: TripDataProvider,
): Promise<Overnight> {
  let nearestTownName = '';
  for (const probes of TOWN_SEARCHES) {
    const results = await Promise.all(
      probes.map(({ setbackMinutes, minPopulation }) =>
        provider.fetchNearestTown(getPointAt(path, limitMinutes - setbackMinutes), minPopulation),
      ),
    );
    const towns = results.filter((town) => town !== null);
    const lastTown = selectLastTown(towns, path, limitMinutes);
    if (lastTown) {
      const { name, lat, lon, offsetMinutes } = lastTown;
      return { town: { name, lat, lon }, offsetMinutes };
    }
    nearestTownName = towns[0]?.name ?? nearestTownName;
  }
  // No town lies on this part of the road: stop at the limit, and name it after the nearest one.
  const { lat, lon } = getPointAt(path, limitMinutes);
  return { town: { name: nearestTownName, lat, lon }, offsetMinutes: limitMinutes };
}

/** Splits a road into daily legs that join at overnight towns. */
export async function splitRoute(
  origin: Waypoint,
  destination: Waypoint,
  path: Path,
  provider: TripDataProvider,
): Promise<Leg[]> {
  const totalMinutes = getPathEnd(path).minutes;
  const accessMinutes = estimateAccessMinutes(projectOntoPath([path[0]], origin).distanceKm);
  if (totalMinutes + accessMinutes <= MAX_LEG_MINUTES) {
    return [createOutboundLeg(origin, destination, path)];
  }
  const limitMinutes = Math.min(SPLIT_MINUTES - accessMinutes, totalMinutes - MIN_LAST_LEG_MINUTES);
  const { town, offsetMinutes } = await findOvernight(path, limitMinutes, provider);
  const remainingPath = rebasePath(slicePath(path, offsetMinutes, totalMinutes));
  return [
    createOutboundLeg(origin, town, slicePath(path, 0, offsetMinutes)),
    ...(await splitRoute(town, destination, remainingPath, provider)),
  ];
}
