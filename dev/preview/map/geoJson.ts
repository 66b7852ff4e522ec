import type { Feature, FeatureCollection, GeoJsonProperties, Geometry, Position } from 'geojson';

import type { Coordinates } from '../../../src/domain/geo/coordinates';

export function toPosition({ lat, lon }: Coordinates): [number, number] {
  return [lon, lat];
}

export function createFeature(geometry: Geometry, properties: GeoJsonProperties = {}): Feature {
  return { type: 'Feature', geometry, properties };
}

export function createLine(coordinates: Position[], properties?: GeoJsonProperties): Feature {
  return createFeature({ type: 'LineString', coordinates }, properties);
}

export function createPolygon(ring: Position[]): Feature {
  return createFeature({ type: 'Polygon', coordinates: [[...ring, ...ring.slice(0, 1)]] });
}

export function createCollection(features: Feature[]): FeatureCollection {
  return { type: 'FeatureCollection', features };
}
