import { sql } from 'drizzle-orm';
import type { Database } from '../../db/client.js';
import { venues } from '../../db/schema/placeData.js';
import { getDistanceKm, type Coordinates } from '../geo/coordinates.js';
import { CATEGORIES, type Category } from './categories.js';
import { isDuplicatePlace } from './duplicates.js';
import { getOpeningStatus } from './openingHours.js';
import {
  createPlaceResult,
  PLACE_COLUMNS,
  type PlaceResult,
  type PlaceRow,
} from './placeResult.js';
import { createProximityExpression, createRadiusCondition, selectNearest } from './radiusQuery.js';

export interface NearbyQuery extends Coordinates {
  radiusKm: number;
  /** All categories when absent. */
  categories?: readonly Category[];
  limit: number;
  sort: 'distance' | 'notability';
  /** `YYYY-MM-DDTHH:mm` on the venues' wall clock. */
  openAt?: string;
}

export interface NearbyVenue extends PlaceResult {
  distanceKm: number;
  openState: 'open' | 'unknown';
  closesAt: string | null;
}

/** Rows to read per result, on successive attempts, as closed and duplicate rows are discarded. */
const OVERFETCH_FACTORS = [2, 8, 32];
const INITIAL_RADIUS_KM = 1;
const COVERAGE_RADIUS_KM = 25;

async function selectVenuesWithin(
  db: Database,
  query: NearbyQuery,
  rowCount: number,
): Promise<PlaceRow[]> {
  const nearestFirst = sql`${createProximityExpression(query)} desc`;
  const order = query.sort === 'distance' ? nearestFirst : sql`notability desc, ${nearestFirst}`;
  const { rows } = await db.execute<PlaceRow>(sql`
    select ${PLACE_COLUMNS.venue} from ${venues}
    where external_id = any(array(
      select external_id from ${venues}
      where category = any(${sql.param(query.categories ?? CATEGORIES)}) and ${createRadiusCondition(query, query.radiusKm)}
      order by ${order} limit ${rowCount}
    ))
    order by ${order}`);
  return rows;
}

function selectVenues(db: Database, query: NearbyQuery, rowCount: number): Promise<PlaceRow[]> {
  const initialRadiusKm = query.sort === 'distance' ? INITIAL_RADIUS_KM : query.radiusKm;
  return selectNearest({ initialRadiusKm, maxRadiusKm: query.radiusKm, rowCount }, (radiusKm) =>
    selectVenuesWithin(db, { ...query, radiusKm }, rowCount),
  );
}

function createResults(rows: PlaceRow[], query: NearbyQuery): NearbyVenue[] {
  const results: NearbyVenue[] = [];
  for (const row of rows) {
    if (results.length === query.limit) break;
    if (results.some((result) => isDuplicatePlace(result, row))) continue;
    const { openState, closesAt } = getOpeningStatus(row, query.openAt);
    if (openState === 'closed') continue;
    const distanceKm = Number(getDistanceKm(query, row).toFixed(3));
    results.push({ ...createPlaceResult(row), distanceKm, openState, closesAt });
  }
  return results;
}

/** Returns the venues within `radiusKm`, except those known to be closed at `openAt`. */
export async function findNearbyVenues(db: Database, query: NearbyQuery): Promise<NearbyVenue[]> {
  let results: NearbyVenue[] = [];
  for (const factor of OVERFETCH_FACTORS) {
    const rowCount = Math.ceil(query.limit * factor);
    const rows = await selectVenues(db, query, rowCount);
    results = createResults(rows, query);
    if (results.length === query.limit || rows.length < rowCount) break;
  }
  return results;
}

/** Extracts declare no usable boundary, so a point is covered when any venue is near it. */
export async function isInsideRegion(db: Database, { lat, lon }: Coordinates): Promise<boolean> {
  const rows = await selectVenues(
    db,
    { lat, lon, radiusKm: COVERAGE_RADIUS_KM, limit: 1, sort: 'distance' },
    1,
  );
  return rows.length > 0;
}
