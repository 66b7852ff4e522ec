import { type Coordinates, getDistanceKm } from '../geo/coordinates';
import type { Place } from '../model/place';
import { normalizeText } from '../text/normalizeText';

export const PLACE_SORT_ORDERS = ['date', 'name', 'distance'] as const;
export type PlaceSortOrder = (typeof PLACE_SORT_ORDERS)[number];

// Intl.Collator calls into native code for each comparison on Hermes, so names sort by a cached key.
const nameKeys = new WeakMap<Place, string>();

function getNameKey(place: Place): string {
  const key = nameKeys.get(place) ?? normalizeText(place.name);
  nameKeys.set(place, key);
  return key;
}

function sortByKey(places: readonly Place[], getKey: (place: Place) => string | number): Place[] {
  return places
    .map((place) => ({ place, key: getKey(place) }))
    .sort((first, second) => (first.key < second.key ? -1 : Number(first.key > second.key)))
    .map(({ place }) => place);
}

/** Sorts newest first, by name, or nearest to `origin` first. */
export function sortPlaces(
  places: readonly Place[],
  order: PlaceSortOrder,
  origin: Coordinates,
): Place[] {
  switch (order) {
    case 'date':
      return sortByKey(places, ({ createdAt }) => createdAt).reverse();
    case 'name':
      return sortByKey(places, getNameKey);
    case 'distance':
      return sortByKey(places, (place) => getDistanceKm(origin, place));
  }
}
