import type { Page } from '@playwright/test';

/** A string `name` must match the whole label. */
export function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true });
}

export function pressButton(page: Page, name: string | RegExp) {
  return getButton(page, name).click();
}

export function confirmDialog(page: Page, name: string) {
  return page.getByRole('alertdialog').getByRole('button', { name }).click();
}
