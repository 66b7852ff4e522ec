import { useCallback, useEffect, useState } from 'react';

import type { Location, PermissionStatus } from '../adapters/types';
import { useAdapters } from '../contexts/AdaptersContext';
import type { Coordinates } from '../domain/geo/coordinates';

/** `unavailable` means that the permission is granted and the device has no position. */
export type LocationResult =
  | { status: 'located'; position: Coordinates }
  | { status: 'undetermined' | 'denied' | 'unavailable'; position: null };

type LocationState = LocationResult | { status: 'loading'; position: null };

async function readLocation(
  location: Location,
  permission: Promise<PermissionStatus>,
): Promise<LocationResult> {
  try {
    const status = await permission;
    if (status !== 'granted') return { status, position: null };
    return { status: 'located', position: await location.getPosition() };
  } catch {
    return { status: 'unavailable', position: null };
  }
}

/**
 * Reads the position on mount and on each return to the foreground, without prompting.
 * `requestLocation` prompts if needed and never rejects; it reports any refusal as `denied`.
 */
export function useCurrentLocation() {
  const { location, appState } = useAdapters();
  const [state, setState] = useState<LocationState>({ status: 'loading', position: null });

  useEffect(() => {
    const refresh = () => void readLocation(location, location.getPermission()).then(setState);
    refresh();
    return appState.subscribe((isForeground) => {
      if (isForeground) refresh();
    });
  }, [appState, location]);

  const requestLocation = useCallback(async (): Promise<LocationResult> => {
    const permission = location
      .requestPermission()
      .then((status) => (status === 'granted' ? status : 'denied'));
    const result = await readLocation(location, permission);
    setState(result);
    return result;
  }, [location]);

  return { ...state, requestLocation };
}
