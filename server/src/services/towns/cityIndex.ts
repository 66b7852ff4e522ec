import { not } from 'drizzle-orm';
import { around } from 'geokdbush';
import KDBush from 'kdbush';
import type { QueryExecutor } from '../../db/client.js';
import { towns } from '../../db/schema/placeData.js';
import type { Coordinates } from '../geo/coordinates.js';
import { chooseCity, CITY_CANDIDATE_COUNT } from './chooseCity.js';

export type CityIndex = Awaited<ReturnType<typeof loadCityIndex>>;

/** Venues in one cell, about 2 km wide, share their list of nearest towns. */
const CELLS_PER_DEGREE = 50;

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

  const nearestTownsByCell = new Map<number, typeof rows>();

  function getNearestTowns(point: Coordinates) {
    const row = Math.round(point.lat * CELLS_PER_DEGREE);
    const column = Math.round(point.lon * CELLS_PER_DEGREE);
    const cellKey = row * 2 * 360 * CELLS_PER_DEGREE + column;
    const nearestTowns =
      nearestTownsByCell.get(cellKey) ??
      around(
        spatialIndex,
        column / CELLS_PER_DEGREE,
        row / CELLS_PER_DEGREE,
        CITY_CANDIDATE_COUNT,
      ).flatMap((rowIndex) => rows[rowIndex] ?? []);
    nearestTownsByCell.set(cellKey, nearestTowns);
    return nearestTowns;
  }

  function findCity(point: Coordinates, addressCity?: string | null) {
    const city = chooseCity(point, getNearestTowns(point), addressCity);
    if (!city) throw new Error('The database has no towns. Run `npm run db:migrate` first.');
    return city;
  }

  return { findCity };
}
