import type { Page } from '@playwright/test';

import { pressButton } from './controls';

/** `result` matches the town's row, which also names its country. */
export async function chooseTown(page: Page, field: 'From' | 'To', query: string, result: RegExp) {
  await pressButton(page, new RegExp(`^${field},`));
  await page.getByRole('searchbox', { name: 'Search towns' }).fill(query);
  await page.getByRole('dialog').getByRole('button', { name: result }).first().click();
  await page.getByRole('dialog').waitFor({ state: 'hidden' });
}

export async function chooseStrasbourgToValencia(page: Page) {
  await chooseTown(page, 'From', 'Strasbourg', /^Strasbourg/);
  await chooseTown(page, 'To', 'Valencia', /^Valencia.*Spain/);
}

/** The rows of the selected day. */
export function getStops(page: Page) {
  return page.getByRole('button', { name: /^\d+:\d\d/ });
}

/** Opens Add to trip for a saved place, from the map. */
export async function openAddToTrip(page: Page, placeName: string) {
  await page.getByRole('tab', { name: 'Map' }).click();
  await page.getByRole('searchbox').fill(placeName);
  await page.getByRole('group').getByRole('button', { name: placeName }).first().click();
  await pressButton(page, 'Details');
  await pressButton(page, 'Add to trip');
}
