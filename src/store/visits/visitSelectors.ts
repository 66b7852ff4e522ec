import { createSelector } from '@reduxjs/toolkit';

import type { Visit } from '../../domain/model/visit';
import type { RootState } from '../types';

const NO_VISITS: readonly Visit[] = [];

function compareNewestFirst(first: Visit, second: Visit): number {
  if (first.date !== second.date) return first.date < second.date ? 1 : -1;
  return first.id < second.id ? -1 : 1;
}

/** All visits, newest first. Another device may have deleted the place of a visit. */
export const selectVisits = createSelector(
  [(state: RootState) => state.atlas.visit],
  (visitsById): readonly Visit[] => Array.from(visitsById.values()).sort(compareNewestFirst),
);

export const selectVisitsByPlaceId = createSelector(
  [selectVisits],
  (visits): ReadonlyMap<string, readonly Visit[]> => {
    const visitsByPlaceId = new Map<string, Visit[]>();
    for (const visit of visits) {
      const placeVisits = visitsByPlaceId.get(visit.placeId);
      if (placeVisits) placeVisits.push(visit);
      else visitsByPlaceId.set(visit.placeId, [visit]);
    }
    return visitsByPlaceId;
  },
);

/** A place's visits, newest first. */
export function selectPlaceVisits(state: RootState, placeId: string): readonly Visit[] {
  return selectVisitsByPlaceId(state).get(placeId) ?? NO_VISITS;
}
