import path from 'node:path';

import type { Page } from '@playwright/test';

const FIXTURE_DIRECTORY = path.join(__dirname, '../../src/domain/import/fixtures');
export const BACKUP_PATH = path.join(__dirname, '../../src/domain/backup/fixtures/backup-1.0.json');

export function getFixturePath(name: string): string {
  return path.join(FIXTURE_DIRECTORY, name);
}

export function createFile(name: string, content: string | Uint8Array) {
  return { name, mimeType: 'application/octet-stream', buffer: Buffer.from(content) };
}

/** Returns a spreadsheet of distinct places around Paris. */
export function createLargeFile(rowCount: number) {
  const rows = Array.from(
    { length: rowCount },
    (_, index) => `Place ${index},${48 + index / rowCount},2.3`,
  );
  return createFile('places.csv', `name,lat,lon\n${rows.join('\n')}`);
}

/** Presses the screen's "Choose…" button and picks `file`. */
export async function chooseFile(page: Page, file: string | ReturnType<typeof createFile>) {
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: /^Choose a/ }).click();
  await (await fileChooser).setFiles(file);
}

export async function openSettingsPage(page: Page, name: RegExp) {
  await page.getByRole('button', { name: 'Settings' }).click();
  await page.getByRole('button', { name }).click();
}
