import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['tests/realData/**/*.test.{ts,js}'],
    globalSetup: 'tests/realData/globalSetup.ts',
    testTimeout: 60_000,
    hookTimeout: 120_000,
  },
});
