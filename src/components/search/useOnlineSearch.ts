import debounce from 'lodash.debounce';
import { useEffect, useEffectEvent, useState } from 'react';

import type { GeocodeResponse } from '../../api/placeData';
import type { Coordinates } from '../../domain/geo/coordinates';
import { normalizeText } from '../../domain/text/normalizeText';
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

/** `response` is null when the request failed. */
interface Outcome {
  query: string;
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
  const [outcome, setOutcome] = useState<Outcome | null>(null);
  const query = normalizeText(text).length < MIN_QUERY_LENGTH ? '' : text.trim();
  const isEnabled = query !== '' && isOnline && isSignedIn;
  if (!isEnabled && outcome) setOutcome(null);

  const fetchResults = useEffectEvent(async (signal: AbortSignal) => {
    const response = await dispatch(searchOnline(query, near, signal, kind)).catch(() => null);
    if (!signal.aborted) setOutcome({ query, response });
  });

  useEffect(() => {
    if (!isEnabled) return;
    const controller = new AbortController();
    const fetchAfterPause = debounce(() => void fetchResults(controller.signal), DEBOUNCE_MS);
    fetchAfterPause();
    return () => {
      fetchAfterPause.cancel();
      controller.abort();
    };
  }, [isEnabled, query]);

  if (query === '') return { status: 'idle', response: null };
  if (!isEnabled) return { status: isOnline ? 'signedOut' : 'offline', response: null };
  if (outcome?.query !== query) return { status: 'loading', response: outcome?.response ?? null };
  return { status: outcome.response ? 'loaded' : 'failed', response: outcome.response };
}
