import { execFileSync } from 'node:child_process';

/** Placeholder values that satisfy the checks of a release build. */
export const RELEASE_ENVIRONMENT = {
  APP_VARIANT: 'release',
  EXPO_PUBLIC_API_URL: 'https://api.example.com',
  GOOGLE_MAPS_ANDROID_KEY: 'placeholder-key',
};

/** Runs the Expo CLI and returns its standard output. Throws when it fails. */
export function runExpo(args: string[], environment: Record<string, string>): string {
  return execFileSync(process.execPath, [require.resolve('expo/bin/cli'), ...args], {
    env: { ...process.env, ...environment },
    encoding: 'utf8',
    stdio: 'pipe',
  });
}
