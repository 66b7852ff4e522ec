import { createSelector } from '@reduxjs/toolkit';

import { geocodeBatch, MAX_BATCH_ROW_COUNT } from '../../api/geocodeBatch';
import { expandLink } from '../../api/links';
import {
  applyCandidate,
  isRefinable,
  type LocationCandidate,
  type QueuedImport,
} from '../../domain/import/queuedImport';
import { getApproximateLocation } from '../../domain/links/featureId';
import { createLinkImport, createQuery } from '../../domain/links/linkImport';
import { parseMapLink } from '../../domain/links/parseMapLink';
import type { Place } from '../../domain/model/place';
import { createUpsert } from '../../domain/model/records';
import { DuplicateIndex } from '../../domain/places/DuplicateIndex';
import { getDraftLocation } from '../../domain/places/placeDraft';
import { selectPlaces, selectPlacesById } from '../places/placeSelectors';
import type { AppThunk, RootState } from '../types';
import { commitImportQueueChange } from './importQueueThunks';

type PendingPlace = Place | Omit<Place, 'lat' | 'lon'>;

const hasExactPosition = (place: PendingPlace): place is Place =>
  'lat' in place && !place.isApproximate;

/** Returns what to look up for `item`, or null when no automatic look-up is due or allowed. */
function getPendingPlace(
  item: QueuedImport | undefined,
  placesById: ReadonlyMap<string, Place>,
): PendingPlace | null {
  if (!item || item.kind === 'link' || item.candidates) return null;
  if (item.kind === 'row') {
    return item.fields.isPrivate
      ? null
      : { ...item.fields, id: item.id, createdAt: item.createdAt };
  }
  const place = placesById.get(item.id);
  return place && isRefinable(place) && !place.isPrivate ? place : null;
}

const selectNextBatch = createSelector(
  [(state: RootState) => state.importQueue, selectPlacesById],
  (queue, placesById) => {
    const batch: PendingPlace[] = [];
    for (const item of queue.values()) {
      const place = getPendingPlace(item, placesById);
      if (place) batch.push(place);
      if (batch.length === MAX_BATCH_ROW_COUNT) break;
    }
    return batch;
  },
);

export const selectHasPendingGeocoding = (state: RootState) => selectNextBatch(state).length > 0;

function createBatchRow(place: PendingPlace) {
  if (hasExactPosition(place)) return { query: place.name, lat: place.lat, lon: place.lon };
  const bias = place.sourceUrl ? getApproximateLocation(place.sourceUrl) : null;
  return { query: createQuery(place), ...bias };
}

interface LookupResult {
  candidates: LocationCandidate[];
  isConfident: boolean;
}

/** Returns `place` with the category of the candidate that is the same venue, if there is one. */
function categorizePlace(place: Place, candidates: readonly LocationCandidate[]): Place | null {
  const venues = candidates.map((candidate) => ({ ...candidate, sourceUrl: null }));
  const venue = new DuplicateIndex(venues).find(place);
  return venue && venue.category !== place.category ? { ...place, category: venue.category } : null;
}

function applyResults(batch: readonly PendingPlace[], results: readonly LookupResult[]): AppThunk {
  return (dispatch, getState) => {
    const state = getState();
    const exactPlaces = new DuplicateIndex(
      selectPlaces(state).filter((place) => !place.isApproximate),
    );
    const places: Place[] = [];
    const savedItems: QueuedImport[] = [];
    const deletedIds: string[] = [];

    batch.forEach(({ id }, index) => {
      // The user may have edited, hidden or removed the item during the request.
      const item = state.importQueue.get(id);
      const pendingPlace = getPendingPlace(item, state.atlas.place);
      if (!item || !pendingPlace) return;

      const { candidates = [], isConfident = false } = results[index] ?? {};
      if (hasExactPosition(pendingPlace)) {
        const categorized = categorizePlace(pendingPlace, candidates);
        // A change of category would remove the place from its ranking.
        if (categorized && !state.atlas.rankingEntry.has(id)) places.push(categorized);
        deletedIds.push(id);
        return;
      }

      const place = isConfident && candidates[0] && applyCandidate(pendingPlace, candidates[0]);
      if (place && !exactPlaces.find(place)) {
        exactPlaces.add(place);
        places.push(place);
        deletedIds.push(id);
      } else if (item.kind === 'pin' && candidates.length === 0) {
        deletedIds.push(id);
      } else {
        savedItems.push({ ...item, candidates });
      }
    });
    const changes = places.map((place) => createUpsert('place', place));
    dispatch(commitImportQueueChange({ savedItems, deletedIds }, changes));
  };
}

function geocodePlaces(
  batch: readonly PendingPlace[],
  signal?: AbortSignal,
): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { api }) => {
    dispatch(applyResults(batch, await geocodeBatch(api, batch.map(createBatchRow), signal)));
  };
}

/** Moves `place` to the pin of its short link, or else geocodes it with what the link tells. */
function locateByLink(
  place: PendingPlace,
  url: string,
  signal?: AbortSignal,
): AppThunk<Promise<void>> {
  return async (dispatch, getState, { api }) => {
    const draft = await expandLink(api, url, signal).then(
      (expandedUrl) => createLinkImport('', expandedUrl).draft,
      // When the cause is not the link itself, the geocoding request below fails too.
      () => null,
    );
    const state = getState();
    if (!getPendingPlace(state.importQueue.get(place.id), state.atlas.place)) return;

    const pin = draft && !draft.isApproximate && getDraftLocation(draft);
    if (pin) {
      const candidates = [{ ...draft, ...pin, name: place.name }];
      dispatch(applyResults([place], [{ candidates, isConfident: true }]));
      return;
    }
    const address = place.address ?? draft?.address ?? null;
    const sourceUrl = draft?.sourceUrl ?? null;
    await dispatch(geocodePlaces([{ ...place, address, sourceUrl }], signal));
  };
}

function findShortLink(place: PendingPlace): string | null {
  if (hasExactPosition(place)) return null;
  const target = parseMapLink(place.sourceUrl ?? '');
  return target.type === 'short_link' ? target.url : null;
}

/**
 * Geocodes the queued rows and approximate pins that are not private. A confident match is saved,
 * unless it duplicates a place; any other match waits for the user's confirmation. A place with an
 * exact position only receives a category.
 */
export function geocodeQueuedImports(signal?: AbortSignal): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    while (selectHasPendingGeocoding(getState())) {
      const batch = selectNextBatch(getState());
      const linkedPlace = batch.find(findShortLink);
      const url = linkedPlace && findShortLink(linkedPlace);
      await dispatch(url ? locateByLink(linkedPlace, url, signal) : geocodePlaces(batch, signal));
    }
  };
}
