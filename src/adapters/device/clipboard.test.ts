import * as ExpoClipboard from 'expo-clipboard';
import { AppState, Platform } from 'react-native';

import { clipboard } from './clipboard';

jest.mock('expo-clipboard');
const mockedClipboard = jest.mocked(ExpoClipboard);

beforeEach(() => jest.resetAllMocks());

test.each([
  ['ios', 'hasUrlAsync'],
  ['android', 'hasStringAsync'],
])('%s detects a link with %s and never reads', async (platform, method) => {
  jest.replaceProperty(Platform, 'OS', platform);
  mockedClipboard[method].mockResolvedValue(true);

  expect(await clipboard.hasLink()).toBe(true);
  expect(mockedClipboard.getStringAsync).not.toHaveBeenCalled();
  expect(mockedClipboard.getUrlAsync).not.toHaveBeenCalled();
});

test('iOS reads a URL that has no string form', async () => {
  jest.replaceProperty(Platform, 'OS', 'ios');
  mockedClipboard.hasStringAsync.mockResolvedValue(false);
  mockedClipboard.getUrlAsync.mockResolvedValue('https://maps.apple/p/a');

  expect(await clipboard.readText()).toBe('https://maps.apple/p/a');
});

test('a subscriber is called when the window gains focus', () => {
  const addEventListener = jest.spyOn(AppState, 'addEventListener');
  const listener = jest.fn();
  clipboard.subscribe(listener);
  expect(addEventListener).toHaveBeenCalledWith('focus', listener);
});
