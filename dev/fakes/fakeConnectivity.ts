import { createEmitter } from './emitter';

export function createFakeConnectivity() {
  const changes = createEmitter<boolean>();
  let isOnline = true;
  return {
    subscribe(listener: (isOnline: boolean) => void) {
      listener(isOnline);
      return changes.subscribe(listener);
    },
    setOnline(nextIsOnline: boolean) {
      isOnline = nextIsOnline;
      changes.emit(isOnline);
    },
  };
}
