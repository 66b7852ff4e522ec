import type { Page } from '@playwright/test';

import { createPlace } from '../src/testing/factories';
import { getButton } from './support/controls';
import type { Device } from './support/Device';
import { expect, test } from './support/fixtures';

/** In the first view of an empty atlas, this point is in Germany. */
const LAND_POINT = { x: 240, y: 350 };

const getPin = (page: Page, name: string) => getButton(page, new RegExp(`^${name}, `));

async function addPlaceByLongPress(device: Device, name: string) {
  const { page } = device;
  await device.longPress(page.getByRole('region', { name: 'Map of your places' }), LAND_POINT);
  await page.getByRole('textbox', { name: 'Name' }).fill(name);
  await page.getByRole('button', { name: 'Save', exact: true }).click();
}

test('acceptance 1: a place added by long press in airplane mode is still there after a restart', async ({
  page,
  device,
}) => {
  await device.launch({ scenario: 'fresh', settings: { isOnline: false } });
  await getButton(page, 'Skip').click();

  await addPlaceByLongPress(device, 'Picnic spot');
  await expect(getPin(page, 'Picnic spot')).toBeVisible();

  await device.restart();
  await expect(getPin(page, 'Picnic spot')).toBeVisible();
});

test('a long press fills in the country from bundled data', async ({ page, device }) => {
  await device.launch({ settings: { isOnline: false } });
  await device.longPress(page.getByRole('region', { name: 'Map of your places' }), LAND_POINT);

  await expect(page.getByRole('textbox', { name: 'Country' })).toHaveValue('Germany');
});

test('the signed-out app makes no request', async ({ page, device, baseURL }) => {
  const urls: string[] = [];
  page.on('request', (request) => urls.push(request.url()));
  page.on('websocket', (socket) => urls.push(socket.url()));
  await device.launch({ scenario: 'demo-offline' });

  await page.getByRole('searchbox').fill('navy yard');
  await expect(page.getByText('Online results unavailable')).toBeVisible();
  await getButton(page, /^Navy Yard Ballpark Visited/).click();
  await addPlaceByLongPress(device, 'Picnic spot');
  await page.getByRole('searchbox').fill('navy yard');
  await getButton(page, /^Navy Yard Ballpark Visited/).click();
  await getButton(page, 'Details').click();
  await expect(page.getByRole('heading', { name: 'Upcoming events' })).toBeVisible();
  await device.callControl('shareText', 'https://maps.app.goo.gl/abc123');
  await device.setOnline(false);
  await device.setOnline(true);
  await device.callControl('returnToForeground');
  await device.restart();
  for (const tab of ['Rankings', 'Date ideas', 'Trips', 'Journal']) await device.openTab(tab);

  // The preview's own host serves the bundle, fonts and workers.
  const previewHost = new URL(baseURL!).host;
  expect(urls.filter((url) => !url.includes(previewHost) && !url.startsWith('data:'))).toEqual([]);
});

test('a status filter hides the other pins', async ({ page, device }) => {
  await device.launch({
    places: [
      createPlace({ name: 'Lantern', status: 'visited' }),
      createPlace({ name: 'Ember', lat: 38.92 }),
    ],
  });
  await expect(getPin(page, 'Ember')).toBeVisible();
  await page.getByRole('checkbox', { name: 'Visited' }).click();

  await expect(getPin(page, 'Lantern')).toBeVisible();
  await expect(getPin(page, 'Ember')).toHaveCount(0);
});

test('pressing a cluster zooms in until its pins separate', async ({ page, device }) => {
  await device.launch({
    places: [
      createPlace({ name: 'Lantern' }),
      createPlace({ name: 'Ember', lat: 38.91 }),
      createPlace({ name: 'Harbour', lat: 39.9 }),
    ],
  });
  await getButton(page, 'Group of 2 places').click();

  await expect(getPin(page, 'Lantern')).toBeVisible();
  await expect(getPin(page, 'Ember')).toBeVisible();
});

test('places at identical coordinates are chosen from a list', async ({ page, device }) => {
  await device.launch({
    places: [createPlace({ name: 'Lantern' }), createPlace({ name: 'Ember' })],
  });
  await getButton(page, 'Group of 2 places').click();
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /^Ember/ })
    .click();

  await expect(page.getByRole('region', { name: 'Selected place' })).toContainText('Ember');
});

test('locate moves the map to the user, and the map reopens there', async ({ page, device }) => {
  const inLyon = { city: 'Lyon', lat: 45.76, lon: 4.83 };
  const nearbyPlace = createPlace({ name: 'Lantern', lat: 38.904, lon: -77.036 });
  await device.launch({ places: [createPlace(inLyon), createPlace(inLyon), nearbyPlace] });
  await getButton(page, 'Show my location').click();
  await expect(getPin(page, 'Lantern')).toBeVisible();

  await device.restart();
  await expect(getPin(page, 'Lantern')).toBeVisible();
});

test('locate without permission offers the system settings', async ({ page, device }) => {
  await device.launch({ settings: { locationPermission: 'denied' } });
  await getButton(page, 'Show my location').click();
  await page.getByRole('status').getByRole('button', { name: 'Settings' }).click();

  expect(await device.callControl('getOpenedUrls')).toEqual(['app-settings:']);
});

test('the Partner filter leaves only the partner’s pins, whose cards are read-only', async ({
  page,
  device,
}) => {
  await device.launch({ scenario: 'demo' });
  await page.getByRole('checkbox', { name: 'Partner' }).click();
  await getButton(page, /your partner’s$/)
    .first()
    .dispatchEvent('click');

  const card = page.getByRole('region', { name: 'Selected place' });
  await expect(card).toContainText('Partner’s');
  await expect(card.getByRole('button')).toHaveText(['Details']);
  await expect(getButton(page, /, (Visited|Wishlist)$/)).toHaveCount(0);
});

test('Paste link appears when a link is copied, and opens the import', async ({ page, device }) => {
  await device.launch();
  await expect(getButton(page, 'Paste link')).toHaveCount(0);
  await device.updateSettings({
    clipboardText: 'https://maps.apple.com/?ll=45.76,4.83&q=Le%20Quai',
  });
  await getButton(page, 'Paste link').click();

  await expect(page.getByRole('textbox', { name: 'Name' })).toHaveValue('Le Quai');
});
