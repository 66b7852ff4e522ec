import { mkdtemp, readdir, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import type { TestProject } from 'vitest/node';
import { createDatabaseIfMissing, dropDatabase } from '../../dev/database.js';
import { createDatabase } from '../../src/db/client.js';
import { applyMigrations } from '../../src/db/migrate.js';
import { createLogger } from '../../src/logger.js';
import { importFeed } from '../../src/services/events/feeds.js';
import { importRegion } from '../../src/services/region/importRegion.js';
import { loadTowns } from '../../src/services/towns/loadTowns.js';
import { createTestDatabaseUrl } from '../support/environment.js';
import { REFERENCE_TIME } from './referenceTime.js';

declare module 'vitest' {
  interface ProvidedContext {
    templateDatabaseUrl: string;
  }
}

async function listInputFiles(extension: string): Promise<string[]> {
  const { REAL_DATA_DIRECTORY, INIT_CWD = '.' } = process.env;
  if (!REAL_DATA_DIRECTORY) {
    throw new Error('Set REAL_DATA_DIRECTORY to a directory of .osm.pbf and .ics files');
  }
  const directory = path.resolve(INIT_CWD, REAL_DATA_DIRECTORY);
  const fileNames = (await readdir(directory)).filter((name) => name.endsWith(extension));
  if (fileNames.length === 0) throw new Error(`${directory} holds no ${extension} file`);
  return fileNames.sort().map((name) => path.join(directory, name));
}

async function importRealData(databaseUrl: string, dataDirectory: string): Promise<void> {
  const inputFiles = await listInputFiles('.osm.pbf');
  const feedFiles = await listInputFiles('.ics');
  await createDatabaseIfMissing(databaseUrl);
  const db = createDatabase(databaseUrl, createLogger('warn'));
  try {
    await applyMigrations(db);
    await loadTowns(db);
    await importRegion(db, { inputFiles, dataDirectory });
    for (const source of feedFiles) await importFeed(db, { source, kind: null }, REFERENCE_TIME);
  } finally {
    await db.$client.end();
  }
}

/** Imports the data once, into a database that each test file copies. */
export default async function setUpRealData(project: TestProject) {
  const databaseUrl = createTestDatabaseUrl();
  const dataDirectory = await mkdtemp(path.join(tmpdir(), 'pinfolio-real-data-'));

  async function removeData() {
    await dropDatabase(databaseUrl);
    await rm(dataDirectory, { recursive: true, force: true });
  }

  await importRealData(databaseUrl, dataDirectory).catch(async (error: unknown) => {
    await removeData();
    throw error;
  });
  project.provide('templateDatabaseUrl', databaseUrl);
  return removeData;
}
