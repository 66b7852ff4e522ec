import { randomInt, randomUUID } from 'node:crypto';

import type { Partnership } from '../../../src/domain/model/account';
import { createFakeRecordStore } from './fakeRecordStore';
import { FakeHttpError, type FakeServerState, type FakeUser } from './fakeServerState';

function notifyPartnerState(state: FakeServerState, users: FakeUser[]): void {
  for (const { account } of users) state.sockets.emitToUser(account.id, 'partner:state');
}

export function issueCode(state: FakeServerState, email: string): void {
  state.codesByEmail.set(email, String(randomInt(100_000, 1_000_000)));
}

export function verifyCode(state: FakeServerState, email: string, code: string) {
  if (state.codesByEmail.get(email) !== code) throw new FakeHttpError(401, 'invalid_code');
  state.codesByEmail.delete(email);

  const user = state.usersByEmail.get(email) ?? {
    account: { id: randomUUID(), email, displayName: email.replace(/@.*/, '') },
    records: createFakeRecordStore(),
    partnership: null,
    outgoingInvite: null,
  };
  const token = randomUUID();
  state.usersByEmail.set(email, user);
  state.usersByToken.set(token, user);
  return { token, user: user.account };
}

export function revokeSession(state: FakeServerState, token: string): void {
  state.usersByToken.delete(token);
  state.sockets.closeRevokedSockets();
}

export function getPartnership(state: FakeServerState, user: FakeUser): Partnership {
  const invite = user.outgoingInvite;
  return {
    partner: user.partnership?.partner.account ?? null,
    incomingInvites: [...state.usersByEmail.values()].flatMap(({ account, outgoingInvite }) =>
      outgoingInvite?.recipient === user ? [{ id: outgoingInvite.id, from: account }] : [],
    ),
    outgoingInvite: invite && { id: invite.id, toEmail: invite.recipient.account.email },
  };
}

export function sendInvite(state: FakeServerState, user: FakeUser, email: string): Partnership {
  const recipient = state.usersByEmail.get(email);
  if (!recipient) throw new FakeHttpError(404, 'email_not_registered');
  if (user.partnership) throw new FakeHttpError(409, 'already_linked');
  user.outgoingInvite = { id: randomUUID(), recipient };
  notifyPartnerState(state, [user, recipient]);
  return getPartnership(state, user);
}

export function respondToInvite(
  state: FakeServerState,
  user: FakeUser,
  inviteId: string,
  isAccepted: boolean,
): Partnership {
  const sender = [...state.usersByEmail.values()].find(
    ({ outgoingInvite }) => outgoingInvite?.id === inviteId && outgoingInvite.recipient === user,
  );
  if (!sender) throw new FakeHttpError(404, 'invite_not_found');
  sender.outgoingInvite = null;
  if (isAccepted) {
    user.partnership = { id: inviteId, partner: sender };
    sender.partnership = { id: inviteId, partner: user };
  }
  notifyPartnerState(state, [user, sender]);
  return getPartnership(state, user);
}

export function unlinkPartner(state: FakeServerState, user: FakeUser): Partnership {
  const pair = user.partnership ? [user, user.partnership.partner] : [];
  for (const member of pair) member.partnership = null;
  notifyPartnerState(state, pair);
  return getPartnership(state, user);
}

export function deleteUser(state: FakeServerState, user: FakeUser): void {
  unlinkPartner(state, user);
  state.usersByEmail.delete(user.account.email);
  for (const [token, tokenUser] of state.usersByToken) {
    if (tokenUser === user) revokeSession(state, token);
  }
}
