import { readFileSync } from 'node:fs';
import path from 'node:path';

import type { Page } from '@playwright/test';

const FIXTURE_DIRECTORY = path.join(__dirname, '../../src/domain/import/fixtures');
export const BACKUP_PATH = path.join(__dirname, '../../src/domain/backup/fixtures/backup-1.0.json');
/** The id of Kleines Café in that backup. */
export const BACKED_UP_PLACE_ID = '5f0c7a52-91d3-4b6e-a8c4-000000000002';

export function getFixturePath(name: string): string {
  return path.join(FIXTURE_DIRECTORY, name);
}

export function createFile(name: string, content: string | Uint8Array) {
  return { name, mimeType: 'application/octet-stream', buffer: Buffer.from(content) };
}

/** Returns the sample backup with records that are older than any seeded one. */
export function createOldBackupFile() {
  const text = readFileSync(BACKUP_PATH, 'utf8').replace(/"updatedAt":\d+/g, '"updatedAt":0');
  return createFile('backup.json', text);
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
