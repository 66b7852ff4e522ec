import { getDistanceKm, type Coordinates } from '../geo/coordinates.js';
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

/**
 * Returns the town that a traveller would name for `point`: the one in `addressCity` if given, or
 * else the nearest in the same country, with distances weighted in favour of larger towns.
 */
export function chooseCity<Candidate extends CityCandidate>(
  point: Coordinates,
  nearestTowns: readonly Candidate[],
  addressCity?: string | null,
): Candidate | undefined {
  const countryCode = findCountryCode(point);
  let candidates = preferMatching(nearestTowns, (town) => town.countryCode === countryCode);
  if (addressCity) {
    const cityName = normalizeText(addressCity);
    candidates = preferMatching(candidates, (town) =>
      town.searchNames.split(NAME_SEPARATOR).includes(cityName),
    );
  }
  let bestTown: Candidate | undefined;
  let minWeightedDistance = Infinity;
  for (const town of candidates) {
    const extent = Math.max(town.population ?? 0, MIN_POPULATION) ** EXTENT_EXPONENT;
    const weightedDistance = getDistanceKm(point, town) / extent;
    if (weightedDistance < minWeightedDistance) {
      bestTown = town;
      minWeightedDistance = weightedDistance;
    }
  }
  return bestTown;
}
