import { createSelector } from '@reduxjs/toolkit';

import type { Place } from '../../domain/model/place';
import {
  selectNewestPartnerPlaces,
  selectOwnPlaceFinder,
  selectPartnerPlaceFinder,
  type PlaceFinder,
} from '../places/placeSelectors';
import { selectRank } from '../ranking/rankingSelectors';
import type { RootState } from '../types';

/** The partner's record of the place that `ownPlace` describes. */
export function selectPartnerCounterpart(state: RootState, ownPlace: Place): Place | undefined {
  return selectPartnerPlaceFinder(state)(ownPlace);
}

/** The user's own record of the place that `partnerPlace` describes. */
export function selectOwnPlace(state: RootState, partnerPlace: Place): Place | undefined {
  return selectOwnPlaceFinder(state)(partnerPlace);
}

/** Returns a new object on each call, so subscribe with `shallowEqual`. */
export function selectOwnRank(state: RootState, partnerPlace: Place) {
  const ownPlace = selectOwnPlace(state, partnerPlace);
  return ownPlace && selectRank(state, ownPlace.id);
}

function areBothOnWishlist(partnerPlace: Place, findOwnPlace: PlaceFinder): boolean {
  return partnerPlace.status === 'wishlist' && findOwnPlace(partnerPlace)?.status === 'wishlist';
}

export function selectIsOnBothWishlists(state: RootState, partnerPlace: Place): boolean {
  return areBothOnWishlist(partnerPlace, selectOwnPlaceFinder(state));
}

/** The partner's places that are on both wishlists, newest first. */
export const selectSharedWishlist = createSelector(
  [selectNewestPartnerPlaces, selectOwnPlaceFinder],
  (places, findOwnPlace) => places.filter((place) => areBothOnWishlist(place, findOwnPlace)),
);
