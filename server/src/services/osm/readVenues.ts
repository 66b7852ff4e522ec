import type { Coordinates } from '../geo/coordinates.js';
import type { VenueInput } from '../region/venueRow.js';
import { describeVenue, type VenueDescription } from './describeVenue.js';
import { readEntityBlocks, type OsmRelation } from './pbfReader.js';

export type ReadPass = 'venues' | 'relation outlines' | 'coordinates';
type ProgressListener = (pass: ReadPass, byteCount: number) => void;

/** A venue mapped as a way or a relation, whose position needs further passes over the file. */
interface AreaVenue {
  description: VenueDescription;
  wayIds: number[];
  nodeIds: number[];
}

/** Bounds memory: only this many nodes per way, and ways per relation, locate a venue. */
const OUTLINE_SAMPLE_SIZE = 8;

function sampleEvenly(ids: number[]): number[] {
  if (ids.length <= OUTLINE_SAMPLE_SIZE) return ids;
  const step = ids.length / OUTLINE_SAMPLE_SIZE;
  return Array.from(
    { length: OUTLINE_SAMPLE_SIZE },
    (_, index) => ids[Math.floor(index * step)] ?? [],
  ).flat();
}

function getMemberIds({ members }: OsmRelation, memberType: 'node' | 'way'): number[] {
  return sampleEvenly(
    members
      .filter(({ type, role }) => type === memberType && role !== 'inner')
      .map(({ ref }) => ref),
  );
}

/** Returns the centre of the bounding box, or undefined when the extract cut off every point. */
function getCenter(points: Coordinates[]): Coordinates | undefined {
  const [firstPoint] = points;
  if (!firstPoint) return undefined;
  const getMidpoint = (values: number[]) => (Math.min(...values) + Math.max(...values)) / 2;
  const roundDegrees = (degrees: number) => Number(degrees.toFixed(7));
  const spansAntimeridian = points.some(({ lon }) => Math.abs(lon - firstPoint.lon) > 180);
  if (spansAntimeridian) return firstPoint;
  return {
    lat: roundDegrees(getMidpoint(points.map(({ lat }) => lat))),
    lon: roundDegrees(getMidpoint(points.map(({ lon }) => lon))),
  };
}

async function readWayNodeIds(filePath: string, wayIds: Set<number>, onProgress: ProgressListener) {
  const nodeIdsByWay = new Map<number, number[]>();
  if (wayIds.size === 0) return nodeIdsByWay;
  for await (const block of readEntityBlocks(filePath, false, (byteCount) =>
    onProgress('relation outlines', byteCount),
  )) {
    for (const entity of block) {
      if (entity.type === 'way' && wayIds.has(entity.id))
        nodeIdsByWay.set(entity.id, sampleEvenly(entity.refs));
    }
  }
  return nodeIdsByWay;
}

async function readNodeCoordinates(
  filePath: string,
  nodeIds: Set<number>,
  onProgress: ProgressListener,
) {
  const coordinatesByNode = new Map<number, Coordinates>();
  if (nodeIds.size === 0) return coordinatesByNode;
  for await (const block of readEntityBlocks(filePath, false, (byteCount) =>
    onProgress('coordinates', byteCount),
  )) {
    for (const entity of block) {
      if (entity.type === 'node' && nodeIds.has(entity.id))
        coordinatesByNode.set(entity.id, { lat: entity.lat, lon: entity.lon });
    }
    if (coordinatesByNode.size === nodeIds.size) break;
  }
  return coordinatesByNode;
}

async function* locateAreaVenues(
  filePath: string,
  areaVenues: AreaVenue[],
  onProgress: ProgressListener,
) {
  const nodeIdsByWay = await readWayNodeIds(
    filePath,
    new Set(areaVenues.flatMap(({ wayIds }) => wayIds)),
    onProgress,
  );
  for (const { wayIds, nodeIds } of areaVenues)
    nodeIds.push(...wayIds.flatMap((id) => nodeIdsByWay.get(id) ?? []));
  const coordinatesByNode = await readNodeCoordinates(
    filePath,
    new Set(areaVenues.flatMap(({ nodeIds }) => nodeIds)),
    onProgress,
  );
  for (const { description, nodeIds } of areaVenues) {
    const center = getCenter(nodeIds.flatMap((id) => coordinatesByNode.get(id) ?? []));
    if (center) yield { lat: center.lat, lon: center.lon, ...description };
  }
}

/** Streams the venues of an extract. Memory grows only with those mapped as ways or relations. */
export async function* readVenues(
  filePath: string,
  onProgress: ProgressListener,
): AsyncGenerator<VenueInput> {
  const areaVenues: AreaVenue[] = [];
  for await (const block of readEntityBlocks(filePath, true, (byteCount) =>
    onProgress('venues', byteCount),
  )) {
    for (const entity of block) {
      if (!entity.type) continue;
      const description = describeVenue(entity);
      if (!description) continue;
      if (entity.type === 'node') {
        yield { lat: entity.lat, lon: entity.lon, ...description };
      } else if (entity.type === 'way') {
        areaVenues.push({ description, wayIds: [], nodeIds: sampleEvenly(entity.refs) });
      } else {
        areaVenues.push({
          description,
          wayIds: getMemberIds(entity, 'way'),
          nodeIds: getMemberIds(entity, 'node'),
        });
      }
    }
  }
  yield* locateAreaVenues(filePath, areaVenues, onProgress);
}
