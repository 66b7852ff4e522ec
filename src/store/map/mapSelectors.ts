import { createSelector } from '@reduxjs/toolkit';

import { getRegionAround } from '../../adapters/map/region';
import type { MapRegion } from '../../adapters/map/types';
import { listPlacesInBusiestCity } from '../../domain/places/placeFilter';
import { selectPlaces } from '../places/placeSelectors';
import type { RootState } from '../types';

/** Europe and North Africa: mostly land, so that a first long press finds a town. */
const DEFAULT_REGION: MapRegion = { lat: 47, lon: 6, latDelta: 36, lonDelta: 30 };

const selectHomeRegion = createSelector([selectPlaces], (places) =>
  places.length > 0 ? getRegionAround(listPlacesInBusiestCity(places)) : DEFAULT_REGION,
);

/** The region last viewed, or else the city with the most places. */
export function selectStartRegion(state: RootState): MapRegion {
  return state.map.lastRegion ?? selectHomeRegion(state);
}
