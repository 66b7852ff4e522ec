import type { GeocodeResponse } from '../../api/placeData';
import type { Coordinates } from '../../domain/geo/coordinates';
import { normalizeText } from '../../domain/text/normalizeText';
import { useRequest } from '../../hooks/useRequest';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { searchOnline } from '../../store/search/searchThunks';
import { selectIsOnline, selectIsSignedIn } from '../../store/session/sessionSelectors';

const DEBOUNCE_MS = 250;
const MIN_QUERY_LENGTH = 2;

export type OnlineSearchStatus = 'idle' | 'loading' | 'loaded' | 'offline' | 'signedOut' | 'failed';

interface OnlineSearch {
  status: OnlineSearchStatus;
  /** While `status` is `loading`, the response to the previous query. */
  response: GeocodeResponse | null;
}

/** Geocodes `text` once typing pauses. A newer query aborts the request of the one before. */
export function useOnlineSearch(
  text: string,
  near: Coordinates | null,
  kind?: 'town',
): OnlineSearch {
  const dispatch = useAppDispatch();
  const isOnline = useAppSelector(selectIsOnline);
  const isSignedIn = useAppSelector(selectIsSignedIn);
  const query = normalizeText(text).length < MIN_QUERY_LENGTH ? '' : text.trim();
  const isEnabled = query !== '' && isOnline && isSignedIn;
  const { status, response } = useRequest(
    isEnabled ? query : null,
    (signal) => dispatch(searchOnline(query, near, signal, kind)),
    DEBOUNCE_MS,
  );

  if (query === '' || isEnabled) return { status, response };
  return { status: isOnline ? 'signedOut' : 'offline', response: null };
}
