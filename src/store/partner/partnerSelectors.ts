import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';

import type { Place } from '../../domain/model/place';
import { DuplicateIndex } from '../../domain/places/DuplicateIndex';
import { selectPartnerPlaces, selectPlaces } from '../places/placeSelectors';
import { selectRank } from '../ranking/rankingSelectors';
import type { RootState } from '../types';

/** Results are kept per place, so one edit by the partner costs one look-up. */
const selectOwnPlaceFinder = createSelector([selectPlaces], (places) => {
  const index = new DuplicateIndex(places);
  return weakMapMemoize((partnerPlace: Place) => index.find(partnerPlace));
});

/** The user's own record of the place that `partnerPlace` describes. */
export function selectOwnPlace(state: RootState, partnerPlace: Place): Place | undefined {
  return selectOwnPlaceFinder(state)(partnerPlace);
}

/** Returns a new object on each call, so subscribe with `shallowEqual`. */
export function selectOwnRank(state: RootState, partnerPlace: Place) {
  const ownPlace = selectOwnPlace(state, partnerPlace);
  return ownPlace && selectRank(state, ownPlace.id);
}

export function selectIsOnBothWishlists(state: RootState, partnerPlace: Place): boolean {
  return (
    partnerPlace.status === 'wishlist' && selectOwnPlace(state, partnerPlace)?.status === 'wishlist'
  );
}

export const selectNewestPartnerPlaces = createSelector(
  [selectPartnerPlaces],
  (places): readonly Place[] =>
    [...places].sort(
      (first, second) =>
        Number(first.createdAt < second.createdAt) - Number(first.createdAt > second.createdAt),
    ),
);

/** The partner's places that are on both wishlists, newest first. */
export const selectSharedWishlist = createSelector(
  [selectNewestPartnerPlaces, selectOwnPlaceFinder],
  (places, findOwnPlace) =>
    places.filter(
      (place) => place.status === 'wishlist' && findOwnPlace(place)?.status === 'wishlist',
    ),
);
