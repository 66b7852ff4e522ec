import { describe, expect, test } from 'vitest';
import {
  createPath,
  createVenue,
  getNames,
  loadTestTowns,
  loadTestVenues,
  moveNorth,
  MUNICH,
  PARIS,
  TEST_SOURCE,
} from '../support/placeData.js';
import { startTestServer } from '../support/testServer.js';

const { db, createUser } = await startTestServer();
const user = await createUser();
const emptyServer = await startTestServer();
await loadTestTowns(db);

const MONDAY = '2027-02-01';

function requestNearby(parameters = {}) {
  return user.get(createPath('/places/nearby', { ...PARIS, radiusKm: 10, ...parameters }));
}

async function findNearby(parameters = {}) {
  return (await requestNearby(parameters)).body.results;
}

test('reports no source and no coverage before the first import', async () => {
  const otherUser = await emptyServer.createUser();

  const { body } = await otherUser.get(createPath('/places/nearby', { ...PARIS, radiusKm: 10 }));

  expect(body).toEqual({ results: [], source: null, isCovered: false });
});

test('returns the venues within the radius, nearest first', async () => {
  await loadTestVenues(
    db,
    [9.99, -3, 10.01, 0.5].map((distanceKm) => createVenue(moveNorth(PARIS, distanceKm))),
  );

  expect(await findNearby()).toMatchObject([
    { distanceKm: 0.5 },
    { distanceKm: 3 },
    { distanceKm: 9.99 },
  ]);
});

test('measures the radius along the ground, not in degrees of longitude', async () => {
  await loadTestVenues(db, [
    createVenue({ name: 'Inside', lon: PARIS.lon + 0.136 }),
    createVenue({ name: 'Outside', lon: PARIS.lon + 0.138 }),
  ]);

  expect(getNames(await findNearby())).toEqual(['Inside']);
});

test('finds a venue across the antimeridian', async () => {
  await loadTestVenues(db, [createVenue({ lat: -16.8, lon: -179.99 })]);

  expect(await findNearby({ lat: -16.8, lon: 179.99 })).toHaveLength(1);
});

test('reads an empty categories parameter as all categories', async () => {
  await loadTestVenues(db, [createVenue(), createVenue({ category: 'Park' })]);

  expect(await findNearby({ categories: '' })).toHaveLength(2);
});

test('returns only the requested categories', async () => {
  await loadTestVenues(
    db,
    (['Bar', 'Cafe', 'Park'] as const).map((category) => createVenue({ name: category, category })),
  );

  expect(getNames(await findNearby({ categories: 'Bar,Park' })).sort()).toEqual(['Bar', 'Park']);
});

test('sorts by notability and then by distance', async () => {
  await loadTestVenues(db, [
    createVenue({ name: 'Far', ...moveNorth(PARIS, 5) }),
    createVenue({ name: 'Near' }),
    createVenue({ name: 'Famous', notability: 0.9, ...moveNorth(PARIS, 9) }),
  ]);

  expect(getNames(await findNearby({ sort: 'notability', limit: 2 }))).toEqual(['Famous', 'Near']);
});

test('distinguishes an empty radius from a point outside the region', async () => {
  await loadTestVenues(db, [createVenue(moveNorth(PARIS, 15))]);

  expect((await requestNearby()).body).toEqual({
    results: [],
    source: TEST_SOURCE,
    isCovered: true,
  });
  expect((await requestNearby(MUNICH)).body.isCovered).toBe(false);
});

describe('with openAt', () => {
  test.each([
    ['Mo-Fr 08:00-18:00', '10:30', 'open', '18:00'],
    ['Su 20:00-02:00', '01:00', 'open', '02:00'],
    ['24/7', '03:00', 'open', null],
    ['Mo-Fr 08:00-18:00; PH off', '10:30', 'open', '18:00'],
    ['ask at the door', '10:30', 'unknown', null],
    ['sunrise-sunset', '10:30', 'unknown', null],
    [null, '10:30', 'unknown', null],
  ])('evaluates %j on Monday at %s as %s', async (openingHours, time, openState, closesAt) => {
    await loadTestVenues(db, [createVenue({ openingHours })]);

    expect(await findNearby({ openAt: `${MONDAY}T${time}` })).toMatchObject([
      { openState, closesAt },
    ]);
  });

  test('leaves out a venue that closes on a public holiday of its country', async () => {
    await loadTestVenues(db, [createVenue({ openingHours: 'Mo-Su 08:00-18:00; PH off' })]);

    expect(await findNearby({ openAt: '2027-07-14T10:30' })).toEqual([]);
  });

  test('looks past nearer venues that are closed', async () => {
    const closedVenues = Array.from({ length: 10 }, () =>
      createVenue({ openingHours: 'Tu 08:00-18:00' }),
    );
    await loadTestVenues(db, [
      ...closedVenues,
      createVenue({ name: 'Open', ...moveNorth(PARIS, 2) }),
    ]);

    expect(getNames(await findNearby({ openAt: `${MONDAY}T10:30`, limit: 1 }))).toEqual(['Open']);
  });
});

test.each([
  { radiusKm: 51 },
  { radiusKm: 0 },
  { categories: 'Cafe,Casino' },
  { openAt: '2027-02-30T10:30' },
  { openAt: `${MONDAY}T10:30Z` },
  { limit: 201 },
])('rejects %j and names the parameter', async (parameters) => {
  const { status, body } = await requestNearby(parameters);

  expect(status).toBe(400);
  expect(body.error.message).toContain(Object.keys(parameters)[0]);
});
