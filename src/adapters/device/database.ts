import { drizzle } from 'drizzle-orm/expo-sqlite';
import { openDatabaseAsync } from 'expo-sqlite';

import { migrateDatabase, type AppDatabase } from '../../db/database';

const DATABASE_NAME = 'pinfolio.db';

export async function openDatabase(): Promise<AppDatabase> {
  const client = await openDatabaseAsync(DATABASE_NAME);
  // `secure_delete` overwrites deleted rows, so erased places do not remain in the file.
  await client.execAsync('pragma journal_mode = wal; pragma secure_delete = on;');
  const database = drizzle(client);
  await migrateDatabase(database);
  return database;
}
