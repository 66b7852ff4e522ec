import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { beforeEach, describe, expect, test } from 'vitest';
import { records } from '../../src/db/schema/sync.js';
import {
  createChangeOfEachType,
  createComparisonChange,
  createPlaceChange,
  createRankingChange,
  createRetraction,
  createStop,
  createTimestamp,
  createTombstone,
  createTripChange,
  createVisitChange,
} from '../support/changes.js';
import { connectSocket } from '../support/socketClient.js';
import { createPair, pullPage, pushChanges } from '../support/syncClient.js';
import { startTestServer, type TestUser } from '../support/testServer.js';

const server = await startTestServer();
let owner: TestUser;
let partner: TestUser;

beforeEach(async () => {
  ({ owner, partner } = await createPair(server));
});

describe('retractions', () => {
  test('leave no content of the place in any row', async () => {
    const changes = createChangeOfEachType();
    await pushChanges(owner, changes);
    await pushChanges(owner, [createRetraction(changes[0].id)]);
    const rows = await server.db.select().from(records).where(eq(records.ownerId, owner.id));
    expect(rows.map(({ type }) => type).sort()).toEqual(['datePlan', 'place', 'trip']);
    expect(JSON.stringify(rows)).not.toMatch(/Central|16\.365|Cake/);
  });

  test("reach the owner's other devices and the partner", async () => {
    const retraction = createRetraction(randomUUID());
    await pushChanges(owner, [retraction]);
    expect((await pullPage(owner)).changes).toEqual([retraction]);
    expect((await pullPage(partner)).partnerChanges).toEqual([retraction]);
  });

  test('keep the dependents of other places', async () => {
    const changes = createChangeOfEachType();
    await pushChanges(owner, changes);
    await pushChanges(owner, [createRetraction(randomUUID())]);
    expect((await pullPage(owner)).changes.slice(0, -1)).toEqual(changes);
  });

  test.each([0, 1])(
    'win against a newer edit with visibilityVersion %i',
    async (visibilityVersion) => {
      const edit = createPlaceChange({}, { visibilityVersion, updatedAt: createTimestamp(60) });
      const retraction = createRetraction(edit.id, 1);
      await pushChanges(owner, [retraction]);
      expect((await pushChanges(owner, [edit])).superseded).toEqual([retraction]);
      expect((await pullPage(partner)).partnerChanges).toEqual([retraction]);
    },
  );

  test('lose to a greater visibilityVersion, whose dependents may precede it in the push', async () => {
    const place = createPlaceChange({}, { visibilityVersion: 2 });
    const entry = createRankingChange(place.id);
    await pushChanges(owner, [createRetraction(place.id, 1)]);
    await pushChanges(owner, [entry, place]);
    expect((await pullPage(partner)).partnerChanges).toEqual([place, entry]);
  });

  test('erase nothing when replayed after the place was published again', async () => {
    const place = createPlaceChange({}, { visibilityVersion: 2 });
    const changes = [place, createVisitChange(place.id)];
    await pushChanges(owner, changes);
    await pushChanges(owner, [createRetraction(place.id, 1)]);
    expect((await pullPage(owner)).changes).toEqual(changes);
  });

  test('cause new dependents to be rejected', async () => {
    const placeId = randomUUID();
    await pushChanges(owner, [createRetraction(placeId)]);
    const { rejected } = await pushChanges(owner, [
      createRankingChange(placeId),
      createVisitChange(placeId),
      createComparisonChange(randomUUID(), placeId),
    ]);
    expect(rejected).toMatchObject(Array(3).fill({ reason: 'private_place' }));
  });

  test.each(['before', 'after'])(
    'scrub the stop of a trip pushed %s them, keeping updatedAt',
    async (order) => {
      const [privateStop, publicStop] = [createStop(randomUUID()), createStop(randomUUID())];
      const trip = createTripChange([{ ...privateStop, note: 'Identifying text' }, publicStop]);
      const changes = [trip, createRetraction(privateStop.placeId!)];
      for (const change of order === 'before' ? changes : changes.reverse())
        await pushChanges(owner, [change]);
      const expectedDays = [{ index: 0, stops: [{ ...privateStop, venue: null }, publicStop] }];
      expect((await pullPage(owner)).changes).toContainEqual({
        ...trip,
        data: { ...trip.data, days: expectedDays },
      });
    },
  );

  test('make the replay of a scrubbed trip change nothing', async () => {
    const placeId = randomUUID();
    const trip = createTripChange([createStop(placeId)]);
    await pushChanges(owner, [trip]);
    await pushChanges(owner, [createRetraction(placeId)]);
    const { cursor } = await pullPage(owner);
    expect(await pushChanges(owner, [trip], cursor)).toMatchObject({ superseded: [], cursor });
  });
});

describe('other accounts', () => {
  test("read nothing of the pair's, even with the pair's cursor", async () => {
    const third = await server.createUser();
    const { cursor } = await pullPage(partner);
    await pushChanges(owner, createChangeOfEachType());
    expect(await pullPage(third, cursor)).toMatchObject({
      changes: [],
      partnerChanges: [],
      partnershipId: null,
    });
  });

  test("cannot edit, delete or retract the owner's place", async () => {
    const place = createPlaceChange();
    await pushChanges(owner, [place]);
    const edit = createPlaceChange(
      { name: 'Edited' },
      { id: place.id, ownerId: owner.id, updatedAt: createTimestamp(9) },
    );
    for (const user of [partner, await server.createUser()]) {
      for (const change of [edit, createTombstone(place), createRetraction(place.id)])
        await pushChanges(user, [change]);
    }
    expect((await pullPage(owner)).changes).toEqual([place]);
  });

  test("receive none of the pair's events, whatever they emit", async () => {
    const third = await server.createUser();
    const thirdSocket = await connectSocket(server.url, third.token);
    const partnerSocket = await connectSocket(server.url, partner.token);
    thirdSocket.socket.emit('join', `user:${partner.id}`).emit('place:upsert', createPlaceChange());
    const place = createPlaceChange();
    await pushChanges(owner, [place]);
    await partnerSocket.waitForEvent('place:upsert', place);
    // The third account's own event marks the end of what it could have received.
    await pushChanges(third, [createPlaceChange()]);
    await thirdSocket.waitForEvent('sync:changed');
    expect(thirdSocket.events).toHaveLength(1);
    expect(partnerSocket.events.filter(({ name }) => name === 'place:upsert')).toHaveLength(1);
  });
});
