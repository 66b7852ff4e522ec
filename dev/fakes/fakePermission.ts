import type { PermissionStatus } from '../../src/adapters/types';

/** The simulated user accepts every prompt. */
export function createFakePermission() {
  let status: PermissionStatus = 'undetermined';
  return {
    getPermission: () => Promise.resolve(status),
    requestPermission() {
      if (status === 'undetermined') status = 'granted';
      return Promise.resolve(status);
    },
    setPermission(nextStatus: PermissionStatus) {
      status = nextStatus;
    },
  };
}
