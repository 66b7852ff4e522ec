import { and, eq, inArray, or } from 'drizzle-orm';
import type { QueryExecutor } from '../../db/client.js';
import { partnerInvites, users } from '../../db/schema/accounts.js';
import type { PartnerState } from '../../schemas/accounts.js';

const profileColumns = { id: users.id, email: users.email, displayName: users.displayName };

export const isPendingInvite = eq(partnerInvites.state, 'pending');

/** Matches the pending invites that any of `userIds` sent or received. */
export function matchPendingInvites(userIds: string[]) {
  return and(
    isPendingInvite,
    or(inArray(partnerInvites.senderId, userIds), inArray(partnerInvites.recipientId, userIds)),
  );
}

export async function getPartnerState(db: QueryExecutor, userId: string): Promise<PartnerState> {
  const [partner] = await db.select(profileColumns).from(users).where(eq(users.partnerId, userId));
  if (partner) return { partner, incomingInvites: [], outgoingInvite: null };

  const incoming = await db
    .select({ id: partnerInvites.id, createdAt: partnerInvites.createdAt, from: profileColumns })
    .from(partnerInvites)
    .innerJoin(users, eq(users.id, partnerInvites.senderId))
    .where(and(isPendingInvite, eq(partnerInvites.recipientId, userId)))
    .orderBy(partnerInvites.createdAt);
  const [outgoing] = await db
    .select({ id: partnerInvites.id, createdAt: partnerInvites.createdAt, toEmail: users.email })
    .from(partnerInvites)
    .innerJoin(users, eq(users.id, partnerInvites.recipientId))
    .where(and(isPendingInvite, eq(partnerInvites.senderId, userId)));

  return {
    partner: null,
    incomingInvites: incoming.map((invite) => ({
      ...invite,
      createdAt: invite.createdAt.toISOString(),
    })),
    outgoingInvite: outgoing ? { ...outgoing, createdAt: outgoing.createdAt.toISOString() } : null,
  };
}

/** Lists the partners of `userIds` and everyone who shares a pending invite with one of them. */
export async function listRelatedUserIds(db: QueryExecutor, userIds: string[]): Promise<string[]> {
  const partners = await db
    .select({ id: users.id })
    .from(users)
    .where(inArray(users.partnerId, userIds));
  const invites = await db.select().from(partnerInvites).where(matchPendingInvites(userIds));
  return [
    ...partners.map(({ id }) => id),
    ...invites.flatMap(({ senderId, recipientId }) => [senderId, recipientId]),
  ];
}
