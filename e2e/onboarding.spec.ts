import { expect, test } from './support/fixtures';

test('shows onboarding only until it is skipped', async ({ page, device }) => {
  await device.launch({ scenario: 'fresh' });
  await page.getByRole('button', { name: 'Skip' }).click();
  await device.restart();
  await expect(page.getByRole('tab', { name: 'Map' })).toBeVisible();
});

test('opens the file import from onboarding, with the map behind it', async ({ page, device }) => {
  await device.launch({ scenario: 'fresh' });
  await page.getByRole('button', { name: 'Next' }).click();
  await expect(page.getByRole('progressbar', { name: 'Step 2 of 3' })).toBeVisible();
  await page.getByRole('button', { name: 'Next' }).click();
  await page.getByRole('button', { name: 'Import my saved places' }).click();
  await expect(page.getByRole('heading', { name: /^Import/ })).toBeVisible();

  await page.getByRole('button', { name: 'Back', exact: true }).click();
  await expect(page.getByRole('tab', { name: 'Map' })).toBeVisible();
});
