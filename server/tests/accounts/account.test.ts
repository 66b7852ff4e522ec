import { eq } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { sessions, signInCodes } from '../../src/db/schema/accounts.js';
import { rateLimitCounters } from '../../src/db/schema/infrastructure.js';
import { records } from '../../src/db/schema/sync.js';
import { createSession } from '../../src/services/auth/sessions.js';
import { runMaintenance } from '../../src/services/maintenance.js';
import { createChangeOfEachType, createPlaceChange } from '../support/changes.js';
import { createHttpClient } from '../support/httpClient.js';
import { connectSocket } from '../support/socketClient.js';
import { createPair, pullPage, pushChanges } from '../support/syncClient.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();

function setSessionExpiry(userId: string, expiresAt: Date) {
  return server.db.update(sessions).set({ expiresAt }).where(eq(sessions.userId, userId));
}

test('logout revokes only its own session', async () => {
  const user = await server.createUser();
  const otherDevice = createHttpClient(server.url, await createSession(server.db, user.id));
  await user.post('/auth/logout');
  expect((await user.get('/account')).status).toBe(401);
  expect((await otherDevice.get('/account')).status).toBe(200);
});

test('logout closes only the sockets of its own session', async () => {
  const user = await server.createUser();
  const ownSocket = await connectSocket(server.url, user.token);
  const otherSocket = await connectSocket(server.url, await createSession(server.db, user.id));
  await user.post('/auth/logout');
  await ownSocket.waitForDisconnect();
  expect(otherSocket.socket.connected).toBe(true);
});

test('refuses an expired session', async () => {
  const user = await server.createUser();
  await setSessionExpiry(user.id, new Date(0));
  expect((await user.get('/account')).status).toBe(401);
});

test('extends a session that is in use', async () => {
  const user = await server.createUser();
  const nearExpiry = new Date(Date.now() + 3_600_000);
  await setSessionExpiry(user.id, nearExpiry);
  await user.get('/account');
  const [session] = await server.db.select().from(sessions).where(eq(sessions.userId, user.id));
  expect(session!.expiresAt.getTime()).toBeGreaterThan(nearExpiry.getTime());
});

test('shows a new display name to the partner', async () => {
  const { owner, partner } = await createPair(server);
  const partnerSocket = await connectSocket(server.url, partner.token);
  const { body } = await owner.patch('/account', { displayName: '  Zoë 👩‍🚀 ' });
  expect(body.displayName).toBe('Zoë 👩‍🚀');
  await partnerSocket.waitForEvent(
    'partner:state',
    expect.objectContaining({ partner: expect.objectContaining({ displayName: 'Zoë 👩‍🚀' }) }),
  );
});

test.each([' ', 'a\u0000b', 'x'.repeat(61)])('refuses the display name %j', async (displayName) => {
  const user = await server.createUser();
  expect((await user.patch('/account', { displayName })).status).toBe(400);
});

test('deleting an account erases its records and ends its sessions', async () => {
  const user = await server.createUser();
  await pushChanges(user, createChangeOfEachType());
  const otherDeviceSocket = await connectSocket(
    server.url,
    await createSession(server.db, user.id),
  );
  expect((await user.delete('/account')).status).toBe(204);
  await otherDeviceSocket.waitForDisconnect();
  expect(await server.db.$count(records, eq(records.ownerId, user.id))).toBe(0);
  expect(await server.db.$count(sessions, eq(sessions.userId, user.id))).toBe(0);
});

test('deleting an account unlinks the partner, who keeps their own records', async () => {
  const { owner, partner } = await createPair(server);
  const place = createPlaceChange();
  await pushChanges(partner, [place]);
  await owner.delete('/account');
  expect(await pullPage(partner)).toMatchObject({ partnershipId: null, changes: [place] });
});

test('maintenance closes only the sockets of expired sessions', async () => {
  const [expiredUser, activeUser] = [await server.createUser(), await server.createUser()];
  const expiredSocket = await connectSocket(server.url, expiredUser.token);
  const activeSocket = await connectSocket(server.url, activeUser.token);
  await setSessionExpiry(expiredUser.id, new Date(0));
  await runMaintenance(server.dependencies);
  await expiredSocket.waitForDisconnect();
  expect(activeSocket.socket.connected).toBe(true);
});

test('maintenance deletes expired codes, sessions and counters', async () => {
  const user = await server.createUser();
  await setSessionExpiry(user.id, new Date(0));
  await server.db
    .insert(signInCodes)
    .values({ email: user.email, codeHash: '', expiresAt: new Date(0) });
  await server.db.insert(rateLimitCounters).values({ key: 'expired', expire: 0 });
  await runMaintenance(server.dependencies);
  expect(await server.db.$count(signInCodes)).toBe(0);
  expect(await server.db.$count(sessions, eq(sessions.userId, user.id))).toBe(0);
  expect(await server.db.$count(rateLimitCounters, eq(rateLimitCounters.key, 'expired'))).toBe(0);
});
