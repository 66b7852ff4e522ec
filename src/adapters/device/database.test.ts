import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import Database from 'better-sqlite3';
import { openDatabaseAsync } from 'expo-sqlite';

import { createHeadlessAdapters } from '../../../dev/fakes/createHeadlessAdapters';
import { selectPlaces } from '../../store/places/placeSelectors';
import { updatePlace } from '../../store/places/placeThunks';
import { eraseDeviceData } from '../../store/session/signOutThunks';
import { createTestStore } from '../../testing/createTestStore';
import { createPlace } from '../../testing/factories';
import { openDatabase } from './database';

jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));

let directory;
let connections;
let preparedSources;

/** The part of expo-sqlite's statement that Drizzle's driver calls. */
function prepareStatement(connection, source) {
  preparedSources.push(source);
  const statement = connection.prepare(source);
  function execute(parameters, isRaw) {
    if (!statement.reader) return statement.run(parameters);
    const rows = statement.raw(isRaw).all(parameters);
    return { getAllSync: () => rows };
  }
  return {
    executeSync: (parameters) => execute(parameters, false),
    executeForRawResultSync: (parameters) => execute(parameters, true),
  };
}

function startApp(places = []) {
  return createTestStore({ places, adapters: { ...createHeadlessAdapters(), openDatabase } });
}

function readDatabaseFiles() {
  return readdirSync(directory)
    .map((fileName) => readFileSync(path.join(directory, fileName), 'latin1'))
    .join('');
}

beforeEach(() => {
  directory = mkdtempSync(path.join(tmpdir(), 'pinfolio-'));
  connections = [];
  preparedSources = [];
  jest.mocked(openDatabaseAsync).mockImplementation(async (fileName) => {
    const connection = new Database(path.join(directory, fileName));
    connections.push(connection);
    return {
      execAsync: async (source) => connection.exec(source),
      prepareSync: (source) => prepareStatement(connection, source),
    };
  });
});

afterEach(() => {
  for (const connection of connections) connection.close();
  rmSync(directory, { recursive: true });
});

test('a place survives reopening the database', async () => {
  const place = createPlace({ isPrivate: true });
  await startApp([place]);
  expect(selectPlaces((await startApp()).getState())).toEqual([place]);
});

test('a repeated write prepares no further statement', async () => {
  const place = createPlace();
  const { dispatch } = await startApp([place]);
  const expectedCount = preparedSources.length;
  dispatch(updatePlace(place.id, { notes: 'Book ahead' }));
  expect(preparedSources).toHaveLength(expectedCount);
});

test('erasing leaves no place in the database file or its write-ahead log', async () => {
  const { dispatch } = await startApp([createPlace({ name: 'Goldfinch Jewellers' })]);
  expect(readDatabaseFiles().includes('Goldfinch')).toBe(true);
  await dispatch(eraseDeviceData());
  expect(readDatabaseFiles().includes('Goldfinch')).toBe(false);
});
