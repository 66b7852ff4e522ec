import type { Locator } from '@playwright/test';

import { createPlace } from '../src/testing/factories';
import { expect, test } from './support/fixtures';

function expectAbove(toast: Locator, control: Locator) {
  return expect
    .poll(async () => {
      const [toastBox, controlBox] = [await toast.boundingBox(), await control.boundingBox()];
      return toastBox && controlBox && toastBox.y + toastBox.height <= controlBox.y;
    })
    .toBe(true);
}

test('a toast stays above the controls at the bottom of each screen', async ({ page, device }) => {
  await device.launch({
    places: [createPlace()],
    isMapAvailable: false,
    settings: { textScale: 2 },
  });
  const addButton = page.getByRole('button', { name: 'Add place' });
  const saveButton = page.getByRole('button', { name: 'Save', exact: true });
  await addButton.click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Quiet Corner');

  await device.updateSettings({ areWritesFailing: true });
  await saveButton.click();
  await expectAbove(page.getByRole('alert'), saveButton);

  await device.updateSettings({ areWritesFailing: false });
  await saveButton.click();
  await expectAbove(page.getByRole('status'), addButton);
});
