import * as ExpoLocation from 'expo-location';

import type { Location } from '../types';
import { createPermission } from './permission';

const RECENT_POSITION = { maxAge: 60_000, requiredAccuracy: 200 };
const FIX_OPTIONS = {
  accuracy: ExpoLocation.Accuracy.Balanced,
  // Closing Android's dialog counts as a return to the foreground, which requests the next fix.
  mayShowUserSettingsDialog: false,
};
export const POSITION_TIMEOUT_MS = 15_000;

/** Indoors with no network, the system waits for a fix without a time limit. */
function getCurrentPosition(): Promise<ExpoLocation.LocationObject> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new Error(`No position fix within ${POSITION_TIMEOUT_MS} ms.`)),
      POSITION_TIMEOUT_MS,
    );
    ExpoLocation.getCurrentPositionAsync(FIX_OPTIONS)
      .then(resolve, reject)
      .finally(() => clearTimeout(timer));
  });
}

export const location: Location = {
  ...createPermission(
    ExpoLocation.getForegroundPermissionsAsync,
    ExpoLocation.requestForegroundPermissionsAsync,
  ),
  async getPosition() {
    const { coords } =
      (await ExpoLocation.getLastKnownPositionAsync(RECENT_POSITION)) ??
      (await getCurrentPosition());
    return { lat: coords.latitude, lon: coords.longitude };
  },
};
