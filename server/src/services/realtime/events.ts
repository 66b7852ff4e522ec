import type { Server } from 'socket.io';
import type { PartnerState } from '../../schemas/accounts.js';
import type { Change } from '../../schemas/sync.js';
import type { Session } from '../auth/sessions.js';
import { convertToChange, SHARED_TYPES, type RecordVersion } from '../sync/recordVersion.js';

const MAX_PLACE_EVENTS_PER_PUSH = 20;
/** Above 8,000 bytes with its envelope, the adapter would copy the event into a table. */
const MAX_EVENT_DATA_BYTES = 7000;

interface ServerEvents {
  'place:upsert': (change: Change) => void;
  'place:remove': (place: { id: string }) => void;
  'partner:state': (state: PartnerState) => void;
  'sync:changed': () => void;
}

type NoEvents = Record<string, never>;
export type SocketServer = Server<NoEvents, ServerEvents, NoEvents, { session: Session }>;

export function getUserRoom(userId: string): string {
  return `user:${userId}`;
}

export function getSessionRoom(sessionId: string): string {
  return `session:${sessionId}`;
}

function fitsPlaceEvent({ type, data }: RecordVersion): boolean {
  return type === 'place' && Buffer.byteLength(data ?? '') <= MAX_EVENT_DATA_BYTES;
}

/** Announces the committed versions of one push to the owner's devices and to the partner. */
export function emitRecordEvents(
  sockets: SocketServer,
  ownerId: string,
  partnerId: string | null,
  written: RecordVersion[],
  senderSocketId?: string,
): void {
  if (written.length === 0) return;
  sockets
    .to(getUserRoom(ownerId))
    .except(senderSocketId ?? [])
    .emit('sync:changed');
  if (partnerId === null) return;

  const partnerSockets = sockets.to(getUserRoom(partnerId));
  const shared = written.filter(({ type }) => SHARED_TYPES.includes(type));
  const places = shared.length <= MAX_PLACE_EVENTS_PER_PUSH ? shared.filter(fitsPlaceEvent) : [];
  for (const place of places) {
    if (place.data === null) partnerSockets.emit('place:remove', { id: place.id });
    else partnerSockets.emit('place:upsert', convertToChange(place));
  }
  if (places.length < shared.length) partnerSockets.emit('sync:changed');
}
