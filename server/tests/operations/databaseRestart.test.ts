import { expect, test } from 'vitest';
import { createPlaceChange, createPlaceChanges } from '../support/changes.js';
import { createHttpClient } from '../support/httpClient.js';
import { startPrivateCluster } from '../support/privateCluster.js';
import { startServerProcess } from '../support/serverProcess.js';
import { connectSocket, POLL_OPTIONS } from '../support/socketClient.js';
import { createPair, listIds, pullAllPages, pushChanges } from '../support/syncClient.js';
import { startTestServer } from '../support/testServer.js';

const cluster = await startPrivateCluster();
const environment = { DATABASE_URL: cluster.databaseUrl };
const server = await startTestServer({}, environment);

test('loses no acknowledged push when PostgreSQL crashes under load', async () => {
  const { url } = await startServerProcess(environment);
  const client = createHttpClient(url, (await server.createUser()).token);
  const acknowledged: { id: string }[] = [];

  async function pushUntilFailure() {
    for (;;) {
      const changes = createPlaceChanges(20);
      if ((await client.post('/sync/push', { changes })).status !== 200) return;
      acknowledged.push(...changes);
    }
  }

  const pushes = Promise.all(Array.from({ length: 4 }, pushUntilFailure));
  await expect.poll(() => acknowledged.length, POLL_OPTIONS).toBeGreaterThan(200);
  await cluster.crashCluster();
  await pushes;
  const healthDuringOutage = await client.get('/health');
  await cluster.startCluster();

  expect(healthDuringOutage.status).toBe(503);
  expect(listIds((await pullAllPages(client)).changes)).toEqual(
    expect.arrayContaining(listIds(acknowledged)),
  );
});

test('relays events between processes again after a restart', async () => {
  const { url } = await startServerProcess(environment);
  const { owner, partner } = await createPair(server);
  const partnerSocket = await connectSocket(url, partner.token);
  await cluster.crashCluster();
  await cluster.startCluster();
  const listenerQuery = "select from pg_stat_activity where query like 'LISTEN%'";
  await expect
    .poll(async () => (await server.db.execute(listenerQuery)).rowCount, POLL_OPTIONS)
    .toBe(2);

  const place = createPlaceChange();
  await pushChanges(owner, [place]);
  await partnerSocket.waitForEvent('place:upsert', place);
});

test('frees the pool slot of a client that was checked out during a restart', async () => {
  const pool = server.db.$client;
  await pool.connect();
  await cluster.crashCluster();
  await cluster.startCluster();
  await expect.poll(() => pool.totalCount - pool.idleCount, POLL_OPTIONS).toBe(0);
});
