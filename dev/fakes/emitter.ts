import type { Unsubscribe } from '../../src/adapters/types';

export interface Emitter<Event> {
  subscribe: (listener: (event: Event) => void) => Unsubscribe;
  emit: (event: Event) => void;
}

export function createEmitter<Event = void>(): Emitter<Event> {
  const listeners = new Set<(event: Event) => void>();
  return {
    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    emit: (event) => [...listeners].forEach((listener) => listener(event)),
  };
}

/** Holds events while nobody listens, as the system holds the event that launches an app. */
export function createBufferedEmitter<Event>(): Emitter<Event> {
  const emitter = createEmitter<Event>();
  const pendingEvents: Event[] = [];
  let listenerCount = 0;
  return {
    subscribe(listener) {
      const unsubscribe = emitter.subscribe(listener);
      listenerCount += 1;
      pendingEvents.splice(0).forEach(emitter.emit);
      return () => {
        listenerCount -= 1;
        unsubscribe();
      };
    },
    emit(event) {
      if (listenerCount > 0) emitter.emit(event);
      else pendingEvents.push(event);
    },
  };
}
