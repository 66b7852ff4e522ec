import { createSelector } from '@reduxjs/toolkit';

import { insertMonthHeadings } from '../../domain/journal/journalRows';
import { countTotals } from '../../domain/journal/totals';
import { selectPlaces, selectPlacesById } from '../places/placeSelectors';
import { selectVisits } from '../visits/visitSelectors';

export const selectTotals = createSelector([selectPlaces], countTotals);

export const selectPublicTotals = createSelector([selectPlaces], (places) =>
  countTotals(places.filter((place) => !place.isPrivate)),
);

export const selectJournalRows = createSelector(
  [selectVisits, selectPlacesById],
  (visits, placesById) =>
    insertMonthHeadings(visits.filter((visit) => placesById.has(visit.placeId))),
);
