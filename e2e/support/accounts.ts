import { expect, request, type Page } from '@playwright/test';

import { pressButton } from './controls';
import type { Device } from './Device';
import { apiBaseUrl } from './environment';
import { createEmail } from './seeds';

/** Signs in over HTTP, and returns a client that acts as another device of the account. */
export async function createAccountClient(displayName?: string, email = createEmail()) {
  const client = await request.newContext({ baseURL: apiBaseUrl, failOnStatusCode: true });
  await client.post('/auth/request', { data: { email } });
  const { code } = await (await client.get('/dev/sign-in-code', { params: { email } })).json();
  const { token } = await (await client.post('/auth/verify', { data: { email, code } })).json();

  async function sendRequest(method: string, path: string, data?: object) {
    const response = await client.fetch(path, {
      method,
      data,
      headers: { Authorization: `Bearer ${token}` },
    });
    return response.status() === 204 ? null : response.json();
  }

  if (displayName) await sendRequest('PATCH', '/account', { displayName });
  return { email, sendRequest };
}

/** Creates the linked accounts "Owner" and "Viewer". */
export async function createLinkedAccounts() {
  const owner = await createAccountClient('Owner');
  const viewer = await createAccountClient('Viewer');
  const { outgoingInvite } = await owner.sendRequest('POST', '/partner/invite', {
    email: viewer.email,
  });
  await viewer.sendRequest('POST', '/partner/respond', {
    inviteId: outgoingInvite.id,
    isAccepted: true,
  });
  return { owner, viewer };
}

export async function openPartnerLocations(page: Page) {
  await pressButton(page, 'Settings');
  await pressButton(page, /Partner Locations/);
}

export async function requestCode(page: Page, email: string) {
  await page.getByLabel('E-mail address').fill(email);
  await pressButton(page, 'Send code');
}

/** Starts on the Sign in screen. */
export async function submitSignIn(device: Device, email: string) {
  await requestCode(device.page, email);
  const codeField = device.page.getByLabel('6-digit code');
  await codeField.waitFor();
  await codeField.fill(await device.getSignInCode(email));
}

/** Needs Settings to be open. */
export function waitUntilSynced(page: Page) {
  return expect(page.getByText('Everything is up to date.')).toBeVisible();
}

/** Fails every HTTP request to the API while the phone stays online. Returns the undo. */
export async function blockServer(page: Page) {
  await page.route(`${apiBaseUrl}/**`, (route) => route.abort('connectionrefused'));
  return () => page.unroute(`${apiBaseUrl}/**`);
}
