import { createSelector } from '@reduxjs/toolkit';

import { createIncrementalSort, sortByKey } from '../../domain/lists/sortByKey';
import type { Visit } from '../../domain/model/visit';
import type { RootState } from '../types';

const getSortKey = ({ date, id }: Visit) => date + id;
const sortOldestFirst = createIncrementalSort(getSortKey);

const selectUnsortedVisits = createSelector(
  [(state: RootState) => state.atlas.visit],
  (visitsById): readonly Visit[] => Array.from(visitsById.values()),
);

/** All visits, newest first. Another device may have deleted the place of a visit. */
export const selectVisits = createSelector([selectUnsortedVisits], (visits): readonly Visit[] =>
  sortOldestFirst(visits).reverse(),
);

/** A place's visits, newest first. */
export const selectPlaceVisits = createSelector(
  [selectUnsortedVisits, (_state: RootState, placeId: string) => placeId],
  (visits, placeId): readonly Visit[] =>
    sortByKey(
      visits.filter((visit) => visit.placeId === placeId),
      getSortKey,
    ).reverse(),
);
