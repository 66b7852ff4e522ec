import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll } from 'vitest';
import { createDatabaseIfMissing, dropDatabase } from '../../dev/database.js';
import { createApp } from '../../src/app.js';
import { readServerConfig } from '../../src/config.js';
import { applyMigrations } from '../../src/db/migrate.js';
import { users } from '../../src/db/schema/accounts.js';
import { createDependencies, type DependencyOverrides } from '../../src/dependencies.js';
import { createLogger } from '../../src/logger.js';
import { startServer } from '../../src/server.js';
import { createSession } from '../../src/services/auth/sessions.js';
import { createTestEnvironment } from './environment.js';
import { createHttpClient } from './httpClient.js';

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;
export type TestUser = Awaited<ReturnType<TestServer['createUser']>>;

/**
 * Starts a server with a new database and data directory, which are removed after the test file.
 * Call it at the top level: `const server = await startTestServer()`.
 */
export async function startTestServer(
  overrides: DependencyOverrides = {},
  environment: NodeJS.ProcessEnv = {},
) {
  const dataDirectory = await mkdtemp(join(tmpdir(), 'pinfolio-test-'));
  const config = readServerConfig(
    createTestEnvironment({ DATA_DIRECTORY: dataDirectory, ...environment }),
  );
  await createDatabaseIfMissing(config.DATABASE_URL);

  const logLines: string[] = [];
  const logger = createLogger('debug', { write: (line) => logLines.push(line) });
  const dependencies = createDependencies(config, { logger, ...overrides });
  const { db } = dependencies;
  await applyMigrations(db);
  const server = await startServer(createApp(dependencies), dependencies);
  const url = `http://${config.HOST}:${server.port}`;

  afterAll(async () => {
    await server.close();
    await dropDatabase(config.DATABASE_URL);
    await rm(dataDirectory, { recursive: true, force: true });
  });

  /** Creates a signed-in user, with the methods of an HTTP client that sends the user's token. */
  async function createUser() {
    const id = randomUUID();
    const email = `${id}@example.com`;
    await db.insert(users).values({ id, email, displayName: 'Test user' });
    const token = await createSession(db, id);
    return { id, email, token, ...createHttpClient(url, token) };
  }

  return { url, config, db, dependencies, logLines, createUser, anonymous: createHttpClient(url) };
}
