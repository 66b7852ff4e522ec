import { createSelector } from '@reduxjs/toolkit';

import { groupTrips } from '../../domain/trips/tripSummary';
import type { RootState } from '../types';

export const selectTrip = (state: RootState, tripId: string) => state.atlas.trip.get(tripId);

/** `today` is a calendar date, YYYY-MM-DD. */
export const selectGroupedTrips = createSelector(
  [(state: RootState) => state.atlas.trip, (_state: RootState, today: string) => today],
  (tripsById, today) => groupTrips([...tripsById.values()], today),
);
