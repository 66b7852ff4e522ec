import fc from 'fast-check';

import { getDistanceKm } from '../geo/coordinates';
import { createPlaceFields } from '../model/place';
import { DuplicateIndex } from './DuplicateIndex';

function createItem(fields = {}) {
  return createPlaceFields({ name: "St. John's Café", lat: 39.47, lon: -0.376, ...fields });
}

function isDuplicate(savedFields, candidateFields) {
  return (
    new DuplicateIndex([createItem(savedFields)]).find(createItem(candidateFields)) !== undefined
  );
}

test('matches the same externalId at any distance', () => {
  expect(isDuplicate({ externalId: 'n1' }, { externalId: 'n1', name: 'Other', lat: 1 })).toBe(true);
});

test('matches a feature ID with a cid link to the same place', () => {
  const saved = { sourceUrl: 'http://maps.google.com/?cid=255' };
  expect(isDuplicate(saved, { lat: 1, sourceUrl: 'https://maps.google.com/?ftid=0x1:0xff' })).toBe(
    true,
  );
});

test('ignores punctuation, case and accents in names', () => {
  expect(isDuplicate({}, { name: 'st johns cafe' })).toBe(true);
});

test('distinguishes different names at one location', () => {
  expect(isDuplicate({ name: '🍕' }, { name: '🍣' })).toBe(false);
});

test('distinguishes two branches of a chain at one approximate location', () => {
  const saved = { sourceUrl: 'https://maps.google.com/?cid=1' };
  expect(
    isDuplicate(saved, { isApproximate: true, sourceUrl: 'https://maps.google.com/?cid=2' }),
  ).toBe(false);
});

test('matches a candidate without coordinates by name and address', () => {
  const saved = { address: 'Main St. 1' };
  expect(isDuplicate(saved, { lat: null, lon: null, address: 'main st 1' })).toBe(true);
  expect(isDuplicate(saved, { lat: null, lon: null, address: 'Main St. 2' })).toBe(false);
});

test('finds an item added after a look-up', () => {
  const index = new DuplicateIndex();
  const item = createItem();
  index.find(item);
  index.add(item);
  expect(index.find(createItem())).toBe(item);
});

test('matches a name exactly within 75 m, at any latitude and across the antimeridian', () => {
  const offset = fc.integer({ min: -1_500, max: 1_500 }).map((value) => value / 1e6);
  const lat = fc.integer({ min: -89_990, max: 89_990 }).map((value) => value / 1e3);
  fc.assert(
    fc.property(
      lat,
      fc.constantFrom(-180, 0, 77.7, 179.9999),
      offset,
      offset,
      (lat, lon, latOffset, lonOffset) => {
        const candidate = { lat: lat + latOffset, lon: ((lon + lonOffset + 540) % 360) - 180 };
        return (
          isDuplicate({ lat, lon }, candidate) === getDistanceKm({ lat, lon }, candidate) <= 0.075
        );
      },
    ),
    { seed: 75, numRuns: 3_000 },
  );
});
