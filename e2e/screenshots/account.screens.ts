import {
  createAccountClient,
  requestCode,
  submitSignIn,
  waitUntilSynced,
} from '../support/accounts';
import { defineScreens } from '../support/catalog';
import { pressButton } from '../support/controls';
import { createEmail } from '../support/seeds';

defineScreens(
  'account',
  { settings: { notificationPermission: 'denied' } },
  async ({ page, device, capture }) => {
    const email = createEmail();
    await pressButton(page, 'Settings');
    await capture('settings-signed-out');
    await page.getByText(/^Pinfolio \d/).scrollIntoViewIfNeeded();
    await capture('settings-end');

    await pressButton(page, 'Sign in');
    await capture('sign-in-email');
    await requestCode(page, email);
    await page.getByLabel('6-digit code').fill('123456');
    await page.getByRole('alert').waitFor();
    await capture('sign-in-wrong-code');
    await page.getByLabel('6-digit code').fill(await device.getSignInCode(email));
    await waitUntilSynced(page);

    const sender = await createAccountClient('Partner');
    await sender.sendRequest('POST', '/partner/invite', { email });
    await page.getByRole('button', { name: /Accept/ }).waitFor();
    await capture('settings-incoming-invite');
    await pressButton(page, /Invite a partner/);
    await page.getByLabel('Partner’s e-mail address').fill(createEmail());
    await pressButton(page, 'Send invite');
    await page.getByText(/Nobody uses Pinfolio/).waitFor();
    await capture('settings-invite-refused');
    await pressButton(page, 'Close');

    await pressButton(page, /Accept/);
    await pressButton(page, /Partner Locations/);
    await capture('partner-empty');
    await pressButton(page, 'Back');
    await device.updateSettings({ textScale: 2 });
    await capture('settings-large-text');
    await device.updateSettings({ textScale: 1 });

    await pressButton(page, 'Delete all data');
    await capture('settings-delete');
    await pressButton(page, 'Close');
    await pressButton(page, 'Sign out');
    await capture('settings-sign-out');
    await pressButton(page, /Keep my atlas/);
    await pressButton(page, 'Sign in');
    await submitSignIn(device, createEmail());
    await page.getByText('This phone has another atlas').waitFor();
    await capture('sign-in-other-account');
  },
);
