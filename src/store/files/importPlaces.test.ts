import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { sql } from 'drizzle-orm';
import { strToU8, zipSync } from 'fflate';

import { stagedImports } from '../../db/schema/imports';
import { createTestStore } from '../../testing/createTestStore';
import { createPlace } from '../../testing/factories';
import {
  createPickedFile,
  DEFAULT_IMPORT_OPTIONS,
  GOOGLE_LIST_CSV,
  importFile,
} from '../../testing/files';
import { selectQueuedImports } from '../importQueue/importQueueSelectors';
import { selectPlaces } from '../places/placeSelectors';
import { importPlaces, undoImport } from './importPlaces';
import { previewFile } from './previewFile';

const FIXTURE_DIRECTORY = path.join(__dirname, '../../domain/import/fixtures');
const MIXED_CSV =
  'name,lat,lon,address\nCafé de Flore,48.8541,2.3326,\nAlbertina,,,Albertinaplatz 1';

async function loadAfterRestart(adapters) {
  const { getState } = await createTestStore({ adapters });
  return { places: selectPlaces(getState()), queue: selectQueuedImports(getState()) };
}

test('saves located rows with a category and locality, and queues the others', async () => {
  const { dispatch, adapters } = await createTestStore();
  await dispatch(importFile('a.csv', MIXED_CSV, { status: 'visited' }));
  expect(await loadAfterRestart(adapters)).toMatchObject({
    places: [{ name: 'Café de Flore', category: 'Cafe', city: 'Paris', status: 'visited' }],
    queue: [{ kind: 'row', fields: { name: 'Albertina', status: 'visited' } }],
  });
});

test('saves a Google list row as an approximate pin tagged with its list', async () => {
  const { dispatch, getState } = await createTestStore();
  await dispatch(importFile('Want to go.csv', GOOGLE_LIST_CSV));
  expect(selectPlaces(getState())).toMatchObject([
    { isApproximate: true, city: 'Barcelona', tags: ['Want to go'] },
  ]);
});

test('queues a Google list row when approximate pins are declined', async () => {
  const { dispatch, adapters } = await createTestStore();
  await dispatch(importFile('a.csv', GOOGLE_LIST_CSV, { savesApproximatePins: false }));
  expect(await loadAfterRestart(adapters)).toMatchObject({ places: [], queue: [{ kind: 'row' }] });
});

test('merges the lists and the starred entry of one Google place at its exact location', async () => {
  const starredPlaces = JSON.stringify({
    features: [
      {
        geometry: { type: 'Point', coordinates: [2.1527, 41.4145] },
        properties: {
          name: 'Parc Güell',
          url: `http://maps.google.com/?cid=${BigInt('0x12f553054e564e1c')}`,
        },
      },
    ],
  });
  const archive = zipSync({
    'Spain.csv': strToU8(GOOGLE_LIST_CSV),
    'Parks.csv': strToU8(GOOGLE_LIST_CSV),
    'Saved Places.json': strToU8(starredPlaces),
  });
  const { dispatch, getState } = await createTestStore();
  await dispatch(importFile('takeout.zip', archive));
  expect(selectPlaces(getState())).toMatchObject([
    { lat: 41.4145, isApproximate: false, tags: ['Spain', 'Parks'], notes: 'Book ahead' },
  ]);
});

test('keeps rows of one name in different cities apart', async () => {
  const { dispatch, getState } = await createTestStore();
  await dispatch(importFile('a.csv', 'name,city\nStarbucks,Paris\nStarbucks,Berlin'));
  expect(selectQueuedImports(getState())).toHaveLength(2);
});

test('reports a row near a saved place of the same name as a duplicate', async () => {
  const places = [createPlace({ name: 'Cafe de Flore', lat: 48.8542, lon: 2.3326 })];
  const { dispatch } = await createTestStore({ places });
  const { plan } = await dispatch(importFile('a.csv', MIXED_CSV));
  expect(plan).toMatchObject({ exactRows: [], duplicateRows: [{ name: 'Café de Flore' }] });
});

describe.each([true, false])('with savesApproximatePins %s', (savesApproximatePins) => {
  test.each(readdirSync(FIXTURE_DIRECTORY).filter((name) => !name.includes('.expected.')))(
    'adds nothing when %s is imported again',
    async (name) => {
      const bytes = new Uint8Array(readFileSync(path.join(FIXTURE_DIRECTORY, name)));
      const { dispatch } = await createTestStore();
      await dispatch(importFile(name, bytes, { savesApproximatePins }));
      const { batch } = await dispatch(importFile(name, bytes));
      expect(batch).toMatchObject({ places: [], queuedImports: [] });
    },
  );
});

test.each([
  [false, 1],
  [true, 0],
])('with isPrivate %s, leaves %i places to push', async (isPrivate, expectedCount) => {
  const { dispatch, repositories } = await createTestStore();
  await dispatch(importFile('a.csv', MIXED_CSV, { isPrivate }));
  expect(repositories.outbox.listPending(0, 10)).toHaveLength(expectedCount);
});

test('writes nothing when it is aborted after staging has begun', async () => {
  const rows = Array.from(
    { length: 5_000 },
    (_, index) => `Place ${index},48,${index / 1_000 + 1}`,
  );
  const { dispatch, adapters, database } = await createTestStore();
  const { plan } = await dispatch(
    previewFile(createPickedFile('a.csv', `name,lat,lon\n${rows.join('\n')}`)),
  );
  const controller = new AbortController();
  const onProgress = (progress) => progress > 0 && controller.abort();

  await expect(
    dispatch(importPlaces(plan, DEFAULT_IMPORT_OPTIONS, { signal: controller.signal, onProgress })),
  ).rejects.toThrow('aborted');
  expect(database.select().from(stagedImports).all()).toEqual([]);
  expect(await loadAfterRestart(adapters)).toEqual({ places: [], queue: [] });
});

test('writes nothing when activation fails halfway', async () => {
  const { dispatch, getState, adapters, database } = await createTestStore();
  database.run(
    sql`create trigger fail before insert on import_queue begin select raise(abort, 'full'); end`,
  );
  await expect(dispatch(importFile('a.csv', MIXED_CSV))).rejects.toThrow();
  expect(selectPlaces(getState())).toEqual([]);
  expect(await loadAfterRestart(adapters)).toEqual({ places: [], queue: [] });
});

test('deletes an abandoned batch at start', async () => {
  const { adapters, database, repositories } = await createTestStore();
  repositories.stagedImports.stageDocuments('batch', 'place', [createPlace()]);
  await createTestStore({ adapters });
  expect(database.select().from(stagedImports).all()).toEqual([]);
});

test('undo removes the batch and nothing else', async () => {
  const places = [createPlace()];
  const { dispatch, adapters } = await createTestStore({ places });
  const { batch } = await dispatch(importFile('a.csv', MIXED_CSV));
  dispatch(undoImport(batch));
  expect(await loadAfterRestart(adapters)).toEqual({ places, queue: [] });
});

test('refuses an oversized file without reading it', async () => {
  const { dispatch } = await createTestStore();
  const file = { name: 'takeout.zip', byteLength: 2e9, readBytes: jest.fn() };
  await expect(dispatch(previewFile(file))).rejects.toMatchObject({ code: 'tooLarge' });
  expect(file.readBytes).not.toHaveBeenCalled();
});
