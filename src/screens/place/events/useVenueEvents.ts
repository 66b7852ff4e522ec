import { useState } from 'react';

import { useAdapters } from '../../../contexts/AdaptersContext';
import { isCacheFresh } from '../../../domain/events/venueEvents';
import type { Place } from '../../../domain/model/place';
import { useRequest } from '../../../hooks/useRequest';
import { readCachedEvents, refreshEvents } from '../../../store/events/eventThunks';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { selectIsOnline, selectIsSignedIn } from '../../../store/session/sessionSelectors';

/** Any status but `fresh` says why the cached list is missing or old. */
export type EventsStatus = 'fresh' | 'signedOut' | 'offline' | 'private' | 'failed' | 'loading';

/** Reads the cache once, so remount the caller when the place's venue key changes. */
export function useVenueEvents(place: Place) {
  const dispatch = useAppDispatch();
  const { clock } = useAdapters();
  const isOnline = useAppSelector(selectIsOnline);
  const isSignedIn = useAppSelector(selectIsSignedIn);
  const [cache, setCache] = useState(() => dispatch(readCachedEvents(place)));
  const [isRequestedByUser, setIsRequestedByUser] = useState(false);

  function getStatus(): EventsStatus {
    if (cache && isCacheFresh(cache, clock.now())) return 'fresh';
    if (!isSignedIn) return 'signedOut';
    if (!isOnline) return 'offline';
    return place.isPrivate && !isRequestedByUser ? 'private' : 'loading';
  }
  const status = getStatus();

  const request = useRequest(status === 'loading' ? place.id : null, async () => {
    setCache(await dispatch(refreshEvents(place)));
    setIsRequestedByUser(false);
  });

  function requestEvents() {
    request.retry();
    setIsRequestedByUser(place.isPrivate);
  }

  return { cache, status: request.status === 'failed' ? request.status : status, requestEvents };
}
