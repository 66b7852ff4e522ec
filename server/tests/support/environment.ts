import { randomUUID } from 'node:crypto';
import { DEFAULT_DATABASE_URL, replaceDatabaseName } from '../../dev/database.js';

/** Returns the URL of a database that does not exist yet, in the cluster of `DATABASE_URL`. */
export function createTestDatabaseUrl() {
  const databaseName = `pinfolio_test_${randomUUID().replaceAll('-', '')}`;
  return replaceDatabaseName(process.env.DATABASE_URL ?? DEFAULT_DATABASE_URL, databaseName);
}

export function createTestEnvironment(overrides: NodeJS.ProcessEnv = {}): NodeJS.ProcessEnv {
  return {
    DATABASE_URL: createTestDatabaseUrl(),
    SMTP_URL: 'smtp://unused.invalid',
    MAIL_FROM: 'Pinfolio <sign-in@example.com>',
    AUTH_SECRET: 'test-secret-with-at-least-32-characters',
    PORT: '0',
    ...overrides,
  };
}
