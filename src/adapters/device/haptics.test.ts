import { impactAsync, notificationAsync, selectionAsync } from 'expo-haptics';

import { haptics } from './haptics';

jest.mock('expo-haptics');

test.each([
  ['selection', selectionAsync, []],
  ['decision', impactAsync, ['medium']],
  ['success', notificationAsync, ['success']],
  ['warning', notificationAsync, ['warning']],
  ['error', notificationAsync, ['error']],
])('the %s intent plays its system feedback', (intent, playFeedback, expectedArguments) => {
  haptics.play(intent);
  expect(playFeedback).toHaveBeenLastCalledWith(...expectedArguments);
});
