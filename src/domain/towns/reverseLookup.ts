import lookUpTimeZone from '@photostructure/tz-lookup';

import type { Coordinates } from '../geo/coordinates';
import { findInteriorTown, findNearestTown } from './findNearestTown';
import { getCountryName } from './towns';
import { loadCountryCoder } from './townTables';

/** Prefix of the nautical time zones, which apply outside territorial waters. */
const OPEN_SEA_TIME_ZONE_PREFIX = 'Etc/';

/** Areas where country-coder follows control on the ground and the town table follows ISO 3166. */
const COUNTRY_CODE_BY_TIME_ZONE: Record<string, string> = {
  'Africa/El_Aaiun': 'EH',
  'Asia/Famagusta': 'CY',
  'Europe/Simferopol': 'UA',
};

export interface Locality {
  /** Empty at sea and more than 100 km from a bundled town. */
  city: string;
  /** Empty at sea, as is `countryCode`. */
  country: string;
  countryCode: string;
  /** IANA time zone name. */
  timezone: string;
}

/** Returns the IANA time zone name at `coordinates`, which must be in range. */
export function getTimeZone({ lat, lon }: Coordinates): string {
  return lookUpTimeZone(lat, lon);
}

function findCountryCode({ lat, lon }: Coordinates, timezone: string): string | undefined {
  if (timezone.startsWith(OPEN_SEA_TIME_ZONE_PREFIX)) return undefined;
  // The codes run from the smallest enclosing area to the largest, such as PR and then US.
  const codes = loadCountryCoder().iso1A2Codes([lon, lat]);
  return COUNTRY_CODE_BY_TIME_ZONE[timezone] ?? codes.find((code) => getCountryName(code) !== '');
}

/** Describes `coordinates`, which must be in range, from bundled data alone. */
export function reverseLookup(coordinates: Coordinates): Locality {
  const timezone = getTimeZone(coordinates);
  // An interior town determines the country, which saves a slow point-in-polygon test.
  const interiorTown = findInteriorTown(coordinates);
  const countryCode = interiorTown?.countryCode ?? findCountryCode(coordinates, timezone);
  if (!countryCode) return { city: '', country: '', countryCode: '', timezone };
  return {
    city: (interiorTown ?? findNearestTown(coordinates, countryCode))?.name ?? '',
    country: getCountryName(countryCode),
    countryCode,
    timezone,
  };
}
