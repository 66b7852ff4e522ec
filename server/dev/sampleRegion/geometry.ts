import { getDistanceKm, type Coordinates } from '../../src/services/geo/coordinates.js';

const KM_PER_LATITUDE_DEGREE = 111.2;
const RADIANS_PER_DEGREE = Math.PI / 180;
const ROAD_POINT_SPACING_KM = 1.5;
const ROAD_BEND_LENGTH_KM = 16;
const ROAD_BEND_AMPLITUDE_KM = 1.6;

/** Moves `origin` by `distanceKm` towards `bearing` (degrees from north), on a flat earth. */
export function movePoint(origin: Coordinates, bearing: number, distanceKm: number): Coordinates {
  const degrees = distanceKm / KM_PER_LATITUDE_DEGREE;
  const longitudeScale = Math.cos(origin.lat * RADIANS_PER_DEGREE);
  const lat = origin.lat + degrees * Math.cos(bearing * RADIANS_PER_DEGREE);
  const lon = origin.lon + (degrees * Math.sin(bearing * RADIANS_PER_DEGREE)) / longitudeScale;
  return { lat: Number(lat.toFixed(6)), lon: Number(lon.toFixed(6)) };
}

/** Returns a gently winding line that starts exactly at `from` and ends exactly at `to`. */
export function createRoadLine(from: Coordinates, to: Coordinates): Coordinates[] {
  const distanceKm = getDistanceKm(from, to);
  const segmentCount = Math.ceil(distanceKm / ROAD_POINT_SPACING_KM);
  const bendCount = Math.round(distanceKm / ROAD_BEND_LENGTH_KM);
  const sidewaysBearing =
    Math.atan2(to.lon - from.lon, to.lat - from.lat) / RADIANS_PER_DEGREE + 90;

  return Array.from({ length: segmentCount + 1 }, (_, index) => {
    const fraction = index / segmentCount;
    const straightPoint = {
      lat: from.lat + (to.lat - from.lat) * fraction,
      lon: from.lon + (to.lon - from.lon) * fraction,
    };
    const offsetKm = ROAD_BEND_AMPLITUDE_KM * Math.sin(Math.PI * bendCount * fraction);
    return movePoint(straightPoint, sidewaysBearing, offsetKm);
  });
}
