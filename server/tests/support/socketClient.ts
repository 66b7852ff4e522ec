import { io } from 'socket.io-client';
import { expect, onTestFinished } from 'vitest';

export const POLL_OPTIONS = { timeout: 20_000, interval: 20 };

/** Connects for the current test and records every event. Rejects if the handshake is refused. */
export async function connectSocket(url: string, token: unknown) {
  const socket = io(url, {
    auth: { token },
    transports: ['websocket'],
    reconnection: false,
    forceNew: true,
  });
  onTestFinished(() => void socket.close());
  const events: { name: string; payload: unknown }[] = [];
  socket.onAny((name, payload) => events.push({ name, payload }));
  await new Promise<void>((resolve, reject) =>
    socket.on('connect', resolve).on('connect_error', reject),
  );

  return {
    socket,
    events,
    waitForEvent: (name: string, payload?: unknown) =>
      expect.poll(() => events, POLL_OPTIONS).toContainEqual({ name, payload }),
    waitForDisconnect: () => expect.poll(() => socket.connected, POLL_OPTIONS).toBe(false),
  };
}
