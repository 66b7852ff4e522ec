import type { IconName } from '../../components/Icon';
import type { PlaceFilter } from '../../domain/places/placeFilter';

export const FILTER_NAMES = ['all', 'wishlist', 'bucketList', 'both', 'visited'] as const;
export type FilterName = (typeof FILTER_NAMES)[number];

/** `both` has no condition, because it selects another list: the shared wishlist. */
export const LIST_FILTERS: Record<FilterName, { icon?: IconName; condition: PlaceFilter }> = {
  all: { condition: {} },
  wishlist: { icon: 'bookmark', condition: { status: 'wishlist' } },
  bucketList: { icon: 'star', condition: { isBucketListOnly: true } },
  both: { icon: 'heart', condition: {} },
  visited: { icon: 'checkmark-circle', condition: { status: 'visited' } },
};
