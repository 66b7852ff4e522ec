import { createPlace } from '../src/testing/factories';
import {
  blockServer,
  createAccountClient,
  requestCode,
  submitSignIn,
  waitUntilSynced,
} from './support/accounts';
import { confirmDialog, pressButton } from './support/controls';
import type { Device, LaunchOptions } from './support/Device';
import { expect, test } from './support/fixtures';
import { createEmail } from './support/seeds';

const createAtlas = () => [
  createPlace({ name: 'Public Cafe' }),
  createPlace({ name: 'Private Bar', isPrivate: true }),
];

async function launchSettings(device: Device, options?: LaunchOptions) {
  await device.launch(options);
  await pressButton(device.page, 'Settings');
}

async function listSyncedNames(email: string) {
  const client = await createAccountClient(undefined, email);
  const { changes } = await client.sendRequest('GET', '/sync/pull');
  return changes.map((change: { data?: { name: string } }) => change.data?.name);
}

async function expectFirstSyncNotice(device: Device, text: RegExp) {
  await pressButton(device.page, 'Sign in');
  await expect(device.page.getByText(text)).toBeVisible();
}

test.describe('signing in', () => {
  test('announces the first sync, and uploads only public places', async ({ page, device }) => {
    const email = createEmail();
    await launchSettings(device, { places: createAtlas() });
    await pressButton(page, 'Sign in');
    await expect(page.getByText('The place on this phone will sync')).toBeVisible();
    await submitSignIn(device, email);
    await waitUntilSynced(page);
    expect(await listSyncedNames(email)).toEqual(['Public Cafe']);
  });

  test('keeps a malformed address and shows its error', async ({ page, device }) => {
    await launchSettings(device);
    await pressButton(page, 'Sign in');
    await requestCode(page, 'not an address');
    await expect(page.getByRole('alert')).toContainText('doesn’t look like an e-mail address');
    await expect(page.getByLabel('E-mail address')).toHaveValue('not an address');
  });

  test('shows the error for a wrong code, and accepts a resent one', async ({ page, device }) => {
    const email = createEmail();
    await launchSettings(device);
    await pressButton(page, 'Sign in');
    await requestCode(page, email);
    const wrongCode = (await device.getSignInCode(email)) === '000000' ? '111111' : '000000';
    await page.getByLabel('6-digit code').fill(wrongCode);
    await expect(page.getByRole('alert')).toContainText('wrong or has expired');

    await device.updateSettings({ clockOffsetMs: 30_000 });
    await pressButton(page, 'Send a new code');
    await expect(page.getByText('New code sent')).toBeVisible();
    await page
      .getByLabel('6-digit code')
      .fill((await device.getSignInCode(email)).replace(/.../, '$& '));
    await waitUntilSynced(page);
  });

  test('stays signed out while the server is down', async ({ page, device }) => {
    await launchSettings(device);
    await blockServer(page);
    await pressButton(page, 'Sign in');
    await requestCode(page, createEmail());
    await expect(page.getByRole('alert')).toContainText('Couldn’t reach the server');
  });

  test('asks to sign in again when the server ends the session', async ({ page, device }) => {
    const otherDevice = await createAccountClient();
    await launchSettings(device, { accountEmail: otherDevice.email });
    await waitUntilSynced(page);
    await otherDevice.sendRequest('DELETE', '/account');
    await pressButton(page, /Sign in again/);
    await expect(page.getByLabel('E-mail address')).toHaveValue(otherDevice.email);
  });
});

test.describe('signing in to another account', () => {
  let email: string;

  test.beforeEach(async ({ page, device }) => {
    email = createEmail();
    await launchSettings(device, { places: createAtlas(), accountEmail: createEmail() });
    await pressButton(page, 'Sign out');
    await pressButton(page, /Keep my atlas/);
    await pressButton(page, 'Sign in');
    await submitSignIn(device, email);
  });

  test('adds the places on request', async ({ page }) => {
    await pressButton(page, /Add them to this account/);
    await waitUntilSynced(page);
    expect(await listSyncedNames(email)).toEqual(['Public Cafe']);
  });

  test('exports a backup before it erases the places', async ({ page }) => {
    const download = page.waitForEvent('download');
    await pressButton(page, /Export and erase them/);
    expect((await download).suggestedFilename()).toContain('pinfolio-backup');
    await confirmDialog(page, 'Erase and sign in');
    await waitUntilSynced(page);
    expect(await listSyncedNames(email)).toEqual([]);
  });

  test('uploads nothing when cancelled', async ({ page }) => {
    await pressButton(page, 'Cancel');
    await expect(page.getByText('Take your atlas everywhere')).toBeVisible();
    expect(await listSyncedNames(email)).toEqual([]);
  });
});

test.describe('erasing', () => {
  test('names the private places that signing out would lose, and spares the account', async ({
    page,
    device,
  }) => {
    const accountEmail = createEmail();
    await launchSettings(device, { places: createAtlas(), accountEmail });
    await waitUntilSynced(page);
    await pressButton(page, 'Sign out');
    await pressButton(page, /Erase it from this phone/);
    await expect(page.getByRole('alertdialog')).toContainText(
      '1 private place is only on this phone',
    );
    await confirmDialog(page, 'Erase');
    await expectFirstSyncNotice(device, /Places you save will sync/);
    expect(await listSyncedNames(accountEmail)).toEqual(['Public Cafe']);
  });

  test('deletes the account and keeps the places on the phone', async ({ page, device }) => {
    const accountEmail = createEmail();
    await launchSettings(device, { places: createAtlas(), accountEmail });
    await waitUntilSynced(page);
    await pressButton(page, 'Delete all data');
    await pressButton(page, /Delete my account/);
    await confirmDialog(page, 'Delete account');
    await expectFirstSyncNotice(device, /The place on this phone will sync/);
    expect(await listSyncedNames(accountEmail)).toEqual([]);
  });

  test('erases nothing when the server cannot delete the account', async ({ page, device }) => {
    await launchSettings(device, { places: createAtlas(), accountEmail: createEmail() });
    await blockServer(page);
    await pressButton(page, 'Delete all data');
    await pressButton(page, /Delete everything/);
    await confirmDialog(page, 'Delete everything');
    await expect(page.getByText('Couldn’t reach the server')).toBeVisible();
    await expect(page.getByRole('button', { name: 'Sign out' })).toBeVisible();
  });
});

test('keeps preferences after a restart', async ({ page, device }) => {
  await launchSettings(device);
  await page.getByRole('switch', { name: 'Reminders' }).click();
  await pressButton(page, /Distances/);
  await page.getByRole('radio', { name: 'Kilometres' }).click();
  await device.restart();
  await pressButton(page, 'Settings');
  await expect(page.getByRole('switch', { name: 'Reminders' })).not.toBeChecked();
  await expect(page.getByRole('button', { name: /Distances/ })).toContainText('Kilometres');
});
