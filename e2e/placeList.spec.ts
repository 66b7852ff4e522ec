import type { Page } from '@playwright/test';

import { createPlace } from '../src/testing/factories';
import { confirmDialog, pressButton } from './support/controls';
import { expect, test } from './support/fixtures';

const places = [
  createPlace({ name: 'Zinc', city: 'Washington', createdAt: '2027-01-01T00:00:00.000Z' }),
  createPlace({
    name: 'Bistro',
    city: 'Lyon',
    lat: 45.76,
    lon: 4.83,
    createdAt: '2027-01-02T00:00:00.000Z',
  }),
  createPlace({
    name: 'Kissa',
    city: 'Kyoto',
    lat: 35,
    lon: 135.77,
    createdAt: '2027-01-03T00:00:00.000Z',
  }),
];

/** FlashList recycles rows, so their order on screen differs from the document's. */
function expectRows(page: Page, expectedNames: string[]) {
  const listNames = () =>
    page
      .getByText(/^(Zinc|Bistro|Kissa)$/)
      .evaluateAll((elements) =>
        elements
          .sort(
            (first, second) => first.getBoundingClientRect().y - second.getBoundingClientRect().y,
          )
          .map((element) => element.textContent),
      );
  return expect.poll(listNames).toEqual(expectedNames);
}

async function selectRows(page: Page, names: string[]) {
  await pressButton(page, 'Select');
  for (const name of names) await page.getByRole('checkbox', { name }).click();
}

test.beforeEach(({ device }) => device.launch({ places, isMapAvailable: false }));

test('without a map, the list opens with the newest place first', async ({ page }) => {
  await expectRows(page, ['Kissa', 'Bistro', 'Zinc']);
  await expect(page.getByRole('button', { name: 'Show map' })).toHaveCount(0);
});

test('the list sorts by distance from the user', async ({ page }) => {
  await pressButton(page, /^Sort by/);
  await page.getByRole('radio', { name: /^Nearest/ }).click();

  await expectRows(page, ['Zinc', 'Bistro', 'Kissa']);
});

test('the list filters by city', async ({ page }) => {
  await pressButton(page, 'City');
  await page.getByRole('radio', { name: /^Lyon/ }).click();

  await expectRows(page, ['Bistro']);
});

test('places tagged together are found by that tag', async ({ page }) => {
  await selectRows(page, ['Zinc', 'Kissa']);
  await pressButton(page, 'Tag places');
  await page.getByRole('textbox', { name: 'New tag' }).fill('favourites');
  await pressButton(page, 'Add tag');

  await pressButton(page, 'Tag');
  await page.getByRole('radio', { name: /^favourites/ }).click();
  await expectRows(page, ['Kissa', 'Zinc']);
});

test('places marked as visited are offered for ranking', async ({ page }) => {
  await selectRows(page, ['Zinc', 'Kissa']);
  await pressButton(page, 'Change places');
  await pressButton(page, 'Mark as visited');

  await expect(
    page.getByRole('button', { name: /^Rank your visited places 2 places/ }),
  ).toBeVisible();
});

test('Undo restores places that were deleted together', async ({ page }) => {
  await selectRows(page, ['Zinc', 'Kissa']);
  await pressButton(page, 'Delete');
  await expect(page.getByText('Delete 2 places?')).toBeVisible();
  await confirmDialog(page, 'Delete');
  await expectRows(page, ['Bistro']);

  await pressButton(page, 'Undo');
  await expectRows(page, ['Kissa', 'Bistro', 'Zinc']);
});

test('a failed bulk edit is shown and keeps the selection', async ({ page, device }) => {
  await selectRows(page, ['Zinc']);
  await device.updateSettings({ areWritesFailing: true });
  await pressButton(page, 'Change places');
  await pressButton(page, 'Mark as visited');

  await expect(page.getByRole('alert')).toContainText('Couldn’t save');
  await expect(page.getByRole('heading', { name: '1 selected' })).toBeVisible();
});
