import type { ExpoConfig } from 'expo/config';
import { withEntitlementsPlist, type ConfigPlugin } from 'expo/config-plugins';

import { version } from './package.json';

const applicationId = process.env.APPLICATION_ID ?? 'app.pinfolio';
const googleMapsKey = process.env.GOOGLE_MAPS_ANDROID_KEY;

// Expo's config loader cannot import TypeScript modules, so these repeat src/styles/colors.ts.
const PRIMARY_COLOR = '#0E7490';
const LIGHT_BACKGROUND_COLOR = '#F5F3F0';
const DARK_BACKGROUND_COLOR = '#0F1A1F';

/** The template and the libraries declare these, but the app does not use them. */
const UNUSED_ANDROID_PERMISSIONS = [
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.WRITE_EXTERNAL_STORAGE',
  'android.permission.SYSTEM_ALERT_WINDOW',
  'android.permission.USE_BIOMETRIC',
  'android.permission.USE_FINGERPRINT',
  'com.google.android.c2dm.permission.RECEIVE',
];

function assertReleaseSettings(): void {
  if (!process.env.EXPO_PUBLIC_API_URL?.startsWith('https://')) {
    throw new Error('A release build requires EXPO_PUBLIC_API_URL to be an https:// address.');
  }
  if (!googleMapsKey && process.env.EAS_BUILD_PLATFORM !== 'ios') {
    throw new Error('A release build for Android requires GOOGLE_MAPS_ANDROID_KEY.');
  }
}

/** expo-notifications adds the push entitlement, and the app's notifications are all local. */
const withoutPushEntitlement: ConfigPlugin = (config) =>
  withEntitlementsPlist(config, (modConfig) => {
    delete modConfig.modResults['aps-environment'];
    return modConfig;
  });

const config: ExpoConfig = {
  name: 'Pinfolio',
  slug: 'pinfolio',
  scheme: 'pinfolio',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: applicationId,
    config: { usesNonExemptEncryption: false },
    // Cleartext is allowed only on the local network, which a development build needs.
    infoPlist: {
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
    },
  },
  android: {
    package: applicationId,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      backgroundImage: './assets/adaptive-icon-background.png',
      monochromeImage: './assets/adaptive-icon-monochrome.png',
    },
    // Auto Backup would upload private places.
    allowBackup: false,
    blockedPermissions: UNUSED_ANDROID_PERMISSIONS,
  },
  plugins: [
    [
      'expo-splash-screen',
      {
        image: './assets/splash-icon.png',
        imageWidth: 160,
        backgroundColor: LIGHT_BACKGROUND_COLOR,
        dark: { backgroundColor: DARK_BACKGROUND_COLOR },
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          'Pinfolio uses your location to show where you are on the map and to suggest places nearby.',
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        motionUsagePermission: false,
      },
    ],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: PRIMARY_COLOR }],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-sharing',
      {
        ios: {
          enabled: true,
          appGroupId: `group.${applicationId}`,
          activationRule: { supportsText: true, supportsWebUrlWithMaxCount: 1 },
        },
        android: { enabled: true, singleShareMimeTypes: ['text/plain'] },
      },
    ],
    ['react-native-maps', { androidGoogleMapsApiKey: googleMapsKey }],
    'expo-localization',
    'expo-sqlite',
    '@react-native-community/datetimepicker',
  ],
  extra: {
    hasGoogleMapsKey: Boolean(googleMapsKey),
    eas: { projectId: process.env.EAS_PROJECT_ID },
  },
};

if (process.env.APP_VARIANT === 'release') assertReleaseSettings();

export default withoutPushEntitlement(config);
