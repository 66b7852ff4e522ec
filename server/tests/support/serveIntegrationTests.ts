/**
 * The real server for the app's integration tests, which fork this file. It reports its URL over IPC,
 * and drops its database when the parent disconnects.
 */
import { createDevApp } from '../../dev/app.js';
import { createDatabaseIfMissing, dropDatabase } from '../../dev/database.js';
import { createPrintingMailer } from '../../dev/mailer.js';
import { RELAXED_RATE_LIMITS } from '../../dev/rateLimits.js';
import { readServerConfig } from '../../src/config.js';
import { applyMigrations } from '../../src/db/migrate.js';
import { createDependencies } from '../../src/dependencies.js';
import { startServer } from '../../src/server.js';
import { createTestEnvironment } from './environment.js';

const config = readServerConfig(createTestEnvironment({ LOG_LEVEL: 'warn' }));
await createDatabaseIfMissing(config.DATABASE_URL);

const mailer = createPrintingMailer();
const dependencies = createDependencies(config, {
  mailer,
  rateLimits: RELAXED_RATE_LIMITS,
});
await applyMigrations(dependencies.db);
const server = await startServer(
  createDevApp(dependencies, mailer, () => true),
  dependencies,
);

process.once('disconnect', () => void server.close().then(() => dropDatabase(config.DATABASE_URL)));
process.send?.(`http://${config.HOST}:${server.port}`);
