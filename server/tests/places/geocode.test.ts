import { expect, test } from 'vitest';
import {
  createMunich,
  createPath,
  createTown,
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

const { db, createUser, anonymous } = await startTestServer();
const user = await createUser();

const PARIS_TEXAS = { lat: 33.66, lon: -95.56 };
const flore = createVenue({
  name: 'Café de Flore',
  address: '172 Boulevard Saint-Germain, 75006',
  openingHours: '24/7',
});
const moreNotableBakeries = Array.from({ length: 60 }, (_, index) =>
  createVenue({ name: `Bakery No ${index}`, notability: 0.5, ...moveNorth(PARIS, index / 10) }),
);

await loadTestTowns(db, [
  createTown(),
  createMunich(),
  createTown({
    ...PARIS_TEXAS,
    countryCode: 'US',
    region: 'Texas',
    adminCodes: ['TX'],
    population: 25_000,
  }),
]);
await loadTestVenues(db, [
  flore,
  ...moreNotableBakeries,
  createVenue({ name: 'Bakery', notability: 0.1 }),
  createVenue({ name: 'Bakery Huber', notability: 0.1, ...MUNICH }),
  createVenue({ name: 'St. John’s Café' }),
  createVenue({ name: 'Paris', category: 'Bar', ...MUNICH }),
  createVenue({ name: 'Musée du Louvre', category: 'Museum', alternateNames: ['ルーヴル美術館'] }),
  createVenue({ name: 'Central' }),
  createVenue({ name: 'Central', ...MUNICH }),
  createVenue({ name: 'Roma', address: 'Rue de Munich', notability: 0.5 }),
  createVenue({ name: 'Roma', ...MUNICH }),
  createVenue({ name: 'Twin Arches' }),
  createVenue({ name: 'Twin Arches', ...moveNorth(PARIS, 0.02) }),
]);

async function search(q: string, parameters = {}) {
  const { status, body } = await user.get(createPath('/geocode', { q, ...parameters }));
  expect(status).toBe(200);
  return body.results;
}

test('describes a venue and the source of the data', async () => {
  const { body } = await user.get('/geocode?q=flore');

  expect(body).toEqual({
    source: TEST_SOURCE,
    results: [
      {
        ...flore,
        kind: 'venue',
        city: 'Paris',
        region: 'Île-de-France',
        country: 'France',
        countryCode: 'FR',
        timezone: 'Europe/Paris',
        population: null,
      },
    ],
  });
});

test.each([
  ['without accents or punctuation', 'st johns cafe', 'St. John’s Café'],
  ['from prefixes', 'caf fl', 'Café de Flore'],
  ['from two letters', 'fl', 'Café de Flore'],
  ['in any word order', 'flore cafe', 'Café de Flore'],
  ['with its city first', 'paris flore', 'Café de Flore'],
  ['with its category in English', 'louvre museum', 'Musée du Louvre'],
  ['with a leading article', 'the louvre', 'Musée du Louvre'],
  ['by its local name', 'munchen', 'Munich'],
  ['in Cyrillic', 'мюнхен', 'Munich'],
  ['in Japanese', 'ルーヴル美術館', 'Musée du Louvre'],
  ['with a missing letter', 'louve', 'Musée du Louvre'],
  ['with an extra letter', 'munnich', 'Munich'],
  ['with a wrong letter', 'cafe de flure', 'Café de Flore'],
  ['with transposed letters', 'muinch', 'Munich'],
  ['with a typo in an incomplete word', 'luovr', 'Musée du Louvre'],
  ['with a typo in its city', 'flore, parsi', 'Café de Flore'],
  [
    'with an abbreviated postal address',
    'Café de Flore, 172 Bd St-Germain, 75006 Paris, France',
    'Café de Flore',
  ],
])('finds a place %s', async (_description, query, expectedName) => {
  expect((await search(query))[0]?.name).toBe(expectedName);
});

test.each(['central, munich', 'central, mun', 'central, münchen', 'central deutschland'])(
  'restricts "%s" to the named location',
  async (query) => {
    expect(await search(query)).toMatchObject([{ name: 'Central', city: 'Munich' }]);
  },
);

test('ranks a venue in the named city above one in a street of that name', async () => {
  expect(await search('roma, munich')).toMatchObject([{ city: 'Munich' }, { city: 'Paris' }]);
});

test('ranks a large city above a smaller town and a venue of its name', async () => {
  expect(await search('paris')).toMatchObject([
    { kind: 'town', countryCode: 'FR', population: 2_100_000 },
    { kind: 'town', countryCode: 'US' },
    { kind: 'venue' },
  ]);
});

test.each(['paris, texas', 'paris tx', 'paris, usa'])(
  'tells towns apart in "%s"',
  async (query) => {
    expect(await search(query)).toMatchObject([{ countryCode: 'US' }]);
  },
);

test('returns only towns for kind=town', async () => {
  expect(await search('paris', { kind: 'town' })).toMatchObject([
    { kind: 'town' },
    { kind: 'town' },
  ]);
});

test('finds an exact name among many more notable partial matches', async () => {
  expect((await search('bakery'))[0].name).toBe('Bakery');
});

test.each(['ba', 'baker'])('ranks a minor venue near the bias first for "%s"', async (query) => {
  expect((await search(query, MUNICH))[0].name).toBe('Bakery Huber');
});

test('lists a venue that is mapped twice once', async () => {
  expect(getNames(await search('twin arches'))).toEqual(['Twin Arches']);
});

test('returns at most `limit` results', async () => {
  expect(await search('bakery', { limit: 3 })).toHaveLength(3);
});

test.each(['kafe de flure', '?!', "a' & !b:* | (c\\", 'x\u0000y', '𠮷'.repeat(300)])(
  'finds nothing for %j',
  async (query) => {
    expect(await search(query)).toEqual([]);
  },
);

test.each([
  ['an empty query', 'q='],
  ['an overlong query', `q=${'a'.repeat(701)}`],
  ['lat without lon', 'q=paris&lat=48'],
  ['an empty lat', 'q=paris&lat=&lon=2'],
  ['a latitude out of range', 'q=paris&lat=91&lon=2'],
])('rejects %s', async (_description, queryString) => {
  expect((await user.get(`/geocode?${queryString}`)).status).toBe(400);
});

test.each(['/geocode?q=paris', '/reverse?lat=48&lon=2', '/places/nearby?lat=48&lon=2&radiusKm=1'])(
  'requires a session for %s',
  async (path) => {
    expect((await anonymous.get(path)).status).toBe(401);
  },
);
