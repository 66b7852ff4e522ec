import { drizzle } from 'drizzle-orm/expo-sqlite';
import { openDatabaseAsync, type SQLiteDatabase, type SQLiteStatement } from 'expo-sqlite';

import { migrateDatabase, type AppDatabase } from '../../db/database';

const DATABASE_NAME = 'pinfolio.db';

/**
 * Drizzle prepares a statement for every query and never finalizes it, so each would keep its
 * native memory and bound values. The driver calls only `prepareSync`, and reads each result at once.
 */
function createCachingClient(client: SQLiteDatabase): SQLiteDatabase {
  const statementsBySource = new Map<string, SQLiteStatement>();
  function prepareSync(source: string): SQLiteStatement {
    const statement = statementsBySource.get(source) ?? client.prepareSync(source);
    statementsBySource.set(source, statement);
    return statement;
  }
  return { prepareSync } as SQLiteDatabase;
}

export async function openDatabase(): Promise<AppDatabase> {
  const client = await openDatabaseAsync(DATABASE_NAME);
  // `secure_delete` overwrites deleted rows, so erased places do not remain in the file.
  await client.execAsync('pragma journal_mode = wal; pragma secure_delete = on;');
  const database = drizzle(createCachingClient(client));
  await migrateDatabase(database);
  return database;
}
