import { fetchVenueEvents } from '../../api/events';
import {
  getVenueKey,
  isCacheFresh,
  isVenue,
  type CachedEvents,
} from '../../domain/events/venueEvents';
import type { Place } from '../../domain/model/place';
import { selectPlace } from '../places/placeSelectors';
import { selectCanReachServer } from '../session/sessionSelectors';
import type { AppThunk } from '../types';

/** Returns the cached events of `place`, whatever their age. */
export function readCachedEvents(place: Place): AppThunk<CachedEvents | undefined> {
  return (_dispatch, _getState, { repositories }) =>
    repositories.eventCache.findEntry(place.id, getVenueKey(place));
}

/** Requests the events of `place` and caches them. Entries of deleted places are dropped. */
export function refreshEvents(place: Place): AppThunk<Promise<CachedEvents>> {
  return async (_dispatch, getState, { api, adapters, repositories }) => {
    const events = await fetchVenueEvents(api, place);
    const entry = { fetchedAt: adapters.clock.now().toISOString(), events };
    const { eventCache } = repositories;
    repositories.runTransaction(() => {
      eventCache.saveEntry(place.id, getVenueKey(place), entry);
      for (const placeId of eventCache.listPlaceIds())
        if (!selectPlace(getState(), placeId)) eventCache.deleteEntry(placeId);
    });
    return entry;
  };
}

/** Caches the events of a venue that was just saved. Its details retry after a failure. */
export function prefetchEvents(place: Place): AppThunk<Promise<void>> {
  return async (dispatch, getState, { adapters }) => {
    if (!isVenue(place) || place.isPrivate || !selectCanReachServer(getState())) return;
    const entry = dispatch(readCachedEvents(place));
    if (entry && isCacheFresh(entry, adapters.clock.now())) return;
    await Promise.allSettled([dispatch(refreshEvents(place))]);
  };
}
