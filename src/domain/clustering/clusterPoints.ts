import { RADIANS_PER_DEGREE, type Coordinates } from '../geo/coordinates';

/** The smallest cell, in screen points. About the diameter of a marker. */
const MIN_CELL_SIZE = 46;
const GRID_LEVELS_PER_DOUBLING = 2;
/** Keeps cell keys within the safe integer range. A cell is then about 5 m wide. */
const MAX_COLUMN_COUNT = 2 ** 23;
/** Cells read beyond each edge of the viewport, so that a short pan shows no empty strip. */
const MARGIN_CELL_COUNT = 2;
/** Clusters of adjacent cells whose centers are closer than this many cells would overlap. */
const MERGE_DISTANCE_CELLS = 0.8;
const MAX_MERCATOR_LAT = 85;

export interface Viewport extends Coordinates {
  latDelta: number;
  lonDelta: number;
}

/** One or more points, positioned at their centroid. */
export interface Cluster<Point> extends Coordinates {
  /** Identifies the grid cell, so it does not change while the map pans. */
  id: string;
  points: Point[];
}

interface Cell<Point> {
  points: Point[];
  latSum: number;
  lonSum: number;
}

/** Returns the Web Mercator ordinate of `lat`, in the unit of degrees of longitude. */
function projectLatitude(lat: number): number {
  if (lat > MAX_MERCATOR_LAT) return 180;
  if (lat < -MAX_MERCATOR_LAT) return -180;
  return Math.asinh(Math.tan(lat * RADIANS_PER_DEGREE)) / RADIANS_PER_DEGREE;
}

/** Returns the signed difference `toLon - fromLon`, measured the shorter way round. */
function getLongitudeOffset(fromLon: number, toLon: number): number {
  return ((toLon - fromLon + 540) % 360) - 180;
}

function getColumnCount(lonDelta: number, viewportWidth: number): number {
  const maxColumnCount = (360 / lonDelta) * (viewportWidth / MIN_CELL_SIZE);
  const level = Math.floor(Math.log2(maxColumnCount) * GRID_LEVELS_PER_DOUBLING);
  const columnCount = Math.round(2 ** (level / GRID_LEVELS_PER_DOUBLING));
  return Math.max(1, Math.min(MAX_COLUMN_COUNT, columnCount));
}

/** This loop runs for every place on each map move, so it avoids calls and allocations. */
function groupByCell<Point extends Coordinates>(
  points: readonly Point[],
  viewport: Viewport,
  columnCount: number,
): Map<number, Cell<Point>> {
  const cellDegrees = 360 / columnCount;
  const maxLatOffset = viewport.latDelta / 2 + MARGIN_CELL_COUNT * cellDegrees;
  const maxLonOffset = viewport.lonDelta / 2 + MARGIN_CELL_COUNT * cellDegrees;
  const south = viewport.lat - maxLatOffset;
  const north = viewport.lat + maxLatOffset;
  const west = viewport.lon - maxLonOffset;
  const cells = new Map<number, Cell<Point>>();
  points.forEach((point) => {
    const { lat, lon } = point;
    if (lat < south || lat > north || (lon - west + 720) % 360 > 2 * maxLonOffset) return;
    // `| 0` truncates; both operands are positive.
    const row = ((projectLatitude(lat) + 180) / cellDegrees) | 0;
    const key = row * (columnCount + 1) + (((lon + 180) / cellDegrees) | 0);
    const cell = cells.get(key);
    if (!cell) return void cells.set(key, { points: [point], latSum: lat, lonSum: lon });
    cell.points.push(point);
    cell.latSum += lat;
    cell.lonSum += lon;
  });
  return cells;
}

function createCluster<Point>(id: string, { points, latSum, lonSum }: Cell<Point>): Cluster<Point> {
  return { id, points, lat: latSum / points.length, lon: lonSum / points.length };
}

/** Moves the points of each cluster into a larger one that it would overlap. */
function mergeOverlapping<Point>(clusters: Cluster<Point>[], minDegrees: number): Cluster<Point>[] {
  const kept: { cluster: Cluster<Point>; y: number }[] = [];
  clusters.sort(
    (first, second) => second.points.length - first.points.length || first.lon - second.lon,
  );
  for (const cluster of clusters) {
    const y = projectLatitude(cluster.lat);
    const neighbor = kept.find(
      (other) =>
        other.y - y < minDegrees &&
        y - other.y < minDegrees &&
        Math.hypot(other.y - y, getLongitudeOffset(other.cluster.lon, cluster.lon)) < minDegrees,
    );
    if (neighbor) neighbor.cluster.points = neighbor.cluster.points.concat(cluster.points);
    else kept.push({ cluster, y });
  }
  return kept.map(({ cluster }) => cluster);
}

/**
 * Groups the points in and around `viewport` on a Web Mercator grid. It keeps no index, so an edit
 * needs no rebuild. `viewportWidth` is in screen points.
 */
export function clusterPoints<Point extends Coordinates>(
  points: readonly Point[],
  viewport: Viewport,
  viewportWidth: number,
): Cluster<Point>[] {
  const columnCount = getColumnCount(viewport.lonDelta, viewportWidth);
  const clusters = Array.from(groupByCell(points, viewport, columnCount), ([key, cell]) =>
    createCluster(`${columnCount}:${key}`, cell),
  );
  return mergeOverlapping(clusters, (MERGE_DISTANCE_CELLS * 360) / columnCount);
}
