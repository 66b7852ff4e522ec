import { createPlaceFields } from '../../domain/model/place';
import { createTestStore } from '../../testing/createTestStore';
import { createPlace } from '../../testing/factories';
import { selectPlaces } from '../places/placeSelectors';
import { selectQueuedImports } from './importQueueSelectors';
import {
  commitImportQueueChange,
  enqueueLink,
  removeQueuedImports,
  resolveQueuedImport,
  updateQueuedImport,
} from './importQueueThunks';

const SHORT_LINK = 'https://maps.app.goo.gl/Kq3vT8nWb5RzXc7A9';

async function createStoreWithLink() {
  const testStore = await createTestStore();
  return { ...testStore, link: testStore.dispatch(enqueueLink(SHORT_LINK, 'Café “Sperl”')) };
}

async function createStoreWithPin(candidates) {
  const place = createPlace({ isApproximate: true });
  const testStore = await createTestStore({ places: [place] });
  const pin = { kind: 'pin', id: place.id, createdAt: place.createdAt, candidates };
  testStore.dispatch(commitImportQueueChange({ savedItems: [pin] }));
  return { ...testStore, place };
}

test('keeps an updated link after a restart', async () => {
  const { dispatch, adapters, link } = await createStoreWithLink();
  dispatch(updateQueuedImport({ ...link, hasFailed: true }));
  const { getState } = await createTestStore({ adapters });
  expect(selectQueuedImports(getState())).toEqual([{ ...link, hasFailed: true }]);
});

test('queues the same link once', async () => {
  const { dispatch, getState, link } = await createStoreWithLink();
  dispatch(enqueueLink(SHORT_LINK, ''));
  expect(selectQueuedImports(getState())).toEqual([link]);
});

test('ignores an update of a removed item', async () => {
  const { dispatch, getState, link } = await createStoreWithLink();
  dispatch(removeQueuedImports([link.id]));
  dispatch(updateQueuedImport(link));
  expect(selectQueuedImports(getState())).toEqual([]);
});

test('replaces a resolved link with a place', async () => {
  const { dispatch, getState, link } = await createStoreWithLink();
  dispatch(resolveQueuedImport(link.id, createPlaceFields({ name: 'Sperl', lat: 48, lon: 16 })));
  expect(selectPlaces(getState())).toMatchObject([{ name: 'Sperl' }]);
  expect(selectQueuedImports(getState())).toEqual([]);
});

test('moves the existing place when a pin is resolved', async () => {
  const { dispatch, getState, place } = await createStoreWithPin([createPlace()]);
  dispatch(resolveQueuedImport(place.id, { ...place, lat: 1, isApproximate: false }));
  expect(selectPlaces(getState())).toEqual([{ ...place, lat: 1, isApproximate: false }]);
});

test('hides a pin that has no candidates yet', async () => {
  const { getState } = await createStoreWithPin(null);
  expect(selectQueuedImports(getState())).toEqual([]);
});
