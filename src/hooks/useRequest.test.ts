import { act, renderHook, waitFor } from '@testing-library/react-native';

import { useRequest } from './useRequest';

async function renderRequest(initialKey) {
  const calls = [];
  const sendRequest = (signal) =>
    new Promise((resolve, reject) => calls.push({ signal, resolve, reject }));
  const hook = await renderHook((key) => useRequest(key, sendRequest), {
    initialProps: initialKey,
  });
  await waitFor(() => expect(calls).toHaveLength(1));
  return { ...hook, calls };
}

test('sends a failed request again on retry', async () => {
  const { result, calls } = await renderRequest('a');
  await act(async () => calls[0].reject(new Error('Network error')));
  expect(result.current.status).toBe('failed');

  await act(async () => result.current.retry());
  await waitFor(() => expect(calls).toHaveLength(2));
  await act(async () => calls[1].resolve('A'));

  expect(result.current).toMatchObject({ status: 'loaded', response: 'A' });
});

test('aborts the request and ignores its response when the key becomes null', async () => {
  const { result, rerender, calls } = await renderRequest('a');
  await rerender(null);
  await act(async () => calls[0].resolve('A'));

  expect(calls[0].signal.aborted).toBe(true);
  expect(result.current).toMatchObject({ status: 'idle', response: null });
});
