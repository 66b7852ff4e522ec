import { z } from '@hono/zod-openapi';
import { sql } from 'drizzle-orm';
import { getCountryName } from '../geo/countries.js';
import { CATEGORIES } from './categories.js';

export const PLACE_KINDS = ['town', 'venue'] as const;

export const placeResultSchema = z
  .object({
    externalId: z.string().describe('Stable across imports: `osm:way:123` or `geonames:123`'),
    kind: z.enum(PLACE_KINDS),
    name: z.string(),
    category: z.enum(CATEGORIES).describe('`Other` for a town'),
    lat: z.number(),
    lon: z.number(),
    address: z.string().nullable(),
    city: z.string(),
    region: z.string().nullable().describe('The state or province'),
    country: z.string(),
    countryCode: z.string(),
    timezone: z.string().describe('IANA name'),
    notability: z.number().min(0).max(1),
    population: z.number().int().nullable().describe('Null for a venue'),
    openingHours: z.string().nullable().describe("In OpenStreetMap's `opening_hours` syntax"),
  })
  .openapi('PlaceResult');

export type PlaceResult = z.infer<typeof placeResultSchema>;
export type PlaceKind = PlaceResult['kind'];

/** A row that `PLACE_COLUMNS` selects. */
export type PlaceRow = Omit<PlaceResult, 'country'> & {
  searchNames: string;
  searchContext: string;
};

const SHARED_COLUMNS = `external_id as "externalId", name, lat, lon, city, region,
  country_code as "countryCode", timezone, notability,
  search_names as "searchNames", search_context as "searchContext"`;

export const PLACE_COLUMNS = {
  town: sql.raw(`${SHARED_COLUMNS}, 'town' as kind, 'Other' as category, null as address,
    population, null as "openingHours"`),
  venue: sql.raw(`${SHARED_COLUMNS}, 'venue' as kind, category, address,
    null::integer as population, opening_hours as "openingHours"`),
};

export function createPlaceResult(row: Omit<PlaceResult, 'country'>): PlaceResult {
  const { externalId, kind, name, category, lat, lon, address, city, region, countryCode } = row;
  const { timezone, notability, population, openingHours } = row;
  const country = getCountryName(countryCode);
  return {
    externalId,
    kind,
    name,
    category,
    lat,
    lon,
    address,
    city,
    region,
    country,
    countryCode,
    timezone,
    notability,
    population,
    openingHours,
  };
}
