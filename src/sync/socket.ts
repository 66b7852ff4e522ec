import { io } from 'socket.io-client';

export const RECORD_EVENTS = ['place:upsert', 'place:remove', 'sync:changed'] as const;

export type SocketEvent =
  (typeof RECORD_EVENTS)[number] | 'partner:state' | 'connect' | 'disconnect';

/** The part of a Socket.IO client socket that sync uses. */
export interface LiveSocket {
  /** False when the socket is closed and will not reconnect by itself. */
  readonly active: boolean;
  /** Undefined while the socket is not connected. */
  readonly id?: string;
  on: (event: SocketEvent, listener: () => void) => unknown;
  connect: () => unknown;
  disconnect: () => unknown;
}

export type ConnectSocket = (baseUrl: string, token: string) => LiveSocket;

/** WebSocket only, because HTTP long polling needs sticky sessions behind several server processes. */
export const connectSocketIo: ConnectSocket = (baseUrl, token) =>
  io(baseUrl, { auth: { token }, transports: ['websocket'], forceNew: true });
