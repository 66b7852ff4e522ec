import { existsSync } from 'node:fs';
import path from 'node:path';

const CHROMIUM_COMMANDS = ['chromium', 'chromium-browser', 'google-chrome'];
const DEFAULT_DATABASE_URL = 'postgres://postgres:postgres@localhost:5432/pinfolio';

export const previewPort: string = process.env.E2E_PREVIEW_PORT ?? '8181';
export const apiPort: string = process.env.E2E_API_PORT ?? '3181';
export const previewUrl = `http://localhost:${previewPort}`;
export const apiBaseUrl = `http://127.0.0.1:${apiPort}`;

/** A database of the tests' own, in the cluster that DATABASE_URL names. */
export const databaseUrl = Object.assign(
  new URL(process.env.DATABASE_URL ?? DEFAULT_DATABASE_URL),
  {
    pathname: process.env.E2E_DATABASE_NAME ?? 'pinfolio_e2e',
  },
).href;

/** Returns undefined, which selects Playwright's own browser, when no Chromium is installed. */
export function findChromium(): string | undefined {
  if (process.env.CHROMIUM_PATH) return process.env.CHROMIUM_PATH;
  const searchPath: string = process.env.PATH ?? '';
  return searchPath
    .split(path.delimiter)
    .flatMap((directory) => CHROMIUM_COMMANDS.map((command) => path.join(directory, command)))
    .find((file) => existsSync(file));
}
