import { createPlace } from '../../../testing/factories';
import {
  createListing,
  createTown,
  createTripWorld,
  getRoadPosition,
} from '../../../testing/tripWorld';
import { getDistanceKm } from '../../geo/coordinates';
import { listStops } from '../stops';

const listNames = (trip) => listStops(trip).map((stop) => stop.venue?.name);
/** The first lunch of the default world falls about here. */
const LUNCH_KM = 283;

describe('a road trip', () => {
  test('splits 1,400 km into three days with four verified stops each', async () => {
    const trip = await createTripWorld().plan();

    expect(trip.days.map((day) => day.date)).toEqual(['2027-05-08', '2027-05-09', '2027-05-10']);
    expect(listStops(trip).filter((stop) => stop.venue?.verified)).toHaveLength(12);
    expect(listStops(trip).every((stop) => stop.isDriveRouted)).toBe(true);
  });

  test('spends the night in the last sizeable town before the cap', async () => {
    const world = createTripWorld();
    world.towns = [
      createTown('Early', 470),
      createTown('Last', 520),
      createTown('Village', 545, 300),
      createTown('Beyond', 620),
    ];

    expect((await world.plan()).days[0].end.name).toBe('Last');
  });

  test('spends the night in a city instead of its suburb', async () => {
    const world = createTripWorld();
    world.towns = [createTown('City', 520, 400_000), createTown('Suburb', 545, 20_000)];

    expect((await world.plan()).days[0].end.name).toBe('City');
  });

  test('spends the night in a village when the road passes no town', async () => {
    const world = createTripWorld({ lengthKm: 900 });
    world.towns = [createTown('Village', 500, 300)];

    expect((await world.plan()).days[0].end.name).toBe('Village');
  });

  test('continues a short last day around the destination', async () => {
    const trip = await createTripWorld({ lengthKm: 640 }).plan();

    const distancesKm = trip.days[1].stops.map(({ venue }) =>
      getDistanceKm(venue, trip.destination),
    );
    expect(Math.max(...distancesKm)).toBeLessThan(10);
  });

  test('around one city loops through two other towns', async () => {
    const world = createTripWorld({ lengthKm: 400 });
    const origin = { name: 'Middle', ...getRoadPosition(200) };

    const trip = await world.plan({ origin, destination: null });

    expect(new Set(trip.days.map((day) => day.end.name)).size).toBe(3);
    expect(trip.days[2].end).toEqual(origin);
  });

  test('reports each stage', async () => {
    const onProgress = jest.fn();

    await createTripWorld().plan({ onProgress });

    expect(onProgress.mock.calls.flat()).toEqual(['route', 'stops', 'driveTimes']);
  });
});

describe('day and weekend trips', () => {
  test('a day trip has lunch at the destination and includes the drive back', async () => {
    const trip = await createTripWorld({ lengthKm: 200 }).plan({ type: 'day' });

    expect(trip.days).toHaveLength(1);
    expect(getDistanceKm(trip.days[0].stops[1].venue, trip.destination)).toBeLessThan(5);
    expect(trip.days[0].driveMinutes).toBeGreaterThan(230);
  });

  test('a weekend stays the night at the destination and returns the next day', async () => {
    const trip = await createTripWorld({ lengthKm: 300 }).plan({ type: 'weekend' });

    expect(trip.days.map((day) => day.end.name)).toEqual(['Northend', 'Southend']);
  });

  test('a weekend around one city has eight different stops', async () => {
    const world = createTripWorld({ venueSpacingKm: 1 });

    const trip = await world.plan({ type: 'weekend', destination: null });

    expect(new Set(listNames(trip).filter(Boolean)).size).toBe(8);
  });
});

