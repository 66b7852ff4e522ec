import type { Coordinates } from '../../domain/geo/coordinates';
import type { MapRegion } from './types';

const MARGIN_FACTOR = 1.35;
/** About one kilometre. */
const MIN_DELTA = 0.01;
const MAX_LAT_DELTA = 160;

function getRange(values: readonly number[]) {
  const min = values.reduce((result, value) => Math.min(result, value), Infinity);
  const max = values.reduce((result, value) => Math.max(result, value), -Infinity);
  return { center: (min + max) / 2, span: max - min };
}

/** Measures across the antimeridian when that is the shorter way. */
function getLongitudeRange(longitudes: readonly number[]) {
  const direct = getRange(longitudes);
  const wrapped = getRange(longitudes.map((lon) => (lon < 0 ? lon + 360 : lon)));
  if (direct.span <= 180 || direct.span <= wrapped.span) return direct;
  return { ...wrapped, center: wrapped.center > 180 ? wrapped.center - 360 : wrapped.center };
}

/** Returns a region that shows `points`, which must not be empty, with a margin. */
export function getRegionAround(points: readonly Coordinates[]): MapRegion {
  const latRange = getRange(points.map(({ lat }) => lat));
  const lonRange = getLongitudeRange(points.map(({ lon }) => lon));
  return {
    lat: latRange.center,
    lon: lonRange.center,
    latDelta: Math.min(MAX_LAT_DELTA, Math.max(MIN_DELTA, latRange.span * MARGIN_FACTOR)),
    lonDelta: Math.min(360, Math.max(MIN_DELTA, lonRange.span * MARGIN_FACTOR)),
  };
}
