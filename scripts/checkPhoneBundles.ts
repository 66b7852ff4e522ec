/** Exports the iOS and Android bundles, and checks which modules they contain. */
import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';

import { RELEASE_ENVIRONMENT, runExpo } from './expoCli';

const PLATFORMS = ['ios', 'android'];
const OUTPUT_DIRECTORY = 'dist';
const DEVELOPMENT_SOURCE =
  /^\/(dev|e2e|integration|server|src\/testing)\/|\/node_modules\/(maplibre-gl|sql\.js|better-sqlite3|react-native-web)\//;

function readSourcePaths(platform: string): string[] {
  const directory = path.join(OUTPUT_DIRECTORY, '_expo/static/js', platform);
  return readdirSync(directory)
    .filter((fileName) => fileName.endsWith('.map'))
    .map((fileName) => readFileSync(path.join(directory, fileName), 'utf8'))
    .flatMap((json) => (JSON.parse(json) as { sources: string[] }).sources);
}

const exportOptions = ['--source-maps', '--output-dir', OUTPUT_DIRECTORY];
// The Hermes compiler has no binary for Linux on Arm.
if (process.platform === 'linux' && process.arch === 'arm64') exportOptions.push('--no-bytecode');
const platformOptions = PLATFORMS.flatMap((platform) => ['--platform', platform]);
console.log(runExpo(['export', ...platformOptions, ...exportOptions], RELEASE_ENVIRONMENT));

for (const platform of PLATFORMS) {
  void test(`the ${platform} bundle has the device adapters and no development code`, () => {
    const sourcePaths = readSourcePaths(platform);
    assert.ok(sourcePaths.includes('/src/adapters/createDeviceAdapters.ts'));
    assert.deepEqual(
      sourcePaths.filter((sourcePath) => DEVELOPMENT_SOURCE.test(sourcePath)),
      [],
    );
  });
}
