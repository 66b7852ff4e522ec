import { ApiError } from '../../api/ApiError';
import { createTestStore } from '../../testing/createTestStore';
import { enqueueLink } from '../importQueue/importQueueThunks';
import { selectPlaces } from '../places/placeSelectors';
import { sessionChanged } from '../session/sessionSlice';
import { selectLinkStatus, selectNextLink } from './linkSelectors';
import { discardSettledLink, expandQueuedLink } from './linkThunks';

const SHORT_LINK = 'https://maps.app.goo.gl/First';
const LONG_LINK = 'https://maps.apple.com/?ll=48.86,2.33&q=Louvre';

async function createLinkStore(session = {}) {
  const testStore = await createTestStore();
  const { dispatch, getState, api } = testStore;
  dispatch(sessionChanged({ status: 'signedIn', isOnline: true, ...session }));
  const link = dispatch(enqueueLink(SHORT_LINK, SHORT_LINK));
  const get = jest.spyOn(api, 'get').mockResolvedValue({ data: { url: LONG_LINK } });
  const getStatus = () => selectLinkStatus(getState(), getState().importQueue.get(link.id));
  return { ...testStore, link, get, getStatus };
}

test('leaves an expanded link in the queue without saving a place', async () => {
  const { dispatch, getState, link, getStatus } = await createLinkStore();
  await dispatch(expandQueuedLink(link));
  expect(getStatus()).toBe('expanded');
  expect(selectPlaces(getState())).toEqual([]);
});

test.each([
  [{ status: 'signedOut' }, 'signedOut'],
  [{ isOnline: false }, 'offline'],
])('expands nothing in the session %j', async (session, expectedStatus) => {
  const { getState, getStatus } = await createLinkStore(session);
  expect(getStatus()).toBe(expectedStatus);
  expect(selectNextLink(getState())).toBeUndefined();
});

test.each([
  [404, 'unreadable'],
  [422, 'unreadable'],
  [429, 'deferred'],
  [502, 'deferred'],
  [null, 'deferred'],
])('after status %s, the link is %s', async (status, expectedStatus) => {
  const { dispatch, link, get, getStatus } = await createLinkStore();
  get.mockRejectedValue(new ApiError(status, 'code', 'message'));
  await dispatch(expandQueuedLink(link));
  expect(getStatus()).toBe(expectedStatus);
});

test('marks a link that leads to no place as unreadable', async () => {
  const { dispatch, link, get, getStatus } = await createLinkStore();
  get.mockResolvedValue({ data: { url: 'https://www.google.com/maps' } });
  await dispatch(expandQueuedLink(link));
  expect(getStatus()).toBe('unreadable');
});

test('continues with the next link after a temporary failure', async () => {
  const { dispatch, getState, link, get } = await createLinkStore();
  const newerLink = dispatch(enqueueLink('https://maps.app.goo.gl/Second', ''));
  get.mockRejectedValue(new ApiError(502, 'link_unreachable', 'message'));
  await dispatch(expandQueuedLink(newerLink));
  expect(selectNextLink(getState())).toBe(link);
});

test('retries a deferred link on reconnect', async () => {
  const { dispatch, getState, link, get } = await createLinkStore();
  get.mockRejectedValue(new ApiError(null, 'network', 'message'));
  await dispatch(expandQueuedLink(link));
  dispatch(sessionChanged({ isOnline: true }));
  expect(selectNextLink(getState())).toBe(link);
});

test('discards an abandoned link only once it has been expanded', async () => {
  const { dispatch, getState, link } = await createLinkStore();
  dispatch(discardSettledLink(link.id));
  expect(getState().importQueue.size).toBe(1);
  await dispatch(expandQueuedLink(link));
  dispatch(discardSettledLink(link.id));
  expect(getState().importQueue.size).toBe(0);
});
