import { sql } from 'drizzle-orm';

import { createPlaceFields } from '../../domain/model/place';
import { createUpsert } from '../../domain/model/records';
import { createTestStore } from '../../testing/createTestStore';
import { createPlace } from '../../testing/factories';
import { commitChanges } from '../atlas/commitChanges';
import { selectRank } from '../ranking/rankingSelectors';
import { rankPlace } from '../ranking/rankingThunks';
import { logVisit } from '../visits/visitThunks';
import { selectPlace, selectPlaces } from './placeSelectors';
import { deletePlaces, savePlace, updatePlace } from './placeThunks';

const FIELDS = createPlaceFields({ name: 'Noodle Room', lat: 38.9, lon: -77 });

async function createStoreWithRankedPlace() {
  const place = createPlace();
  const app = await createTestStore({ places: [place] });
  app.dispatch(logVisit({ placeId: place.id, date: '2027-01-02', note: '' }));
  app.dispatch(rankPlace(place, 0));
  return { ...app, placeId: place.id };
}

it('keeps a saved place after a restart', async () => {
  const { dispatch, adapters } = await createTestStore();
  const place = dispatch(savePlace(FIELDS));
  const restarted = await createTestStore({ adapters });
  expect(selectPlaces(restarted.getState())).toEqual([place]);
});

it('throws and stores nothing when the outbox write fails', async () => {
  const { dispatch, getState, database, repositories } = await createTestStore();
  database.run(
    sql`create trigger fail before insert on outbox begin select raise(abort, 'disk full'); end`,
  );
  expect(() => dispatch(savePlace(FIELDS))).toThrow('disk full');
  expect([selectPlaces(getState()), repositories.records.listStoredRecords()]).toEqual([[], []]);
});

it('increases updatedAt when the clock goes back', async () => {
  const { dispatch, adapters, repositories } = await createTestStore();
  const { id } = dispatch(savePlace(FIELDS));
  const { updatedAt } = repositories.records.findRecord('place', id);
  adapters.clock.setNow('2001-01-01');
  dispatch(updatePlace(id, { notes: 'Edited' }));
  expect(repositories.records.findRecord('place', id).updatedAt).toBeGreaterThan(updatedAt);
});

it('marks a place as visited when a visit is logged', async () => {
  const { getState, placeId } = await createStoreWithRankedPlace();
  expect(selectPlace(getState(), placeId).status).toBe('visited');
});

it.each([
  ['changes category', { category: 'Bar' }],
  ['returns to the wishlist', { status: 'wishlist' }],
])('removes a place from its ranking when it %s', async (_description, fields) => {
  const { dispatch, getState, placeId } = await createStoreWithRankedPlace();
  dispatch(updatePlace(placeId, fields));
  expect(getState().atlas.rankingEntry.size).toBe(0);
});

it('keeps the rank when other fields change', async () => {
  const { dispatch, getState, placeId } = await createStoreWithRankedPlace();
  dispatch(updatePlace(placeId, { name: 'Renamed' }));
  expect(selectRank(getState(), placeId)).toEqual({ rankIndex: 0, rankedCount: 1, score: 10 });
});

it('leaves no content of a deleted place, its visit or its rank', async () => {
  const { dispatch, repositories, placeId } = await createStoreWithRankedPlace();
  dispatch(deletePlaces([placeId]));
  expect(repositories.records.listStoredRecords().map(({ record }) => record)).toEqual([
    null,
    null,
    null,
  ]);
});

it('restores the visit and rank when a deletion is undone', async () => {
  const { dispatch, getState, placeId } = await createStoreWithRankedPlace();
  const { atlas } = getState();
  dispatch(commitChanges(dispatch(deletePlaces([placeId]))));
  expect(getState().atlas).toEqual(atlas);
});

it('keeps a place private when an undo writes a copy from before it became private', async () => {
  const place = createPlace();
  const { dispatch, getState } = await createTestStore({ places: [place] });
  dispatch(updatePlace(place.id, { isPrivate: true }));
  dispatch(commitChanges([createUpsert('place', place)]));
  expect(selectPlace(getState(), place.id).isPrivate).toBe(true);
});
