import { createApp } from '../src/app.js';
import { readServerConfig } from '../src/config.js';
import { applyMigrations } from '../src/db/migrate.js';
import { createDependencies } from '../src/dependencies.js';
import { startServer } from '../src/server.js';
import { registerShutdownHandlers } from '../src/shutdown.js';
import { createDatabaseIfMissing, DEFAULT_DATABASE_URL } from './database.js';
import { loadPlaceData } from './placeData.js';
import { sampleLinkTransport } from './sampleLinks.js';

const config = readServerConfig({
  DATABASE_URL: DEFAULT_DATABASE_URL,
  SMTP_URL: 'smtp://unused.invalid',
  MAIL_FROM: 'unused',
  AUTH_SECRET: 'development-secret-not-for-production',
  ...process.env,
});
await createDatabaseIfMissing(config.DATABASE_URL);
const dependencies = createDependencies(config, { linkTransport: sampleLinkTransport });
await applyMigrations(dependencies.db);
const server = await startServer(createApp(dependencies), dependencies);
registerShutdownHandlers(server, dependencies.logger);
await loadPlaceData(dependencies);
