import type { Feature, Position } from 'geojson';
import type { SourceSpecification } from 'maplibre-gl';
import worldAtlas from 'world-atlas/countries-50m.json';

import { getCountryRings, getLabeledTowns } from '../../../src/adapters/map/basemap';
import type { MapPolyline, MapRegion } from '../../../src/adapters/map/types';
import { createCollection, createFeature, createLine, createPolygon, toPosition } from './geoJson';
// An approximate drawing, not survey data. It gives the demo atlas a recognisable backdrop.
import washingtonSketch from './washingtonSketch.json';

const BLOCK_SIZE = { lon: 0.0021, lat: 0.00145 };
const MAX_GRID_LON_DELTA = 0.6;
const MAJOR_GRID_INTERVAL = 6;

/** Rounds the corners of a line by one step of Chaikin's algorithm. */
function smoothLine(points: Position[]): Position[] {
  const cutPoints = points
    .slice(1)
    .flatMap((end, index) =>
      [0.25, 0.75].map((ratio) =>
        end.map((value, axis) => value * ratio + (points[index]?.[axis] ?? 0) * (1 - ratio)),
      ),
    );
  return [...points.slice(0, 1), ...cutPoints, ...points.slice(-1)];
}

function createSource(features: Feature[]): SourceSpecification {
  return { type: 'geojson', data: createCollection(features) };
}

export function createMapSources(): Record<string, SourceSpecification> {
  const { land, rivers, parks, avenues } = washingtonSketch;
  return {
    countries: createSource(getCountryRings(worldAtlas).map(createPolygon)),
    sketchLand: createSource([createPolygon(land)]),
    parks: createSource(parks.map(createPolygon)),
    avenues: createSource(avenues.map((points) => createLine(points))),
    rivers: createSource(
      rivers.map(({ points, widthMeters }) =>
        createLine(smoothLine(smoothLine(points)), { widthMeters }),
      ),
    ),
    grid: createSource([]),
    towns: createSource([]),
    polylines: createSource([]),
    userLocation: createSource([]),
  };
}

function listGridLines(center: number, delta: number, step: number) {
  const firstIndex = Math.floor((center - delta) / step);
  return Array.from({ length: Math.ceil((2 * delta) / step) }, (_, offset) => {
    const index = firstIndex + offset;
    // The sine varies the block sizes.
    const value = (index + 0.25 * Math.sin(index * 2.3)) * step;
    return { value, isMajor: index % MAJOR_GRID_INTERVAL === 0 };
  });
}

/** The preview has no streets. At city zoom, a grid the size of city blocks conveys scale. */
export function getGridFeatures({ lat, lon, latDelta, lonDelta }: MapRegion): Feature[] {
  if (lonDelta > MAX_GRID_LON_DELTA) return [];
  return [
    ...listGridLines(lon, lonDelta, BLOCK_SIZE.lon).map(({ value, isMajor }) =>
      createLine(
        [
          [value, lat - latDelta],
          [value, lat + latDelta],
        ],
        { isMajor },
      ),
    ),
    ...listGridLines(lat, latDelta, BLOCK_SIZE.lat).map(({ value, isMajor }) =>
      createLine(
        [
          [lon - lonDelta, value],
          [lon + lonDelta, value],
        ],
        { isMajor },
      ),
    ),
  ];
}

export function getTownFeatures(region: MapRegion): Feature[] {
  return getLabeledTowns(region).map((town) =>
    createFeature({ type: 'Point', coordinates: toPosition(town) }, { name: town.name }),
  );
}

export function getPolylineFeatures(polylines: readonly MapPolyline[]): Feature[] {
  return polylines.map(({ points, color, width, isDashed = false }) =>
    createLine(points.map(toPosition), { color, width, isDashed }),
  );
}
