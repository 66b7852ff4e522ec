import { type Coordinates, KM_PER_LATITUDE_DEGREE } from '../geo/coordinates';
import { estimateTownRadiusKm, getBoundedLongitudeScale, TOWN_OUTSKIRTS_KM } from './townArea';
import { listTowns, type Town } from './towns';
import { loadTownTable } from './townTables';

const CELLS_PER_DEGREE = 4;
const COLUMN_COUNT = 360 * CELLS_PER_DEGREE;
/** A search widens in steps, because its cost grows with the number of cells read. */
const SEARCH_RADII_KM = [TOWN_OUTSKIRTS_KM, 40, 100];

interface GridTown {
  town: Town;
  radiusKm: number;
  isNearBorder: boolean;
}

let cachedGrid: Map<number, GridTown[]> | undefined;

function getCellKey(row: number, column: number): number {
  return row * COLUMN_COUNT + ((column + COLUMN_COUNT) % COLUMN_COUNT);
}

/** Returns the keys of the cells that intersect the square of `radiusKm` around `center`. */
function listCellKeys({ lat, lon }: Coordinates, radiusKm: number): number[] {
  const latSpan = radiusKm / KM_PER_LATITUDE_DEGREE;
  const lonSpan = latSpan / getBoundedLongitudeScale(lat);
  const lastRow = (lat + latSpan) * CELLS_PER_DEGREE;
  const firstColumn = Math.floor((lon - lonSpan) * CELLS_PER_DEGREE);
  const lastColumn = (lon + lonSpan) * CELLS_PER_DEGREE;
  const keys = [];
  for (let row = Math.floor((lat - latSpan) * CELLS_PER_DEGREE); row <= lastRow; row++) {
    for (let column = firstColumn; column <= lastColumn; column++) {
      keys.push(getCellKey(row, column));
    }
  }
  return keys;
}

/** Registers each town, districts excluded, in every cell that its built-up area touches. */
function buildGrid(): Map<number, GridTown[]> {
  const districtIndexes = new Set(loadTownTable().districtIndexes);
  const borderIndexes = new Set(loadTownTable().borderIndexes);
  const grid = new Map<number, GridTown[]>();
  listTowns().forEach((town, index) => {
    if (districtIndexes.has(index)) return;
    const radiusKm = estimateTownRadiusKm(town.population);
    const gridTown = { town, radiusKm, isNearBorder: borderIndexes.has(index) };
    for (const key of listCellKeys(town, radiusKm)) {
      const cell = grid.get(key);
      if (cell) cell.push(gridTown);
      else grid.set(key, [gridTown]);
    }
  });
  return grid;
}

/**
 * Returns the distance to the edge of the town in km or, inside it, a value in -1..0 that is
 * lowest at the center. A city thus wins over a suburb whose center is closer.
 */
function getEdgeDistance(point: Coordinates, lonScale: number, gridTown: GridTown): number {
  const { town, radiusKm } = gridTown;
  const latDelta = town.lat - point.lat;
  const lonDelta = (((town.lon - point.lon + 540) % 360) - 180) * lonScale;
  const distanceKm = Math.sqrt(latDelta * latDelta + lonDelta * lonDelta) * KM_PER_LATITUDE_DEGREE;
  return distanceKm < radiusKm ? distanceKm / radiusKm - 1 : distanceKm - radiusKm;
}

function searchGrid(point: Coordinates, radiusKm: number, countryCode?: string): GridTown | null {
  const grid = (cachedGrid ??= buildGrid());
  const lonScale = getBoundedLongitudeScale(point.lat);
  let nearest: GridTown | null = null;
  let nearestDistance = radiusKm;
  for (const key of listCellKeys(point, radiusKm)) {
    for (const gridTown of grid.get(key) ?? []) {
      if (countryCode && gridTown.town.countryCode !== countryCode) continue;
      const distance = getEdgeDistance(point, lonScale, gridTown);
      if (distance < nearestDistance) {
        nearestDistance = distance;
        nearest = gridTown;
      }
    }
  }
  return nearest;
}

/** Returns the town whose outskirts contain `point`, unless they also contain a border. */
export function findInteriorTown(point: Coordinates): Town | null {
  const nearest = searchGrid(point, TOWN_OUTSKIRTS_KM);
  return nearest && !nearest.isNearBorder ? nearest.town : null;
}

/** Returns the town of `countryCode` that contains `point`, or the nearest within 100 km. */
export function findNearestTown(point: Coordinates, countryCode: string): Town | null {
  for (const radiusKm of SEARCH_RADII_KM) {
    const nearest = searchGrid(point, radiusKm, countryCode);
    if (nearest) return nearest.town;
  }
  return null;
}
