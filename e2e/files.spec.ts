import { readFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';

import { createDeletion } from '../src/domain/model/records';
import { createPlace } from '../src/testing/factories';
import { pressButton } from './support/controls';
import {
  BACKED_UP_PLACE_ID,
  BACKUP_PATH,
  chooseFile,
  createFile,
  createLargeFile,
  createOldBackupFile,
  getFixturePath,
  openSettingsPage,
} from './support/files';
import { expect, test } from './support/fixtures';
import { createEmail } from './support/seeds';

const GOOGLE_LIST_PATH = getFixturePath('takeout-list-blank-row.csv');

async function previewFile(page: Page, file: Parameters<typeof chooseFile>[1]) {
  await pressButton(page, 'Import saved places');
  await chooseFile(page, file);
}

async function downloadFile(page: Page, buttonName: string | RegExp) {
  const downloadEvent = page.waitForEvent('download');
  await pressButton(page, buttonName);
  const download = await downloadEvent;
  return createFile(download.suggestedFilename(), await readFile(await download.path()));
}

async function expectEmptyAtlas(page: Page) {
  await expect(page.getByText('Start your atlas')).toBeVisible();
}

test('imports a Google list offline as approximate pins that survive a restart', async ({
  page,
  device,
}) => {
  await device.launch({ settings: { isOnline: false } });
  await previewFile(page, GOOGLE_LIST_PATH);
  await page.getByRole('tab', { name: 'Skipped: 1' }).click();
  await expect(page.getByText('Its link isn’t a place on a map')).toBeVisible();
  await pressButton(page, 'Import 3 places');
  await expect(page.getByText('2 pins are approximate')).toBeVisible();

  await device.restart();
  await pressButton(page, 'Show list');
  await expect(page.getByRole('button', { name: /Park Güell.*Approximate/ })).toBeVisible();
});

test('finds nothing new in a file that was imported before', async ({ page, device }) => {
  await device.launch();
  await previewFile(page, GOOGLE_LIST_PATH);
  await pressButton(page, 'Import 3 places');
  await pressButton(page, 'Open the map');

  await openSettingsPage(page, /^Import/);
  await chooseFile(page, GOOGLE_LIST_PATH);
  await expect(page.getByText('There’s nothing new in this file.')).toBeVisible();
  await expect(page.getByRole('tab', { name: 'Duplicates: 3' })).toBeVisible();
});

test('undoes an import', async ({ page, device }) => {
  await device.launch();
  await previewFile(page, getFixturePath('mapstr-export.zip'));
  await pressButton(page, 'Import 2 places');
  await pressButton(page, 'Undo import');
  await pressButton(page, 'Back');
  await expectEmptyAtlas(page);
});

test('returns to the preview and adds nothing when an import is cancelled', async ({
  page,
  device,
}) => {
  await device.launch();
  await previewFile(page, createLargeFile(50_000));
  await page.getByRole('button', { name: 'Import 50,000 places' }).click({ timeout: 60_000 });
  await pressButton(page, 'Cancel');
  await expect(page.getByRole('heading', { name: 'Review import' })).toBeVisible();
  await pressButton(page, 'Back');
  await expectEmptyAtlas(page);
});

test('reports a failed write and keeps the batch’s choices', async ({ page, device }) => {
  await device.launch();
  await previewFile(page, GOOGLE_LIST_PATH);
  await page.getByRole('radio', { name: 'Visited' }).click();
  await device.updateSettings({ areWritesFailing: true });
  await pressButton(page, 'Import 3 places');
  await expect(page.getByText(/Couldn’t save that/)).toBeVisible();
  await expect(page.getByRole('radio', { name: 'Visited' })).toBeChecked();
});

test('names the cause when a file is truncated', async ({ page, device }) => {
  await device.launch();
  await previewFile(page, createFile('Rome.kml', '<kml><Document><Placemark>'));
  await expect(page.getByText(/“Rome.kml” is incomplete or damaged/)).toBeVisible();
});

test('geocodes a row without coordinates when signed in', async ({ page, device }) => {
  await device.launch({ accountEmail: createEmail() });
  await previewFile(
    page,
    createFile('ideas.csv', 'Name,Address\nNavy Yard Ballpark,"15 Harbor Road, Washington"'),
  );
  await pressButton(page, 'Import 1 place');
  await pressButton(page, 'Open the map');
  await pressButton(page, 'Show list');
  await expect(page.getByRole('button', { name: /Navy Yard Ballpark/ })).toBeVisible();
});

test('restores a backup on another phone, with a private place still private', async ({
  page,
  device,
  launchSecondDevice,
}) => {
  await device.launch({ places: [createPlace({ name: 'Secret Garden', isPrivate: true })] });
  await openSettingsPage(page, /^Export/);
  const backupFile = await downloadFile(page, /^Save a backup/);

  const { page: otherPage } = await launchSecondDevice();
  await previewFile(otherPage, backupFile);
  await pressButton(otherPage, 'Restore');
  await pressButton(otherPage, 'Show list');
  await expect(otherPage.getByRole('button', { name: /Secret Garden.*Private/ })).toBeVisible();
});

test('brings back a place deleted since the backup on request', async ({ page, device }) => {
  await device.launch({ records: [createDeletion('place', BACKED_UP_PLACE_ID)] });
  await previewFile(page, createOldBackupFile());
  await page.getByRole('switch', { name: 'Bring these back too' }).click();
  await pressButton(page, 'Restore');
  await pressButton(page, 'Show list');
  await expect(page.getByRole('button', { name: /Kleines Café.*Private/ })).toBeVisible();
});

test('refuses a backup from a newer version', async ({ page, device }) => {
  const text = (await readFile(BACKUP_PATH, 'utf8')).replace('"version":1', '"version":2');
  await device.launch();
  await previewFile(page, createFile('backup.json', text));
  await expect(page.getByText(/made by a newer version of Pinfolio/)).toBeVisible();
});

test('leaves private places out of an export on request', async ({ page, device }) => {
  await device.launch({
    places: [
      createPlace({ name: 'Open Market' }),
      createPlace({ name: 'Secret Garden', isPrivate: true }),
    ],
  });
  await openSettingsPage(page, /^Export/);
  await page.getByRole('switch', { name: 'Include private places' }).click();
  const text = (await downloadFile(page, /^CSV/)).buffer.toString();
  expect(text).toContain('Open Market');
  expect(text).not.toContain('Secret Garden');
});
