import type { Page } from '@playwright/test';

import type { Place } from '../src/domain/model/place';
import { createPlace } from '../src/testing/factories';
import { pressButton } from './support/controls';
import type { Device } from './support/Device';
import { expect, test } from './support/fixtures';
import { createRankedRecords } from './support/seeds';

function createPlaces(names: string[], fields: Partial<Place> = {}): Place[] {
  return names.map((name) => createPlace({ name, status: 'visited', ...fields }));
}

async function openRankings(device: Device, ranked: Place[], unranked: Place[] = []) {
  await device.launch({ records: createRankedRecords(ranked), places: unranked });
  await device.openTab('Rankings');
}

function getRowLabels(page: Page) {
  return page
    .getByRole('button', { name: /^#\d+, / })
    .evaluateAll((rows) => rows.map((row) => row.getAttribute('aria-label') ?? ''));
}

function expectOrder(page: Page, names: string[]) {
  return expect
    .poll(async () => (await getRowLabels(page)).map((label) => label.split(', ')[1]))
    .toEqual(names);
}

test('acceptance 3: ranks an eighth restaurant in at most 3 comparisons, with scores from 10.0 to 1.0', async ({
  page,
  device,
}) => {
  await device.launch({
    records: createRankedRecords(createPlaces(['A', 'B', 'C', 'D', 'E', 'F', 'G'])),
    places: [createPlace({ name: 'Bistro Sud', status: 'wishlist' })],
  });
  await page.getByRole('searchbox').fill('Bistro Sud');
  await page
    .getByRole('button', { name: /^Bistro Sud/ })
    .first()
    .click();
  await pressButton(page, 'Log visit');
  await pressButton(page, 'Save visit');

  await expect(page.getByText('Dining · question 1 of up to 3')).toBeVisible();
  await pressButton(page, 'Bistro Sud was better');
  await pressButton(page, 'B was better');
  await pressButton(page, 'Bistro Sud was better');
  await expect(page.getByText('#3 of 8 in Dining').last()).toBeVisible();
  await pressButton(page, 'See ranking');

  await expect
    .poll(() => getRowLabels(page))
    .toEqual([
      '#1, A, score 10.0',
      '#2, B, score 8.7',
      '#3, Bistro Sud, score 7.4',
      '#4, C, score 6.1',
      '#5, D, score 4.9',
      '#6, E, score 3.6',
      '#7, F, score 2.3',
      '#8, G, score 1.0',
    ]);
});

test('acceptance 4: shows the empty state after the only ranked bar is deleted', async ({
  page,
  device,
}) => {
  await openRankings(device, createPlaces(['The Lantern'], { category: 'Bar' }));
  await pressButton(page, /^#1, The Lantern/);
  await pressButton(page, /^More/);
  await pressButton(page, /^Delete/);
  await page
    .getByRole('alertdialog')
    .getByRole('button', { name: /^Delete/ })
    .click();

  await expect(page.getByRole('tab', { name: 'Bar', selected: true, exact: true })).toBeVisible();
  await expect(page.getByText('Log a visit to start ranking.')).toBeVisible();
});

test('inserts a tied place directly after its reference', async ({ page, device }) => {
  await openRankings(device, createPlaces(['A', 'B', 'C']), createPlaces(['New']));
  await pressButton(page, 'Rank New');
  await pressButton(page, 'Too close');
  await pressButton(page, 'Done');
  await expectOrder(page, ['A', 'B', 'New', 'C']);
});

test('undoes the last answer from the result, and leaves a skipped place unranked', async ({
  page,
  device,
}) => {
  await openRankings(device, createPlaces(['A']), createPlaces(['New']));
  await pressButton(page, 'Rank New');
  await pressButton(page, 'New was better');
  await pressButton(page, 'Undo last answer');
  await pressButton(page, 'Skip');
  await expect(page.getByRole('heading', { name: 'Not ranked yet' })).toBeVisible();
  await expectOrder(page, ['A']);
});

test('keeps the question open when the rank cannot be saved', async ({ page, device }) => {
  await openRankings(device, createPlaces(['A']), createPlaces(['New']));
  await pressButton(page, 'Rank New');
  await device.updateSettings({ areWritesFailing: true });
  await pressButton(page, 'New was better');
  await expect(page.getByRole('alert')).toContainText('Couldn’t save');

  await device.updateSettings({ areWritesFailing: false });
  await pressButton(page, 'New was better');
  await expect(page.getByText('#1 of 2 in Dining')).toBeVisible();
});

test('keeps the order of a dragged number one after a restart', async ({ page, device }) => {
  await openRankings(device, createPlaces(['A', 'B', 'C', 'D']));
  const target = (await page.getByRole('button', { name: 'Reorder or remove C' }).boundingBox())!;
  await page.getByRole('button', { name: 'Reorder or remove A' }).hover();
  await page.mouse.down();
  await page.waitForTimeout(600);
  await page.mouse.move(target.x + target.width / 2, target.y + target.height / 3, { steps: 20 });
  await page.mouse.up();
  await expectOrder(page, ['B', 'C', 'A', 'D']);

  await device.restart();
  await device.openTab('Rankings');
  await expectOrder(page, ['B', 'C', 'A', 'D']);
});

test('moves a place without dragging', async ({ page, device }) => {
  await openRankings(device, createPlaces(['A', 'B', 'C']));
  await pressButton(page, 'Reorder or remove C');
  await pressButton(page, 'Move up');
  await expectOrder(page, ['A', 'C', 'B']);
});

test('restores a removed place to its rank with Undo', async ({ page, device }) => {
  await openRankings(device, createPlaces(['A', 'B', 'C']));
  await pressButton(page, 'Reorder or remove B');
  await pressButton(page, /^Remove from ranking/);
  await expectOrder(page, ['A', 'C']);
  await pressButton(page, 'Undo');
  await expectOrder(page, ['A', 'B', 'C']);
});

test('keeps the overall ranks and disables reordering under a city filter', async ({
  page,
  device,
}) => {
  await openRankings(device, [
    ...createPlaces(['A'], { city: 'Lyon' }),
    ...createPlaces(['B', 'C'], { city: 'Porto' }),
  ]);
  await pressButton(page, 'Filter by city');
  await page.getByRole('radio', { name: 'Porto' }).click();
  await expect.poll(() => getRowLabels(page)).toEqual(['#2, B, score 5.5', '#3, C, score 1.0']);

  await pressButton(page, 'Reorder or remove B');
  await expect(page.getByRole('button', { name: 'Rank again' })).toBeVisible();
  await expect(page.getByRole('button', { name: /^Move/ })).toHaveCount(0);
});

test('works through the unranked visited places', async ({ page, device }) => {
  await openRankings(device, [], createPlaces(['A', 'B']));
  await pressButton(page, 'Rank all 2');
  await pressButton(page, 'Start ranking');
  await pressButton(page, 'Next place (1 left)');
  await pressButton(page, 'B was better');
  await pressButton(page, 'Done');
  await pressButton(page, 'See rankings');
  await expectOrder(page, ['B', 'A']);
});

test('offers to rank a place again after another visit', async ({ page, device }) => {
  await openRankings(device, createPlaces(['A', 'B']));
  await pressButton(page, /^#2, B/);
  await pressButton(page, 'Log visit');
  await pressButton(page, 'Save visit');
  await pressButton(page, 'Rank again');
  await pressButton(page, 'B was better');
  await pressButton(page, 'See ranking');
  await expectOrder(page, ['B', 'A']);
});

test('asks before discarding the note of a visit', async ({ page, device }) => {
  await openRankings(device, createPlaces(['A']));
  await pressButton(page, /^#1, A/);
  await pressButton(page, 'Log visit');
  await page.getByRole('textbox', { name: 'Note' }).fill('Get the lamb again');
  await pressButton(page, 'Back');
  await pressButton(page, 'Keep editing');
  await expect(page.getByRole('textbox', { name: 'Note' })).toHaveValue('Get the lamb again');
});

test('shares the ten best places that are not private as an image', async ({ page, device }) => {
  const publicNames = Array.from({ length: 11 }, (_, index) => `Public ${index + 1}`);
  await openRankings(device, [
    ...createPlaces(['Hideaway'], { isPrivate: true }),
    ...createPlaces(publicNames),
  ]);
  await pressButton(page, 'Share your top ten');
  await expect(page.getByRole('listitem')).toHaveCount(10);
  await expect(page.getByRole('dialog')).not.toContainText('Hideaway');

  const download = page.waitForEvent('download');
  await pressButton(page, 'Share image');
  expect((await download).suggestedFilename()).toBe('pinfolio-top-dining.png');
});

test('a shared link closes an unfinished comparison', async ({ page, device }) => {
  await openRankings(device, createPlaces(['A']), createPlaces(['B']));
  await pressButton(page, 'Rank B');
  await device.callControl('shareText', 'geo:38.9,-77.03');
  await pressButton(page, 'Back');

  await expect(page.getByRole('button', { name: 'Rank B' })).toBeVisible();
  await expect(page.getByText('Which was better?')).toBeHidden();
});
