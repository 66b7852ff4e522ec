import { AppState } from 'react-native';

import { appState } from './appState';

function recordChanges(statuses) {
  const listener = jest.fn();
  appState.subscribe(listener);
  const [, emitStatus] = jest.mocked(AppState.addEventListener).mock.lastCall;
  statuses.forEach((status) => emitStatus(status));
  return listener.mock.calls.flat();
}

test('reports leaving and entering the foreground', () => {
  expect(recordChanges(['inactive', 'background', 'active'])).toEqual([false, true]);
});

test('ignores a system prompt', () => {
  expect(recordChanges(['inactive', 'active'])).toEqual([]);
});
