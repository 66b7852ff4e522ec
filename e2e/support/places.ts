import type { Page } from '@playwright/test';

import { getButton } from './controls';

export function getField(page: Page, name: string) {
  return page.getByRole('textbox', { name, exact: true });
}

/** Opens the details of the saved place whose name starts with `name`, from the map. */
export async function openPlaceDetails(page: Page, name: string) {
  await page.getByRole('searchbox').fill(name);
  await page
    .getByRole('group', { name: 'Suggestions' })
    .getByRole('button', { name })
    .first()
    .click();
  await getButton(page, 'Details').click();
}
