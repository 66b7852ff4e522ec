import type { Coordinates } from '../../src/domain/geo/coordinates';
import { createFakePermission } from './fakePermission';

/** Downtown Washington, DC. */
export const DEFAULT_POSITION: Coordinates = { lat: 38.9037, lon: -77.0365 };

export function createFakeLocation() {
  const permission = createFakePermission();
  let position: Coordinates | null = DEFAULT_POSITION;
  return {
    ...permission,
    async getPosition() {
      if ((await permission.getPermission()) !== 'granted') {
        throw new Error('The location permission is not granted.');
      }
      if (!position) throw new Error('The current position is unavailable.');
      return position;
    },
    /** Null simulates a device with no position fix. */
    setPosition(nextPosition: Coordinates | null) {
      position = nextPosition;
    },
  };
}
