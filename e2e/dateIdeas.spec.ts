import { createPlace } from '../src/testing/factories';
import { pressButton } from './support/controls';
import {
  createPlanRecord,
  getClockOffsetMs,
  MONDAY_EVENING,
  TUESDAY_AT_TEN,
} from './support/datePlans';
import { expect, test } from './support/fixtures';
import { createEmail, createRankedRecords } from './support/seeds';

const createWishes = (count) =>
  Array.from({ length: count }, (_, index) =>
    createPlace({ name: `Wish ${index}`, lat: 38.9 + index / 1000 }),
  );

async function openDateIdeas(device, { settings = {}, ...options }) {
  await device.launch({
    ...options,
    settings: {
      locationPermission: 'granted',
      clockOffsetMs: getClockOffsetMs(MONDAY_EVENING),
      ...settings,
    },
  });
  await device.openTab('Date ideas');
}

async function planFirstIdea(page) {
  await page.getByRole('checkbox').first().click();
  await pressButton(page, 'Plan it (1)');
  await pressButton(page, 'Save plan');
}

const getReminderTimes = async (device) =>
  (await device.callControl('getScheduledNotifications')).map(({ at }) => at.toISOString());

test('acceptance 5: suggests 2 favourites and 3 new places for Cozy, Evening, 5 km', async ({
  page,
  device,
}) => {
  const favorites = [
    createPlace({ name: 'The Lantern', category: 'Bar' }),
    createPlace({ name: 'Paper & Bean', category: 'Cafe' }),
  ];
  await openDateIdeas(device, {
    records: createRankedRecords(favorites),
    places: createWishes(10),
  });
  await page.getByRole('radio', { name: 'Cozy' }).click();
  await page.getByRole('radio', { name: 'Evening' }).click();

  await expect(page.getByText('5 km', { exact: true })).toBeVisible();
  await expect(page.getByRole('checkbox')).toHaveCount(5);
  await expect(page.getByRole('checkbox', { name: /Favourite$/ })).toHaveCount(2);
  await expect(page.getByRole('checkbox', { name: /New$/ })).toHaveCount(3);
});

test('acceptance 6: delivers the review reminder at 10:00 on the day after a date', async ({
  page,
  device,
}) => {
  await openDateIdeas(device, { places: createWishes(1) });
  await planFirstIdea(page);
  await expect.poll(() => getReminderTimes(device)).toEqual(['2027-01-12T15:00:00.000Z']);

  await device.setClock(TUESDAY_AT_TEN);
  expect(await device.callControl('getDeliveredNotifications')).toMatchObject([
    { title: 'How was Wish 0?' },
  ]);
  await device.openTab('Journal');
  await expect(page.getByRole('button', { name: 'Review', exact: true })).toBeVisible();
});

test('leads from a tapped reminder through the visit to Compare', async ({ page, device }) => {
  const place = createPlace({ name: 'Bistro Sud' });
  const plan = createPlanRecord([place.id]);
  await device.launch({
    places: [place],
    records: [plan, ...createRankedRecords([createPlace()])],
    settings: { clockOffsetMs: getClockOffsetMs(TUESDAY_AT_TEN) },
  });
  await device.callControl('tapNotification', plan.id);
  await pressButton(page, 'Log visit to Bistro Sud');
  await pressButton(page, 'Save visit');
  await expect(page.getByText('Which was better?')).toBeVisible();
});

test('shows a badge on the Journal tab when notifications are denied, until the review ends', async ({
  page,
  device,
}) => {
  await openDateIdeas(device, {
    places: createWishes(1),
    settings: { notificationPermission: 'denied' },
  });
  await planFirstIdea(page);
  await device.setClock(TUESDAY_AT_TEN);
  await device.openTab('Journal, 1 review due');
  await pressButton(page, 'Review');
  await pressButton(page, 'We didn’t go');
  await expect(page.getByRole('tab', { name: 'Journal', exact: true })).toBeVisible();
});

test('moves the reminder with its plan', async ({ page, device }) => {
  await openDateIdeas(device, { places: createWishes(1) });
  await planFirstIdea(page);
  await page.getByRole('button', { name: /Monday.* 11 January/ }).click();
  await pressButton(page, 'Move to another day');
  await page.getByRole('button', { name: /^Date/ }).click();
  await page.locator('input[type=date]').fill('2027-03-13');
  await pressButton(page, 'Move date');
  // Daylight saving time starts in New York in the night to 14 March.
  await expect.poll(() => getReminderTimes(device)).toEqual(['2027-03-14T14:00:00.000Z']);
});

test('cancels the reminder with its plan', async ({ page, device }) => {
  await openDateIdeas(device, { places: createWishes(1) });
  await planFirstIdea(page);
  await expect.poll(() => getReminderTimes(device)).toHaveLength(1);
  await page.getByRole('button', { name: /Monday.* 11 January/ }).click();
  await pressButton(page, 'Cancel plan');
  await expect.poll(() => getReminderTimes(device)).toEqual([]);
});

test('shows other places after Shuffle', async ({ page, device }) => {
  await openDateIdeas(device, { places: createWishes(10) });
  const firstIdeas = await page.getByRole('checkbox').allTextContents();
  await pressButton(page, 'Shuffle');
  await expect(page.getByRole('checkbox')).toHaveCount(5);
  expect(
    (await page.getByRole('checkbox').allTextContents()).filter((text) =>
      firstIdeas.includes(text),
    ),
  ).toEqual([]);
});

test('finds a farther place after the radius is widened', async ({ page, device }) => {
  await openDateIdeas(device, { places: [createPlace({ name: 'Far Table', lat: 39 })] });
  await expect(page.getByText('Nothing nearby—widen the radius.')).toBeVisible();
  await pressButton(page, 'Widen to 15 km');
  await expect(page.getByRole('checkbox', { name: /^Far Table/ })).toBeVisible();
});

test('asks for a centre on the map when location is denied', async ({ page, device }) => {
  await openDateIdeas(device, {
    places: createWishes(1),
    settings: { locationPermission: 'denied' },
  });
  await pressButton(page, 'Pick a centre on the map');
  await pressButton(page, 'Look here');
  await expect(page.getByRole('checkbox', { name: /^Wish 0/ })).toBeVisible();
});

test('adds places from place data when signed in, and drops them offline', async ({
  page,
  device,
}) => {
  await openDateIdeas(device, { places: createWishes(1), accountEmail: createEmail() });
  await expect(page.getByRole('checkbox')).toHaveCount(5);
  await device.setOnline(false);
  await expect(page.getByRole('checkbox')).toHaveCount(1);
});

test('shows where a new venue is, and selects it from there', async ({ page, device }) => {
  await openDateIdeas(device, { accountEmail: createEmail() });
  await page
    .getByRole('button', { name: /^Where is / })
    .first()
    .click();
  await expect(page.getByRole('dialog').getByText(/^38\.\d+, -7\d\.\d+$/)).toBeVisible();
  await pressButton(page, 'Choose for this date');
  await expect(page.getByRole('button', { name: 'Plan it (1)' })).toBeVisible();
});
