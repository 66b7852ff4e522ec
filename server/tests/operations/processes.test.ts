import { sql } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { createPlaceChange, createPlaceChanges } from '../support/changes.js';
import { createHttpClient } from '../support/httpClient.js';
import { startServerProcess } from '../support/serverProcess.js';
import { startSmtpServer } from '../support/smtpServer.js';
import { connectSocket, POLL_OPTIONS } from '../support/socketClient.js';
import { createPair, listIds, pullAllPages, pushChanges } from '../support/syncClient.js';
import { startTestServer } from '../support/testServer.js';

const smtp = await startSmtpServer();
const server = await startTestServer({}, { SMTP_URL: smtp.url });
const sharedEnvironment = { DATABASE_URL: server.config.DATABASE_URL, SMTP_URL: smtp.url };

async function waitForBlockedQuery() {
  const query = sql`select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`;
  await expect.poll(async () => (await server.db.execute(query)).rowCount, POLL_OPTIONS).toBe(1);
}

/** Runs `operation` while pushes block on their write to `records`. */
function blockRecordWrites(operation: () => Promise<void>) {
  return server.db.transaction(async (transaction) => {
    await transaction.execute(sql`lock table records in share mode`);
    await operation();
  });
}

test('refuses to start without AUTH_SECRET', async () => {
  await expect(
    startServerProcess({ ...sharedEnvironment, AUTH_SECRET: undefined }),
  ).rejects.toThrow('AUTH_SECRET');
});

test('delivers an event to a socket on another process', async () => {
  const { url } = await startServerProcess(sharedEnvironment);
  const { owner, partner } = await createPair(server);
  const partnerSocket = await connectSocket(url, partner.token);
  const place = createPlaceChange();
  await pushChanges(owner, [place]);
  await partnerSocket.waitForEvent('place:upsert', place);
});

test('closes a socket on another process at logout', async () => {
  const { url } = await startServerProcess(sharedEnvironment);
  const user = await server.createUser();
  const socket = await connectSocket(url, user.token);
  await user.post('/auth/logout');
  await socket.waitForDisconnect();
});

test('shares rate limits between processes', async () => {
  const { url } = await startServerProcess(sharedEnvironment);
  const body = { email: 'limited@example.com' };
  for (let count = 0; count < 5; count++) await server.anonymous.post('/auth/request', body);
  expect((await createHttpClient(url).post('/auth/request', body)).status).toBe(429);
});

test('keeps acknowledged pushes, and no part of the interrupted one, when killed', async () => {
  const { url, stopProcess } = await startServerProcess(sharedEnvironment);
  const user = await server.createUser();
  const client = createHttpClient(url, user.token);
  const [acknowledged, interrupted] = [createPlaceChanges(500), createPlaceChanges(500)];
  await pushChanges(client, acknowledged);

  await blockRecordWrites(async () => {
    const failedPush = expect(pushChanges(client, interrupted)).rejects.toThrow();
    await waitForBlockedQuery();
    await stopProcess('SIGKILL');
    await failedPush;
  });

  const { changes, cursor } = await pullAllPages(user);
  expect(listIds(changes)).toEqual(listIds(acknowledged));
  await pushChanges(user, interrupted);
  expect(listIds((await pullAllPages(user, cursor)).changes)).toEqual(listIds(interrupted));
});

test('finishes a push in progress before it exits on SIGTERM', async () => {
  const { url, stopProcess } = await startServerProcess(sharedEnvironment);
  const user = await server.createUser();
  const socket = await connectSocket(url, user.token);
  let push, exitCode;

  await blockRecordWrites(async () => {
    push = pushChanges(createHttpClient(url, user.token), [createPlaceChange()]);
    await waitForBlockedQuery();
    exitCode = stopProcess('SIGTERM');
    await socket.waitForDisconnect();
  });

  expect(await push).toMatchObject({ rejected: [] });
  expect(await exitCode).toBe(0);
});
