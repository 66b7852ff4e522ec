import { createPlace } from '../../../testing/factories';
import { createListing, createTripWorld, getRoadPosition } from '../../../testing/tripWorld';
import { getDayWarnings } from '../schedule';
import { applyPlacePrivacy, createPlaceTarget, listStops } from '../stops';
import { createManualTrip } from './createManualTrip';
import { editTrip } from './editTrip';
import { findAlternatives } from './findAlternatives';
import { refreshTrip } from './refreshTrip';

const indexPlaces = (...places) => new Map(places.map((place) => [place.id, place]));
const listArrivals = (day) => day.stops.map((stop) => stop.arrive);

function addPlace(trip, place, kind = 'sight', dayIndex = 0) {
  const target = createPlaceTarget(place);
  const edit = { type: 'addStop', dayIndex, stopId: `stop-${place.id}`, kind, target };
  return editTrip(trip, edit, indexPlaces(place));
}

function createDayTrip(fields = {}) {
  const { request } = createTripWorld();
  return createManualTrip({ ...request, type: 'day', destination: null, ...fields }, 'trip');
}

describe('editTrip', () => {
  test('a longer stay delays later arrivals and keeps the routed drives', async () => {
    const trip = await createTripWorld().plan();
    const stopId = trip.days[0].stops[1].id;

    const [day] = editTrip(trip, { type: 'setStay', stopId, stayMinutes: 240 }, new Map()).days;

    expect(day.stops[2].arrive > '17:00').toBe(true);
    expect(day.driveMinutes).toBe(trip.days[0].driveMinutes);
    expect(getDayWarnings(day)).toEqual(['endsLate']);
  });

  test('a distant stop raises the warning about driving time', async () => {
    const trip = addPlace(await createTripWorld().plan(), createPlace(getRoadPosition(400, 120)));

    expect(getDayWarnings(trip.days[0])).toContain('tooMuchDriving');
  });

  test('removing a stop estimates only the drive that replaces its two', async () => {
    const trip = await createTripWorld().plan();
    const stopId = trip.days[0].stops[1].id;

    const [day] = editTrip(trip, { type: 'removeStop', stopId }, new Map()).days;

    expect(day.stops.map((stop) => stop.isDriveRouted)).toEqual([true, false, true]);
  });

  test('removing dinner keeps the drive to the overnight town', async () => {
    const trip = await createTripWorld().plan();
    const stopId = trip.days[0].stops[3].id;

    const [day] = editTrip(trip, { type: 'removeStop', stopId }, new Map()).days;

    expect(day.finalDrive.minutes).toBeGreaterThan(60);
  });

  test('an added stop fills the empty slot of its kind', async () => {
    const world = createTripWorld();
    world.venues = world.venues.filter((venue) => venue.category !== 'Museum');
    const place = createPlace(getRoadPosition(400));

    const [day] = addPlace(await world.plan(), place).days;

    expect(day.stops).toHaveLength(4);
    expect(day.stops[2].placeId).toBe(place.id);
  });

  test('a sight moved before lunch ends in time for lunch', () => {
    const [restaurant, museum] = [1, 2].map((km) => createPlace(getRoadPosition(km)));
    const trip = addPlace(addPlace(createDayTrip(), restaurant, 'lunch'), museum);

    const edit = { type: 'moveStop', stopId: `stop-${museum.id}`, offset: -1 };

    expect(listArrivals(editTrip(trip, edit, new Map()).days[0])).toEqual(['11:25', '12:30']);
  });

  test('a new start date moves every day and keeps the times', async () => {
    const trip = await createTripWorld().plan();

    const { days } = editTrip(trip, { type: 'setStartDate', startDate: '2027-10-30' }, new Map());

    expect(days.map((day) => day.date)).toEqual(['2027-10-30', '2027-10-31', '2027-11-01']);
    expect(days.map(listArrivals)).toEqual(trip.days.map(listArrivals));
  });
});

