import { readFileSync } from 'node:fs';

import { zipSync } from 'fflate';

import { createDeletion } from '../../src/domain/model/records';
import { defineScreens } from '../support/catalog';
import {
  BACKED_UP_PLACE_ID,
  chooseFile,
  createFile,
  createOldBackupFile,
  getFixturePath,
  openSettingsPage,
} from '../support/files';

const takeoutFile = createFile(
  'takeout-20270111.zip',
  zipSync({
    'Saved/Want to go.csv': readFileSync(getFixturePath('takeout-list-blank-row.csv')),
    'Maps/Saved Places.json': readFileSync(getFixturePath('takeout-saved-places-new.json')),
    'My Maps/Vienna.kmz': readFileSync(getFixturePath('my-maps-address-only.kmz')),
  }),
);

defineScreens('file import', { scenario: 'empty' }, async ({ page, device, capture }) => {
  await page.getByRole('button', { name: 'Import saved places' }).click();
  await capture('import-start');
  await page.getByRole('button', { name: /^Google Maps/ }).click();
  await capture('import-guide');
  await page.getByRole('button', { name: 'Close' }).last().click();

  await chooseFile(page, createFile('Rome.kml', '<kml><Document>'));
  await capture('import-failed');

  await chooseFile(page, takeoutFile);
  await capture('import-preview');
  await page.getByRole('tab', { name: /^Skipped/ }).click();
  await page.getByText('Ten packing tips').scrollIntoViewIfNeeded();
  await capture('import-preview-skipped');
  await device.updateSettings({ textScale: 2 });
  await capture('import-preview-large-text');
  await device.updateSettings({ textScale: 1 });

  await page.getByRole('button', { name: /^Import \d+ places/ }).click();
  await capture('import-result');
});

defineScreens(
  'export and restore',
  { records: [createDeletion('place', BACKED_UP_PLACE_ID)] },
  async ({ page, capture }) => {
    await openSettingsPage(page, /^Export/);
    await capture('export');
    await page.getByRole('button', { name: 'Restore a backup' }).click();
    await capture('restore-start');
    await chooseFile(page, createOldBackupFile());
    await capture('restore-preview');
    await page.getByRole('switch', { name: 'Bring these back too' }).click();
    await capture('restore-preview-deleted');
  },
);
