import { ApiError } from './ApiError';
import { createTripDataProvider } from './tripDataProvider';

const PARIS = { lat: 48.85, lon: 2.35 };
const SOURCE = { name: 'OpenStreetMap', date: '2027-01-01', isSample: false };
const QUERY = {
  center: PARIS,
  radiusKm: 5,
  categories: ['Dining'],
  limit: 10,
  openAt: '2027-05-08T16:00:00.000Z',
};

function createProvider(respond) {
  const get = jest.fn(async (_path, { params }) => ({ data: respond(params) }));
  return { get, provider: createTripDataProvider({ get }) };
}

function createNearbyResponse(results, isCovered = true) {
  return { results, source: SOURCE, isCovered };
}

test("asks for opening hours at the venue's local time", async () => {
  const { get, provider } = createProvider(() => createNearbyResponse([]));

  await provider.fetchVenues(QUERY);

  expect(get.mock.calls[0][1].params.openAt).toBe('2027-05-08T18:00');
});

test.each([
  ['22:30', '2027-05-08T20:30:00.000Z'],
  ['01:00', '2027-05-08T23:00:00.000Z'],
  [null, '2027-05-09T16:00:00.000Z'],
])('reads the closing time %s as %s', async (closesAt, expectedInstant) => {
  const results = [{ externalId: 'a', openState: 'open', closesAt }];
  const { provider } = createProvider(() => createNearbyResponse(results));

  expect((await provider.fetchVenues(QUERY)).venues[0].closesAt).toBe(expectedInstant);
});

test('marks a venue as closed when only the request without a time returns it', async () => {
  const results = [{ externalId: 'a', openState: 'unknown', closesAt: null }];
  const { provider } = createProvider(({ openAt }) => createNearbyResponse(openAt ? [] : results));

  const { venues } = await provider.fetchVenues({ ...QUERY, includesClosed: true });

  expect(venues).toMatchObject([{ externalId: 'a', openState: 'closed' }]);
});

test('reports no source outside the imported region', async () => {
  const { provider } = createProvider(() => createNearbyResponse([], false));

  expect((await provider.fetchVenues(QUERY)).source).toBeNull();
});

test.each([
  ['outside_region', 'noRoadData'],
  ['no_connection', 'noRoute'],
  ['route_too_long', 'tripTooLong'],
])('reads the routing error %s as %s', async (code, expectedFailure) => {
  const { get, provider } = createProvider(() => null);
  get.mockRejectedValue(new ApiError(422, code, code));

  expect(await provider.fetchRoute(PARIS, PARIS)).toBe(expectedFailure);
});

test('rejects when the router is unavailable', async () => {
  const { get, provider } = createProvider(() => null);
  get.mockRejectedValue(new ApiError(503, 'router_unavailable', 'Unavailable'));

  await expect(provider.fetchRoute(PARIS, PARIS)).rejects.toMatchObject({ status: 503 });
});
