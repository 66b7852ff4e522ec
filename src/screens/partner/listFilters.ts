import { weakMapMemoize } from '@reduxjs/toolkit';

import type { IconName } from '../../components/Icon';
import type { Place } from '../../domain/model/place';
import { filterPlaces, type PlaceFilter } from '../../domain/places/placeFilter';
import { normalizeText } from '../../domain/text/normalizeText';

export const FILTER_NAMES = ['all', 'wishlist', 'bucketList', 'visited', 'both'] as const;
export type FilterName = (typeof FILTER_NAMES)[number];

/** `both` has no condition, because it selects another list: the shared wishlist. */
export const LIST_FILTERS: Record<FilterName, { icon?: IconName; condition: PlaceFilter }> = {
  all: { condition: {} },
  wishlist: { icon: 'bookmark', condition: { status: 'wishlist' } },
  bucketList: { icon: 'star', condition: { isBucketListOnly: true } },
  both: { icon: 'heart', condition: {} },
  visited: { icon: 'checkmark-circle', condition: { status: 'visited' } },
};

const getSearchableText = weakMapMemoize((place: Place) =>
  normalizeText([place.name, place.city, place.country, ...place.tags].join(' ')),
);

/** Keeps the places that pass the filter and contain every word of `query`. */
export function applyListFilter(
  places: readonly Place[],
  filterName: FilterName,
  query: string,
): readonly Place[] {
  const words = normalizeText(query).split(' ').filter(Boolean);
  return filterPlaces(places, LIST_FILTERS[filterName].condition).filter((place) =>
    words.every((word) => getSearchableText(place).includes(word)),
  );
}
