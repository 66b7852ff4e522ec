import type { Place } from '../../domain/model/place';
import { createUpsert } from '../../domain/model/records';
import { createTestStore } from '../../testing/createTestStore';
import { createPlace } from '../../testing/factories';
import { partnerRecordsChanged } from '../atlas/atlasReducer';
import { commitChanges } from '../atlas/commitChanges';
import { selectNewestPartnerPlaces } from '../places/placeSelectors';
import { selectOwnRank, selectSharedWishlist } from './partnerSelectors';
import { savePartnerPlace } from './partnerThunks';

async function createStoreWithPartner(partnerPlaces: Place[], places: Place[] = []) {
  const testStore = await createTestStore({ places });
  testStore.dispatch(
    partnerRecordsChanged(partnerPlaces.map((place) => createUpsert('place', place))),
  );
  return testStore;
}

it.each([
  ['wishlist', 'wishlist', 1],
  ['wishlist', 'visited', 0],
  ['visited', 'wishlist', 0],
] as const)(
  'with the statuses %s and %s, the shared wishlist has length %i',
  async (partnerStatus, ownStatus, expectedLength) => {
    const { getState } = await createStoreWithPartner(
      [createPlace({ name: 'St. John’s Café', lat: 1, lon: 1, status: partnerStatus })],
      [createPlace({ name: 'st johns cafe', lat: 1, lon: 1, status: ownStatus })],
    );
    expect(selectSharedWishlist(getState())).toHaveLength(expectedLength);
  },
);

it('finds the user’s rank through their own record of the place', async () => {
  const partnerPlace = createPlace({ externalId: 'osm:node/1' });
  const ownPlace = createPlace({ externalId: 'osm:node/1', status: 'visited' });
  const { dispatch, getState } = await createStoreWithPartner([partnerPlace], [ownPlace]);
  dispatch(
    commitChanges([
      createUpsert('rankingEntry', { id: ownPlace.id, category: ownPlace.category, sortKey: 'a0' }),
    ]),
  );
  expect(selectOwnRank(getState(), partnerPlace)?.score).toBe(10);
});

it('lists the partner’s newest place first', async () => {
  const older = createPlace({ createdAt: '2025-01-01T00:00:00.000Z' });
  const newer = createPlace({ createdAt: '2026-01-01T00:00:00.000Z' });
  const { getState } = await createStoreWithPartner([older, newer]);
  expect(selectNewestPartnerPlaces(getState())).toEqual([newer, older]);
});

it('saves a partner’s place as a new wishlist place without their notes', async () => {
  const partnerPlace = createPlace({ status: 'visited', notes: 'Theirs', onBucketList: true });
  const { dispatch } = await createStoreWithPartner([partnerPlace]);
  const saved = dispatch(savePartnerPlace(partnerPlace));
  expect(saved).toMatchObject({
    name: partnerPlace.name,
    status: 'wishlist',
    notes: '',
    onBucketList: false,
  });
  expect(saved.id).not.toBe(partnerPlace.id);
});
