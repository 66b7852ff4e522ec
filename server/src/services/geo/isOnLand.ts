import loadCoastlines from '@geo-maps/earth-coastlines-1km';
import whichPolygon from 'which-polygon';
import type { Coordinates } from './coordinates.js';

let findLandmass: ReturnType<typeof createLandIndex> | undefined;

function createLandIndex() {
  const features = loadCoastlines().geometries.map((geometry) => ({
    type: 'Feature' as const,
    properties: {},
    geometry,
  }));
  return whichPolygon({ type: 'FeatureCollection', features });
}

/** Tests `point` against coastlines of 1 km resolution. Lakes and rivers count as land. */
export function isOnLand({ lat, lon }: Coordinates): boolean {
  findLandmass ??= createLandIndex();
  return findLandmass([lon, lat]) !== null;
}
