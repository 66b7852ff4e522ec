import type { LatLng, Region } from 'react-native-maps';

import type { Coordinates } from '../../domain/geo/coordinates';
import { getLongitudeOffset } from './basemap';
import type { MapRegion } from './types';

const MAX_MERCATOR_LAT = 85;
/** Google Maps reads a span of 360 degrees as a span of 0. */
const MAX_LON_DELTA = 359;

export function toLatLng({ lat, lon }: Coordinates): LatLng {
  return { latitude: lat, longitude: lon };
}

export function toCoordinates({ latitude, longitude }: LatLng): Coordinates {
  return { lat: latitude, lon: getLongitudeOffset(0, longitude) };
}

/** Keeps the region within the projection, because MapKit throws on one that passes a pole. */
export function toNativeRegion({ lat, lon, latDelta, lonDelta }: MapRegion): Region {
  const clampLat = (value: number) =>
    Math.max(-MAX_MERCATOR_LAT, Math.min(MAX_MERCATOR_LAT, value));
  const south = clampLat(lat - latDelta / 2);
  const north = clampLat(lat + latDelta / 2);
  return {
    latitude: (south + north) / 2,
    longitude: lon,
    latitudeDelta: north - south,
    longitudeDelta: Math.min(MAX_LON_DELTA, lonDelta),
  };
}

/** Across the antimeridian, Android reports a negative `longitudeDelta`. */
export function toMapRegion({
  latitude,
  longitude,
  latitudeDelta,
  longitudeDelta,
}: Region): MapRegion {
  return {
    ...toCoordinates({ latitude, longitude }),
    latDelta: latitudeDelta,
    lonDelta: longitudeDelta < 0 ? longitudeDelta + 360 : longitudeDelta,
  };
}
