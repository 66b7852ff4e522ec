import Constants from 'expo-constants';
import * as SecureStore from 'expo-secure-store';
import { Platform } from 'react-native';

import { createDeviceAdapters } from './createDeviceAdapters';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('expo-constants', () => ({ expoConfig: {} }));
jest.mock('expo-notifications', () => ({ setNotificationHandler: jest.fn() }));
jest.mock('expo-secure-store', () => ({
  setItemAsync: jest.fn(),
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'this device',
}));
jest.mock('expo-sqlite', () => ({}));
jest.mock('react-native-maps', () => ({}));

test.each([
  ['ios', false, true],
  ['android', false, false],
  ['android', true, true],
])(
  'on %s with hasGoogleMapsKey %s, isMapAvailable is %s',
  (platform, hasGoogleMapsKey, expected) => {
    jest.replaceProperty(Platform, 'OS', platform);
    Constants.expoConfig.extra = { hasGoogleMapsKey };
    expect(createDeviceAdapters().isMapAvailable).toBe(expected);
  },
);

test('a secret is stored for this device only', async () => {
  await createDeviceAdapters().secureStore.setItem('key', 'value');
  expect(SecureStore.setItemAsync).toHaveBeenCalledWith('key', 'value', {
    keychainAccessible: 'this device',
  });
});
