import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';

import type { Place } from '../../domain/model/place';
import { DuplicateIndex } from '../../domain/places/DuplicateIndex';
import { selectPartnerPlaces } from '../places/placeSelectors';
import type { RootState } from '../types';

const selectPartnerPlaceFinder = createSelector([selectPartnerPlaces], (places) => {
  const index = new DuplicateIndex(places);
  return weakMapMemoize((ownPlace: Place) => index.find(ownPlace));
});

/** The partner's record of the place that `ownPlace` describes. */
export function selectPartnerCounterpart(state: RootState, ownPlace: Place): Place | undefined {
  return selectPartnerPlaceFinder(state)(ownPlace);
}
