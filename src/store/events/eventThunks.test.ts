import { createTestStore } from '../../testing/createTestStore';
import { createPlace } from '../../testing/factories';
import { planDate } from '../dates/datePlanThunks';
import { savePartnerPlace } from '../partner/partnerThunks';
import { deletePlaces } from '../places/placeThunks';
import { sessionChanged } from '../session/sessionSlice';
import { saveVenueToAtlas } from '../trips/tripThunks';
import { prefetchEvents, readCachedEvents, refreshEvents } from './eventThunks';

const EVENTS = [{ id: '1', title: 'Home opener' }];

async function createVenueStore({ fields = {}, session = {} } = {}) {
  const place = createPlace({ name: 'Mestalla', category: 'Stadium', ...fields });
  const testStore = await createTestStore({ places: [place] });
  testStore.dispatch(sessionChanged({ status: 'signedIn', isOnline: true, ...session }));
  const get = jest.spyOn(testStore.api, 'get').mockResolvedValue({ data: { events: EVENTS } });
  return { ...testStore, place, get };
}

test('requests the events of a venue without an externalId by name and position', async () => {
  const { dispatch, place, get } = await createVenueStore();
  await dispatch(prefetchEvents(place));
  expect(get).toHaveBeenCalledWith('/events', {
    params: { name: 'Mestalla', lat: place.lat, lon: place.lon },
  });
});

test('keeps the events across a restart', async () => {
  const { dispatch, place, adapters } = await createVenueStore();
  await dispatch(prefetchEvents(place));
  const restarted = await createTestStore({ adapters });
  expect(restarted.dispatch(readCachedEvents(place))?.events).toEqual(EVENTS);
});

test.each([
  [23, 1],
  [25, 2],
])('after %i hours, has made %i requests', async (hours, expectedCount) => {
  const { dispatch, place, adapters, get } = await createVenueStore();
  await dispatch(prefetchEvents(place));
  adapters.clock.setNow(new Date(adapters.clock.now().getTime() + hours * 3_600_000));
  await dispatch(prefetchEvents(place));
  expect(get).toHaveBeenCalledTimes(expectedCount);
});

test.each([
  ['a private venue', { fields: { isPrivate: true } }],
  ['a cafe', { fields: { category: 'Cafe' } }],
  ['a signed-out user', { session: { status: 'signedOut' } }],
  ['an offline user', { session: { isOnline: false } }],
])('makes no request for %s', async (_title, options) => {
  const { dispatch, place, get } = await createVenueStore(options);
  await dispatch(prefetchEvents(place));
  expect(get).not.toHaveBeenCalled();
});

test('ignores the cache after the pin has moved', async () => {
  const { dispatch, place } = await createVenueStore();
  await dispatch(prefetchEvents(place));
  expect(dispatch(readCachedEvents({ ...place, lat: 10 }))).toBeUndefined();
});

test('keeps the old events when a refresh fails', async () => {
  const { dispatch, place, get } = await createVenueStore();
  await dispatch(refreshEvents(place));
  get.mockRejectedValue(new Error('Network Error'));
  await expect(dispatch(refreshEvents(place))).rejects.toThrow('Network Error');
  expect(dispatch(readCachedEvents(place))?.events).toEqual(EVENTS);
});

test('caches nothing for a place deleted during the request', async () => {
  const { dispatch, place } = await createVenueStore();
  const refresh = dispatch(refreshEvents(place));
  dispatch(deletePlaces([place.id]));
  await refresh;
  expect(dispatch(readCachedEvents(place))).toBeUndefined();
});

test.each([
  [
    'a date plan',
    (place) => planDate([{ reason: 'placeData', place }], { timeOfDay: 'late' }, '2027-01-15'),
  ],
  ['a trip', saveVenueToAtlas],
  ['the partner', savePartnerPlace],
])('requests the events of a venue that is saved from %s', async (_source, saveVenue) => {
  const { dispatch, get } = await createVenueStore();
  dispatch(saveVenue(createPlace({ name: 'Roig Arena', category: 'Arena' })));
  expect(get.mock.calls).toMatchObject([['/events', { params: { name: 'Roig Arena' } }]]);
});