describe('the choice of venue', () => {
  function addLunchVenue(world, fields) {
    const listing = createListing({ ...getRoadPosition(LUNCH_KM, 1), notability: 1, ...fields });
    world.venues.push(listing);
    return listing;
  }

  test('prefers a notable venue', async () => {
    const world = createTripWorld();
    addLunchVenue(world, { name: 'Auberge du Pont' });

    expect(listNames(await world.plan())).toContain('Auberge du Pont');
  });

  test('avoids a generic name', async () => {
    const world = createTripWorld();
    addLunchVenue(world, { name: 'Le Restaurant', notability: 0.5 });

    expect(listNames(await world.plan())).not.toContain('Le Restaurant');
  });

  test('avoids a venue that closes during the stay', async () => {
    const world = createTripWorld();
    const closesAt = '2027-05-08T12:45:00+01:00';
    addLunchVenue(world, { name: 'Early Closer', openState: 'open', closesAt });

    expect(listNames(await world.plan())).not.toContain('Early Closer');
  });

  test('avoids a venue that no road reaches', async () => {
    const world = createTripWorld();
    const island = addLunchVenue(world, { name: 'Island Inn' });
    const fetchRoute = world.provider.fetchRoute.getMockImplementation();
    world.provider.fetchRoute.mockImplementation(async (from, to) =>
      to.lon === island.lon ? 'noRoute' : fetchRoute(from, to),
    );

    expect(listNames(await world.plan())).not.toContain('Island Inn');
  });

  test('prefers a wishlist place to a notable venue, unverified when unlisted', async () => {
    const world = createTripWorld();
    addLunchVenue(world, { name: 'Auberge du Pont' });
    const place = createPlace({ ...getRoadPosition(LUNCH_KM - 30, 3) });

    const trip = await world.plan({ places: [place] });

    expect(trip.days[0].stops[1]).toMatchObject({ placeId: place.id, venue: { verified: false } });
  });

  test('verifies a wishlist place that place data lists', async () => {
    const world = createTripWorld();
    const { lat, lon, name } = addLunchVenue(world, { notability: 0 });
    const place = createPlace({ lat, lon, name });

    const trip = await world.plan({ places: [place] });

    expect(trip.days[0].stops[1]).toMatchObject({ placeId: place.id, venue: { verified: true } });
  });

  test('skips a wishlist place that is closed', async () => {
    const world = createTripWorld();
    const { lat, lon, name } = addLunchVenue(world, { openState: 'closed' });

    const trip = await world.plan({ places: [createPlace({ lat, lon, name })] });

    expect(listNames(trip)).not.toContain(name);
  });

  test.each([
    [7, true],
    [6.9, false],
  ])('a visited place with score %d is a stop: %s', async (score, isExpected) => {
    const place = createPlace({ ...getRoadPosition(LUNCH_KM, 3), status: 'visited' });
    const rankingScores = new Map([[place.id, score]]);

    const trip = await createTripWorld().plan({ places: [place], rankingScores });

    expect(listNames(trip).includes(place.name)).toBe(isExpected);
  });

  test('neither picks nor looks up a private place, even one that place data lists', async () => {
    const world = createTripWorld();
    const { lat, lon, name } = addLunchVenue(world, { name: 'Secret Spot' });

    const trip = await world.plan({ places: [createPlace({ lat, lon, name, isPrivate: true })] });

    const requests = Object.values(world.provider).map((method) => method.mock.calls);
    expect(listNames(trip)).not.toContain(name);
    expect(JSON.stringify(requests)).not.toContain(String(lon));
  });

  test('leaves a slot empty where no venue qualifies', async () => {
    const world = createTripWorld();
    world.venues = world.venues.filter((venue) => venue.category !== 'Museum');

    const trip = await world.plan();

    expect(trip.days[0].stops.map((stop) => stop.venue !== null)).toEqual([
      true,
      true,
      false,
      true,
    ]);
  });
});

describe('a request that cannot be planned', () => {
  test('refuses a destination equal to the origin without a look-up', async () => {
    const { plan, request, provider } = createTripWorld();

    await expect(plan({ destination: request.origin })).rejects.toHaveProperty(
      'reason',
      'sameTown',
    );
    expect(provider.fetchRoute).not.toHaveBeenCalled();
  });

  test.each([
    ['day', 320, 'driveTooLong'],
    ['weekend', 620, 'driveTooLong'],
    ['road', 5100, 'tripTooLong'],
  ])('refuses a %s trip of %d km as %s', async (type, lengthKm, reason) => {
    await expect(createTripWorld({ lengthKm }).plan({ type })).rejects.toMatchObject({ reason });
  });

  test.each(['noRoadData', 'noRoute'])('reports %s from the router', async (reason) => {
    const { plan, provider } = createTripWorld();
    provider.fetchRoute.mockResolvedValue(reason);

    await expect(plan()).rejects.toMatchObject({ reason });
  });

  test('reports a region with no venue data', async () => {
    const { plan, provider } = createTripWorld();
    provider.fetchVenues.mockResolvedValue({ venues: [], source: null });

    await expect(plan()).rejects.toMatchObject({ reason: 'noVenueData' });
  });

  test('fails instead of leaving slots empty when a look-up fails midway', async () => {
    const { plan, provider } = createTripWorld();
    provider.fetchVenues.mockRejectedValueOnce(new Error('Connection lost'));

    await expect(plan()).rejects.toThrow('Connection lost');
  });
});
