import { beforeEach, describe, expect, test } from 'vitest';
import { connectSocket } from '../support/socketClient.js';
import { createPair, linkUsers, sendInvite } from '../support/syncClient.js';
import { startTestServer, type TestUser } from '../support/testServer.js';

const server = await startTestServer();
const EMPTY_STATE = { partner: null, incomingInvites: [], outgoingInvite: null };

let sender: TestUser;
let recipient: TestUser;

beforeEach(async () => {
  [sender, recipient] = [await server.createUser(), await server.createUser()];
});

const getState = async (user: TestUser) => (await user.get('/partner')).body;
const acceptInvite = (user: TestUser, inviteId: string) =>
  user.post('/partner/respond', { inviteId, isAccepted: true });
const getInviteErrorCode = async (user: TestUser, email: string) =>
  (await user.post('/partner/invite', { email })).body.error?.code;

describe('inviting', () => {
  test('shows a pending invite to both users without linking them', async () => {
    const id = await sendInvite(sender, recipient);
    expect(await getState(sender)).toMatchObject({
      partner: null,
      outgoingInvite: { id, toEmail: recipient.email },
    });
    expect(await getState(recipient)).toMatchObject({
      partner: null,
      incomingInvites: [{ id, from: { email: sender.email } }],
    });
  });

  test('emits the invite to the recipient', async () => {
    const socket = await connectSocket(server.url, recipient.token);
    await sendInvite(sender, recipient);
    await socket.waitForEvent('partner:state', await getState(recipient));
  });

  test('replaces the previous invite of the sender', async () => {
    await sendInvite(sender, recipient);
    await sendInvite(sender, await server.createUser());
    expect(await getState(recipient)).toEqual(EMPTY_STATE);
  });

  test('refuses an unregistered address', async () => {
    expect(await getInviteErrorCode(sender, 'unregistered@example.com')).toBe(
      'email_not_registered',
    );
  });

  test("refuses the sender's own address", async () => {
    expect(await getInviteErrorCode(sender, sender.email.toUpperCase())).toBe('self_invite');
  });

  test('refuses a sender or recipient who has a partner', async () => {
    const { owner } = await createPair(server);
    expect(await getInviteErrorCode(owner, recipient.email)).toBe('already_linked');
    expect(await getInviteErrorCode(sender, owner.email)).toBe('recipient_linked');
  });

  test('allows 10 invites a day, refused ones included', async () => {
    for (let count = 0; count < 10; count++) {
      expect(await getInviteErrorCode(sender, 'unregistered@example.com')).toBe(
        'email_not_registered',
      );
    }
    expect(await getInviteErrorCode(sender, recipient.email)).toBe('too_many_invites');
  });
});

describe('responding', () => {
  test('accepting links both users', async () => {
    await linkUsers(sender, recipient);
    expect((await getState(sender)).partner.id).toBe(recipient.id);
    expect((await getState(recipient)).partner.id).toBe(sender.id);
  });

  test('declining clears the invite for both users', async () => {
    const inviteId = await sendInvite(sender, recipient);
    const { body } = await recipient.post('/partner/respond', { inviteId, isAccepted: false });
    expect([body, await getState(sender)]).toEqual([EMPTY_STATE, EMPTY_STATE]);
  });

  test('refuses a revoked invite', async () => {
    const inviteId = await sendInvite(sender, recipient);
    await sender.delete('/partner/invite');
    expect((await acceptInvite(recipient, inviteId)).status).toBe(404);
  });

  test('lets neither the sender nor a third account accept', async () => {
    const inviteId = await sendInvite(sender, recipient);
    expect((await acceptInvite(sender, inviteId)).status).toBe(404);
    expect((await acceptInvite(await server.createUser(), inviteId)).status).toBe(404);
  });

  test('links one pair when two invites are accepted at once', async () => {
    const third = await server.createUser();
    const inviteIds = [
      await sendInvite(sender, recipient),
      await sendInvite(recipient, third),
    ] as const;
    const responses = await Promise.all([
      acceptInvite(recipient, inviteIds[0]),
      acceptInvite(third, inviteIds[1]),
    ]);
    const states = await Promise.all([sender, recipient, third].map(getState));
    expect(responses.map(({ status }) => status).sort()).toEqual([200, 404]);
    expect(states.filter(({ partner }) => partner)).toHaveLength(2);
  });

  test('tells a third user that their invite to the newly linked sender has ended', async () => {
    const third = await server.createUser();
    await sendInvite(third, sender);
    const socket = await connectSocket(server.url, third.token);
    await linkUsers(sender, recipient);
    await socket.waitForEvent('partner:state', EMPTY_STATE);
  });
});

describe('unlinking', () => {
  test('clears the state of both users and tells the partner', async () => {
    await linkUsers(sender, recipient);
    const socket = await connectSocket(server.url, recipient.token);
    expect((await sender.delete('/partner')).body).toEqual(EMPTY_STATE);
    await socket.waitForEvent('partner:state', EMPTY_STATE);
  });

  test('does not let the accepted invite link the pair again', async () => {
    const inviteId = await sendInvite(sender, recipient);
    await acceptInvite(recipient, inviteId);
    await sender.delete('/partner');
    expect((await acceptInvite(recipient, inviteId)).status).toBe(404);
  });
});
