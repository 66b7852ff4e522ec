import { expect, test } from 'vitest';
import { describeVenue } from '../../src/services/osm/describeVenue.js';
import type { OsmTags } from '../../src/services/osm/pbfReader.js';

function describeNode(tags: OsmTags) {
  return describeVenue({ type: 'node', id: 1, lat: 0, lon: 0, tags: { name: 'Example', ...tags } });
}

function getNotability(tags: OsmTags) {
  return describeNode(tags)?.notability ?? NaN;
}

test.each([
  [{ amenity: 'restaurant', historic: 'castle' }, 'Dining'],
  [{ amenity: 'cafe' }, 'Cafe'],
  [{ amenity: 'pub' }, 'Bar'],
  [{ leisure: 'park', tourism: 'attraction' }, 'Park'],
  [{ natural: 'beach' }, 'Nature'],
  [{ historic: 'castle' }, 'Historic'],
  [{ historic: 'castle', disused: 'yes' }, 'Historic'],
  [{ tourism: 'museum', historic: 'building' }, 'Museum'],
  [{ leisure: 'stadium', sport: 'soccer', name: 'Allianz Arena' }, 'Stadium'],
  [{ leisure: 'stadium', sport: 'hockey;basketball' }, 'Arena'],
  [{ leisure: 'stadium', sport: 'baseball' }, 'Ballpark'],
  [{ amenity: 'music_venue' }, 'ConcertHall'],
  [{ shop: 'books' }, 'Shop'],
  [{ tourism: 'hotel' }, 'Other'],
])('maps %j to %s', (tags, expectedCategory) => {
  expect(describeNode(tags)?.category).toBe(expectedCategory);
});

test.each([
  { amenity: 'cafe', name: undefined },
  { amenity: 'bicycle_rental' },
  { 'disused:amenity': 'cafe' },
  { amenity: 'cafe', disused: 'yes' },
  { amenity: 'cafe', opening_hours: 'closed' },
  { amenity: 'cafe', end_date: '2019-06' },
  { amenity: 'bar', name: 'Bar Pepe (cerrado)' },
  { shop: 'vacant' },
  { leisure: 'garden', access: 'private' },
])('drops %j', (tags) => {
  expect(describeNode(tags)).toBeUndefined();
});

test('drops the segments of a historic street', () => {
  const tags = { name: 'Via Appia', highway: 'residential', historic: 'roman_road' };

  expect(describeVenue({ type: 'way', id: 1, refs: [], tags })).toBeUndefined();
});

test.each([
  [{ amenity: 'fast_food', website: 'https://example.com' }, { amenity: 'restaurant' }],
  [{ amenity: 'restaurant', brand: 'Chain', wikidata: 'Q1' }, { amenity: 'restaurant' }],
  [{ amenity: 'restaurant' }, { amenity: 'restaurant', wikidata: 'Q1' }],
  [{ historic: 'memorial', wikidata: 'Q1' }, { historic: 'castle' }],
  [{ historic: 'memorial', memorial: 'plaque', wikidata: 'Q1' }, { leisure: 'park' }],
  [{ tourism: 'museum', name: 'Museo' }, { tourism: 'museum' }],
])('rates %j as less notable than %j', (lesserTags, greaterTags) => {
  expect(getNotability(lesserTags)).toBeLessThan(getNotability(greaterTags));
});

test('keeps the address, hours and alternate names', () => {
  const venue = describeNode({
    amenity: 'cafe',
    'addr:housenumber': '6',
    'addr:street': 'Rue Cler',
    'addr:postcode': '75007',
    'addr:city': 'Paris',
    opening_hours: '24/7',
    alt_name: 'First;Second',
    'name:de': 'Beispiel',
    'name:etymology': 'Ignored',
  });

  expect(venue).toMatchObject({
    address: '6 Rue Cler, 75007',
    addressCity: 'Paris',
    openingHours: '24/7',
    alternateNames: ['First', 'Second', 'Beispiel'],
  });
});
