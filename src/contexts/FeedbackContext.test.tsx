import { act, fireEvent, renderHook, screen } from '@testing-library/react-native';

import { useGuardedAction } from '../hooks/useGuardedAction';
import { createTestStore } from '../testing/createTestStore';
import { AppProviders } from './AppProviders';
import { useConfirm, useToast } from './FeedbackContext';

const CONFIRM_OPTIONS = { title: 'Delete it?', confirmLabel: 'Delete' };

async function renderFeedbackHook<Result>(useHook: () => Result) {
  const { adapters, store } = await createTestStore();
  const { result } = renderHook(useHook, {
    wrapper: ({ children }) => (
      <AppProviders adapters={adapters} store={store}>
        {children}
      </AppProviders>
    ),
  });
  await act(async () => {});
  return result.current;
}

function throwError() {
  throw new Error('disk I/O error');
}

it.each([
  ['Delete', true],
  ['Cancel', false],
])('resolves a confirmation after %s to %s', async (name, expected) => {
  const confirm = await renderFeedbackHook(useConfirm);
  const onAnswer = jest.fn();
  await act(async () => void confirm(CONFIRM_OPTIONS).then(onAnswer));
  await act(async () => fireEvent.press(screen.getByRole('button', { name })));
  expect(onAnswer).toHaveBeenCalledWith(expected);
});

it('cancels a confirmation that a newer one replaces', async () => {
  const confirm = await renderFeedbackHook(useConfirm);
  const onAnswer = jest.fn();
  await act(async () => void confirm(CONFIRM_OPTIONS).then(onAnswer));
  await act(async () => void confirm(CONFIRM_OPTIONS));
  expect(onAnswer).toHaveBeenCalledWith(false);
});

it('shows the failure of an Undo', async () => {
  const showToast = await renderFeedbackHook(useToast);
  act(() => showToast({ message: 'Place deleted', onUndo: throwError }));
  fireEvent.press(screen.getByRole('button', { name: 'Undo' }));
  expect(await screen.findByText(/^Couldn’t save/)).toBeOnTheScreen();
});

it.each([
  ['throws', throwError],
  ['rejects', async () => throwError()],
])('shows the failure message of an action that %s', async (_outcome, action) => {
  const runAction = await renderFeedbackHook(useGuardedAction);
  runAction(action, 'Couldn’t share');
  expect(await screen.findByText('Couldn’t share')).toBeOnTheScreen();
});
