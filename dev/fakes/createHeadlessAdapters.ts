import SQLite from 'better-sqlite3';
import { drizzle } from 'drizzle-orm/better-sqlite3';

import type { Adapters } from '../../src/adapters/types';
import { migrateDatabase, type AppDatabase } from '../../src/db/database';
import { createFakeServices } from './createFakeServices';

const renderNothing = () => null;

/**
 * Adapters that load no React Native module, for Node. `openDatabase` returns the same database on
 * every call, so a second store on the same adapters behaves like the app after a restart.
 */
export function createHeadlessAdapters(client = new SQLite(':memory:')) {
  const database: AppDatabase = drizzle(client);
  const migration = migrateDatabase(database);
  return {
    ...createFakeServices(),
    openDatabase: () => migration.then(() => database),
    apiBaseUrl: 'http://api.pinfolio.test',
    isMapAvailable: false,
    MapView: renderNothing,
    MapMarker: renderNothing,
    DatePicker: renderNothing,
  } satisfies Adapters;
}
