import { encode } from '@mapbox/polyline';
import simplify from 'simplify-js';

import {
  type Coordinates,
  getDistanceKm,
  getLongitudeScale,
  KM_PER_LATITUDE_DEGREE,
} from '../../geo/coordinates';
import type { Route } from '../provider';

/** A point of a road, with the driving time and distance from the start of its path. */
export interface PathPoint extends Coordinates {
  minutes: number;
  km: number;
}

export type Path = readonly [PathPoint, ...PathPoint[]];

export interface Projection {
  /** The driving time from the start of the path to its point nearest the position. */
  offsetMinutes: number;
  distanceKm: number;
}

const SIMPLIFICATION_DEGREES = 0.1 / KM_PER_LATITUDE_DEGREE;
/** Douglas-Peucker is quadratic on a winding road, so it runs on chunks of this many points. */
const CHUNK_POINT_COUNT = 64;
/** Simplification keeps a point this often, so that interpolated times follow the road's speed. */
const MAX_SEGMENT_MINUTES = 5;

export function createStationaryPath({ lat, lon }: Coordinates): Path {
  return [{ lat, lon, minutes: 0, km: 0 }];
}

export function createPath({ points, segmentSeconds }: Route): Path {
  const planarPoints = points.map(({ lat, lon }) => ({ lat, lon, x: lon, y: lat }));
  const [first, ...rest] = planarPoints;
  if (!first) throw new RangeError('route.points is empty');
  const retained = new Set(
    Array.from({ length: Math.ceil(points.length / CHUNK_POINT_COUNT) }, (_, index) =>
      planarPoints.slice(index * CHUNK_POINT_COUNT, (index + 1) * CHUNK_POINT_COUNT + 1),
    ).flatMap((chunk) => simplify(chunk, SIMPLIFICATION_DEGREES, true)),
  );
  let [previous] = createStationaryPath(first);
  let lastKept = previous;
  const path: [PathPoint, ...PathPoint[]] = [previous];
  rest.forEach((point, index) => {
    previous = {
      lat: point.lat,
      lon: point.lon,
      minutes: previous.minutes + (segmentSeconds[index] ?? 0) / 60,
      km: previous.km + getDistanceKm(previous, point),
    };
    if (retained.has(point) || previous.minutes - lastKept.minutes >= MAX_SEGMENT_MINUTES) {
      lastKept = previous;
      path.push(previous);
    }
  });
  return path;
}

export function getPathEnd(path: Path): PathPoint {
  return path[path.length - 1] ?? path[0];
}

function interpolatePoint(from: PathPoint, to: PathPoint, fraction: number): PathPoint {
  return {
    lat: from.lat + (to.lat - from.lat) * fraction,
    lon: from.lon + (to.lon - from.lon) * fraction,
    minutes: from.minutes + (to.minutes - from.minutes) * fraction,
    km: from.km + (to.km - from.km) * fraction,
  };
}

/** Returns the point reached after `offsetMinutes`, which is clamped to the path. */
export function getPointAt(path: Path, offsetMinutes: number): PathPoint {
  const index = path.findIndex((point) => point.minutes >= offsetMinutes);
  const [from, to] = [path[index - 1], path[index]];
  if (!to) return getPathEnd(path);
  if (!from) return to;
  return interpolatePoint(from, to, (offsetMinutes - from.minutes) / (to.minutes - from.minutes));
}

/** Returns the part between two offsets. Its points keep their offsets in `path`. */
export function slicePath(path: Path, fromMinutes: number, toMinutes: number): Path {
  return [
    getPointAt(path, fromMinutes),
    ...path.filter(({ minutes }) => minutes > fromMinutes && minutes < toMinutes),
    getPointAt(path, toMinutes),
  ];
}

/** Returns `path` with offsets that start at `start`. */
export function rebasePath(path: Path, start = { minutes: 0, km: 0 }): Path {
  const [first, ...rest] = path;
  const shift = (point: PathPoint): PathPoint => ({
    ...point,
    minutes: point.minutes - first.minutes + start.minutes,
    km: point.km - first.km + start.km,
  });
  return [shift(first), ...rest.map(shift)];
}

export function joinPaths(first: Path, second: Path): Path {
  return [...first, ...rebasePath(second, getPathEnd(first))];
}

/** Finds the nearest point in a plane tangent at `position`, which is exact enough within 50 km. */
export function projectOntoPath(path: Path, position: Coordinates): Projection {
  const lonScale = getLongitudeScale(position.lat);
  let from = path[0];
  let offsetMinutes = from.minutes;
  let minSquaredDegrees = Infinity;
  for (const to of path) {
    const x = (position.lon - from.lon) * lonScale;
    const y = position.lat - from.lat;
    const segmentX = (to.lon - from.lon) * lonScale;
    const segmentY = to.lat - from.lat;
    const squaredLength = segmentX * segmentX + segmentY * segmentY;
    const fraction =
      squaredLength && Math.max(0, Math.min(1, (x * segmentX + y * segmentY) / squaredLength));
    const squaredDegrees = (x - segmentX * fraction) ** 2 + (y - segmentY * fraction) ** 2;
    if (squaredDegrees < minSquaredDegrees) {
      minSquaredDegrees = squaredDegrees;
      offsetMinutes = from.minutes + (to.minutes - from.minutes) * fraction;
    }
    from = to;
  }
  return { offsetMinutes, distanceKm: Math.sqrt(minSquaredDegrees) * KM_PER_LATITUDE_DEGREE };
}

export function encodePoints(points: readonly Coordinates[]): string {
  return encode(points.map(({ lat, lon }) => [lat, lon]));
}
