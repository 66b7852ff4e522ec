import { expect, test } from 'vitest';
import { socketIoAttachments } from '../../src/db/schema/infrastructure.js';
import {
  createPlaceChange,
  createPlaceChanges,
  createRankingChange,
  createRetraction,
  createTombstone,
  createVisitChange,
} from '../support/changes.js';
import { connectSocket } from '../support/socketClient.js';
import { createPair, pushChanges } from '../support/syncClient.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();
const place = createPlaceChange();

async function createConnectedPair() {
  const { owner, partner } = await createPair(server);
  return { owner, partner, partnerSocket: await connectSocket(server.url, partner.token) };
}

test.each([undefined, 'unknown', { nested: true }])(
  'refuses the handshake token %j',
  async (token) => {
    await expect(connectSocket(server.url, token)).rejects.toThrow('unauthorized');
  },
);

test("notifies the user's own devices of a push", async () => {
  const user = await server.createUser();
  const socket = await connectSocket(server.url, user.token);
  await pushChanges(user, [createVisitChange(place.id)]);
  await socket.waitForEvent('sync:changed');
});

test.each([
  ['a place', [place], 'place:upsert', place],
  ['a deleted place', [createTombstone(place)], 'place:remove', { id: place.id }],
  ['a retraction', [createRetraction(place.id)], 'place:remove', { id: place.id }],
  ['a ranking entry', [createRankingChange(place.id)], 'sync:changed', undefined],
  ['a large push', createPlaceChanges(100), 'sync:changed', undefined],
])('announces %s to the partner', async (_description, changes, eventName, payload) => {
  const { owner, partnerSocket } = await createConnectedPair();
  await pushChanges(owner, changes);
  await partnerSocket.waitForEvent(eventName, payload);
});

test('writes no place of any size to the attachment table', async () => {
  const { owner, partnerSocket } = await createConnectedPair();
  for (const length of [3300, 3350, 3400, 3900, 10_000]) {
    await pushChanges(owner, [createPlaceChange({ notes: 'é'.repeat(length) })]);
  }
  await partnerSocket.waitForEvent('sync:changed');
  expect(await server.db.$count(socketIoAttachments)).toBe(0);
});

test("does not announce a push to the sender's own socket", async () => {
  const { owner, partner } = await createConnectedPair();
  const { socket, events, waitForEvent } = await connectSocket(server.url, owner.token);
  await owner.post('/sync/push', { changes: [createPlaceChange()], socketId: socket.id });
  // The partner's place marks the end of what the push could have caused.
  await pushChanges(partner, [place]);
  await waitForEvent('place:upsert', place);
  expect(events.map(({ name }) => name)).toEqual(['place:upsert']);
});

test('sends no place to a former partner', async () => {
  const { owner, partner, partnerSocket } = await createConnectedPair();
  await owner.delete('/partner');
  await pushChanges(owner, [place]);
  await pushChanges(partner, [createPlaceChange()]);
  await partnerSocket.waitForEvent('sync:changed');
  expect(partnerSocket.events.map(({ name }) => name)).not.toContain('place:upsert');
});
