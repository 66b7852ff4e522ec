import { createSelector } from '@reduxjs/toolkit';

import type { DateCriteria } from '../../domain/dateIdeas/criteria';
import { listDateCandidates, type NearbyVenue } from '../../domain/dateIdeas/suggestDateIdeas';
import type { Coordinates } from '../../domain/geo/coordinates';
import { findRank } from '../../domain/ranking/rankings';
import { selectOwnPlaceFinder, selectPartnerPlaces, selectPlaces } from '../places/placeSelectors';
import { selectRankings } from '../ranking/rankingSelectors';
import type { RootState } from '../types';

export interface DateSearch {
  center: Coordinates;
  criteria: DateCriteria;
  venues: readonly NearbyVenue[];
}

export const selectDateCandidates = createSelector(
  [
    selectPlaces,
    selectOwnPlaceFinder,
    selectPartnerPlaces,
    selectRankings,
    (state: RootState) => state.atlas.rankingEntry,
    (_state: RootState, search: DateSearch) => search,
  ],
  (places, findOwnPlace, partnerPlaces, rankings, entriesById, { center, criteria, venues }) =>
    listDateCandidates(
      {
        places,
        findOwnPlace,
        partnerPlaces,
        venues,
        getScore: ({ id }) => findRank(rankings, entriesById.get(id))?.score,
      },
      center,
      criteria,
    ),
);
