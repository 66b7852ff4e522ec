import { randomUUID } from 'node:crypto';
import { eq, inArray, sql } from 'drizzle-orm';
import type { Transaction } from '../../db/client.js';
import { users } from '../../db/schema/accounts.js';
import type { Dependencies } from '../../dependencies.js';
import { createUnauthorizedError } from '../../http/errors.js';
import { getUserRoom } from '../realtime/events.js';
import { getPartnerState, listRelatedUserIds } from './partnerState.js';

type UserRow = typeof users.$inferSelect;

/** Resolves to the ids of affected users who were not related to the acting user beforehand. */
type PartnershipUpdate = (transaction: Transaction, user: UserRow) => Promise<string[] | void>;

/**
 * Runs `update` for `userId`, then emits `partner:state` to everyone affected. Such updates are
 * rare and can span many users, so one advisory lock serializes them across all processes.
 */
export async function updatePartnerships(
  { db, sockets }: Dependencies,
  userId: string,
  update: PartnershipUpdate,
): Promise<void> {
  const affectedIds = await db.transaction(async (transaction) => {
    await transaction.execute(sql`select pg_advisory_xact_lock(hashtext('partnerships'))`);
    const [user] = await transaction.select().from(users).where(eq(users.id, userId));
    if (!user) throw createUnauthorizedError();
    const relatedIds = await listRelatedUserIds(transaction, [userId]);
    const otherIds = (await update(transaction, user)) ?? [];
    return new Set([userId, ...relatedIds, ...otherIds]);
  });
  for (const affectedId of affectedIds) {
    sockets
      .to(getUserRoom(affectedId))
      .emit('partner:state', await getPartnerState(db, affectedId));
  }
}

export async function createPartnership(
  transaction: Transaction,
  firstId: string,
  secondId: string,
): Promise<void> {
  const partnershipId = randomUUID();
  await transaction
    .update(users)
    .set({ partnerId: secondId, partnershipId })
    .where(eq(users.id, firstId));
  await transaction
    .update(users)
    .set({ partnerId: firstId, partnershipId })
    .where(eq(users.id, secondId));
}

export async function clearPartnership(transaction: Transaction, user: UserRow): Promise<void> {
  if (user.partnerId === null) return;
  await transaction
    .update(users)
    .set({ partnerId: null, partnershipId: null })
    .where(inArray(users.id, [user.id, user.partnerId]));
}

export function unlinkPartner(dependencies: Dependencies, userId: string): Promise<void> {
  return updatePartnerships(dependencies, userId, clearPartnership);
}
