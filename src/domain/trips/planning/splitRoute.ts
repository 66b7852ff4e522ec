import type { Waypoint } from '../../model/trip';
import type { TripDataProvider } from '../provider';
import { createOutboundLeg, estimateAccessMinutes, type Leg, MAX_LEG_MINUTES } from './leg';
import { getPathEnd, getPointAt, type Path, projectOntoPath, rebasePath, slicePath } from './path';

/** The road driven before a night. It is below `MAX_LEG_MINUTES` to leave a choice of stops. */
const SPLIT_MINUTES = 335;
/** Nobody stops for the night this close to the destination. */
const MIN_LAST_LEG_MINUTES = 40;
const MAX_TOWN_DISTANCE_KM = 4;
const SECTION_MARGIN_MINUTES = 15;

/** Tried in order. `setbackMinutes` are the probed points, counted back from the split. */
const TOWN_SEARCHES = [
  { minPopulation: 15_000, setbackMinutes: [4, 16, 28, 40, 52, 64] },
  { minPopulation: 2000, setbackMinutes: [3, 12, 21, 30, 40, 50, 65, 80, 95, 110] },
  { minPopulation: 0, setbackMinutes: [3, 15, 30, 50, 75, 100, 125] },
];

interface Overnight {
  town: Waypoint;
  offsetMinutes: number;
}

/** Returns the last suitable town that `path` passes in time to be reached by `limitMinutes`. */
async function findOvernight(
  path: Path,
  limitMinutes: number,
  provider: TripDataProvider,
): Promise<Overnight> {
  let nearestTownName = '';
  for (const { minPopulation, setbackMinutes } of TOWN_SEARCHES) {
    const section = slicePath(
      path,
      limitMinutes - Math.max(...setbackMinutes) - SECTION_MARGIN_MINUTES,
      Infinity,
    );
    const towns = await Promise.all(
      setbackMinutes.map((setback) =>
        provider.fetchNearestTown(getPointAt(path, limitMinutes - setback), minPopulation),
      ),
    );
    const [last] = towns
      .flatMap((town) => (town ? [{ town, ...projectOntoPath(section, town) }] : []))
      .filter(
        ({ distanceKm, offsetMinutes }) =>
          distanceKm <= MAX_TOWN_DISTANCE_KM &&
          offsetMinutes + estimateAccessMinutes(distanceKm) <= limitMinutes,
      )
      .sort((first, second) => second.offsetMinutes - first.offsetMinutes);
    if (last) {
      const { name, lat, lon } = last.town;
      return { town: { name, lat, lon }, offsetMinutes: last.offsetMinutes };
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
