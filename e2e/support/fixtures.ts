import { test as baseTest, expect } from '@playwright/test';

import { Device, type LaunchOptions } from './Device';

interface Fixtures {
  /** The phone that runs in the test's `page`. */
  device: Device;
  /** Launches the app on another phone. */
  launchSecondDevice: (options?: LaunchOptions) => Promise<Device>;
}

/** Every test fails on an uncaught error in any of its pages. */
export const test = baseTest.extend<Fixtures>({
  device: async ({ page }, provide) => {
    const device = new Device(page);
    await provide(device);
    expect(device.pageErrors).toEqual([]);
  },

  launchSecondDevice: async ({ browser }, provide) => {
    const devices: Device[] = [];
    await provide(async (options) => {
      const device = new Device(await browser.newPage());
      devices.push(device);
      await device.launch(options);
      return device;
    });
    await Promise.all(devices.map(({ page }) => page.close()));
    expect(devices.flatMap(({ pageErrors }) => pageErrors)).toEqual([]);
  },
});

export { expect };
