import type { Page } from '@playwright/test';

import { createPlace } from '../src/testing/factories';
import { expect, test } from './support/fixtures';
import { createEmail } from './support/seeds';

const getSearchField = (page: Page) => page.getByRole('searchbox');
const getSuggestions = (page: Page) => page.getByRole('group', { name: 'Suggestions' });

test('acceptance 10: "st johns cafe" finds St. John\'s Café first, with suggestions shown throughout', async ({
  page,
  device,
}) => {
  const names = [
    'Cafe at St. John’s Wood',
    "St. John's Café Annex",
    "St. John's Café",
    'Star Cafe',
  ];
  await device.launch({
    places: names.map((name) => createPlace({ name })),
    accountEmail: createEmail(),
  });

  await getSearchField(page).click();
  for (const character of 'st johns cafe') {
    await page.keyboard.type(character);
    await expect(getSuggestions(page).getByText("St. John's Café", { exact: true })).toBeVisible();
  }

  await expect(getSuggestions(page).getByRole('button').first()).toHaveAccessibleName(
    /^St\. John's Café Wishlist/,
  );
});

test('choosing a saved place shows its pin card', async ({ page, device }) => {
  await device.launch({ places: [createPlace({ name: 'Noodle Room' })] });
  await getSearchField(page).fill('nodle');
  await getSuggestions(page)
    .getByRole('button', { name: /^Noodle Room/ })
    .click();

  await expect(page.getByRole('region', { name: 'Selected place' })).toContainText('Noodle Room');
});

test('offline, towns are listed under a note', async ({ page, device }) => {
  await device.launch({ settings: { isOnline: false } });
  await getSearchField(page).fill('munchen');

  await expect(page.getByText('Online results unavailable')).toBeVisible();
  await expect(getSuggestions(page).getByRole('button', { name: /^Munich/ })).toBeVisible();
});

test('an online venue is credited and opens as a draft', async ({ page, device }) => {
  await device.launch({ accountEmail: createEmail() });
  await getSearchField(page).fill('navy yard ballpark');

  await expect(page.getByText('Sample data')).toBeVisible();
  await getSuggestions(page)
    .getByRole('button', { name: /^Navy Yard Ballpark/ })
    .click();
  await expect(page.getByRole('textbox', { name: 'Name' })).toHaveValue('Navy Yard Ballpark');
});

test('a link in the search field is offered for import', async ({ page, device }) => {
  await device.launch();
  await getSearchField(page).fill('https://maps.apple.com/?ll=45.76,4.83&q=Le%20Quai');
  await page.getByRole('button', { name: /^Import this location/ }).click();

  await expect(page.getByRole('textbox', { name: 'Name' })).toHaveValue('Le Quai');
});

test('an empty ranking leads to the focused search field', async ({ page, device }) => {
  await device.launch();
  await device.openTab('Rankings');
  await page.getByRole('button', { name: /^Find a/ }).click();

  await expect(getSearchField(page)).toBeFocused();
});
