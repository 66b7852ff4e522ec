import type { Page, Route } from '@playwright/test';

import { createUpsert } from '../../src/domain/model/records';
import { createPlace, createVisit } from '../../src/testing/factories';
import { defineScreens } from '../support/catalog';
import { getClockOffsetMs, MONDAY_EVENING } from '../support/datePlans';
import { chooseFile, createFile } from '../support/files';
import { pressButton } from '../support/controls';
import { getField, openPlaceDetails } from '../support/places';
import { createEmail } from '../support/seeds';

const ballpark = createPlace({
  name: 'Navy Yard Ballpark',
  category: 'Ballpark',
  lat: 38.873,
  lon: -77.0074,
});

/** Leaves requests to `urlGlob` pending. The returned function fails them, and all later ones. */
async function holdRequests(page: Page, urlGlob: string) {
  const pendingRoutes: Route[] = [];
  await page.route(urlGlob, (route) => pendingRoutes.push(route));
  return async () => {
    await page.route(urlGlob, (route) => route.abort());
    await Promise.all(pendingRoutes.map((route) => route.abort()));
  };
}

defineScreens(
  'slow and failing server',
  {
    scenario: 'empty',
    places: [ballpark],
    accountEmail: createEmail(),
    settings: { locationPermission: 'granted', clockOffsetMs: getClockOffsetMs(MONDAY_EVENING) },
  },
  async ({ page, device, capture }) => {
    const failEventRequests = await holdRequests(page, '**/events?*');
    await openPlaceDetails(page, ballpark.name);
    await page.getByRole('heading', { name: 'Upcoming events' }).scrollIntoViewIfNeeded();
    await capture('events-loading');
    await failEventRequests();
    await page.getByText('Couldn’t load events.').scrollIntoViewIfNeeded();
    await capture('events-failed');
    await pressButton(page, 'Back');

    const failVenueRequests = await holdRequests(page, '**/places/nearby?*');
    await device.openTab('Date ideas');
    await capture('dates-loading');
    await failVenueRequests();
    await page.getByText(/^Couldn’t load new places/).scrollIntoViewIfNeeded();
    await capture('dates-failed');
  },
);

defineScreens('failed write', {}, async ({ page, device, capture }) => {
  await openPlaceDetails(page, 'Noodle Room');
  await pressButton(page, 'Edit');
  await getField(page, 'Name').fill('Noodle Palace');
  await device.updateSettings({ areWritesFailing: true });
  await pressButton(page, 'Save');
  await page.getByText(/^Couldn’t save that/).waitFor();
  await capture('write-failed');
});

const ownerEmail = createEmail();

defineScreens(
  'place deleted on another device',
  { scenario: 'empty', places: [ballpark], accountEmail: ownerEmail },
  async ({ page, capture, launchSecondDevice }) => {
    await openPlaceDetails(page, ballpark.name);
    const { page: otherPage } = await launchSecondDevice({ accountEmail: ownerEmail });
    await openPlaceDetails(otherPage, ballpark.name);
    await pressButton(otherPage, 'More actions');
    await pressButton(otherPage, 'Delete place');
    await pressButton(otherPage, 'Delete');
    await page.getByText('This place was deleted').waitFor();
    await capture('place-deleted');
  },
);

defineScreens('file being read', { scenario: 'empty' }, async ({ page, capture }) => {
  await page.evaluate(() => {
    File.prototype.arrayBuffer = () => new Promise(() => {});
  });
  await pressButton(page, 'Import saved places');
  await chooseFile(page, createFile('Saved Places.csv', 'Name\n'));
  await page.getByRole('progressbar').waitFor();
  await capture('import-progress');
});

// The Journal throws while it formats this date.
const corruptVisit = createVisit({ placeId: ballpark.id, date: 'not-a-date' });

defineScreens(
  'crash',
  { scenario: 'empty', places: [ballpark], records: [createUpsert('visit', corruptVisit)] },
  async ({ page, device, capture }) => {
    await device.openTab('Journal');
    await page.getByText('Pinfolio ran into a problem').waitFor();
    await capture('crash');
  },
);
