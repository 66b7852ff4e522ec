import { createSelector } from '@reduxjs/toolkit';

import { getRegionAround } from '../../adapters/map/region';
import type { MapRegion } from '../../adapters/map/types';
import type { Place } from '../../domain/model/place';
import { listHomePlaces } from '../../domain/places/homePlaces';
import { countValues } from '../../domain/places/placeFilter';
import { selectPartnerPlaces, selectPlaces, selectPlacesById } from '../places/placeSelectors';
import type { RootState } from '../types';

/** Europe and North Africa: mostly land, so that a first long press finds a town. */
const DEFAULT_REGION: MapRegion = { lat: 47, lon: 6, latDelta: 36, lonDelta: 30 };

const selectHomeRegion = createSelector([selectPlaces], (places) =>
  places.length > 0 ? getRegionAround(listHomePlaces(places)) : DEFAULT_REGION,
);

/** The region last viewed, or else the city with the most places. */
export function selectStartRegion(state: RootState): MapRegion {
  return state.map.lastRegion ?? selectHomeRegion(state);
}

/** The user's places, and those of the partner's that share no id or coordinates with them. */
export const selectPinnedPlaces = createSelector(
  [selectPlaces, selectPlacesById, selectPartnerPlaces],
  (ownPlaces, ownPlacesById, partnerPlaces) => {
    if (partnerPlaces.length === 0) return ownPlaces;
    const ownLonByLat = new Map<number, number>();
    for (const { lat, lon } of ownPlaces) ownLonByLat.set(lat, lon);
    return ownPlaces.concat(
      partnerPlaces.filter(
        ({ id, lat, lon }) => ownLonByLat.get(lat) !== lon && !ownPlacesById.has(id),
      ),
    );
  },
);

/** Compares by identity, because an id is unique only within one owner's atlas. */
export function selectIsPartnerPlace(state: RootState, place: Place): boolean {
  return state.partner.place.get(place.id) === place;
}

/** The user's tags, most used first. */
export const selectTags = createSelector([selectPlaces], (places) =>
  countValues(places.flatMap(({ tags }) => tags)).map(({ value }) => value),
);
