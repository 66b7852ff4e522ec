import type { Page } from '@playwright/test';

export function pressButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name }).click();
}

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
