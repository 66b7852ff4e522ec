import { readServerConfig } from '../src/config.js';
import { applyMigrations } from '../src/db/migrate.js';
import { createDependencies } from '../src/dependencies.js';
import { startServer } from '../src/server.js';
import { registerShutdownHandlers } from '../src/shutdown.js';
import { createDevApp } from './app.js';
import { createDatabaseIfMissing, DEFAULT_DATABASE_URL } from './database.js';
import { createPrintingMailer } from './mailer.js';
import { loadPlaceData } from './placeData.js';
import { RELAXED_RATE_LIMITS } from './rateLimits.js';
import { sampleLinkTransport } from './sampleLinks.js';
import { createTestLogins, PARTNER_EMAIL, TRAVELLER_EMAIL } from './testLogins.js';

const config = readServerConfig({
  DATABASE_URL: DEFAULT_DATABASE_URL,
  SMTP_URL: 'smtp://unused.invalid',
  MAIL_FROM: 'unused',
  AUTH_SECRET: 'development-secret-not-for-production',
  LOG_LEVEL: 'warn',
  ...process.env,
});

try {
  await createDatabaseIfMissing(config.DATABASE_URL);
} catch (error) {
  const { host } = new URL(config.DATABASE_URL);
  // A refused connection to `localhost` is an AggregateError with an empty message.
  const reason = error instanceof Error && error.message ? error.message : 'connection refused';
  console.error(`Cannot use PostgreSQL at ${host}: ${reason}.`);
  console.error(`Start PostgreSQL, or set DATABASE_URL (default: ${DEFAULT_DATABASE_URL}).`);
  console.error('The app works without the server, apart from sign-in and online look-ups.');
  process.exit(1);
}

const mailer = createPrintingMailer();
const dependencies = createDependencies(config, {
  mailer,
  linkTransport: sampleLinkTransport,
  rateLimits: RELAXED_RATE_LIMITS,
});
await applyMigrations(dependencies.db);
await createTestLogins(dependencies);

let isPlaceDataLoaded = false;
const app = createDevApp(dependencies, mailer, () => isPlaceDataLoaded);
const server = await startServer(app, dependencies);
registerShutdownHandlers(server, dependencies.logger);
console.log(`Server: http://${config.HOST}:${server.port}`);
console.log(`Test logins: ${TRAVELLER_EMAIL} and ${PARTNER_EMAIL}. Codes are printed here.`);

try {
  await loadPlaceData(dependencies);
  isPlaceDataLoaded = true;
} catch (error) {
  console.error('Place data failed to load. Sign-in and sync still work.', error);
}
