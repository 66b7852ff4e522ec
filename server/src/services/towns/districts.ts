import { getDistanceKm } from '../geo/coordinates.js';
import type { TownInput } from './geonames.js';

const MIN_PARENT_POPULATION = 20_000;
const MIN_PARENT_POPULATION_RATIO = 2;
const INHABITANTS_PER_SQUARE_KM = 5_000;

function getDivisionKey(town: TownInput, depth: number): string {
  return [town.countryCode, ...town.adminCodes.slice(0, depth)].join('.');
}

function isEnclosedBy(town: TownInput, parent: TownInput): boolean {
  const parentRadiusKm = Math.sqrt(parent.population / INHABITANTS_PER_SQUARE_KM / Math.PI);
  return (
    parent.population >= town.population * MIN_PARENT_POPULATION_RATIO &&
    getDistanceKm(town, parent) <= parentRadiusKm
  );
}

/**
 * GeoNames lists many boroughs and neighbourhoods as ordinary towns. The returned function finds
 * the city that one belongs to: a much larger town whose administrative division and built-up area,
 * estimated from its population, both contain it.
 */
export function createParentFinder(towns: readonly TownInput[]) {
  const parentsByDivision = new Map<string, TownInput[]>();
  for (const town of towns) {
    if (town.isSection || town.population < MIN_PARENT_POPULATION) continue;
    const key = getDivisionKey(town, town.adminCodes.length);
    parentsByDivision.set(key, [...(parentsByDivision.get(key) ?? []), town]);
  }

  return function findParent(town: TownInput): TownInput | undefined {
    return town.adminCodes
      .flatMap((_code, index) => parentsByDivision.get(getDivisionKey(town, index + 1)) ?? [])
      .filter((parent) => isEnclosedBy(town, parent))
      .sort((first, second) => second.population - first.population)[0];
  };
}
