import { createSelector, lruMemoize } from '@reduxjs/toolkit';

import type { Place } from '../../domain/model/place';
import { PlaceSearchIndex } from '../../domain/search/PlaceSearchIndex';
import { normalizeText } from '../../domain/text/normalizeText';
import { selectPartnerPlaces, selectPlaces } from '../places/placeSelectors';
import type { RootState } from '../types';

const OWN_RESULT_LIMIT = 8;
const PARTNER_RESULT_LIMIT = 3;
/** The default memoizer would keep a result for every query ever typed. */
const MEMOIZE_LAST_CALL = { memoize: lruMemoize, argsMemoize: lruMemoize };

// Each index is a cache that `setPlaces` reconciles with the state, so it holds no state of its own.
const ownIndex = new PlaceSearchIndex();
const partnerIndex = new PlaceSearchIndex();

function createSearchSelector(
  index: PlaceSearchIndex,
  selectIndexedPlaces: (state: RootState) => readonly Place[],
  limit: number,
) {
  return createSelector(
    [selectIndexedPlaces, (_state: RootState, text: string) => text],
    (places, text) => {
      index.setPlaces(places);
      return index.search(text, limit);
    },
    MEMOIZE_LAST_CALL,
  );
}

export const selectMatchingPlaces = createSearchSelector(ownIndex, selectPlaces, OWN_RESULT_LIMIT);
export const selectMatchingPartnerPlaces = createSearchSelector(
  partnerIndex,
  selectPartnerPlaces,
  PARTNER_RESULT_LIMIT,
);

/** All of the partner's places that match `text`, or null when it has no letter or digit. */
export const selectPartnerSearchMatches = createSelector(
  [selectPartnerPlaces, (_state: RootState, text: string) => text],
  (places, text) => {
    if (normalizeText(text) === '') return null;
    partnerIndex.setPlaces(places);
    return partnerIndex.findAllMatches(text);
  },
  MEMOIZE_LAST_CALL,
);

/** Indexes up to `maxCount` places ahead of the next search. Returns true when more remain. */
export function indexPlaces(
  ownPlaces: readonly Place[],
  partnerPlaces: readonly Place[],
  maxCount: number,
): boolean {
  ownIndex.setPlaces(ownPlaces);
  partnerIndex.setPlaces(partnerPlaces);
  return ownIndex.indexPendingPlaces(maxCount) || partnerIndex.indexPendingPlaces(maxCount);
}
