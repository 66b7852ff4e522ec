import { deflateSync } from 'node:zlib';
import { PbfWriter } from 'pbf';
import type { OsmEntity } from '../../src/services/osm/pbfReader.js';

// Field numbers: https://wiki.openstreetmap.org/wiki/PBF_Format

const ENTITY_TYPES = ['node', 'way', 'relation'];
const GROUP_FIELDS = { node: 1, way: 3, relation: 4 };
const COORDINATE_UNITS_PER_DEGREE = 1e7;

function encodeMessage(writeFields: (message: PbfWriter) => void): Uint8Array {
  const message = new PbfWriter();
  writeFields(message);
  return message.finish();
}

function encodeDeltas(values: number[]): number[] {
  return values.map((value, index) => value - (values[index - 1] ?? 0));
}

function encodeEntity(entity: OsmEntity, getStringIndex: (text?: string) => number) {
  return encodeMessage((message) => {
    if (entity.type === 'node') message.writeSVarintField(1, entity.id);
    else message.writeVarintField(1, entity.id);
    message.writePackedVarint(2, Object.keys(entity.tags ?? {}).map(getStringIndex));
    message.writePackedVarint(3, Object.values(entity.tags ?? {}).map(getStringIndex));
    if (entity.type === 'node') {
      message.writeSVarintField(8, Math.round(entity.lat * COORDINATE_UNITS_PER_DEGREE));
      message.writeSVarintField(9, Math.round(entity.lon * COORDINATE_UNITS_PER_DEGREE));
    } else if (entity.type === 'way') {
      message.writePackedSVarint(8, encodeDeltas(entity.refs));
    } else {
      message.writePackedVarint(
        8,
        entity.members.map(({ role }) => getStringIndex(role)),
      );
      message.writePackedSVarint(9, encodeDeltas(entity.members.map(({ ref }) => ref)));
      message.writePackedVarint(
        10,
        entity.members.map(({ type }) => ENTITY_TYPES.indexOf(type)),
      );
    }
  });
}

function encodeDataBlock(entities: OsmEntity[]) {
  const strings = [''];
  const getStringIndex = (text = '') =>
    strings.includes(text) ? strings.indexOf(text) : strings.push(text) - 1;
  const group = encodeMessage((message) => {
    for (const entity of entities)
      message.writeBytesField(GROUP_FIELDS[entity.type], encodeEntity(entity, getStringIndex));
  });
  return encodeMessage((block) => {
    block.writeBytesField(
      1,
      encodeMessage((table) => strings.forEach((text) => table.writeStringField(1, text))),
    );
    block.writeBytesField(2, group);
  });
}

function encodeFileBlock(type: string, data: Uint8Array): Buffer {
  const blob = encodeMessage((message) => {
    message.writeVarintField(2, data.length);
    message.writeBytesField(3, deflateSync(data));
  });
  const header = encodeMessage((message) => {
    message.writeStringField(1, type);
    message.writeVarintField(3, blob.length);
  });
  const headerLength = Buffer.alloc(4);
  headerLength.writeUInt32BE(header.length);
  return Buffer.concat([headerLength, header, blob]);
}

/** Returns the bytes of an `.osm.pbf` file with one block per entity type. */
export function encodeOsmPbf(
  entities: OsmEntity[],
  { date = '2026-05-01', requiredFeature = 'OsmSchema-V0.6' } = {},
): Buffer {
  const header = encodeMessage((message) => {
    message.writeStringField(4, requiredFeature);
    message.writeVarintField(32, Date.parse(date) / 1000);
  });
  const dataBlocks = ENTITY_TYPES.map((type) => entities.filter((entity) => entity.type === type))
    .filter((group) => group.length > 0)
    .map((group) => encodeFileBlock('OSMData', encodeDataBlock(group)));
  return Buffer.concat([encodeFileBlock('OSMHeader', header), ...dataBlocks]);
}
