import { type Coordinates, getDistanceKm } from '../geo/coordinates';
import { createIncrementalSort } from '../lists/sortByKey';
import type { Place } from '../model/place';
import { normalizeText } from '../text/normalizeText';

export const PLACE_SORT_ORDERS = ['date', 'name', 'distance'] as const;
export type PlaceSortOrder = (typeof PLACE_SORT_ORDERS)[number];

// Each function returns a sort that handles one edit without sorting again.

export function createNewestFirstSort(): (places: readonly Place[]) => readonly Place[] {
  const sortOldestFirst = createIncrementalSort((place: Place) => place.createdAt);
  return (places) => sortOldestFirst(places).reverse();
}

/** Compares normalized names, because Intl.Collator calls native code for each comparison on Hermes. */
export function createNameSort() {
  return createIncrementalSort((place: Place) => normalizeText(place.name));
}

export function createDistanceSort(origin: Coordinates) {
  return createIncrementalSort((place: Place) => getDistanceKm(origin, place));
}
