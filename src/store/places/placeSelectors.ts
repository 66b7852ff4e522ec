import { createSelector } from '@reduxjs/toolkit';

import type { Place } from '../../domain/model/place';
import type { RootState } from '../types';

export const selectPlacesById = (state: RootState) => state.atlas.place;
export const selectPartnerPlacesById = (state: RootState) => state.partner.place;

export const selectPlace = (state: RootState, placeId: string) => state.atlas.place.get(placeId);
export const selectPartnerPlace = (state: RootState, placeId: string) =>
  state.partner.place.get(placeId);

function listPlaces(placesById: ReadonlyMap<string, Place>): readonly Place[] {
  return Array.from(placesById.values());
}

export const selectPlaces = createSelector([selectPlacesById], listPlaces);
export const selectPartnerPlaces = createSelector([selectPartnerPlacesById], listPlaces);

/** A place's replaced notes, newest first. */
export const selectPreviousNotes = createSelector(
  [(state: RootState) => state.previousNotes, (_state: RootState, placeId: string) => placeId],
  (notes, placeId) => notes.filter((note) => note.placeId === placeId),
);
