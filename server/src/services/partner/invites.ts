import { and, eq } from 'drizzle-orm';
import type { Transaction } from '../../db/client.js';
import { partnerInvites, users } from '../../db/schema/accounts.js';
import type { Dependencies } from '../../dependencies.js';
import { ApiError } from '../../http/errors.js';
import { createPartnership, updatePartnerships } from './partnership.js';
import { isPendingInvite, listRelatedUserIds, matchPendingInvites } from './partnerState.js';

async function revokeSentInvite(transaction: Transaction, senderId: string): Promise<void> {
  await transaction
    .update(partnerInvites)
    .set({ state: 'revoked' })
    .where(and(isPendingInvite, eq(partnerInvites.senderId, senderId)));
}

/** Replaces the sender's pending invite, if there is one. */
export async function sendInvite(
  dependencies: Dependencies,
  senderId: string,
  email: string,
): Promise<void> {
  // Refused invites count too, because a refusal reveals whether `email` is registered.
  await dependencies.rateLimiters.invitesPerAccount.consume(senderId);
  await updatePartnerships(dependencies, senderId, async (transaction, sender) => {
    if (sender.email === email)
      throw new ApiError(400, 'self_invite', 'email is the address of the sender');
    if (sender.partnerId)
      throw new ApiError(409, 'already_linked', 'The sender already has a partner');
    const [recipient] = await transaction.select().from(users).where(eq(users.email, email));
    if (!recipient)
      throw new ApiError(404, 'email_not_registered', 'No account has this e-mail address');
    if (recipient.partnerId)
      throw new ApiError(409, 'recipient_linked', 'The recipient already has a partner');

    await revokeSentInvite(transaction, senderId);
    await transaction.insert(partnerInvites).values({ senderId, recipientId: recipient.id });
    return [recipient.id];
  });
}

export function revokeInvite(dependencies: Dependencies, senderId: string): Promise<void> {
  return updatePartnerships(dependencies, senderId, (transaction) =>
    revokeSentInvite(transaction, senderId),
  );
}

/** Accepting revokes every other pending invite of both users, so a linked user never has one. */
export function respondToInvite(
  dependencies: Dependencies,
  recipientId: string,
  inviteId: string,
  isAccepted: boolean,
): Promise<void> {
  return updatePartnerships(dependencies, recipientId, async (transaction) => {
    const [invite] = await transaction
      .update(partnerInvites)
      .set({ state: isAccepted ? 'accepted' : 'declined' })
      .where(
        and(
          isPendingInvite,
          eq(partnerInvites.id, inviteId),
          eq(partnerInvites.recipientId, recipientId),
        ),
      )
      .returning();
    if (!invite)
      throw new ApiError(404, 'invite_not_found', 'inviteId is not a pending invite to this user');
    if (!isAccepted) return;

    const pairIds = [invite.senderId, recipientId];
    const relatedIds = await listRelatedUserIds(transaction, pairIds);
    await transaction
      .update(partnerInvites)
      .set({ state: 'revoked' })
      .where(matchPendingInvites(pairIds));
    await createPartnership(transaction, invite.senderId, recipientId);
    return relatedIds;
  });
}
