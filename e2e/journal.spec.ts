import { createUpsert } from '../src/domain/model/records';
import { createPlace, createVisit } from '../src/testing/factories';
import { expect, test } from './support/fixtures';

async function openJournal(device) {
  const visited = createPlace({
    name: 'Bistro Sud',
    status: 'visited',
    city: 'Avignon',
    countryCode: 'FR',
    onBucketList: true,
  });
  const secret = createPlace({
    name: 'Secret',
    status: 'visited',
    city: 'Kyoto',
    countryCode: 'JP',
    isPrivate: true,
  });
  const visit = createVisit({
    placeId: visited.id,
    date: '2026-12-28',
    note: 'Get the lamb again',
  });
  await device.launch({
    places: [visited, secret, createPlace({ onBucketList: true })],
    records: [createUpsert('visit', visit)],
  });
  await device.openTab('Journal');
}

test('shows totals, bucket list progress and visits by month', async ({ page, device }) => {
  await openJournal(device);
  await expect(page.getByRole('group', { name: 'Countries: 2' })).toBeVisible();
  await expect(page.getByText('1 of 2 ticked off')).toBeVisible();
  await expect(page.getByRole('heading', { name: 'December 2026' })).toBeVisible();
});

test('edits the note of a visit', async ({ page, device }) => {
  await openJournal(device);
  await page.getByRole('button', { name: /Get the lamb again/ }).click();
  await page.getByRole('button', { name: 'Edit visit' }).click();
  await page.getByRole('textbox', { name: /^Note/ }).fill('Try the fish');
  await page.getByRole('button', { name: 'Save visit' }).click();
  await expect(page.getByRole('button', { name: /Try the fish/ })).toBeVisible();
});

test('deletes a visit and restores it with Undo', async ({ page, device }) => {
  await openJournal(device);
  const row = page.getByRole('button', { name: /Get the lamb again/ });
  await row.click();
  await page.getByRole('button', { name: 'Delete visit' }).click();
  await expect(row).toBeHidden();
  await page.getByRole('button', { name: 'Undo' }).click();
  await expect(row).toBeVisible();
});

test('leaves private places out of the shared totals', async ({ page, device }) => {
  await openJournal(device);
  await page.getByRole('button', { name: 'Share your totals' }).click();
  await expect(page.getByRole('dialog').getByRole('group', { name: 'Country: 1' })).toBeVisible();
});
