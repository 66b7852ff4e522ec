import { expect, test } from './support/fixtures';

test('a wide window shows the app in a phone frame beside the controls', async ({ page }) => {
  await page.setViewportSize({ width: 1280, height: 900 });
  await page.goto('/?scenario=demo-offline');

  await expect(page.getByRole('checkbox', { name: 'Airplane mode' })).toBeVisible();
  await expect(page.frameLocator('iframe').getByRole('tab', { name: 'Rankings' })).toBeVisible();
});

test('the simulated phone stays offline after a restart', async ({ device }) => {
  await device.launch();
  await device.setOnline(false);
  await device.restart();

  expect(await device.callControl('getSettings')).toMatchObject({ isOnline: false });
});
