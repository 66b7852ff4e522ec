import type { DateCriteria } from '../../../domain/dateIdeas/criteria';
import type { NearbyVenue } from '../../../domain/dateIdeas/suggestDateIdeas';
import type { Coordinates } from '../../../domain/geo/coordinates';
import { useRequest } from '../../../hooks/useRequest';
import { fetchDateVenues, type DateVenues } from '../../../store/dates/datePlanThunks';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { selectIsOnline, selectIsSignedIn } from '../../../store/session/sessionSelectors';

/** Skips the values that the radius slider passes through. */
const DEBOUNCE_MS = 200;
const NO_VENUES: readonly NearbyVenue[] = [];

export type VenueStatus =
  'offline' | 'signedOut' | 'loading' | 'failed' | 'notCovered' | 'sampleData' | 'loaded';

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
  const { status, response, retry } = useRequest(
    isOnline && isSignedIn ? JSON.stringify([center.lat, center.lon, criteria]) : null,
    (signal) => dispatch(fetchDateVenues(center, criteria, signal)),
    DEBOUNCE_MS,
  );

  function getStatus(): VenueStatus {
    if (status === 'idle') return isOnline ? 'signedOut' : 'offline';
    return status === 'loading' ? status : getResponseStatus(response);
  }

  const venues = status === 'loaded' && response ? response.venues : NO_VENUES;
  return { status: getStatus(), venues, retry };
}
