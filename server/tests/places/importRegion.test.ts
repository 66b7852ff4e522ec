import { spawnSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { readdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { describe, expect, test } from 'vitest';
import type { OsmEntity, OsmTags } from '../../src/services/osm/pbfReader.js';
import { getRegion } from '../../src/services/region/getRegion.js';
import { importRegion } from '../../src/services/region/importRegion.js';
import { replaceRegion } from '../../src/services/region/replaceRegion.js';
import { encodeOsmPbf } from '../support/osmPbf.js';
import {
  createPath,
  createVenue,
  getNames,
  loadTestTowns,
  loadTestVenues,
  PARIS,
  TEST_SOURCE,
} from '../support/placeData.js';
import { startTestServer } from '../support/testServer.js';

const { db, config, createUser } = await startTestServer();
const user = await createUser();
await loadTestTowns(db);

function createNode(id: number, lat: number, lon: number, tags?: OsmTags): OsmEntity {
  return { type: 'node', id, lat, lon, tags };
}

function createCafe(id: number, name: string): OsmEntity {
  return createNode(id, PARIS.lat, PARIS.lon, { amenity: 'cafe', name });
}

const CORNER_NODES = [
  createNode(1, 48.85, 2.34),
  createNode(2, 48.85, 2.36),
  createNode(3, 48.86, 2.36),
  createNode(4, 48.86, 2.34),
];
const ROAD: OsmEntity[] = [
  ...CORNER_NODES,
  { type: 'way', id: 1, refs: [1, 2, 3, 4], tags: { highway: 'primary' } },
];

async function writeExtract(content: Buffer | string): Promise<string> {
  const filePath = path.join(config.DATA_DIRECTORY, `${randomUUID()}.osm.pbf`);
  await writeFile(filePath, content);
  return filePath;
}

async function importExtracts(...contents: (Buffer | string)[]) {
  const inputFiles = await Promise.all(contents.map(writeExtract));
  return importRegion(db, { inputFiles, dataDirectory: config.DATA_DIRECTORY });
}

async function listVenues() {
  return (await user.get(createPath('/places/nearby', { ...PARIS, radiusKm: 10 }))).body.results;
}

function listRoadGraphs() {
  return readdir(path.join(config.DATA_DIRECTORY, 'road-graphs'));
}

test('keeps a node id above 32 bits in the externalId', async () => {
  await importExtracts(encodeOsmPbf([createCafe(12_345_678_901, 'Flore')]));

  expect(await listVenues()).toMatchObject([
    { externalId: 'osm:node:12345678901', name: 'Flore', city: 'Paris', ...PARIS },
  ]);
});

test('places a way at the centre of its outline', async () => {
  await importExtracts(
    encodeOsmPbf([
      ...CORNER_NODES,
      { type: 'way', id: 7, refs: [1, 2, 3, 4, 1], tags: { leisure: 'park', name: 'Square' } },
    ]),
  );

  expect(await listVenues()).toMatchObject([{ externalId: 'osm:way:7', lat: 48.855, lon: 2.35 }]);
});

test('places a relation at the centre of its member ways', async () => {
  const members = [7, 8].map((ref) => ({ type: 'way', ref, role: 'outer' }));

  await importExtracts(
    encodeOsmPbf([
      ...CORNER_NODES,
      { type: 'way', id: 7, refs: [1, 2] },
      { type: 'way', id: 8, refs: [2, 3, 4, 1] },
      { type: 'relation', id: 9, members, tags: { leisure: 'stadium', name: 'Ground' } },
    ]),
  );

  expect(await listVenues()).toMatchObject([
    { externalId: 'osm:relation:9', lat: 48.855, lon: 2.35 },
  ]);
});

test('skips a way whose nodes are all outside the extract', async () => {
  const park: OsmEntity = {
    type: 'way',
    id: 7,
    refs: [98, 99],
    tags: { leisure: 'park', name: 'Cut off' },
  };

  expect(await importExtracts(encodeOsmPbf([createCafe(1, 'Flore'), park]))).toMatchObject({
    venueCount: 1,
  });
});

test('imports a venue in two overlapping extracts once', async () => {
  const sharedCafe = createCafe(1, 'Shared');

  const { venueCount } = await importExtracts(
    encodeOsmPbf([sharedCafe]),
    encodeOsmPbf([sharedCafe, createCafe(2, 'Other')]),
  );

  expect(venueCount).toBe(2);
});

test('dates the region by its oldest extract', async () => {
  await importExtracts(
    encodeOsmPbf([createCafe(1, 'New')], { date: '2026-09-01' }),
    encodeOsmPbf([createCafe(2, 'Old')], { date: '2024-03-02' }),
  );

  expect((await getRegion(db))?.source).toEqual({
    name: 'OpenStreetMap',
    date: '2024-03-02',
    isSample: false,
  });
});

test('halves the notability of a name that many venues share', async () => {
  await loadTestVenues(db, [
    createVenue({ name: 'Unique' }),
    ...Array.from({ length: 15 }, () => createVenue({ name: 'Chain', lat: 48.86 })),
  ]);

  expect(await listVenues()).toMatchObject([
    { name: 'Unique', notability: 0.4 },
    { name: 'Chain', notability: 0.2 },
  ]);
});

test('replaces the venues and the road graph of a running server', async () => {
  await importExtracts(encodeOsmPbf([...ROAD, createCafe(5, 'Old')]));
  const oldGraphs = await listRoadGraphs();

  await importExtracts(encodeOsmPbf([...ROAD, createCafe(6, 'New')]));

  expect(getNames(await listVenues())).toEqual(['New']);
  expect(await listRoadGraphs()).toEqual([expect.not.toBeOneOf(oldGraphs)]);
  expect((await user.get('/route?from=48.85,2.341&to=48.86,2.341')).status).toBe(200);
});

test('serves the old venues while an import runs', async () => {
  await loadTestVenues(db, [createVenue({ name: 'Old' })]);
  let namesDuringImport;
  async function* generateVenues() {
    yield createVenue({ name: 'New' });
    namesDuringImport = getNames(await listVenues());
  }

  await replaceRegion(db, {
    venues: generateVenues(),
    roadGraphDirectory: null,
    source: TEST_SOURCE,
  });

  expect(namesDuringImport).toEqual(['Old']);
});

describe('a failed import', () => {
  const validExtract = encodeOsmPbf([...ROAD, createCafe(5, 'Old')]);
  const corruptExtract = Buffer.from(validExtract).fill(0xff, validExtract.length - 12);

  test.each([
    ['an empty file', '', 'the file is empty'],
    ['an XML file', '<?xml version="1.0"?><osm></osm>', 'not an OpenStreetMap .osm.pbf file'],
    ['a truncated file', validExtract.subarray(0, -5), 'the file is truncated'],
    ['a corrupt block', corruptExtract, /uncompress|corrupt/],
    [
      'a history file',
      encodeOsmPbf([], { requiredFeature: 'HistoricalInformation' }),
      'HistoricalInformation',
    ],
    ['a file without venues', encodeOsmPbf(ROAD), 'No venues found'],
  ])(
    'names the cause for %s and keeps the old data',
    async (_description, content, expectedMessage) => {
      await importExtracts(validExtract);
      const oldGraphs = await listRoadGraphs();

      await expect(importExtracts(content)).rejects.toThrow(expectedMessage);

      expect(getNames(await listVenues())).toEqual(['Old']);
      expect(await listRoadGraphs()).toEqual(oldGraphs);
    },
  );
});

describe('the region:import script', () => {
  function runScript(fileName: string) {
    const env = {
      ...process.env,
      DATABASE_URL: config.DATABASE_URL,
      DATA_DIRECTORY: config.DATA_DIRECTORY,
      INIT_CWD: config.DATA_DIRECTORY,
    };
    return spawnSync(
      process.execPath,
      ['--import', 'tsx', 'src/scripts/importRegion.ts', fileName],
      { env, encoding: 'utf8' },
    );
  }

  test('imports a relative path and prints its progress', async () => {
    const filePath = await writeExtract(
      encodeOsmPbf([createCafe(1, 'Flore'), createCafe(2, 'Select')]),
    );

    expect(runScript(path.basename(filePath)).stdout).toMatch(
      /Reading venues .*%.*Imported 2 venues/s,
    );
  });

  test('exits with 1 and names a missing file', () => {
    expect(runScript('missing.osm.pbf')).toMatchObject({
      status: 1,
      stderr: expect.stringContaining('missing.osm.pbf: ENOENT'),
    });
  });
});
