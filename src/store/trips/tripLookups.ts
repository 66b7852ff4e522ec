import { createTripDataProvider } from '../../api/tripDataProvider';
import { CATEGORIES } from '../../domain/model/place';
import type { Trip, TripRequest } from '../../domain/model/trip';
import {
  type Alternatives,
  findAlternatives,
  type SlotSelection,
} from '../../domain/trips/editing/findAlternatives';
import { refreshTrip } from '../../domain/trips/editing/refreshTrip';
import { type PlanningStage, planTrip } from '../../domain/trips/planning/planTrip';
import { applyPlacePrivacy } from '../../domain/trips/stops';
import { selectPlaces, selectPlacesById } from '../places/placeSelectors';
import { selectRankedPlaces } from '../ranking/rankingSelectors';
import type { AppThunk } from '../types';

export function generateTrip(
  request: TripRequest,
  signal: AbortSignal,
  onProgress: (stage: PlanningStage) => void,
): AppThunk<Promise<Trip>> {
  return (_dispatch, getState, { api, adapters }) => {
    const state = getState();
    const rankedPlaces = CATEGORIES.flatMap((category) => selectRankedPlaces(state, category));
    return planTrip(request, {
      provider: createTripDataProvider(api, signal),
      places: selectPlaces(state),
      rankingScores: new Map(rankedPlaces.map(({ place, score }) => [place.id, score])),
      createId: adapters.createId,
      onProgress,
    });
  };
}

export function fetchRefreshedTrip(trip: Trip, signal: AbortSignal): AppThunk<Promise<Trip>> {
  return (_dispatch, getState, { api }) =>
    refreshTrip(
      applyPlacePrivacy(trip, selectPlacesById(getState())),
      createTripDataProvider(api, signal),
    );
}

export function fetchAlternatives(
  selection: SlotSelection,
  signal: AbortSignal,
): AppThunk<Promise<Alternatives>> {
  return (_dispatch, getState, { api }) =>
    findAlternatives(selection, createTripDataProvider(api, signal), selectPlaces(getState()));
}
