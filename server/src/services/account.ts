import { eq } from 'drizzle-orm';
import type { Database, QueryExecutor } from '../db/client.js';
import { signInCodes, users } from '../db/schema/accounts.js';
import type { Dependencies } from '../dependencies.js';
import { createUnauthorizedError } from '../http/errors.js';
import { MAX_DISPLAY_NAME_LENGTH, type User } from '../schemas/accounts.js';
import { clearPartnership, updatePartnerships } from './partner/partnership.js';
import { getUserRoom } from './realtime/events.js';

function convertToUser(row: typeof users.$inferSelect | undefined): User {
  if (!row) throw createUnauthorizedError();
  const { id, email, displayName, partnerId, createdAt } = row;
  return { id, email, displayName, partnerId, createdAt: createdAt.toISOString() };
}

export async function getUser(db: Database, userId: string): Promise<User> {
  const [row] = await db.select().from(users).where(eq(users.id, userId));
  return convertToUser(row);
}

/** A new user's display name is the local part of `email`. */
export async function findOrCreateUser(db: QueryExecutor, email: string): Promise<User> {
  const displayName = email.slice(0, Math.min(email.indexOf('@'), MAX_DISPLAY_NAME_LENGTH));
  await db.insert(users).values({ email, displayName }).onConflictDoNothing();
  const [row] = await db.select().from(users).where(eq(users.email, email));
  return convertToUser(row);
}

export async function renameUser(
  dependencies: Dependencies,
  userId: string,
  displayName: string,
): Promise<void> {
  await updatePartnerships(dependencies, userId, async (transaction) => {
    await transaction.update(users).set({ displayName }).where(eq(users.id, userId));
  });
}

/** Unlinks the partner, then erases the user with every record, invite and session. */
export async function deleteAccount(dependencies: Dependencies, userId: string): Promise<void> {
  await updatePartnerships(dependencies, userId, async (transaction, user) => {
    await clearPartnership(transaction, user);
    await transaction.delete(signInCodes).where(eq(signInCodes.email, user.email));
    await transaction.delete(users).where(eq(users.id, userId));
  });
  dependencies.sockets.in(getUserRoom(userId)).disconnectSockets(true);
}
