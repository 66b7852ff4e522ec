import { sql, type SQL } from 'drizzle-orm';
import { getCartesianPosition, type Coordinates } from '../geo/coordinates.js';

/** Returns the value of a `position` column: a `cube` literal, to the nearest 10 cm. */
export function formatPosition(point: Coordinates): string {
  return `(${getCartesianPosition(point)
    .map((value) => value.toFixed(4))
    .join(',')})`;
}

/** The chord distance in kilometres from `position` to `center`. The GiST indexes can order by it. */
export function createDistanceExpression(center: Coordinates): SQL {
  return sql`position <-> ${formatPosition(center)}::cube`;
}

/** Within 50 km, the chord is less than 15 cm shorter than the great-circle distance. */
export function createRadiusCondition(center: Coordinates, radiusKm: number): SQL {
  return sql`position <@ cube_enlarge(${formatPosition(center)}::cube, ${radiusKm}, 3)
    and ${createDistanceExpression(center)} <= ${radiusKm}`;
}
