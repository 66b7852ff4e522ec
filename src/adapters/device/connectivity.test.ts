import NetInfo from '@react-native-community/netinfo';

import { createConnectivity } from './connectivity';

jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);

test('turns off the reachability request', () => {
  createConnectivity();
  const [configuration] = jest.mocked(NetInfo.configure).mock.lastCall;
  expect(configuration.reachabilityShouldRun()).toBe(false);
});

test.each([
  [true, true],
  [false, false],
  [null, true],
])('isConnected %s reports %s', (isConnected, expectedIsOnline) => {
  const listener = jest.fn();
  createConnectivity().subscribe(listener);
  jest.mocked(NetInfo.addEventListener).mock.lastCall[0]({ isConnected });
  expect(listener).toHaveBeenCalledWith(expectedIsOnline);
});
