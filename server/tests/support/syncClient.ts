import { expect } from 'vitest';
import type { HttpClient } from './httpClient.js';
import type { TestServer, TestUser } from './testServer.js';

export async function pushChanges(
  client: HttpClient,
  changes: readonly unknown[],
  cursor?: string,
) {
  const { status, body } = await client.post('/sync/push', { changes, cursor });
  expect(status).toBe(200);
  return body;
}

export async function pullPage(client: HttpClient, cursor = '') {
  const { status, body } = await client.get(`/sync/pull?since=${cursor}`);
  expect(status).toBe(200);
  return body;
}

/** Pulls until `hasMore` is false, and returns the last page with the changes of all pages. */
export async function pullAllPages(client: HttpClient, cursor?: string) {
  const pages = [await pullPage(client, cursor)];
  while (pages.at(-1).hasMore) pages.push(await pullPage(client, pages.at(-1).cursor));
  return {
    ...pages.at(-1),
    pageCount: pages.length,
    changes: pages.flatMap((page) => page.changes),
    partnerChanges: pages.flatMap((page) => page.partnerChanges),
  };
}

export function listIds(changes: { id: string }[]) {
  return changes.map(({ id }) => id).sort();
}

export async function sendInvite(sender: TestUser, recipient: TestUser): Promise<string> {
  const { body } = await sender.post('/partner/invite', { email: recipient.email });
  return body.outgoingInvite.id;
}

export async function linkUsers(sender: TestUser, recipient: TestUser) {
  const inviteId = await sendInvite(sender, recipient);
  const { status } = await recipient.post('/partner/respond', { inviteId, isAccepted: true });
  expect(status).toBe(200);
}

export async function createPair(server: TestServer) {
  const owner = await server.createUser();
  const partner = await server.createUser();
  await linkUsers(owner, partner);
  return { owner, partner };
}
