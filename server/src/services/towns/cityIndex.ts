import { not } from 'drizzle-orm';
import { around } from 'geokdbush';
import KDBush from 'kdbush';
import type { QueryExecutor } from '../../db/client.js';
import { towns } from '../../db/schema/placeData.js';
import type { Coordinates } from '../geo/coordinates.js';
import { chooseCity, CITY_CANDIDATE_COUNT } from './chooseCity.js';

export type CityIndex = Awaited<ReturnType<typeof loadCityIndex>>;

/** Loads the towns into memory, for an import that needs the city of every venue. */
export async function loadCityIndex(db: QueryExecutor) {
  const { name, lat, lon, region, countryCode, timezone, population, searchNames, searchContext } =
    towns;
  const rows = await db
    .select({
      name,
      lat,
      lon,
      region,
      countryCode,
      timezone,
      population,
      searchNames,
      searchContext,
    })
    .from(towns)
    .where(not(towns.isDistrict));
  const spatialIndex = new KDBush(rows.length);
  for (const row of rows) spatialIndex.add(row.lon, row.lat);
  spatialIndex.finish();

  function findCity(point: Coordinates, addressCity?: string | null) {
    const rowIndexes = around(spatialIndex, point.lon, point.lat, CITY_CANDIDATE_COUNT);
    const city = chooseCity(
      point,
      rowIndexes.flatMap((rowIndex) => rows[rowIndex] ?? []),
      addressCity,
    );
    if (!city) throw new Error('The database has no towns. Run `npm run db:migrate` first.');
    return city;
  }

  return { findCity };
}
