import { useEffect, useState } from 'react';

import type { DateCriteria } from '../../../domain/dateIdeas/criteria';
import type { NearbyVenue } from '../../../domain/dateIdeas/suggestDateIdeas';
import type { Coordinates } from '../../../domain/geo/coordinates';
import { fetchDateVenues, type DateVenues } from '../../../store/dates/datePlanThunks';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { selectIsOnline, selectIsSignedIn } from '../../../store/session/sessionSelectors';

/** Skips the values that the radius slider passes through. */
const REQUEST_DELAY_MS = 200;
const NO_VENUES: readonly NearbyVenue[] = [];

export type VenueStatus =
  'offline' | 'signedOut' | 'loading' | 'failed' | 'notCovered' | 'sampleData' | 'loaded';

interface Outcome {
  requestKey: string;
  /** Null when the request failed. */
  response: DateVenues | null;
}

function getResponseStatus(response: DateVenues | null): VenueStatus {
  if (!response) return 'failed';
  if (!response.isCovered) return 'notCovered';
  return response.isSample ? 'sampleData' : 'loaded';
}

/** Loads venues from place data whenever the user is signed in and online. */
export function useDateVenues(center: Coordinates, criteria: DateCriteria) {
  const dispatch = useAppDispatch();
  const isOnline = useAppSelector(selectIsOnline);
  const isSignedIn = useAppSelector(selectIsSignedIn);
  const [outcome, setOutcome] = useState<Outcome | null>(null);
  const [retryCount, setRetryCount] = useState(0);
  const { lat, lon } = center;
  const requestKey = JSON.stringify([lat, lon, criteria, retryCount]);

  useEffect(() => {
    if (!isOnline || !isSignedIn) return;
    const controller = new AbortController();
    function settle(response: DateVenues | null) {
      if (!controller.signal.aborted) setOutcome({ requestKey, response });
    }
    const timer = setTimeout(() => {
      dispatch(fetchDateVenues({ lat, lon }, criteria, controller.signal)).then(settle, () =>
        settle(null),
      );
    }, REQUEST_DELAY_MS);
    return () => {
      clearTimeout(timer);
      controller.abort();
    };
  }, [criteria, dispatch, isOnline, isSignedIn, lat, lon, requestKey]);

  function getResult(): { status: VenueStatus; venues?: readonly NearbyVenue[] } {
    if (!isOnline) return { status: 'offline' };
    if (!isSignedIn) return { status: 'signedOut' };
    if (outcome?.requestKey !== requestKey) return { status: 'loading' };
    return { status: getResponseStatus(outcome.response), venues: outcome.response?.venues };
  }

  const { status, venues = NO_VENUES } = getResult();
  return { status, venues, retry: () => setRetryCount(retryCount + 1) };
}
