import { decode } from '@mapbox/polyline';
import fc from 'fast-check';

import { createTripWorld, getSideKm } from '../../../testing/tripWorld';
import { getDistanceKm } from '../../geo/coordinates';
import { TARGET_MINUTES } from '../rules';
import { getDayWarnings } from '../schedule';
import { listStops } from '../stops';
import { parseClockTime } from '../time';

const worldOptions = fc.record({
  speedKmh: fc.integer({ min: 40, max: 125 }),
  sideMinutesPerKm: fc.integer({ min: 1, max: 6 }),
  venueSpacingKm: fc.constantFrom(2, 7, 30, 150),
  townSpacingKm: fc.constantFrom(9, 45, 170, 900),
  sideOffsetsKm: fc.array(fc.integer({ min: -80, max: 80 }), { minLength: 5, maxLength: 23 }),
  closedInterval: fc.integer({ min: 2, max: 9 }),
});
const scenarios = fc.oneof(
  { weight: 4, arbitrary: fc.tuple(fc.constant('road'), fc.integer({ min: 5, max: 2600 })) },
  fc.tuple(fc.constant('weekend'), fc.integer({ min: 5, max: 225 })),
  fc.tuple(fc.constant('day'), fc.integer({ min: 5, max: 110 })),
);

let plans;

beforeAll(async () => {
  const samples = fc.sample(fc.tuple(scenarios, worldOptions), { seed: 20270508, numRuns: 120 });
  plans = [];
  for (const [[type, lengthKm], { sideOffsetsKm, closedInterval, ...options }] of samples) {
    const getVenueSideKm = (index) => sideOffsetsKm[index % sideOffsetsKm.length] / 10;
    const world = createTripWorld({ ...options, lengthKm, getVenueSideKm });
    world.venues.forEach((venue, index) => {
      venue.notability = (index % 7) / 7;
      if (index % closedInterval === 0) venue.openState = 'closed';
    });
    plans.push({ world, trip: await world.plan({ type }) });
  }
});

const listDays = () => plans.flatMap(({ trip }) => trip.days);

test('drives at most 360 minutes a day, by the router and with detours', async () => {
  for (const { world, trip } of plans) {
    for (const day of trip.days) {
      const venues = day.stops.flatMap((stop) => stop.venue ?? []);
      const positions = [day.start, ...venues, ...(day.finalDrive ? [day.end] : [])];
      const routes = await Promise.all(
        positions.slice(1).map((to, index) => world.provider.fetchRoute(positions[index], to)),
      );
      const routedMinutes = routes.reduce((total, route) => total + route.durationMinutes, 0);

      expect(routedMinutes).toBeLessThanOrEqual(360);
      expect(day.driveMinutes).toBeLessThanOrEqual(360);
    }
  }
});

test('has coffee, lunch, sight and dinner slots within 45 minutes of their targets', () => {
  for (const { stops } of listDays()) {
    expect(stops.map((stop) => stop.kind)).toEqual(['coffee', 'lunch', 'sight', 'dinner']);
    for (const { arrive, kind } of stops) {
      expect(Math.abs(parseClockTime(arrive) - TARGET_MINUTES[kind])).toBeLessThanOrEqual(45);
    }
  }
});

test('leaves time for each stay and drive, between 09:00 and 18:30', () => {
  for (const day of listDays()) {
    let departureMinutes = parseClockTime('09:00');
    for (const stop of day.stops.filter(({ venue }) => venue)) {
      const arrivalMinutes = parseClockTime(stop.arrive);
      expect(arrivalMinutes).toBeGreaterThanOrEqual(departureMinutes + stop.driveMinutes);
      expect(arrivalMinutes).toBeLessThanOrEqual(parseClockTime('18:30'));
      departureMinutes = arrivalMinutes + stop.stayMinutes;
    }
    expect(getDayWarnings(day)).toEqual([]);
  }
});

test('stops only at listed venues that are not closed, within 5 km of the road', () => {
  for (const { world, trip } of plans) {
    for (const venue of listStops(trip).flatMap((stop) => stop.venue ?? [])) {
      const listing = world.venues.find(({ externalId }) => externalId === venue.externalId);
      expect(listing.openState).not.toBe('closed');
      expect(getSideKm(venue)).toBeLessThanOrEqual(5);
    }
  }
});

test('visits no venue twice', () => {
  for (const { trip } of plans) {
    const ids = listStops(trip).flatMap((stop) => stop.venue?.externalId ?? []);
    expect(new Set(ids).size).toBe(ids.length);
  }
});

test('starts each day where the previous one ends', () => {
  for (const { trip } of plans) {
    const lastTown = trip.type === 'road' ? trip.destination : trip.origin;
    expect([...trip.days.map((day) => day.start), lastTown]).toEqual([
      trip.origin,
      ...trip.days.map((day) => day.end),
    ]);
    for (const day of trip.days) {
      const [lat, lon] = decode(day.route.polyline).at(-1);
      expect(getDistanceKm({ lat, lon }, day.end)).toBeLessThan(0.01);
    }
  }
});

test('has dinner in the town where the day ends', () => {
  for (const day of listDays().filter(({ stops }) => stops[3].venue)) {
    expect(getDistanceKm(day.stops[3].venue, day.end)).toBeLessThanOrEqual(10);
  }
});
