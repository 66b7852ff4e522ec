import SQLite from 'better-sqlite3';
import { drizzle } from 'drizzle-orm/better-sqlite3';

import type { Adapters } from '../../src/adapters/types';
import { migrateDatabase, type AppDatabase } from '../../src/db/database';
import { createFakeServices } from './createFakeServices';
import { FakeDatePicker, FakeMapMarker, FakeMapView } from './fakeViews';

/**
 * Adapters for Jest. `openDatabase` returns the same in-memory database on every call, so a second
 * store on the same adapters behaves like the app after a restart.
 */
export function createFakeAdapters() {
  const database: AppDatabase = drizzle(new SQLite(':memory:'));
  const migration = migrateDatabase(database);
  return {
    ...createFakeServices(),
    openDatabase: () => migration.then(() => database),
    apiBaseUrl: 'http://api.pinfolio.test',
    isMapAvailable: true,
    MapView: FakeMapView,
    MapMarker: FakeMapMarker,
    DatePicker: FakeDatePicker,
  } satisfies Adapters;
}
