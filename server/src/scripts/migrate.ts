import { readStorageConfig } from '../config.js';
import { createDatabase } from '../db/client.js';
import { applyMigrations } from '../db/migrate.js';
import { createLogger } from '../logger.js';
import { loadTowns } from '../services/towns/loadTowns.js';

const db = createDatabase(readStorageConfig(process.env).DATABASE_URL, createLogger('warn'));
try {
  await applyMigrations(db);
  await loadTowns(db);
  console.log('The database is up to date.');
} finally {
  await db.$client.end();
}
