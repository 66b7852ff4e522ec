import type { Coordinates } from '../../src/services/geo/coordinates.js';

export interface Road {
  /** The OpenStreetMap `highway` class. Long routes use only motorway, trunk and primary roads. */
  highway: 'trunk' | 'secondary';
  speedKmh: number;
  points: Coordinates[];
}

/** Serialises `roads` as OSM XML. Roads are joined wherever they have an identical point. */
export function createRoadsXml(roads: readonly Road[]): string {
  const nodeIds = new Map<string, number>();

  function getNodeId({ lat, lon }: Coordinates): number {
    const attributes = `lat="${lat}" lon="${lon}"`;
    const id = nodeIds.get(attributes) ?? nodeIds.size + 1;
    nodeIds.set(attributes, id);
    return id;
  }

  const ways = roads.map(({ highway, speedKmh, points }, index) => {
    const references = points.map((point) => `<nd ref="${getNodeId(point)}"/>`).join('');
    const tags = `<tag k="highway" v="${highway}"/><tag k="maxspeed" v="${speedKmh}"/>`;
    return `<way id="${index + 1}">${references}${tags}</way>`;
  });
  const nodes = [...nodeIds].map(([attributes, id]) => `<node id="${id}" ${attributes}/>`);
  return ['<?xml version="1.0"?>', '<osm version="0.6">', ...nodes, ...ways, '</osm>'].join('\n');
}
