import { readFile } from 'node:fs/promises';

import { createPlace } from '../src/testing/factories';
import { pressButton } from './support/controls';
import { expect, test } from './support/fixtures';
import { createEmail } from './support/seeds';
import { chooseStrasbourgToValencia, chooseTown, getStops, openAddToTrip } from './support/trips';

async function openForm(device, options = {}) {
  await device.launch({ accountEmail: createEmail(), ...options });
  await device.openTab('Trips');
  await pressButton(device.page, 'Plan a trip');
}

async function planRoadTrip(device, options = {}) {
  await openForm(device, options);
  await chooseStrasbourgToValencia(device.page);
  await pressButton(device.page, 'Plan my trip');
  await expect(getStops(device.page)).toHaveCount(4, { timeout: 30_000 });
}

async function expectInputsKept(page) {
  await expect(page.getByRole('button', { name: 'From, Strasbourg' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'To, Valencia' })).toBeVisible();
}

test('acceptance 7: a 1,400 km road trip has three days with four stops each', async ({
  page,
  device,
}) => {
  await planRoadTrip(device);

  await expect(page.getByText(/^\d days · 1,4\d\d km/)).toBeVisible();
  const dayChips = await page.getByRole('radio', { name: /^Day \d/ }).all();
  expect(dayChips.length).toBeGreaterThanOrEqual(3);
  for (const dayChip of dayChips) {
    await dayChip.click();
    await expect(dayChip).toBeChecked();
    await expect(page.getByText(/^09:00–18:30/)).toBeVisible();
    await expect(getStops(page)).toHaveText([
      /Coffee.*Verified/,
      /Lunch.*Verified/,
      /Sight.*Verified/,
      /Dinner.*Verified/,
    ]);
  }
});

test('a saved trip keeps its edits, opens offline and reaches another phone', async ({
  page,
  device,
  launchSecondDevice,
}) => {
  const accountEmail = createEmail();
  await planRoadTrip(device, { accountEmail });

  await page.getByRole('button', { name: /^Swap/ }).first().click();
  const alternative = page.getByRole('dialog').getByRole('button', { name: /away/ }).first();
  const name = await alternative
    .getByText(/^\p{L}/u)
    .first()
    .innerText();
  await alternative.click();
  await getStops(page).nth(2).click();
  await pressButton(page, 'Remove stop');
  await expect(page.getByText('(estimate)')).toHaveCount(0);
  await pressButton(page, 'Save trip');
  const other = await launchSecondDevice({ accountEmail });
  await other.openTab('Trips');
  await expect(
    other.page.getByRole('button', { name: /Strasbourg to Valencia.*11 stops/ }),
  ).toBeVisible();

  await device.setOnline(false);
  await device.restart();
  await device.openTab('Trips');
  await pressButton(page, /Strasbourg to Valencia/);
  await expect(getStops(page)).toHaveCount(3);
  await expect(getStops(page).first()).toContainText(name);
});

test('a day that an edit overfills shows a warning, and leaving asks first', async ({
  page,
  device,
}) => {
  const place = createPlace({ name: 'Louvre', category: 'Museum', lat: 48.8606, lon: 2.3376 });
  await planRoadTrip(device, { places: [place] });

  await pressButton(page, 'Add a stop');
  await pressButton(page, /^Louvre/);
  await expect(page.getByRole('alert')).toContainText('This day no longer fits');

  await pressButton(page, 'Back');
  await pressButton(page, 'Keep editing');
  await expect(getStops(page)).toHaveCount(5);
});

test('a stop opens directions and is saved to the atlas', async ({ page, device }) => {
  await planRoadTrip(device);

  await getStops(page).first().click();
  await pressButton(page, 'Directions');
  await pressButton(page, 'Save to my atlas');

  await expect(getStops(page).first()).toContainText('In your atlas');
  expect(await device.callControl('getOpenedUrls')).toEqual([
    expect.stringContaining('/maps/dir/'),
  ]);
});

