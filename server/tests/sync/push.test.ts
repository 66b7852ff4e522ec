import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, test } from 'vitest';
import {
  createChangeOfEachType,
  createDatePlanChange,
  createPlaceChange,
  createPlaceChanges,
  createStop,
  createTimestamp,
  createTombstone,
  createTripChange,
} from '../support/changes.js';
import { pullPage, pushChanges } from '../support/syncClient.js';
import { startTestServer, type TestUser } from '../support/testServer.js';

const server = await startTestServer();
let user: TestUser;

beforeEach(async () => {
  user = await server.createUser();
});

function createTwoVersions(secondUpdatedAt = createTimestamp(1)) {
  const first = createPlaceChange({ notes: 'first' });
  return [
    first,
    createPlaceChange({ notes: 'second' }, { id: first.id, updatedAt: secondUpdatedAt }),
  ] as const;
}

describe('storing', () => {
  test('returns every record type unchanged', async () => {
    const changes = createChangeOfEachType();
    await pushChanges(user, changes);
    expect((await pullPage(user)).changes).toEqual(changes);
  });

  test('preserves U+0000, lone surrogates and SQL array syntax in text', async () => {
    const place = createPlaceChange({ notes: 'a\u0000b\ud800 \\ "{NULL}", \'; --' });
    await pushChanges(user, [place]);
    expect((await pullPage(user)).changes).toEqual([place]);
  });

  test('accepts a date plan with labels for values and no reviewedAt', async () => {
    const plan = createDatePlanChange(randomUUID());
    const data = { ...plan.data, vibe: 'Night out', timeOfDay: 'Late', reviewedAt: undefined };
    await pushChanges(user, [{ ...plan, data }]);
    expect((await pullPage(user)).changes).toMatchObject([
      { data: { vibe: 'nightOut', timeOfDay: 'late', reviewedAt: null } },
    ]);
  });

  test('preserves unknown keys of a trip', async () => {
    const trip = createTripChange([{ ...createStop(null), futureField: [1] }]);
    await pushChanges(user, [trip]);
    expect((await pullPage(user)).changes).toEqual([trip]);
  });

  test('keeps no content in a tombstone', async () => {
    const place = createPlaceChange();
    await pushChanges(user, [place]);
    await pushChanges(user, [{ ...place, updatedAt: createTimestamp(1), deleted: true }]);
    expect((await pullPage(user)).changes).toEqual([createTombstone(place)]);
  });

  test('changes nothing when a push is repeated', async () => {
    const changes = createChangeOfEachType();
    await pushChanges(user, changes);
    const { cursor } = await pullPage(user);
    expect(await pushChanges(user, changes)).toMatchObject({ rejected: [], superseded: [] });
    expect((await pullPage(user, cursor)).changes).toEqual([]);
  });
});

describe('conflicts', () => {
  test('returns the stored version when an older change loses', async () => {
    const [older, newer] = createTwoVersions();
    await pushChanges(user, [newer]);
    expect((await pushChanges(user, [older])).superseded).toEqual([newer]);
    expect((await pullPage(user)).changes).toEqual([newer]);
  });

  test('keeps the newest of duplicate ids in one push', async () => {
    const [older, newer] = createTwoVersions();
    await pushChanges(user, [older, newer, { ...older, id: older.id.toUpperCase() }]);
    expect((await pullPage(user)).changes).toEqual([newer]);
  });

  test('resolves equal times the same way in either order', async () => {
    const [first, second] = createTwoVersions(createTimestamp());
    const otherUser = await server.createUser();
    for (const change of [first, second]) await pushChanges(user, [change]);
    for (const change of [second, first]) await pushChanges(otherUser, [change]);
    expect((await pullPage(user)).changes).toEqual((await pullPage(otherUser)).changes);
  });
});

describe('rejections', () => {
  test.each([
    ['data.name', createPlaceChange({ name: '  ' })],
    ['data.lat', createPlaceChange({ lat: 91 })],
    ['data.lon', createPlaceChange({ lon: '16' })],
    ['data.notes', createPlaceChange({ notes: 'x'.repeat(10_001) })],
    ['data.isPrivate', createPlaceChange({ isPrivate: true })],
    ['data', createPlaceChange({}, { data: null })],
    ['id', createPlaceChange({}, { id: 'not-a-uuid' })],
    ['type', createPlaceChange({}, { type: 'photo' })],
    ['updatedAt', createPlaceChange({}, { updatedAt: '0000-01-01T00:00:00Z' })],
    ['visibilityVersion', createPlaceChange({}, { visibilityVersion: 2 ** 31 })],
  ])('rejects only the change with an invalid %s', async (field, change) => {
    const validPlace = createPlaceChange();
    const { rejected } = await pushChanges(user, [change, validPlace]);
    expect(rejected).toEqual([
      {
        type: change.type,
        id: change.id,
        reason: 'invalid',
        message: expect.stringContaining(`${field}:`),
      },
    ]);
    expect((await pullPage(user)).changes).toEqual([validPlace]);
  });

  test('rejects changes that are not objects', async () => {
    expect((await pushChanges(user, [null, 1, 'text', []])).rejected).toHaveLength(4);
  });

  test('rejects a place with a million invalid tags', async () => {
    const { rejected } = await pushChanges(user, [
      createPlaceChange({ tags: Array(1_000_000).fill(0) }),
    ]);
    expect(rejected).toMatchObject([{ reason: 'invalid' }]);
  });

  test('rejects a deeply nested trip', async () => {
    const nested = JSON.parse('['.repeat(100) + ']'.repeat(100));
    const { rejected } = await pushChanges(user, [createTripChange([{ nested }])]);
    expect(rejected).toMatchObject([{ reason: 'invalid' }]);
  });

  test('rejects only a time more than 5 minutes ahead', async () => {
    const [nearPlace, farPlace] = [4, 7].map((minutes) =>
      createPlaceChange({}, { updatedAt: new Date(Date.now() + minutes * 60_000).toISOString() }),
    );
    const { rejected } = await pushChanges(user, [nearPlace, farPlace]);
    expect(rejected).toMatchObject([{ id: farPlace!.id, reason: 'future_timestamp' }]);
  });

  test('refuses more than 1,000 changes and names the limit', async () => {
    const { status, body } = await user.post('/sync/push', { changes: createPlaceChanges(1001) });
    expect([status, body.error.message]).toEqual([400, expect.stringContaining('1000')]);
  });

  test('refuses a body above 5 MB and names the limit', async () => {
    const { status, body } = await user.post('/sync/push', {
      changes: createPlaceChanges(600, { notes: 'x'.repeat(10_000) }),
    });
    expect([status, body.error.message]).toEqual([413, expect.stringContaining('5 MB')]);
  });
});

describe('cursor', () => {
  test('advances a current cursor past the push', async () => {
    const { cursor } = await pushChanges(
      user,
      createPlaceChanges(2),
      (await pullPage(user)).cursor,
    );
    expect((await pullPage(user, cursor)).changes).toEqual([]);
  });

  test('returns no cursor when the device has missed a change', async () => {
    const { cursor } = await pullPage(user);
    await pushChanges(user, createPlaceChanges(1));
    expect(await pushChanges(user, createPlaceChanges(1), cursor)).not.toHaveProperty('cursor');
  });
});
