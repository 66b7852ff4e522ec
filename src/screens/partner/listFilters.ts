import type { IconName } from '../../components/Icon';
import type { Place } from '../../domain/model/place';
import { filterPlaces, type PlaceFilter } from '../../domain/places/placeFilter';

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

/** Keeps the places that pass the filter and, during a search, are among its `matches`. */
export function applyListFilter(
  places: readonly Place[],
  filterName: FilterName,
  matches: ReadonlySet<Place> | null,
): readonly Place[] {
  const candidates = matches ? places.filter((place) => matches.has(place)) : places;
  return filterPlaces(candidates, LIST_FILTERS[filterName].condition);
}
