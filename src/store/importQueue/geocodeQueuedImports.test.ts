import { createUpsert } from '../../domain/model/records';
import { createTestStore } from '../../testing/createTestStore';
import { createPlace } from '../../testing/factories';
import { GOOGLE_LIST_CSV, importFile } from '../../testing/files';
import { commitChanges } from '../atlas/commitChanges';
import { updatePlace } from '../places/placeThunks';
import { selectPlaces } from '../places/placeSelectors';
import { geocodeQueuedImports, selectHasPendingGeocoding } from './geocodeQueuedImports';
import { selectQueuedImports } from './importQueueSelectors';

const ADDRESS_CSV = 'name,address\nAlbertina,Albertinaplatz 1';
const CANDIDATE = {
  externalId: 'way/1',
  name: 'Match',
  category: 'Museum',
  lat: 41.4,
  lon: 2.15,
  address: 'Main Street 1',
  city: 'Barcelona',
  country: 'Spain',
  countryCode: 'ES',
};
const CONFIDENT_RESULT = { candidates: [CANDIDATE], isConfident: true };

async function createImportedStore(csv, result, { options = {}, places = [] } = {}) {
  const testStore = await createTestStore({ places });
  await testStore.dispatch(importFile('a.csv', csv, options));
  const post = jest
    .spyOn(testStore.api, 'post')
    .mockImplementation(async (_url, { rows }) => ({ data: { results: rows.map(() => result) } }));
  return { ...testStore, post };
}

test('moves an approximate pin to a confident match, biased by its location', async () => {
  const { dispatch, getState, post } = await createImportedStore(GOOGLE_LIST_CSV, CONFIDENT_RESULT);
  await dispatch(geocodeQueuedImports());
  expect(post.mock.calls[0][1].rows).toEqual([
    { query: 'Park Güell', lat: expect.closeTo(41.4, 1), lon: expect.closeTo(2.15, 1) },
  ]);
  expect(selectPlaces(getState())).toMatchObject([
    { name: 'Park Güell', lat: 41.4, isApproximate: false, externalId: 'way/1' },
  ]);
});

test('saves a queued row at a confident match, with its category', async () => {
  const { dispatch, getState } = await createImportedStore(ADDRESS_CSV, CONFIDENT_RESULT);
  await dispatch(geocodeQueuedImports());
  expect(selectPlaces(getState())).toMatchObject([{ name: 'Albertina', category: 'Museum' }]);
  expect(selectQueuedImports(getState())).toEqual([]);
});

test.each([GOOGLE_LIST_CSV, ADDRESS_CSV])(
  'leaves an uncertain match for confirmation (%#)',
  async (csv) => {
    const { dispatch, getState } = await createImportedStore(csv, {
      ...CONFIDENT_RESULT,
      isConfident: false,
    });
    const placesBefore = selectPlaces(getState());
    await dispatch(geocodeQueuedImports());
    expect(selectPlaces(getState())).toEqual(placesBefore);
    expect(selectQueuedImports(getState())).toMatchObject([{ candidates: [CANDIDATE] }]);
  },
);

test('leaves a match that duplicates a saved place for confirmation', async () => {
  const places = [createPlace({ externalId: CANDIDATE.externalId })];
  const { dispatch, getState } = await createImportedStore(ADDRESS_CSV, CONFIDENT_RESULT, {
    places,
  });
  await dispatch(geocodeQueuedImports());
  expect(selectPlaces(getState())).toEqual(places);
  expect(selectQueuedImports(getState())).toHaveLength(1);
});

test.each([GOOGLE_LIST_CSV, ADDRESS_CSV])('never looks up a private row (%#)', async (csv) => {
  const { dispatch, post } = await createImportedStore(csv, CONFIDENT_RESULT, {
    options: { isPrivate: true },
  });
  await dispatch(geocodeQueuedImports());
  expect(post).not.toHaveBeenCalled();
});

test('keeps a pin that the user moved during the request', async () => {
  const { dispatch, getState } = await createImportedStore(GOOGLE_LIST_CSV, CONFIDENT_RESULT);
  const geocoding = dispatch(geocodeQueuedImports());
  dispatch(updatePlace(selectPlaces(getState())[0].id, { lat: 41.5, isApproximate: false }));
  await geocoding;
  expect(selectPlaces(getState())).toMatchObject([{ lat: 41.5 }]);
});

