import { expect, test } from 'vitest';
import {
  createVenue,
  loadTestTowns,
  loadTestVenues,
  moveNorth,
  MUNICH,
  PARIS,
} from '../support/placeData.js';
import { startTestServer } from '../support/testServer.js';

const { db, createUser, anonymous } = await startTestServer();
const user = await createUser();

await loadTestTowns(db);
await loadTestVenues(db, [
  createVenue({ name: 'Café de Flore' }),
  createVenue({ name: 'Central' }),
  createVenue({ name: 'Central', ...MUNICH }),
  createVenue({ name: 'Bean Chain' }),
  createVenue({ name: 'Bean Chain', ...moveNorth(PARIS, 2) }),
]);

async function geocodeRows(...rows: object[]) {
  return (await user.post('/geocode/batch', { rows })).body.results;
}

test('returns one result per row, in order', async () => {
  expect(
    await geocodeRows({ query: 'Central', ...MUNICH }, { query: '' }, { query: 'Flore' }),
  ).toMatchObject([
    { candidates: [{ city: 'Munich' }, { city: 'Paris' }] },
    { candidates: [], isConfident: false },
    { candidates: [{ name: 'Café de Flore' }] },
  ]);
});

test.each([
  ['near its approximate location', { query: 'Cafe de Flore', ...moveNorth(PARIS, 1) }],
  ['whose namesake is in another city', { query: 'Central', ...PARIS }],
  ['with its city', { query: 'Central, Munich' }],
])('is confident of an exact name %s', async (_description, row) => {
  expect(await geocodeRows(row)).toMatchObject([{ isConfident: true }]);
});

test.each([
  ['a name without a location', { query: 'Café de Flore' }],
  ['a partial name', { query: 'Flore', ...PARIS }],
  ['a misspelt name', { query: 'Café de Flure', ...PARIS }],
  ['a match far from the approximate location', { query: 'Café de Flore', ...MUNICH }],
  ['a name with two branches nearby', { query: 'Bean Chain', ...PARIS }],
])('offers candidates for confirmation for %s', async (_description, row) => {
  const [result] = await geocodeRows(row);

  expect(result.candidates).not.toEqual([]);
  expect(result.isConfident).toBe(false);
});

test('accepts 100 rows', async () => {
  expect(await geocodeRows(...Array(100).fill({ query: 'Central' }))).toHaveLength(100);
});

test('rejects 101 rows and names the limit', async () => {
  const { status, body } = await user.post('/geocode/batch', {
    rows: Array(101).fill({ query: 'Central' }),
  });

  expect(status).toBe(400);
  expect(body.error.message).toContain('100');
});

test('requires a session', async () => {
  expect((await anonymous.post('/geocode/batch', { rows: [] })).status).toBe(401);
});
