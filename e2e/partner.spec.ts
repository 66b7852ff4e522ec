import type { Page } from '@playwright/test';

import { createPlace } from '../src/testing/factories';
import {
  createAccountClient,
  createLinkedAccounts,
  openPartnerLocations,
  waitUntilSynced,
} from './support/accounts';
import { confirmDialog, pressButton } from './support/controls';
import type { Device, LaunchOptions } from './support/Device';
import { expect, test } from './support/fixtures';
import { createRankedRecords } from './support/seeds';

const DELIVERY_TIMEOUT_MS = 5000;

const getRow = (page: Page, name: string) =>
  page.getByRole('button', { name: new RegExp(`^${name} `) });

/** The viewer ends on Partner Locations, and the owner on the map. */
async function launchPair(
  owner: Device,
  launchViewer: (options: LaunchOptions) => Promise<Device>,
  ownerOptions: LaunchOptions = {},
  viewerOptions: LaunchOptions = {},
) {
  const accounts = await createLinkedAccounts();
  await owner.launch({ ...ownerOptions, accountEmail: accounts.owner.email });
  const viewer = await launchViewer({ ...viewerOptions, accountEmail: accounts.viewer.email });
  await openPartnerLocations(viewer.page);
  return viewer;
}

test('acceptance 8: a new public place appears on the partner’s list within 5 seconds', async ({
  page,
  device,
  launchSecondDevice,
}) => {
  const viewer = await launchPair(device, launchSecondDevice);
  await expect(viewer.page.getByText('Nothing shared yet')).toBeVisible();

  await device.longPress(page.getByRole('region', { name: 'Map of your places' }), {
    x: 240,
    y: 350,
  });
  await page.getByRole('textbox', { name: 'Name' }).fill('Picnic spot');
  await pressButton(page, 'Save');

  await expect(getRow(viewer.page, 'Picnic spot')).toBeVisible({ timeout: DELIVERY_TIMEOUT_MS });
});

test('acceptance 9: a place marked private disappears from the partner’s view', async ({
  page,
  device,
  launchSecondDevice,
}) => {
  const viewer = await launchPair(device, launchSecondDevice, {
    places: [createPlace({ name: 'Lantern' })],
  });
  await expect(getRow(viewer.page, 'Lantern')).toBeVisible();

  await pressButton(page, /^Lantern, /);
  await pressButton(page, 'Details');
  await page.getByRole('switch', { name: 'Private: off' }).click();

  await expect(viewer.page.getByText('Nothing shared yet')).toBeVisible();
  await viewer.setOnline(false);
  await viewer.restart();
  await openPartnerLocations(viewer.page);
  await expect(viewer.page.getByText('Nothing shared yet')).toBeVisible();
});

test('an accepted invite links both phones, and shares only public places', async ({
  page,
  device,
  launchSecondDevice,
}) => {
  const [sender, recipient] = [await createAccountClient('Sender'), await createAccountClient()];
  const places = [createPlace({ name: 'Lantern' }), createPlace({ name: 'Gift', isPrivate: true })];
  await device.launch({ places, accountEmail: sender.email });
  const other = await launchSecondDevice({ accountEmail: recipient.email });
  await pressButton(other.page, 'Settings');

  await pressButton(page, 'Settings');
  await pressButton(page, /Invite a partner/);
  await page.getByLabel('Partner’s e-mail address').fill(recipient.email);
  await pressButton(page, 'Send invite');
  await expect(page.getByText('Invite sent')).toBeVisible();
  await pressButton(other.page, `Accept the invite from ${sender.email}`);

  await expect(page.getByRole('button', { name: 'Unlink' })).toBeVisible();
  await pressButton(other.page, /Partner Locations/);
  await expect(other.page.getByText('Sender · 1 shared place')).toBeVisible();
});

test('an invite to an unregistered address says why it is refused', async ({ page, device }) => {
  await device.launch({ accountEmail: (await createAccountClient()).email });
  await pressButton(page, 'Settings');
  await pressButton(page, /Invite a partner/);
  await page.getByLabel('Partner’s e-mail address').fill('unregistered@example.com');
  await pressButton(page, 'Send invite');
  await expect(page.getByRole('alert')).toContainText('Nobody uses Pinfolio with that address');
});

