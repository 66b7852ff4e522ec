import { readFile } from 'node:fs/promises';
import pg from 'pg';
import { expect, test } from 'vitest';
import { createDatabaseIfMissing } from '../../dev/database.js';
import { createTestDatabaseUrl } from '../support/environment.js';
import { createHttpClient } from '../support/httpClient.js';
import { pullAllPages, pushChanges } from '../support/syncClient.js';
import { startTestServer } from '../support/testServer.js';

async function loadFixture(fileName: string): Promise<string> {
  const databaseUrl = createTestDatabaseUrl();
  await createDatabaseIfMissing(databaseUrl);
  const client = new pg.Client(databaseUrl);
  await client.connect();
  await client.query(await readFile(new URL(`../fixtures/${fileName}`, import.meta.url), 'utf8'));
  await client.end();
  return databaseUrl;
}

// Starting the server applies every later migration.
const server = await startTestServer({}, { DATABASE_URL: await loadFixture('database-1.0.sql') });
const owner = createHttpClient(server.url, 'owner-token');

test('pulls every record of a 1.0 database', async () => {
  expect((await pullAllPages(owner)).changes).toMatchObject([
    { type: 'place', data: { name: 'Café Central' } },
    { type: 'place', deleted: true, data: null },
    { type: 'place', retracted: true, visibilityVersion: 1 },
    { type: 'rankingEntry', data: { sortKey: 'a0' } },
    { type: 'visit', data: { note: 'Cake' } },
    { type: 'comparison', data: { tie: false } },
    { type: 'datePlan', data: { vibe: 'cozy' } },
    { type: 'trip', data: { startDate: '2025-01-01' } },
  ]);
});

test('accepts the records of a 1.0 database when a device pushes them again', async () => {
  const { changes } = await pullAllPages(owner);
  expect(await pushChanges(owner, changes)).toMatchObject({ rejected: [], superseded: [] });
});

test('keeps the partnership of a 1.0 database', async () => {
  expect((await pullAllPages(owner)).partnerChanges).toMatchObject([{ data: { name: 'Prater' } }]);
});

test('keeps the pending invite of a 1.0 database', async () => {
  const { body } = await createHttpClient(server.url, 'invitee-token').get('/partner');
  expect(body.incomingInvites).toMatchObject([{ from: { email: 'inviter@example.com' } }]);
});
