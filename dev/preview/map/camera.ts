import type { LngLat, Map as MapLibreMap } from 'maplibre-gl';

import type { MapPadding, MapRegion } from '../../../src/adapters/map/types';
import type { Coordinates } from '../../../src/domain/geo/coordinates';

const MAX_MERCATOR_LAT = 85;

export function toCoordinates(position: LngLat): Coordinates {
  return { lat: position.lat, lon: position.wrap().lng };
}

export function getRegion(map: MapLibreMap): MapRegion {
  const bounds = map.getBounds();
  return {
    ...toCoordinates(bounds.getCenter()),
    latDelta: bounds.getNorth() - bounds.getSouth(),
    lonDelta: Math.min(360, bounds.getEast() - bounds.getWest()),
  };
}

export function showRegion(
  map: MapLibreMap,
  region: MapRegion,
  duration: number,
  padding?: MapPadding,
): void {
  const { lat, lon, latDelta, lonDelta } = region;
  const south = Math.max(-MAX_MERCATOR_LAT, lat - latDelta / 2);
  const north = Math.min(MAX_MERCATOR_LAT, lat + latDelta / 2);
  map.fitBounds([lon - lonDelta / 2, south, lon + lonDelta / 2, north], {
    duration,
    linear: true,
    padding: padding ? { ...padding } : 0,
  });
}