test('a lost connection and a cancellation both keep the inputs', async ({ page, device }) => {
  await openForm(device);
  await chooseStrasbourgToValencia(page);

  await page.route('**/places/nearby?*', (route) => route.abort());
  await pressButton(page, 'Plan my trip');
  await expect(page.getByRole('alert')).toContainText('The connection was lost');
  await expectInputsKept(page);

  await page.route('**/places/nearby?*', () => {});
  await pressButton(page, 'Plan my trip');
  await expect(page.getByText('Choosing the stops…')).toBeVisible();
  await pressButton(page, 'Cancel');
  await expectInputsKept(page);
});

test('the form explains each request that cannot be planned', async ({ page, device }) => {
  await openForm(device);
  async function expectRefusal(message) {
    await pressButton(page, 'Plan my trip');
    await expect(page.getByRole('alert')).toContainText(message);
  }

  await expectRefusal('Choose the town you start from');
  await chooseTown(page, 'From', 'Strasbourg', /^Strasbourg/);
  await chooseTown(page, 'To', 'Strasbourg', /^Strasbourg/);
  await expectRefusal('The start and destination are the same');
  await chooseTown(page, 'To', 'Warsaw', /^Warsaw.*Poland/);
  await expectRefusal('There’s no road data');
  await chooseTown(page, 'To', 'Valencia', /^Valencia.*Spain/);
  await page.getByRole('radio', { name: 'Weekend' }).click();
  await expectRefusal('more than 6 hours of driving');

  await pressButton(page, 'Make it a road trip');
  await expect(page.getByRole('heading', { name: 'Strasbourg to Valencia' })).toBeVisible();
});

test.describe('without an account', () => {
  const places = [
    createPlace({ name: 'Old Mill', category: 'Historic', lat: 38.95, lon: -77.05 }),
    createPlace({ name: 'Secret Garden', category: 'Park', lat: 38.8, lon: -77, isPrivate: true }),
  ];

  async function buildDayTrip(device) {
    const { page } = device;
    await openForm(device, { accountEmail: undefined, places });
    await expect(page.getByText('Planning needs an account')).toBeVisible();
    await page.getByRole('radio', { name: 'Day' }).click();
    await chooseTown(page, 'From', 'Washington', /^Washington/);
    await pressButton(page, 'Build it myself');
    for (const { name } of places) {
      await pressButton(page, 'Add a stop');
      await page.getByRole('dialog').getByRole('button', { name }).click();
    }
    await pressButton(page, 'Save trip');
  }

  test('a trip built by hand has estimated drives and is shared without its private place', async ({
    page,
    device,
  }) => {
    await buildDayTrip(device);
    await expect(getStops(page)).toHaveText([/Old Mill/, /Secret Garden.*Private/]);
    await expect(page.getByText('(estimate)').first()).toBeVisible();

    await pressButton(page, 'Trip options');
    await pressButton(page, 'Share as text');
    await pressButton(page, 'Trip options');
    const download = page.waitForEvent('download');
    await pressButton(page, 'Share as a calendar file');

    const calendar = await readFile(await (await download).path(), 'utf8');
    const [text] = await device.callControl('getSharedTexts');
    for (const content of [text, calendar]) {
      expect(content).toContain('Sight: Old Mill');
      expect(content).not.toContain('Secret');
    }
  });

  test('Add to trip starts a trip with one place, then adds another to a chosen day', async ({
    page,
    device,
  }) => {
    await device.launch({ places });
    await openAddToTrip(page, 'Old Mill');
    await pressButton(page, 'Start a new trip');
    await chooseTown(page, 'From', 'Washington', /^Washington/);
    await pressButton(page, 'Build it myself');
    await expect(getStops(page)).toHaveText([/Old Mill/]);
    await pressButton(page, 'Save trip');
    await device.restart();

    await openAddToTrip(page, 'Secret Garden');
    await pressButton(page, /Around Washington/);
    await pressButton(page, /^Day 2/);

    await expect(page.getByText('Added to day 2')).toBeVisible();
    await pressButton(page, 'Add to trip');
    await expect(page.getByText('Already in this trip')).toBeVisible();
  });

  test('Undo brings back a deleted trip', async ({ page, device }) => {
    await buildDayTrip(device);

    await pressButton(page, 'Trip options');
    await pressButton(page, 'Delete trip');
    await expect(page.getByText('Where to next?')).toBeVisible();
    await pressButton(page, 'Undo');

    await expect(page.getByRole('button', { name: /A day in Washington.*2 stops/ })).toBeVisible();
  });
});
