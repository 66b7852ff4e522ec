import polylineCodec from '@googlemaps/polyline-codec';
import simplify from 'simplify-js';

/** About 20 m. A real road has a point every few metres, far more than a map preview shows. */
const SIMPLIFICATION_TOLERANCE_DEGREES = 0.0002;

export interface RouteGeometry {
  polyline: string;
  segmentSeconds: number[];
}

/**
 * Simplifies and encodes `coordinates` (`[lon, lat]`), and divides the integer `totalSeconds` among
 * the remaining segments in proportion to `drivingSeconds`, which omits the time spent at turns.
 */
export function createRouteGeometry(
  coordinates: readonly (readonly [number, number])[],
  drivingSeconds: readonly number[],
  totalSeconds: number,
): RouteGeometry {
  let drivingTotal = 0;
  const allPoints = coordinates.map(([x, y], index) => {
    drivingTotal += drivingSeconds[index - 1] ?? 0;
    return { x, y, elapsedDriving: drivingTotal };
  });
  const retainedPoints = new Set(simplify(allPoints, SIMPLIFICATION_TOLERANCE_DEGREES, true));
  const points = allPoints.filter((point) => retainedPoints.has(point));

  // Rounding elapsed times instead of durations keeps the sum exact.
  const arrivalSeconds = points
    .slice(1)
    .map(({ elapsedDriving }) => (drivingTotal > 0 ? elapsedDriving / drivingTotal : 1))
    .map((fraction) => Math.round(fraction * totalSeconds));

  return {
    polyline: polylineCodec.encode(points.map(({ x, y }) => [y, x])),
    segmentSeconds: arrivalSeconds.map((end, index) => end - (arrivalSeconds[index - 1] ?? 0)),
  };
}
