import { act, renderHook } from '@testing-library/react-native';
import { Provider } from 'react-redux';

import { sessionChanged } from '../../store/session/sessionSlice';
import { createTestStore } from '../../testing/createTestStore';
import { useOnlineSearch } from './useOnlineSearch';

const TYPING_PAUSE_MS = 1_000;

/** Each request stays pending, whatever its signal, until the test settles it. */
async function renderSearch(session = { status: 'signedIn' }) {
  const { store, api } = await createTestStore();
  store.dispatch(sessionChanged({ isOnline: true, ...session }));
  const requests = [];
  jest.spyOn(api, 'get').mockImplementation(
    (_path, { params }) =>
      new Promise((resolve, reject) => {
        requests.push({
          params,
          respond: (name) => act(async () => resolve({ data: { results: [{ name }] } })),
          fail: () => act(async () => reject(new Error('Network Error'))),
        });
      }),
  );
  jest.useFakeTimers();
  const { result, rerender } = renderHook(
    (text) => useOnlineSearch(text, { lat: 38.90372, lon: -77.03651 }),
    { initialProps: '', wrapper: (props) => <Provider store={store} {...props} /> },
  );
  function typeAndPause(...texts) {
    texts.forEach((text) => rerender(text));
    act(() => jest.advanceTimersByTime(TYPING_PAUSE_MS));
  }
  return { result, requests, typeAndPause };
}

afterEach(() => jest.useRealTimers());

describe('useOnlineSearch', () => {
  it('sends one request for a burst of keystrokes', async () => {
    const { requests, typeAndPause } = await renderSearch();
    typeAndPause('ly', 'lyo', 'lyon');
    expect(requests.map(({ params }) => params.q)).toEqual(['lyon']);
  });

  it('rounds the position that it sends', async () => {
    const { requests, typeAndPause } = await renderSearch();
    typeAndPause('lyon');
    expect(requests[0].params).toMatchObject({ lat: 38.9, lon: -77.04 });
  });

  it('keeps earlier results until newer ones arrive', async () => {
    const { result, requests, typeAndPause } = await renderSearch();
    typeAndPause('par');
    await requests[0].respond('Paris');
    typeAndPause('parm');
    expect(result.current).toEqual({
      status: 'loading',
      response: { results: [{ name: 'Paris' }] },
    });
  });

  it('ignores a response that arrives after a newer one', async () => {
    const { result, requests, typeAndPause } = await renderSearch();
    typeAndPause('par');
    typeAndPause('parma');
    await requests[1].respond('Parma');
    await requests[0].respond('Paris');
    expect(result.current).toEqual({
      status: 'loaded',
      response: { results: [{ name: 'Parma' }] },
    });
  });

  it('reports a failed request', async () => {
    const { result, requests, typeAndPause } = await renderSearch();
    typeAndPause('lyon');
    await requests[0].fail();
    expect(result.current.status).toBe('failed');
  });

  it.each([
    ['signedOut', { status: 'signedOut' }],
    ['offline', { status: 'signedIn', isOnline: false }],
  ])('sends no request while %s', async (expectedStatus, session) => {
    const { result, requests, typeAndPause } = await renderSearch(session);
    typeAndPause('lyon');
    expect([result.current.status, requests]).toEqual([expectedStatus, []]);
  });
});
