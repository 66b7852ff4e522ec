import { createSelector } from '@reduxjs/toolkit';

import type { Category } from '../../domain/model/place';
import { findRank, getRank, type Rank, type RankedPlace } from '../../domain/ranking/rankings';
import { selectPlaces, selectPlacesById } from '../places/placeSelectors';
import type { RootState } from '../types';

const selectEntriesById = (state: RootState) => state.atlas.rankingEntry;

export const selectRankings = (state: RootState) => state.atlas.rankings;

/** Returns a new object on each call, so subscribe with `shallowEqual`. */
export function selectRank(state: RootState, placeId: string): Rank | undefined {
  return findRank(selectRankings(state), state.atlas.rankingEntry.get(placeId));
}

/** Returns a new object on each call, so subscribe with `shallowEqual`. */
export function selectPartnerRank(state: RootState, placeId: string): Rank | undefined {
  return findRank(state.partner.rankings, state.partner.rankingEntry.get(placeId));
}

/** A category's places with their scores, best first. */
export const selectRankedPlaces = createSelector(
  [(state: RootState, category: Category) => selectRankings(state)[category], selectPlacesById],
  (ranking, placesById): readonly RankedPlace[] =>
    ranking.flatMap((entry, rankIndex) => {
      const place = placesById.get(entry.id);
      return place ? [{ place, ...getRank(rankIndex, ranking.length) }] : [];
    }),
);

/** Visited places of all categories that have no rank. */
export const selectUnrankedPlaces = createSelector(
  [selectPlaces, selectEntriesById],
  (places, entriesById) =>
    places.filter(
      (place) =>
        place.status === 'visited' && entriesById.get(place.id)?.category !== place.category,
    ),
);