test('declining or cancelling an invite removes it', async ({ page, device }) => {
  const [user, other] = [await createAccountClient(), await createAccountClient()];
  await user.sendRequest('POST', '/partner/invite', { email: other.email });
  await other.sendRequest('POST', '/partner/invite', { email: user.email });
  await device.launch({ accountEmail: user.email });
  await pressButton(page, 'Settings');
  await pressButton(page, /Decline the invite/);
  await pressButton(page, 'Cancel invite');
  await expect
    .poll(() => other.sendRequest('GET', '/partner'))
    .toEqual({ partner: null, incomingInvites: [], outgoingInvite: null });
});

test('a new display name reaches the partner', async ({ page, device }) => {
  const { owner, viewer } = await createLinkedAccounts();
  await device.launch({ accountEmail: owner.email });
  await pressButton(page, 'Settings');
  await pressButton(page, 'Edit your name');
  await page.getByLabel('Display name').fill('Renamed');
  await pressButton(page, 'Save');
  await expect(page.getByText('Renamed')).toBeVisible();
  expect((await viewer.sendRequest('GET', '/partner')).partner.displayName).toBe('Renamed');
});

test('unlinking removes the places from a phone that was offline', async ({
  page,
  device,
  launchSecondDevice,
}) => {
  const viewer = await launchPair(device, launchSecondDevice, {
    places: [createPlace({ name: 'Lantern' })],
  });
  await getRow(viewer.page, 'Lantern').click();
  await viewer.setOnline(false);

  await pressButton(page, 'Settings');
  await waitUntilSynced(page);
  await pressButton(page, 'Unlink');
  await confirmDialog(page, 'Unlink');
  await expect(page.getByRole('button', { name: /Invite a partner/ })).toBeVisible();
  await viewer.setOnline(true);

  await expect(viewer.page.getByText('No longer shared')).toBeVisible();
});

test('saving a place from the partner’s wishlist puts it under "We both want to go"', async ({
  device,
  launchSecondDevice,
}) => {
  const places = [createPlace({ name: 'Lantern' }), createPlace({ name: 'Harbour' })];
  const { page } = await launchPair(device, launchSecondDevice, { places });
  await getRow(page, 'Lantern').click();
  await pressButton(page, 'Save to my atlas');
  await expect(page.getByRole('button', { name: 'Open in my atlas' })).toBeVisible();

  await pressButton(page, 'Back');
  await page.getByRole('radio', { name: 'We both want to go' }).click();
  await expect(getRow(page, 'Lantern')).toBeVisible();
  await expect(getRow(page, 'Harbour')).toBeHidden();
});

test('a place that both have ranked shows both scores', async ({ device, launchSecondDevice }) => {
  const rankPlaces = (...names: string[]) => ({
    records: createRankedRecords(names.map((name) => createPlace({ name }))),
  });
  const { page } = await launchPair(
    device,
    launchSecondDevice,
    rankPlaces('Lantern'),
    rankPlaces('Harbour', 'Lantern'),
  );
  await expect(getRow(page, 'Lantern')).toHaveAccessibleName(/you scored it 1\.0 Score 10\.0/);
});

test('the map flags an invite, then leads to the partner’s places', async ({ page, device }) => {
  const [sender, recipient] = [await createAccountClient('Sender'), await createAccountClient()];
  await sender.sendRequest('POST', '/partner/invite', { email: recipient.email });
  await device.launch({ accountEmail: recipient.email });
  const inviteDot = page.getByRole('img', { name: /invite is waiting/ });
  await expect(inviteDot).toBeVisible();

  await pressButton(page, 'Settings');
  await pressButton(page, /Accept the invite/);
  await pressButton(page, 'Back');
  await expect(inviteDot).toBeHidden();
  await pressButton(page, 'Your partner’s places');
  await expect(page.getByText('Nothing shared yet')).toBeVisible();
});