test('sends 100 rows a request and keeps unmatched rows queued', async () => {
  const csv = `name\n${Array.from({ length: 150 }, (_, index) => `Place ${index}`).join('\n')}`;
  const { dispatch, getState, post } = await createImportedStore(csv, {
    candidates: [],
    isConfident: false,
  });
  await dispatch(geocodeQueuedImports());
  expect(post.mock.calls.map(([, { rows }]) => rows.length)).toEqual([100, 50]);
  expect(selectQueuedImports(getState())).toHaveLength(150);
});

test('keeps rows pending when the request fails', async () => {
  const { dispatch, getState, post } = await createImportedStore(ADDRESS_CSV, CONFIDENT_RESULT);
  post.mockRejectedValue(new Error('offline'));
  await expect(dispatch(geocodeQueuedImports())).rejects.toThrow('offline');
  expect(selectHasPendingGeocoding(getState())).toBe(true);
});

describe('a row with a short link', () => {
  const SHORT_LINK_CSV = 'name,link\nOur café,https://maps.app.goo.gl/a1';
  const NO_RESULT = { candidates: [], isConfident: false };

  async function locateRow(getResponse, options = {}) {
    const testStore = await createImportedStore(SHORT_LINK_CSV, NO_RESULT, { options });
    const get = jest.spyOn(testStore.api, 'get').mockImplementation(getResponse);
    await testStore.dispatch(geocodeQueuedImports());
    return { ...testStore, get };
  }

  test('is saved at the pin of the expanded link', async () => {
    const url = 'https://www.google.com/maps/place/Sperl/data=!3d48.2!4d16.36';
    const { getState, post } = await locateRow(async () => ({ data: { url } }));
    expect(selectPlaces(getState())).toMatchObject([
      { name: 'Our café', lat: 48.2, lon: 16.36, countryCode: 'AT', isApproximate: false },
    ]);
    expect(post).not.toHaveBeenCalled();
  });

  test('is geocoded with the address of an expanded link that has no pin', async () => {
    const url = 'https://maps.google.com/?q=Sperl,+Vienna';
    const { post } = await locateRow(async () => ({ data: { url } }));
    expect(post.mock.calls[0][1].rows).toEqual([{ query: 'Our café, Vienna' }]);
  });

  test('stays in the queue when the link cannot be expanded', async () => {
    const { getState } = await locateRow(() => Promise.reject(new Error('Not found')));
    expect(selectQueuedImports(getState())).toMatchObject([{ kind: 'row', candidates: [] }]);
  });

  test('causes no request when it is private', async () => {
    const { get, post } = await locateRow(jest.fn(), { isPrivate: true });
    expect([...get.mock.calls, ...post.mock.calls]).toEqual([]);
  });
});

test.each([
  ['the same name nearby', 'Match,41.4001', 'Museum'],
  ['another name', 'Fiola,41.4001', 'Other'],
  ['the same name far away', 'Match,41.5', 'Other'],
])('categorizes an exact pin, given a venue with %s', async (_title, cells, expectedCategory) => {
  const csv = `name,latitude,longitude\n${cells},2.15`;
  const { dispatch, getState } = await createImportedStore(csv, CONFIDENT_RESULT);
  const [place] = selectPlaces(getState());
  await dispatch(geocodeQueuedImports());
  expect(selectPlaces(getState())).toEqual([{ ...place, category: expectedCategory }]);
  expect(getState().importQueue.size).toBe(0);
});

test('keeps the category of a place that was ranked before the look-up', async () => {
  const csv = 'name,latitude,longitude\nMatch,41.4,2.15';
  const { dispatch, getState } = await createImportedStore(csv, CONFIDENT_RESULT);
  const [{ id }] = selectPlaces(getState());
  dispatch(commitChanges([createUpsert('rankingEntry', { id, category: 'Other', sortKey: 'a0' })]));
  await dispatch(geocodeQueuedImports());
  expect(selectPlaces(getState())).toMatchObject([{ category: 'Other' }]);
});
