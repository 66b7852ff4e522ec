import { readStorageConfig } from '../config.js';
import { createDatabase } from '../db/client.js';
import { createLogger } from '../logger.js';
import { rotateSyncEpoch } from '../services/sync/epoch.js';

const db = createDatabase(readStorageConfig(process.env).DATABASE_URL, createLogger('warn'));
try {
  await rotateSyncEpoch(db);
  console.log('The sync epoch has changed. Every device will push its records and pull again.');
} finally {
  await db.$client.end();
}
