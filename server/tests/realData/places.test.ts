import { sql } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { towns, venues } from '../../src/db/schema/placeData.js';
import { CATEGORIES } from '../../src/services/places/categories.js';
import { loadTowns } from '../../src/services/towns/loadTowns.js';
import { createPath } from '../support/placeData.js';
import { startRealDataServer } from './realDataServer.js';

const { db, createUser } = await startRealDataServer();
const user = await createUser();

const WASHINGTON = { lat: 38.895, lon: -77.036 };

async function getBody(pathname: string, parameters: object) {
  return (await user.get(createPath(pathname, parameters))).body;
}

test.each([
  ['munchen', { name: 'Munich', kind: 'town', region: 'Bavaria', timezone: 'Europe/Berlin' }],
  [
    'nationals park',
    { category: 'Ballpark', city: 'Washington', externalId: 'osm:relation:1066168' },
  ],
  ['capital one arena', { category: 'Arena', address: '601 F Street Northwest, 20004' }],
  ['gewandhaus, leipzig', { category: 'ConcertHall' }],
  ['mestalla, valencia', { name: 'Mestalla', category: 'Stadium' }],
  ['white house', { category: 'Historic', city: 'Washington' }],
  ['paris louvre', { name: 'Musée du Louvre' }],
  ['barcelna', { name: 'Barcelona', countryCode: 'ES' }],
  ['springfield il', { region: 'Illinois' }],
  ['東京', { name: 'Tokyo' }],
  ['Nationals Park, 1500 S Capitol St SE, Washington, DC 20003, USA', { name: 'Nationals Park' }],
])('finds "%s" first', async (q, expectedResult) => {
  expect((await getBody('/geocode', { q })).results[0]).toMatchObject(expectedResult);
});

test.each([
  ['Montmartre', { lat: 48.8867, lon: 2.3431 }, 'Paris'],
  ['Adams Morgan', { lat: 38.9215, lon: -77.0422 }, 'Washington'],
  ['Monte Carlo', { lat: 43.7393, lon: 7.428 }, 'Monaco'],
  ['Chamartín', { lat: 40.462, lon: -3.677 }, 'Madrid'],
  ['Wembley', { lat: 51.556, lon: -0.2796 }, 'London'],
  ['the Palace of Versailles', { lat: 48.8049, lon: 2.1204 }, 'Versailles'],
])('names the city of %s', async (_description, point, expectedCity) => {
  expect((await getBody('/reverse', point)).city).toBe(expectedCity);
});

test('reports a point in the Mediterranean', async () => {
  expect((await getBody('/reverse', { lat: 41.5, lon: 5 })).error.code).toBe('point_at_sea');
});

test('imports venues of every category', async () => {
  const rows = await db.selectDistinct({ category: venues.category }).from(venues);

  expect(new Set(rows.map((row) => row.category))).toEqual(new Set(CATEGORIES));
});

test('lists a Smithsonian museum in the afternoon but not at night', async () => {
  const query = { ...WASHINGTON, radiusKm: 3, categories: 'Museum', sort: 'notability' };
  const museum = { name: 'National Air and Space Museum' };

  const afternoon = await getBody('/places/nearby', { ...query, openAt: '2027-02-01T15:00' });
  const night = await getBody('/places/nearby', { ...query, openAt: '2027-02-01T23:00' });

  expect(afternoon.results).toContainEqual(
    expect.objectContaining({ ...museum, closesAt: '17:30' }),
  );
  expect(night.results).not.toContainEqual(expect.objectContaining(museum));
});

test('reports London as outside the region', async () => {
  expect((await getBody('/places/nearby', { lat: 51.5, lon: -0.12, radiusKm: 5 })).isCovered).toBe(
    false,
  );
});

test('leaves the towns untouched when they are loaded again', async () => {
  const selectTableId = () =>
    db
      .select({ tableId: sql`tableoid` })
      .from(towns)
      .limit(1);
  const rowsBefore = await selectTableId();

  await loadTowns(db);

  expect(await selectTableId()).toEqual(rowsBefore);
});
