import { defineConfig } from '@playwright/test';

import {
  apiBaseUrl,
  apiPort,
  databaseUrl,
  findChromium,
  previewPort,
  previewUrl,
} from './e2e/support/environment';

const SERVER_START_TIMEOUT_MS = 15 * 60_000;
const isCi = Boolean(process.env.CI);

export default defineConfig({
  timeout: 120_000,
  expect: { timeout: 15_000 },
  workers: process.env.E2E_WORKER_COUNT ? Number(process.env.E2E_WORKER_COUNT) : '50%',
  fullyParallel: true,
  forbidOnly: isCi,
  reporter: 'list',
  use: {
    baseURL: previewUrl,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'America/New_York',
    contextOptions: { reducedMotion: 'reduce' },
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium() },
  },
  projects: [
    { name: 'flows', testDir: 'e2e', testMatch: '*.spec.ts' },
    { name: 'screenshots', testDir: 'e2e/screenshots', testMatch: '*.screens.ts' },
  ],
  // Outside CI, a Metro or API server that already listens on its port is reused.
  webServer: [
    {
      command: `npm run preview:export && expo serve dev/dist --port ${previewPort}`,
      port: Number(previewPort),
      reuseExistingServer: !isCi,
      timeout: SERVER_START_TIMEOUT_MS,
    },
    {
      command: 'npm --prefix server run dev',
      url: `${apiBaseUrl}/dev/ready`,
      env: { PORT: apiPort, HOST: '127.0.0.1', DATABASE_URL: databaseUrl },
      reuseExistingServer: !isCi,
      timeout: SERVER_START_TIMEOUT_MS,
    },
  ],
});
