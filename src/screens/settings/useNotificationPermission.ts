import { useEffect, useState } from 'react';

import type { PermissionStatus } from '../../adapters/types';
import { useAdapters } from '../../contexts/AdaptersContext';

/** Reads the permission again on each return to the app, because the user may have changed it. */
export function useNotificationPermission() {
  const { notifier, appState } = useAdapters();
  const [permission, setPermission] = useState<PermissionStatus>('undetermined');

  useEffect(() => {
    const readPermission = () => void notifier.getPermission().then(setPermission);
    readPermission();
    return appState.subscribe(readPermission);
  }, [appState, notifier]);

  return { permission, requestPermission: () => notifier.requestPermission().then(setPermission) };
}