describe('a hand-built trip', () => {
  test('estimates the drive to each stop and back', () => {
    const [day] = addPlace(createDayTrip(), createPlace(getRoadPosition(100))).days;

    expect(day.stops[0]).toMatchObject({ driveMinutes: 87, isDriveRouted: false });
    expect(day.finalDrive).toEqual({ minutes: 87, isRouted: false });
  });

  test('starts a day at the last stop of the previous day', () => {
    const firstDayTrip = addPlace(
      createDayTrip({ type: 'road' }),
      createPlace(getRoadPosition(300)),
    );

    const trip = addPlace(firstDayTrip, createPlace(getRoadPosition(302)), 'sight', 1);

    expect(trip.days[1].stops[0].driveMinutes).toBe(5);
  });

  test.each([
    [{ type: 'addDay' }, [undefined, undefined, undefined, 'Southend']],
    [{ type: 'removeDay', dayIndex: 2 }, [undefined, 'Southend']],
  ])('keeps its end town on the last day after %o', (edit, expectedEnds) => {
    const { days } = editTrip(createDayTrip({ type: 'road' }), edit, new Map());

    expect(days.map((day) => day.end?.name)).toEqual(expectedEnds);
  });
});

describe('a private place', () => {
  const place = createPlace({ ...getRoadPosition(100, 2), name: 'Secret', isPrivate: true });

  test('is stored as its id alone, with an estimated drive', () => {
    const trip = addPlace(createDayTrip(), place);

    expect(trip.days[0].stops[0]).toMatchObject({ placeId: place.id, venue: null });
    expect(trip.days[0].stops[0].driveMinutes).toBeGreaterThan(80);
  });

  test('is removed from a stop that was added while it was public', () => {
    const trip = addPlace(createDayTrip(), { ...place, isPrivate: false });

    expect(JSON.stringify(applyPlacePrivacy(trip, indexPlaces(place)))).not.toContain('Secret');
  });

  test('keeps its drive time on a device that lacks it', () => {
    const trip = addPlace(createDayTrip(), place);
    const stopId = trip.days[0].stops[0].id;

    const [day] = editTrip(trip, { type: 'setStay', stopId, stayMinutes: 30 }, new Map()).days;

    expect(day.driveMinutes).toBe(trip.days[0].driveMinutes);
  });

  test('is in no request for drives or alternatives', async () => {
    const { provider } = createTripWorld();
    const trip = addPlace(createDayTrip(), place);
    const [day] = trip.days;

    await refreshTrip(trip, provider);
    await findAlternatives({ trip, day, kind: 'sight', stop: day.stops[0] }, provider, [place]);

    expect(provider.fetchRoute).not.toHaveBeenCalled();
    expect(JSON.stringify(provider.fetchVenues.mock.calls)).not.toContain(String(place.lat));
  });
});

describe('refreshTrip', () => {
  test('replaces estimates with routed drives', async () => {
    const trip = addPlace(createDayTrip(), createPlace(getRoadPosition(99)));

    const [day] = (await refreshTrip(trip, createTripWorld().provider)).days;

    expect(day.stops[0]).toMatchObject({ driveMinutes: 60, isDriveRouted: true });
    expect(day.driveMinutes).toBe(120);
  });

  test.each([
    ['open', true],
    ['closed', false],
  ])('sets the mark of a stop that is %s on the new date to %s', async (openState, verified) => {
    const world = createTripWorld();
    const listing = createListing({
      ...getRoadPosition(283),
      notability: 1,
      openState: 'open',
      closesAt: '2027-05-08T20:00:00Z',
    });
    world.venues.push(listing);
    const edit = { type: 'setStartDate', startDate: '2027-05-10' };
    const movedTrip = editTrip(await world.plan(), edit, new Map());
    Object.assign(listing, { openState, closesAt: '2027-05-10T20:00:00Z' });

    const trip = await refreshTrip(movedTrip, world.provider);

    expect(movedTrip.days[0].stops[1].venue.verified).toBe(false);
    expect(trip.days[0].stops[1].venue.verified).toBe(verified);
  });
});

test('alternatives are open venues of the same kind that are not in the trip', async () => {
  const world = createTripWorld();
  const trip = await world.plan();
  const [day] = trip.days;
  const stop = day.stops[0];
  world.venues.push(
    createListing({ ...stop.venue, externalId: 'x', name: 'Shut', openState: 'closed' }),
  );

  const { candidates } = await findAlternatives(
    { trip, day, kind: 'coffee', stop },
    world.provider,
    [],
  );

  const usedNames = listStops(trip).map(({ venue }) => venue.name);
  expect(candidates.length).toBeGreaterThanOrEqual(5);
  for (const { venue } of candidates) {
    expect(venue.category).toBe('Cafe');
    expect([...usedNames, 'Shut']).not.toContain(venue.name);
  }
});
