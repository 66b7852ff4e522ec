import { defineScreens } from '../support/catalog';
import { getClockOffsetMs, MONDAY_EVENING, TUESDAY_AT_TEN } from '../support/datePlans';
import { createEmail } from '../support/seeds';

const clockOffsetMs = getClockOffsetMs(MONDAY_EVENING);

defineScreens(
  'date ideas and journal',
  { accountEmail: createEmail(), settings: { clockOffsetMs } },
  async ({ page, device, capture }) => {
    const pressButton = (name: string | RegExp) => page.getByRole('button', { name }).click();
    await device.openTab('Date ideas');
    await page.getByText('New places: Sample data').waitFor();
    await capture('dates-ideas');

    await page.getByRole('checkbox').first().click();
    await page.getByRole('checkbox').last().click();
    await pressButton(/^Plan it/);
    await capture('dates-plan');
    await pressButton('Save plan');
    await page.getByText('Coming up').first().scrollIntoViewIfNeeded();
    await capture('dates-upcoming');
    await pressButton(/Monday.* 11 January/);
    await capture('dates-plan-options');
    await pressButton('Close');

    await device.updateSettings({ notificationPermission: 'denied' });
    await device.setClock(TUESDAY_AT_TEN);
    await device.openTab(/^Journal/);
    await capture('journal');
    await pressButton('Share your totals');
    await capture('journal-share');
    await pressButton('Close');
    await page.getByRole('button', { name: 'Review', exact: true }).first().click();
    await capture('dates-review');
    await pressButton('Back');

    await device.updateSettings({ textScale: 2 });
    await capture('journal-large-text');
    await device.openTab('Date ideas');
    await capture('dates-large-text');
  },
);

defineScreens(
  'date ideas and journal without data',
  { scenario: 'empty', settings: { clockOffsetMs } },
  async ({ page, device, capture }) => {
    await device.openTab('Journal');
    await capture('journal-empty');
    await device.openTab('Date ideas');
    await capture('dates-ask-location');
    await page.getByRole('button', { name: 'Use my location' }).click();
    await capture('dates-nothing-nearby');
    await device.setOnline(false);
    await capture('dates-offline');
    await device.updateSettings({ locationPermission: 'denied' });
    await device.callControl('returnToForeground');
    await capture('dates-location-denied');
    await page.getByRole('button', { name: 'Pick a centre on the map' }).click();
    await capture('dates-pick-center');
  },
);
