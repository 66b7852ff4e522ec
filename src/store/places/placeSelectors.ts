import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';

import type { Place } from '../../domain/model/place';
import { DuplicateIndex, type PlaceIdentity } from '../../domain/places/DuplicateIndex';
import { createNewestFirstSort } from '../../domain/places/sortPlaces';
import type { RootState } from '../types';

export const selectPlacesById = (state: RootState) => state.atlas.place;
export const selectPartnerPlacesById = (state: RootState) => state.partner.place;

export const selectPlace = (state: RootState, placeId: string) => state.atlas.place.get(placeId);
export const selectPartnerPlace = (state: RootState, placeId: string) =>
  state.partner.place.get(placeId);

export const selectPlaces = (state: RootState) => state.atlas.place.toArray();
export const selectPartnerPlaces = (state: RootState) => state.partner.place.toArray();

export const selectNewestPlaces = createSelector([selectPlaces], createNewestFirstSort());
export const selectNewestPartnerPlaces = createSelector(
  [selectPartnerPlaces],
  createNewestFirstSort(),
);

export type PlaceFinder = (candidate: PlaceIdentity) => Place | undefined;

/** Results are kept per candidate, so one edit in the other atlas costs one look-up. */
function createPlaceFinder(places: readonly Place[]): PlaceFinder {
  const index = new DuplicateIndex(places);
  return weakMapMemoize((candidate: PlaceIdentity) => index.find(candidate));
}

/** Each returns a function that finds the owner's record of the place that a candidate describes. */
export const selectOwnPlaceFinder = createSelector([selectPlaces], createPlaceFinder);
export const selectPartnerPlaceFinder = createSelector([selectPartnerPlaces], createPlaceFinder);

/** A place's replaced notes, newest first. */
export const selectPreviousNotes = createSelector(
  [(state: RootState) => state.previousNotes, (_state: RootState, placeId: string) => placeId],
  (notes, placeId) => notes.filter((note) => note.placeId === placeId),
);
