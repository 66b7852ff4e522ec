import { RADIANS_PER_DEGREE, type Coordinates } from '../geo/coordinates.js';
import { findCountryCode } from '../geo/countries.js';
import { normalizeText } from '../geocoding/normalizeText.js';
import { NAME_SEPARATOR } from '../geocoding/searchColumns.js';

export interface CityCandidate extends Coordinates {
  countryCode: string;
  population: number | null;
  searchNames: string;
}

/** The number of nearest towns, districts excluded, to pass to `chooseCity`. */
export const CITY_CANDIDATE_COUNT = 32;

/** A town with 10 times the population extends 2.5 times as far. */
const EXTENT_EXPONENT = 0.4;
/** GeoNames lists some administrative seats with a population of 0. */
const MIN_POPULATION = 500;

/** Returns the elements that satisfy `predicate`, or all of them when none does. */
function preferMatching<Element>(
  elements: readonly Element[],
  predicate: (element: Element) => boolean,
) {
  const matches = elements.filter(predicate);
  return matches.length > 0 ? matches : elements;
}

function preferSameCountry<Candidate extends CityCandidate>(
  point: Coordinates,
  towns: readonly Candidate[],
) {
  const isNearBorder = towns.some((town) => town.countryCode !== towns[0]?.countryCode);
  if (!isNearBorder) return towns;
  const countryCode = findCountryCode(point);
  return preferMatching(towns, (town) => town.countryCode === countryCode);
}

function preferName<Candidate extends CityCandidate>(name: string, towns: readonly Candidate[]) {
  const searchName = normalizeText(name);
  return preferMatching(towns, (town) =>
    town.searchNames.split(NAME_SEPARATOR).includes(searchName),
  );
}

/**
 * Returns the town that a traveller would name for `point`: the one in `addressCity` if given, or
 * else the nearest in the same country, with distances weighted in favour of larger towns.
 */
export function chooseCity<Candidate extends CityCandidate>(
  point: Coordinates,
  nearestTowns: readonly Candidate[],
  addressCity?: string | null,
): Candidate | undefined {
  const domesticTowns = preferSameCountry(point, nearestTowns);
  const longitudeScale = Math.cos(point.lat * RADIANS_PER_DEGREE);
  let bestTown: Candidate | undefined;
  let minWeightedDistance = Infinity;
  for (const town of addressCity ? preferName(addressCity, domesticTowns) : domesticTowns) {
    const population = Math.max(town.population ?? 0, MIN_POPULATION);
    // An import compares millions of pairs, and a flat projection is accurate at this range.
    const northDegrees = town.lat - point.lat;
    const eastDegrees = (((town.lon - point.lon + 540) % 360) - 180) * longitudeScale;
    const weightedDistance =
      Math.sqrt(northDegrees ** 2 + eastDegrees ** 2) / population ** EXTENT_EXPONENT;
    if (weightedDistance < minWeightedDistance) {
      bestTown = town;
      minWeightedDistance = weightedDistance;
    }
  }
  return bestTown;
}
