import { sql, type SQL } from 'drizzle-orm';
import { LATITUDE_BAND, LATITUDE_BANDS_PER_DEGREE } from '../../db/schema/placeData.js';
import { EARTH_RADIUS_KM, RADIANS_PER_DEGREE, type Coordinates } from '../geo/coordinates.js';

const RADIUS_GROWTH_FACTOR = 4;

/** The cosine of the angle from a row to `center`: 1 at the centre, and smaller further away. */
export function createProximityExpression({ lat, lon }: Coordinates): SQL {
  const latRadians = lat * RADIANS_PER_DEGREE;
  return sql`(sin(radians(lat)) * ${Math.sin(latRadians)}
    + cos(radians(lat)) * ${Math.cos(latRadians)} * cos(radians(lon - ${lon})))`;
}

function getLatitudeBands(lat: number, radiusDegrees: number): number[] {
  const firstBand = Math.floor((lat - radiusDegrees) * LATITUDE_BANDS_PER_DEGREE);
  const lastBand = Math.floor((lat + radiusDegrees) * LATITUDE_BANDS_PER_DEGREE);
  return Array.from({ length: lastBand - firstBand + 1 }, (_, index) => firstBand + index);
}

/** Returns every longitude for a circle that contains a pole or crosses the antimeridian. */
function getLongitudeRange({ lat, lon }: Coordinates, radiusRadians: number): [number, number] {
  const sineRatio = Math.sin(radiusRadians) / Math.cos(lat * RADIANS_PER_DEGREE);
  const halfWidth = sineRatio < 1 ? Math.asin(sineRatio) / RADIANS_PER_DEGREE : Infinity;
  return Math.abs(lon) + halfWidth > 180 ? [-180, 180] : [lon - halfWidth, lon + halfWidth];
}

/** Selects the rows within `radiusKm`, by one range of the position index per latitude band. */
export function createRadiusCondition(center: Coordinates, radiusKm: number): SQL {
  const radiusRadians = radiusKm / EARTH_RADIUS_KM;
  const bands = getLatitudeBands(center.lat, radiusRadians / RADIANS_PER_DEGREE);
  const [west, east] = getLongitudeRange(center, radiusRadians);
  return sql`${LATITUDE_BAND} = any(${sql.param(bands)}) and lon between ${west} and ${east}
    and ${createProximityExpression(center)} >= ${Math.cos(radiusRadians)}`;
}

interface NearestSearch {
  initialRadiusKm: number;
  maxRadiusKm: number;
  rowCount: number;
}

/** Widens the radius until `selectWithin` returns `rowCount` rows, so a dense area is not read whole. */
export async function selectNearest<Row>(
  { initialRadiusKm, maxRadiusKm, rowCount }: NearestSearch,
  selectWithin: (radiusKm: number) => Promise<Row[]>,
): Promise<Row[]> {
  for (let radiusKm = initialRadiusKm; ; radiusKm *= RADIUS_GROWTH_FACTOR) {
    const rows = await selectWithin(Math.min(radiusKm, maxRadiusKm));
    if (rows.length >= rowCount || radiusKm >= maxRadiusKm) return rows;
  }
}
