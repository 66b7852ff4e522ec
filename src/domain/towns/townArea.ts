import { getLongitudeScale } from '../geo/coordinates';

const URBAN_INHABITANTS_PER_SQUARE_KM = 6_000;
/** Bounds the width of an area near the poles. */
const MIN_LONGITUDE_SCALE = 0.1;

/** Width of the ring around a town's built-up area that is checked for borders in advance. */
export const TOWN_OUTSKIRTS_KM = 12;

/** Returns the radius of a disc that holds `population` at a typical urban density. */
export function estimateTownRadiusKm(population: number): number {
  return Math.sqrt(population / URBAN_INHABITANTS_PER_SQUARE_KM / Math.PI);
}

export function getBoundedLongitudeScale(lat: number): number {
  return Math.max(MIN_LONGITUDE_SCALE, getLongitudeScale(lat));
}
