import { expect, test } from 'vitest';
import {
  createPath,
  createTown,
  createVenue,
  loadTestTowns,
  loadTestVenues,
  moveNorth,
  PARIS,
} from '../support/placeData.js';
import { startTestServer } from '../support/testServer.js';

const { db, createUser } = await startTestServer();
const user = await createUser();

const MONTMARTRE = moveNorth(PARIS, 3.5);
const SUBURB = moveNorth(PARIS, 9);
const VILLAGE = moveNorth(PARIS, 60);
const KEHL = { lat: 48.573, lon: 7.815 };
const STADIUM = moveNorth(PARIS, -2);
const SUBURB_BORDER = moveNorth(PARIS, 6.5);

await loadTestTowns(db, [
  createTown(),
  createTown({
    name: 'Paris 18',
    ...MONTMARTRE,
    adminCodes: ['11', '75', '751'],
    population: 190_000,
  }),
  createTown({ name: 'Saint-Denis', ...SUBURB, adminCodes: ['11', '93'], population: 100_000 }),
  createTown({ name: 'Village', ...VILLAGE, adminCodes: ['32'], population: 600 }),
  createTown({
    name: 'Strasbourg',
    lat: 48.584,
    lon: 7.746,
    adminCodes: ['44'],
    population: 275_000,
  }),
  createTown({
    name: 'Kehl',
    ...moveNorth(KEHL, -5),
    countryCode: 'DE',
    population: 35_000,
    timezone: 'Europe/Berlin',
  }),
]);
await loadTestVenues(db, [
  createVenue({ name: 'Corner Cafe' }),
  createVenue({ name: 'Stadium', category: 'Stadium', ...STADIUM }),
  createVenue({ ...SUBURB_BORDER, addressCity: 'Saint-Denis' }),
]);

async function reverse(parameters: object) {
  return (await user.get(createPath('/reverse', parameters))).body;
}

test('names the venue, town, country and time zone at a point', async () => {
  expect(await reverse(moveNorth(PARIS, 0.02))).toMatchObject({
    venue: { name: 'Corner Cafe' },
    town: { name: 'Paris' },
    city: 'Paris',
    country: 'France',
    countryCode: 'FR',
    timezone: 'Europe/Paris',
  });
});

test('names no cafe that is 100 m away', async () => {
  expect((await reverse(moveNorth(PARIS, 0.1))).venue).toBeNull();
});

test('names a stadium 100 m from its centre', async () => {
  expect((await reverse(moveNorth(STADIUM, 0.1))).venue.name).toBe('Stadium');
});

test('names the city instead of its district', async () => {
  expect((await reverse(MONTMARTRE)).city).toBe('Paris');
});

test('names a suburb that is a municipality of its own', async () => {
  expect((await reverse(SUBURB)).city).toBe('Saint-Denis');
});

test("prefers the city of the venue's address", async () => {
  expect((await reverse(moveNorth(SUBURB_BORDER, -0.5))).city).toBe('Paris');
  expect((await reverse(SUBURB_BORDER)).city).toBe('Saint-Denis');
});

test('does not name a larger town across a border', async () => {
  expect(await reverse(KEHL)).toMatchObject({
    city: 'Kehl',
    country: 'Germany',
    timezone: 'Europe/Berlin',
  });
});

test('returns the nearest town with minPopulation', async () => {
  expect(await reverse({ ...VILLAGE, minPopulation: 10_000 })).toMatchObject({
    town: { name: 'Saint-Denis' },
    city: 'Village',
  });
});

test('returns the country and time zone of a point far from any town', async () => {
  expect(await reverse({ lat: 24, lon: 5 })).toEqual({
    venue: null,
    town: null,
    city: '',
    country: 'Algeria',
    countryCode: 'DZ',
    timezone: 'Africa/Algiers',
  });
});

test('reports a point in the sea', async () => {
  expect(await user.get('/reverse?lat=46&lon=-5')).toMatchObject({
    status: 404,
    body: { error: { code: 'point_at_sea', message: 'The point 46,-5 is in the sea' } },
  });
});

test('reads a latitude that would underflow in PostgreSQL as 0', async () => {
  await loadTestTowns(db, [createTown({ name: 'Equator', lat: 0.01, lon: 10 })]);

  expect((await user.get('/reverse?lat=1e-320&lon=10')).body.city).toBe('Equator');
});
