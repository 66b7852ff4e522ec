import { expect, test } from 'vitest';
import { rotateSyncEpoch } from '../../src/services/sync/epoch.js';
import {
  createChangeOfEachType,
  createPlaceChange,
  createPlaceChanges,
} from '../support/changes.js';
import {
  createPair,
  linkUsers,
  listIds,
  pullAllPages,
  pullPage,
  pushChanges,
} from '../support/syncClient.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();

test("pages through the user's and the partner's changes without a gap or repeat", async () => {
  const { owner, partner } = await createPair(server);
  const [ownPlaces, partnerPlaces] = [createPlaceChanges(2000), createPlaceChanges(2500)];
  for (const offset of [0, 1000, 2000]) {
    await pushChanges(owner, ownPlaces.slice(offset, offset + 1000));
    await pushChanges(partner, partnerPlaces.slice(offset, offset + 1000));
  }
  const { changes, partnerChanges, pageCount } = await pullAllPages(owner);
  expect(pageCount).toBe(3);
  expect(listIds(changes)).toEqual(listIds(ownPlaces));
  expect(listIds(partnerChanges)).toEqual(listIds(partnerPlaces));
});

test('splits a few large records into several pages', async () => {
  const user = await server.createUser();
  const places = createPlaceChanges(300, { notes: 'x'.repeat(10_000) });
  await pushChanges(user, places);
  const { changes, pageCount } = await pullAllPages(user);
  expect(pageCount).toBe(2);
  expect(listIds(changes)).toEqual(listIds(places));
});

test('skips no record while pushes run concurrently with pulls', async () => {
  const { owner, partner } = await createPair(server);
  const batches = Array.from({ length: 60 }, (_, index) => createPlaceChanges(index % 2 ? 1 : 80));
  let isPushing = true;

  async function pullContinuously(user: typeof owner, listName: string) {
    const received = [];
    let cursor;
    for (let isLastPull = false; !isLastPull;) {
      isLastPull = !isPushing;
      const page = await pullAllPages(user, cursor);
      received.push(...page[listName]);
      cursor = page.cursor;
    }
    return listIds(received);
  }

  const pulls = Promise.all([
    pullContinuously(owner, 'changes'),
    pullContinuously(partner, 'partnerChanges'),
  ]);
  await Promise.all(
    [0, 15, 30, 45].map(async (offset) => {
      for (const batch of batches.slice(offset, offset + 15)) await pushChanges(owner, batch);
    }),
  );
  isPushing = false;
  const expectedIds = listIds(batches.flat());
  expect(await pulls).toEqual([expectedIds, expectedIds]);
});

test('gives the partner only places and ranking entries', async () => {
  const { owner, partner } = await createPair(server);
  const changes = createChangeOfEachType();
  await pushChanges(owner, changes);
  expect(await pullPage(partner)).toMatchObject({
    changes: [],
    partnerChanges: changes.slice(0, 2),
    hasMore: false,
  });
});

test('gives an unlinked user nothing, even with a cursor from the partnership', async () => {
  const { owner, partner } = await createPair(server);
  const { cursor } = await pullPage(partner);
  await pushChanges(owner, [createPlaceChange()]);
  await owner.delete('/partner');
  expect(await pullPage(partner, cursor)).toMatchObject({
    partnerChanges: [],
    partnershipId: null,
  });
});

test("restarts the partner's changes when the same pair links again", async () => {
  const { owner, partner } = await createPair(server);
  const place = createPlaceChange();
  await pushChanges(owner, [place]);
  const firstPage = await pullPage(partner);
  await owner.delete('/partner');
  await linkUsers(owner, partner);
  const secondPage = await pullPage(partner, firstPage.cursor);
  expect(secondPage.partnershipId).not.toBe(firstPage.partnershipId);
  expect(secondPage.partnerChanges).toEqual([place]);
});

test("repeats only the partner's changes with restartPartner", async () => {
  const { owner, partner } = await createPair(server);
  const partnerPlace = createPlaceChange();
  await pushChanges(owner, [createPlaceChange()]);
  await pushChanges(partner, [partnerPlace]);
  const { cursor } = await pullPage(owner);
  const { body } = await owner.get(`/sync/pull?since=${cursor}&restartPartner=true`);
  expect(body).toMatchObject({ changes: [], partnerChanges: [partnerPlace] });
});

test('answers a cursor of an old epoch with 410 on pull and push', async () => {
  const user = await server.createUser();
  const { cursor } = await pullPage(user);
  await rotateSyncEpoch(server.db);
  expect((await user.get(`/sync/pull?since=${cursor}`)).status).toBe(410);
  expect((await user.post('/sync/push', { changes: [], cursor })).status).toBe(410);
});

test('answers a malformed cursor with 400', async () => {
  const user = await server.createUser();
  expect(await user.get('/sync/pull?since=2025-01-01')).toMatchObject({
    status: 400,
    body: { error: { code: 'invalid_cursor' } },
  });
});
