import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import type { Database } from '../../db/client.js';
import { users } from '../../db/schema/accounts.js';
import { syncState } from '../../db/schema/sync.js';
import type { Dependencies } from '../../dependencies.js';
import { getUserRoom } from '../realtime/events.js';

/**
 * Expires every cursor, so that each device pushes all its records and pulls from the start. It also
 * pauses sharing, because a backup holds places that their owners have made private since.
 */
export async function rotateSyncEpoch(db: Database): Promise<void> {
  await db.transaction(async (transaction) => {
    await transaction.update(syncState).set({ epoch: randomUUID() });
    await transaction.update(users).set({ isSharingPaused: true });
  });
}

export async function resumeSharing({ db, sockets }: Dependencies, userId: string): Promise<void> {
  const [user] = await db
    .update(users)
    .set({ isSharingPaused: false })
    .where(eq(users.id, userId))
    .returning({ partnerId: users.partnerId });
  if (user?.partnerId) sockets.to(getUserRoom(user.partnerId)).emit('sync:changed');
}
