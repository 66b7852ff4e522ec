import { format, subDays } from 'date-fns';
import { generateNKeysBetween } from 'fractional-indexing';

import {
  CATEGORIES,
  createPlaceFields,
  type Place,
  type PlaceFields,
} from '../../src/domain/model/place';
import { createUpsert, type RecordChange } from '../../src/domain/model/records';
import { reverseLookup } from '../../src/domain/towns/reverseLookup';
import { listTowns } from '../../src/domain/towns/towns';
import { createDemoPlans } from './createDemoPlans';
import { formatId } from './demoIds';
import { RANKED_PLACES, UNRANKED_PLACES, WISHLIST_PLACES, type DemoPlaces } from './demoPlaces';

const MAX_VISIT_COUNT = 3;
const VISIT_NOTES = [
  '',
  'Would go back tomorrow.',
  '',
  'With friends from home.',
  'Rainy evening.',
];
const NAME_ADJECTIVES = [
  'Amber',
  'Blue',
  'Copper',
  'Golden',
  'Little',
  'Old',
  'Quiet',
  'Wild',
  'Royal',
];
const NAME_NOUNS = [
  'Anchor',
  'Fox',
  'Garden',
  'Harbour',
  'Heron',
  'Lantern',
  'Mill',
  'Oak',
  'Star',
  'Swan',
];
const LARGE_ATLAS_TOWN_COUNT = 397;

function getCyclicItem(items: string[], index: number): string {
  return items[index % items.length] ?? '';
}

function listFields(places: DemoPlaces, status: Place['status']): PlaceFields[] {
  return CATEGORIES.flatMap((category) =>
    (places[category] ?? []).map(([name, lat, lon, fields]) => {
      const { city, country, countryCode } = reverseLookup({ lat, lon });
      const locality = { city, country, countryCode };
      return createPlaceFields({ name, lat, lon, category, status, ...locality, ...fields });
    }),
  );
}

function createVisits(place: Place, placeIndex: number, now: Date): RecordChange[] {
  const visitCount = MAX_VISIT_COUNT - (placeIndex % MAX_VISIT_COUNT);
  return Array.from({ length: visitCount }, (_, visitIndex) => {
    const dayCount = 2 + ((placeIndex * 37) % 200) + visitIndex * 140;
    return createUpsert('visit', {
      id: formatId('visit', placeIndex * MAX_VISIT_COUNT + visitIndex),
      placeId: place.id,
      date: format(subDays(now, dayCount), 'yyyy-MM-dd'),
      note: getCyclicItem(VISIT_NOTES, placeIndex + visitIndex),
      reviewed: false,
    });
  });
}

function createPlaces(fieldsList: PlaceFields[], now: Date): Place[] {
  return fieldsList.map((fields, index) => ({
    ...fields,
    id: formatId('place', index),
    createdAt: subDays(now, 1 + ((index * 53) % 500)).toISOString(),
  }));
}

/** Ranks the first `rankedCount` of `places`, in order. */
function createAtlas(places: Place[], rankedCount: number, now: Date): RecordChange[] {
  const sortKeys = generateNKeysBetween(null, null, rankedCount);
  return places.flatMap((place, index) => {
    const { id, category } = place;
    const sortKey = sortKeys[index];
    return [
      createUpsert('place', place),
      ...(sortKey ? [createUpsert('rankingEntry', { id, category, sortKey })] : []),
      ...(place.status === 'visited' ? createVisits(place, index, now) : []),
    ];
  });
}

export function createDemoAtlas(now: Date): RecordChange[] {
  const others = [
    ...listFields(UNRANKED_PLACES, 'visited'),
    ...listFields(WISHLIST_PLACES, 'wishlist'),
  ];
  const ranked = listFields(RANKED_PLACES, 'visited');
  const places = createPlaces([...ranked, ...others], now);
  return [...createAtlas(places, ranked.length, now), ...createDemoPlans(places, now)];
}

/** Scatters `placeCount` places around the world's largest towns, and ranks a third of them. */
export function createLargeAtlas(placeCount: number, now: Date): RecordChange[] {
  const towns = listTowns().slice(0, LARGE_ATLAS_TOWN_COUNT);
  const washington = listTowns().find(({ name }) => name === 'Washington');
  const rankedCount = Math.floor(placeCount / 3);
  const places = Array.from({ length: placeCount }, (_, index) => {
    const town = index % 10 === 0 ? washington : towns[index % towns.length];
    if (!town) throw new Error(`The town table has no town for place ${index}.`);
    return createPlaceFields({
      name: `${getCyclicItem(NAME_ADJECTIVES, index)} ${getCyclicItem(NAME_NOUNS, index >> 2)} ${index + 1}`,
      lat: town.lat + 0.05 * Math.sin(index * 12.9898),
      lon: town.lon + 0.06 * Math.sin(index * 78.233),
      city: town.name,
      country: town.country,
      countryCode: town.countryCode,
      category: CATEGORIES[index % CATEGORIES.length],
      status: index < rankedCount ? 'visited' : 'wishlist',
    });
  });
  return createAtlas(createPlaces(places, now), rankedCount, now);
}
