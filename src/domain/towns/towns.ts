import type { Coordinates } from '../geo/coordinates';
import { loadTownTable } from './townTables';

export interface Town extends Coordinates {
  name: string;
  /** State abbreviation in the United States, otherwise empty. */
  region: string;
  country: string;
  countryCode: string;
  population: number;
}

let cachedTowns: readonly Town[] | undefined;

/** Returns the English name for an ISO 3166-1 alpha-2 code, or an empty string. */
export function getCountryName(countryCode: string): string {
  return loadTownTable().countryNames[countryCode] ?? '';
}

/** Returns the bundled towns in descending order of population. The first call loads them. */
export function listTowns(): readonly Town[] {
  if (cachedTowns) return cachedTowns;
  const { names, lats, lons, populations, regionCodes, countryNames } = loadTownTable();
  cachedTowns = names.map((name, index) => {
    const regionCode = regionCodes[index] ?? '';
    const countryCode = regionCode.slice(0, 2);
    return {
      name,
      lat: lats[index] ?? 0,
      lon: lons[index] ?? 0,
      region: regionCode.slice(3),
      country: countryNames[countryCode] ?? '',
      countryCode,
      population: populations[index] ?? 0,
    };
  });
  return cachedTowns;
}

/** Returns the ISO 3166-1 alpha-2 code for an English name in any case, or an empty string. */
export function getCountryCode(countryName: string): string {
  const entries = Object.entries(loadTownTable().countryNames);
  return entries.find(([, name]) => name.toLowerCase() === countryName.toLowerCase())?.[0] ?? '';
}
