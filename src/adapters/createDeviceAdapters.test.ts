import Constants from 'expo-constants';
import * as Linking from 'expo-linking';
import * as SecureStore from 'expo-secure-store';
import { Appearance, Platform } from 'react-native';

import { createDeviceAdapters } from './createDeviceAdapters';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('expo-constants', () => ({ expoConfig: {} }));
jest.mock('expo-linking', () => ({ openURL: jest.fn(), openSettings: jest.fn() }));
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

test('a URL is handed to the system', async () => {
  await createDeviceAdapters().linking.openUrl('https://maps.apple.com/?daddr=1,2');
  expect(Linking.openURL).toHaveBeenCalledWith('https://maps.apple.com/?daddr=1,2');
});

test('opening a URL rejects when no app handles it', async () => {
  jest.mocked(Linking.openURL).mockRejectedValueOnce(new Error('No activity found'));
  await expect(createDeviceAdapters().linking.openUrl('geo:1,2')).rejects.toThrow('No activity');
});

test.each([
  ['dark', 'dark'],
  ['system', 'unspecified'],
])('the %s appearance sets the native color scheme to %s', (appearance, expected) => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');
  createDeviceAdapters().setAppearance(appearance);
  expect(setColorScheme).toHaveBeenLastCalledWith(expected);
});
