import { useEffect, useState } from 'react';

import { useAdapters } from '../contexts/AdaptersContext';

const REFRESH_INTERVAL_MS = 60_000;

/** Returns the time, refreshed each minute and on each return to the foreground. */
export function useNow(): Date {
  const { clock, appState } = useAdapters();
  const [now, setNow] = useState(clock.now);

  useEffect(() => {
    const refresh = () => setNow(clock.now());
    const timer = setInterval(refresh, REFRESH_INTERVAL_MS);
    const unsubscribe = appState.subscribe(refresh);
    return () => {
      clearInterval(timer);
      unsubscribe();
    };
  }, [appState, clock]);

  return now;
}
