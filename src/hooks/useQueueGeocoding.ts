import { useEffect, useState } from 'react';

import { useAppDispatch, useAppSelector } from '../store/hooks';
import {
  geocodeQueuedImports,
  selectHasPendingGeocoding,
} from '../store/importQueue/geocodeQueuedImports';
import { selectCanReachServer } from '../store/session/sessionSelectors';

/** The window of the server's look-up limit. */
const RETRY_DELAY_MS = 60_000;

/** Geocodes imported rows and approximate pins whenever the user is signed in and online. */
export function useQueueGeocoding(): void {
  const dispatch = useAppDispatch();
  const isDue = useAppSelector(
    (state) => selectCanReachServer(state) && selectHasPendingGeocoding(state),
  );
  const [failureCount, setFailureCount] = useState(0);

  useEffect(() => {
    if (!isDue) return undefined;
    const controller = new AbortController();
    let retryTimer: ReturnType<typeof setTimeout> | undefined;
    dispatch(geocodeQueuedImports(controller.signal)).catch(() => {
      if (controller.signal.aborted) return;
      retryTimer = setTimeout(() => setFailureCount(failureCount + 1), RETRY_DELAY_MS);
    });
    return () => {
      controller.abort();
      clearTimeout(retryTimer);
    };
  }, [dispatch, isDue, failureCount]);
}
