import * as ExpoLocation from 'expo-location';

import { location, POSITION_TIMEOUT_MS } from './location';

jest.mock('expo-location');
const mockedLocation = jest.mocked(ExpoLocation);
const FIX = { coords: { latitude: 38.9, longitude: -77.03 } };

beforeEach(() => jest.resetAllMocks());
afterEach(() => jest.useRealTimers());

test('a recent position avoids a new fix', async () => {
  mockedLocation.getLastKnownPositionAsync.mockResolvedValue(FIX);
  expect(await location.getPosition()).toEqual({ lat: 38.9, lon: -77.03 });
  expect(mockedLocation.getCurrentPositionAsync).not.toHaveBeenCalled();
});

test('requests a fix when there is no recent position', async () => {
  mockedLocation.getCurrentPositionAsync.mockResolvedValue(FIX);
  expect(await location.getPosition()).toEqual({ lat: 38.9, lon: -77.03 });
});

test('a fix never opens the system dialog for location services', async () => {
  mockedLocation.getCurrentPositionAsync.mockResolvedValue(FIX);
  await location.getPosition();
  expect(mockedLocation.getCurrentPositionAsync.mock.lastCall[0]).toMatchObject({
    mayShowUserSettingsDialog: false,
  });
});

test('rejects when no fix arrives before the timeout', async () => {
  jest.useFakeTimers();
  mockedLocation.getCurrentPositionAsync.mockReturnValue(new Promise(() => undefined));
  const outcome = location.getPosition().catch((error) => error.message);
  await jest.advanceTimersByTimeAsync(POSITION_TIMEOUT_MS);
  expect(await outcome).toMatch('No position fix');
});
