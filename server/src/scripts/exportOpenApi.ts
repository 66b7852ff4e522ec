import { randomUUID } from 'node:crypto';
import { writeFile } from 'node:fs/promises';
import { createApp } from '../app.js';
import { readServerConfig } from '../config.js';
import { createDependencies } from '../dependencies.js';

// Describing the routes opens no connection, so these values are never used.
const config = readServerConfig({
  DATABASE_URL: 'postgres://unused.invalid',
  SMTP_URL: 'smtp://unused.invalid',
  MAIL_FROM: 'unused',
  AUTH_SECRET: randomUUID(),
});

const document = createApp(createDependencies(config)).getOpenAPI31Document({
  openapi: '3.1.0',
  info: { title: 'Pinfolio API', version: '1.0.0' },
});
await writeFile('openapi.json', `${JSON.stringify(document, null, 2)}\n`);
