import type { Page } from '@playwright/test';

import { createPlace } from '../src/testing/factories';
import { blockServer, waitUntilSynced } from './support/accounts';
import { pressButton } from './support/controls';
import type { Device, LaunchOptions } from './support/Device';
import { expect, test } from './support/fixtures';
import { createEmail } from './support/seeds';

async function openDetails(page: Page) {
  await page.getByRole('searchbox').fill('lantern');
  await pressButton(page, /^Lantern Wishlist/);
  await pressButton(page, 'Details');
}

async function editNotes(page: Page, notes: string) {
  await pressButton(page, 'Edit');
  await page.getByRole('textbox', { name: 'Notes' }).fill(notes);
  await pressButton(page, 'Save');
  await expect(page.getByRole('textbox', { name: 'Notes' })).toBeHidden();
}

/** Signs two phones in to one account, and opens the same place on both. */
async function launchBothDevices(
  device: Device,
  launchOther: (options: LaunchOptions) => Promise<Device>,
) {
  const accountEmail = createEmail();
  await device.launch({ accountEmail, places: [createPlace({ name: 'Lantern' })] });
  const other = await launchOther({ accountEmail });
  await openDetails(device.page);
  await openDetails(other.page);
  return other;
}

test('acceptance 12: notes edited offline reach the other device after reconnecting', async ({
  page,
  device,
  launchSecondDevice,
}) => {
  const other = await launchBothDevices(device, launchSecondDevice);
  await device.setOnline(false);
  await editNotes(page, 'Ask for the terrace');
  await expect(other.page.getByText('Ask for the terrace')).toBeHidden();

  await device.setOnline(true);

  await expect(other.page.getByText('Ask for the terrace')).toBeVisible();
});

test('notes overwritten by another device stay under "Previous notes"', async ({
  page,
  device,
  launchSecondDevice,
}) => {
  const other = await launchBothDevices(device, launchSecondDevice);
  await device.setOnline(false);
  await editNotes(page, 'Earlier text');
  await editNotes(other.page, 'Later text');

  await device.setOnline(true);

  await expect(page.getByText('Later text')).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Previous notes' })).toBeVisible();
  await expect(page.getByText('Earlier text')).toBeVisible();
});

test('an edit made while the server is down survives a restart and syncs later', async ({
  page,
  device,
  launchSecondDevice,
}) => {
  const other = await launchBothDevices(device, launchSecondDevice);
  const unblockServer = await blockServer(page);
  await editNotes(page, 'Closed on Mondays');
  await device.restart();
  await pressButton(page, 'Settings');
  await expect(page.getByRole('button', { name: /Can’t sync right now/ })).toContainText(
    '1 waiting',
  );

  await unblockServer();
  await device.callControl('returnToForeground');

  await waitUntilSynced(page);
  await expect(other.page.getByText('Closed on Mondays')).toBeVisible();
});
