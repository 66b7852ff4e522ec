import { readFileSync } from 'node:fs';
import path from 'node:path';

import SQLite from 'better-sqlite3';

import { createHeadlessAdapters } from '../../dev/fakes/createHeadlessAdapters';
import { RECORD_SCHEMAS } from '../domain/backup/recordSchemas';
import { RECORD_TYPES } from '../domain/model/records';
import { readCachedEvents } from '../store/events/eventThunks';
import { selectPartnerPlaces, selectPlaces } from '../store/places/placeSelectors';
import { selectRankedPlaces } from '../store/ranking/rankingSelectors';
import { createTokenStore } from '../store/session/tokenStore';
import { createTestStore } from '../testing/createTestStore';

const VERSION_1_DUMP = readFileSync(path.join(__dirname, 'fixtures/device-1.0.sql'), 'utf8');

async function openVersion1Database() {
  const adapters = createHeadlessAdapters(new SQLite(':memory:').exec(VERSION_1_DUMP));
  await createTokenStore(adapters.secureStore).saveToken('token');
  return createTestStore({ adapters });
}

describe('the database of version 1.0', () => {
  test.each(RECORD_TYPES)('holds %s records in the current shape', async (type) => {
    const { getState } = await openVersion1Database();
    const records = [...getState().atlas[type].values()];
    expect(records).not.toEqual([]);
    for (const record of records)
      expect(RECORD_SCHEMAS[type].validateSync(record, { strict: true })).toEqual(record);
  });

  test('keeps the live places, their privacy and their ranking', async () => {
    const { getState } = await openVersion1Database();
    expect(selectPlaces(getState())).toMatchObject([
      { name: 'Café Sperl', notes: 'Window seat', isPrivate: false },
      { name: 'Kleines Café', isPrivate: true },
      { name: 'Musikverein', status: 'wishlist' },
    ]);
    expect(selectRankedPlaces(getState(), 'Cafe')).toMatchObject([
      { place: { name: 'Café Sperl' }, score: 10 },
      { place: { name: 'Kleines Café' }, score: 1 },
    ]);
  });

  test('keeps the account, the cursor and the unsent deletion', async () => {
    const { getState, repositories } = await openVersion1Database();
    expect(getState().session.account.email).toBe('owner@example.com');
    expect(repositories.syncState.getState().cursor).toBe('opaque-cursor');
    expect(repositories.outbox.listPending(0, 10)).toMatchObject([
      { stored: { type: 'place', record: null } },
    ]);
  });

  test('keeps the partner and the partner’s records', async () => {
    const state = (await openVersion1Database()).getState();
    expect(state.session.partnership.partner.displayName).toBe('Partner');
    expect(selectPartnerPlaces(state)).toMatchObject([{ name: 'Stadtpark' }]);
    expect(state.partner.rankingEntry.size).toBe(1);
  });

  test('keeps the import queue, the previous notes and the cached events', async () => {
    const { dispatch, getState } = await openVersion1Database();
    const venue = selectPlaces(getState()).find(({ category }) => category === 'ConcertHall');
    expect([...getState().importQueue.values()]).toMatchObject([{ kind: 'link' }, { kind: 'row' }]);
    expect(getState().previousNotes).toMatchObject([{ notes: 'Closed on Sundays' }]);
    expect(dispatch(readCachedEvents(venue)).events).toMatchObject([{ title: 'Sample concert' }]);
  });
});
