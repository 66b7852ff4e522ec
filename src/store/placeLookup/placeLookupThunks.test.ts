import { createTestStore } from '../../testing/createTestStore';
import { describePoint } from './placeLookupThunks';

const POINT = { lat: 38.9, lon: -77.03 };
const NEIGHBOR = { ...POINT, name: 'Corner Grill' };

async function findVenue(name, searchResults = []) {
  const { dispatch, api } = await createTestStore();
  jest.spyOn(api, 'get').mockImplementation(async (path) => ({
    data: path === '/reverse' ? { venue: NEIGHBOR } : { results: searchResults },
  }));
  return (await dispatch(describePoint({ ...POINT, name }))).venue;
}

test('describes an unnamed point by the venue there', async () => {
  expect(await findVenue('')).toEqual(NEIGHBOR);
});

test('prefers the venue of the given name to a nearer one', async () => {
  const venue = { lat: 38.9005, lon: -77.03, name: 'The Noodle Room' };
  expect(await findVenue('Noodle Room', [venue])).toEqual(venue);
});

test('rejects a distant venue of the same name', async () => {
  expect(await findVenue('Noodle Room', [{ lat: 39, lon: -77, name: 'Noodle Room' }])).toBeNull();
});
