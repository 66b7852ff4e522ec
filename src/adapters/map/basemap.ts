import type { Position } from 'geojson';
import { feature } from 'topojson-client';
import type { GeometryCollection, Topology } from 'topojson-specification';

import { listTowns, type Town } from '../../domain/towns/towns';
import type { MapRegion } from './types';

const ANTARCTICA_ID = '010';
/** The least distance between two town labels, as fractions of the region's width and height. */
const LABEL_SPACING = { lon: 0.3, lat: 0.07 };
const MAX_LABEL_COUNT = 24;

/** Returns the signed difference `to - from` of two longitudes, within ±180. */
export function getLongitudeOffset(from: number, to: number): number {
  return to - from - 360 * Math.round((to - from) / 360);
}

/** Continues a ring past ±180 where it crosses the antimeridian, so that it does not span the map. */
function unwrapRing(ring: Position[]): Position[] {
  let lastLon = ring[0]?.[0] ?? 0;
  const points = ring.map(([lon = 0, lat = 0]) => {
    lastLon += getLongitudeOffset(lastLon, lon);
    return { lon: lastLon, lat };
  });
  const meanLon = points.reduce((sum, { lon }) => sum + lon, 0) / points.length;
  const shift = getLongitudeOffset(0, meanLon) - meanLon;
  return points.map(({ lon, lat }) => [lon + shift, lat]);
}

/** Returns the outer rings of all countries in a `world-atlas` topology (Natural Earth data). */
export function getCountryRings(worldAtlas: unknown): Position[][] {
  const topology = worldAtlas as Topology<{ countries: GeometryCollection }>;
  return feature(topology, topology.objects.countries)
    .features.filter(({ id }) => id !== ANTARCTICA_ID)
    .flatMap(({ geometry }) => {
      if (geometry.type === 'Polygon') return [geometry.coordinates];
      return geometry.type === 'MultiPolygon' ? geometry.coordinates : [];
    })
    .map(([outerRing = []]) => unwrapRing(outerRing));
}

/** Returns the largest towns in `region` whose labels do not crowd each other. */
export function getLabeledTowns(region: MapRegion): Town[] {
  const isWithin = (town: Town, center: Town | MapRegion, lonRatio: number, latRatio: number) =>
    Math.abs(town.lat - center.lat) < region.latDelta * latRatio &&
    Math.abs(getLongitudeOffset(center.lon, town.lon)) < region.lonDelta * lonRatio;

  const labeledTowns: Town[] = [];
  for (const town of listTowns()) {
    if (!isWithin(town, region, 0.5, 0.5)) continue;
    if (labeledTowns.some((other) => isWithin(town, other, LABEL_SPACING.lon, LABEL_SPACING.lat))) {
      continue;
    }
    if (labeledTowns.push(town) === MAX_LABEL_COUNT) break;
  }
  return labeledTowns;
}
