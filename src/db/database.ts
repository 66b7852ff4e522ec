import type { ExpoSQLiteDatabase } from 'drizzle-orm/expo-sqlite';
import { migrate } from 'drizzle-orm/expo-sqlite/migrator';
import type { BaseSQLiteDatabase } from 'drizzle-orm/sqlite-core';

import migrations from './migrations/migrations';

/** The device database, on any synchronous SQLite driver. */
export type AppDatabase = BaseSQLiteDatabase<'sync', unknown>;

export function migrateDatabase(database: AppDatabase): Promise<void> {
  // This migrator reads bundled migrations and uses only the API that all drivers share.
  return migrate(database as ExpoSQLiteDatabase, migrations);
}
