const URBAN_INHABITANTS_PER_SQUARE_KM = 6_000;
/** Bounds the width of an area near the poles. */
const MIN_LONGITUDE_SCALE = 0.1;

/** Width of the ring around a town's built-up area that is checked for borders in advance. */
export const TOWN_OUTSKIRTS_KM = 12;

/** Returns the radius of a disc that holds `population` at a typical urban density. */
export function estimateTownRadiusKm(population: number): number {
  return Math.sqrt(population / URBAN_INHABITANTS_PER_SQUARE_KM / Math.PI);
}

/** Returns the length of a degree of longitude at `lat`, relative to a degree of latitude. */
export function getLongitudeScale(lat: number): number {
  return Math.max(MIN_LONGITUDE_SCALE, Math.cos((lat * Math.PI) / 180));
}
