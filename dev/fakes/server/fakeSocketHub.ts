import { EventEmitter } from 'node:events';

import type { LiveSocket, SocketEvent } from '../../../src/sync/socket';

/** An in-process stand-in for Socket.IO, with the same event names. */
export function createFakeSocketHub(findUserId: (token: string) => string | undefined) {
  const tokensBySocket = new Map<EventEmitter, string>();

  function closeSocket(emitter: EventEmitter): void {
    if (tokensBySocket.delete(emitter)) emitter.emit('disconnect');
  }

  return {
    connectSocket(this: void, _baseUrl: string, token: string): LiveSocket {
      const emitter = new EventEmitter();
      function connect(): void {
        if (findUserId(token) === undefined) return;
        tokensBySocket.set(emitter, token);
        queueMicrotask(() => emitter.emit('connect'));
      }
      connect();
      return {
        get active() {
          return tokensBySocket.has(emitter);
        },
        on: (event, listener) => emitter.on(event, listener),
        connect,
        disconnect: () => closeSocket(emitter),
      };
    },

    emitToUser(userId: string, event: SocketEvent, payload?: unknown): void {
      for (const [emitter, token] of tokensBySocket) {
        if (findUserId(token) === userId) emitter.emit(event, payload);
      }
    },

    closeRevokedSockets(): void {
      for (const [emitter, token] of tokensBySocket) {
        if (findUserId(token) === undefined) closeSocket(emitter);
      }
    },
  };
}

export type FakeSocketHub = ReturnType<typeof createFakeSocketHub>;
