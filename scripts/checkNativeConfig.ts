/** Checks the Info.plist, entitlements and AndroidManifest.xml that app.config.ts generates. */
import assert from 'node:assert/strict';
import { test } from 'node:test';

import type { AndroidManifest } from 'expo/config-plugins';

import { RELEASE_ENVIRONMENT, runExpo } from './expoCli';

interface IntrospectedConfig {
  ios: { infoPlist: Record<string, unknown>; entitlements: Record<string, unknown> };
  extra: { eas: { build: { experimental: { ios: { appExtensions: { targetName: string }[] } } } } };
  _internal: { modResults: { android: { manifest: AndroidManifest } } };
}

function introspectConfig(environment: Record<string, string> = {}): IntrospectedConfig {
  const json = runExpo(['config', '--type', 'introspect', '--json'], {
    ...RELEASE_ENVIRONMENT,
    ...environment,
  });
  return JSON.parse(json) as IntrospectedConfig;
}

const config = introspectConfig();
const { manifest } = config._internal.modResults.android.manifest;
const application = manifest.application?.[0];

void test('iOS has the share extension, and its App Group is the only entitlement', () => {
  const { appExtensions } = config.extra.eas.build.experimental.ios;
  assert.deepEqual(
    appExtensions.map(({ targetName }) => targetName),
    ['expo-sharing-extension'],
  );
  assert.deepEqual(Object.keys(config.ios.entitlements), ['com.apple.security.application-groups']);
});

void test('iOS asks only for the location while in use', () => {
  const usageKeys = Object.keys(config.ios.infoPlist).filter((key) =>
    key.endsWith('UsageDescription'),
  );
  // expo-dev-client adds the local network key, and a build phase strips it from release builds.
  assert.deepEqual(usageKeys.sort(), [
    'NSLocalNetworkUsageDescription',
    'NSLocationWhenInUseUsageDescription',
  ]);
  assert.equal(config.ios.infoPlist.UIBackgroundModes, undefined);
});

void test('Android receives shared text', () => {
  const shareFilter = application?.activity?.[0]?.['intent-filter']?.find(({ action }) =>
    action?.some(({ $ }) => $['android:name'] === 'android.intent.action.SEND'),
  );
  assert.deepEqual(shareFilter?.data, [{ $: { 'android:mimeType': 'text/plain' } }]);
});

void test('Android declares only the permissions in use', () => {
  const permissions = (manifest['uses-permission'] ?? [])
    .filter(({ $ }) => $['tools:node'] !== 'remove')
    .map(({ $ }) => $['android:name'].replace('android.permission.', ''));
  assert.deepEqual(permissions.sort(), [
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'INTERNET',
    'VIBRATE',
  ]);
});

void test('Android has the Maps key and no cloud backup', () => {
  const mapsKey = application?.['meta-data']?.find(
    ({ $ }) => $['android:name'] === 'com.google.android.geo.API_KEY',
  );
  assert.equal(mapsKey?.$['android:value'], RELEASE_ENVIRONMENT.GOOGLE_MAPS_ANDROID_KEY);
  assert.equal(application?.$['android:allowBackup'], 'false');
});

void test('a release build refuses a server address without HTTPS', () => {
  assert.throws(
    () => introspectConfig({ EXPO_PUBLIC_API_URL: 'http://api.example.com' }),
    /requires EXPO_PUBLIC_API_URL/,
  );
});

void test('a release build refuses a missing Maps key', () => {
  assert.throws(
    () => introspectConfig({ GOOGLE_MAPS_ANDROID_KEY: '' }),
    /requires GOOGLE_MAPS_ANDROID_KEY/,
  );
});
