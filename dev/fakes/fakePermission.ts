import type { PermissionStatus } from '../../src/adapters/types';
import { createEmitter } from './emitter';

/** The simulated user accepts every prompt. */
export function createFakePermission() {
  const grants = createEmitter();
  let status: PermissionStatus = 'undetermined';
  return {
    getPermission: () => Promise.resolve(status),
    requestPermission: () => {
      if (status === 'undetermined') {
        status = 'granted';
        grants.emit();
      }
      return Promise.resolve(status);
    },
    setPermission: (nextStatus: PermissionStatus) => {
      status = nextStatus;
    },
    subscribeToGrants: grants.subscribe,
  };
}
