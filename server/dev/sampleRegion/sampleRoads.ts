import { createRoadLine, movePoint } from './geometry.js';
import { SAMPLE_TOWNS, TOWN_PAIRS, type SampleTown } from './network.js';
import type { Road } from './roadsXml.js';

const HIGHWAY_SPEED_KMH = 105;
const STREET_SPEED_KMH = 35;
const GRID_OFFSETS_KM = [-4, -3, -2, -1, 0, 1, 2, 3, 4];

/** The grid's middle junction is the town's own point, where the highways meet. */
function createStreetGrid(town: SampleTown): Road[] {
  const getJunction = (northKm: number, eastKm: number) =>
    movePoint(movePoint(town, 0, northKm), 90, eastKm);

  return GRID_OFFSETS_KM.flatMap((fixedKm) => [
    GRID_OFFSETS_KM.map((eastKm) => getJunction(fixedKm, eastKm)),
    GRID_OFFSETS_KM.map((northKm) => getJunction(northKm, fixedKm)),
  ]).map((points) => ({ highway: 'secondary', speedKmh: STREET_SPEED_KMH, points }));
}

export function createSampleRoads(): Road[] {
  const highways = TOWN_PAIRS.map(({ from, to }): Road => ({
    highway: 'trunk',
    speedKmh: HIGHWAY_SPEED_KMH,
    points: createRoadLine(from, to),
  }));
  return [...highways, ...SAMPLE_TOWNS.filter((town) => town.isCity).flatMap(createStreetGrid)];
}
