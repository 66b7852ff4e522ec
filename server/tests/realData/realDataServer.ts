import { inject, vi } from 'vitest';
import { copyDatabase } from '../../dev/database.js';
import { createTestDatabaseUrl } from '../support/environment.js';
import { startTestServer } from '../support/testServer.js';
import { REFERENCE_TIME } from './referenceTime.js';

/** Like `startTestServer`, on a copy of the imported data and with the clock at `REFERENCE_TIME`. */
export async function startRealDataServer() {
  const databaseUrl = createTestDatabaseUrl();
  await copyDatabase(inject('templateDatabaseUrl'), databaseUrl);
  vi.setSystemTime(REFERENCE_TIME);
  return startTestServer({}, { DATABASE_URL: databaseUrl });
}
