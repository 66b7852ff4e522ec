// Runs the app's planner against the server. It is JavaScript because the app's modules do not
// resolve under the server's TypeScript settings.
import { randomUUID } from 'node:crypto';
import { inArray } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { createSessionApiClient } from '../../../src/api/client';
import { createTripDataProvider } from '../../../src/api/tripDataProvider';
import { getDistanceKm } from '../../../src/domain/geo/coordinates';
import { searchTowns } from '../../../src/domain/towns/searchTowns';
import { listTowns } from '../../../src/domain/towns/towns';
import { planTrip } from '../../../src/domain/trips/planning/planTrip';
import { getDayWarnings } from '../../../src/domain/trips/schedule';
import { listStops } from '../../../src/domain/trips/stops';
import { createRandom } from '../../../integration/support/random';
import { venues } from '../../src/db/schema/placeData.js';
import { startRealDataServer } from './realDataServer.js';

const PAIR_COUNT = 50;
const PAIRS_TIMEOUT_MS = 600_000;

const server = await startRealDataServer();

/** Each trip has its own account, so that none reaches the look-up limit. */
async function createProvider() {
  const { token } = await server.createUser();
  const session = { getToken: () => token, onTokenRejected: () => expect.unreachable() };
  return createTripDataProvider(createSessionApiClient({ baseUrl: server.url }, session));
}

function plan(provider, type, origin, destination) {
  return planTrip(
    { type, origin, destination, startDate: '2027-05-08' },
    { provider, places: [], rankingScores: new Map(), createId: randomUUID },
  );
}

async function expectVerifiedVenues(trip) {
  const stops = listStops(trip);
  const externalIds = stops.map((stop) => stop.venue?.externalId ?? '');
  const rows = await server.db.select().from(venues).where(inArray(venues.externalId, externalIds));
  expect(stops.filter((stop) => !stop.venue?.verified)).toEqual([]);
  expect(rows.map((row) => row.name).sort()).toEqual(stops.map((stop) => stop.venue.name).sort());
}

test.each([
  ['Strasbourg', 'Valencia Spain'],
  ['Marseille', 'Sevilla Spain'],
  ['Brest France', 'Nice'],
])('acceptance 7: %s to %s has four verified stops on each of its days', async (from, to) => {
  const trip = await plan(await createProvider(), 'road', searchTowns(from)[0], searchTowns(to)[0]);

  expect(trip.days.length).toBeGreaterThanOrEqual(3);
  for (const day of trip.days) {
    expect([day.legStart, day.legEnd]).toEqual(['09:00', '18:30']);
    expect(day.stops.map((stop) => stop.kind)).toEqual(['coffee', 'lunch', 'sight', 'dinner']);
    expect(getDayWarnings(day)).toEqual([]);
  }
  await expectVerifiedVenues(trip);
});

test('a weekend around Washington has eight verified stops', async () => {
  const trip = await plan(await createProvider(), 'weekend', searchTowns('Washington')[0], null);

  expect(listStops(trip)).toHaveLength(8);
  await expectVerifiedVenues(trip);
});

test(
  'fills 95% of the slots between 50 random towns that are 200 to 1,600 km apart by road',
  async () => {
    const random = createRandom('town pairs');
    const towns = listTowns().filter(({ countryCode }) => ['FR', 'ES'].includes(countryCode));
    const days = [];
    for (let pairCount = 0; pairCount < PAIR_COUNT;) {
      const [origin, destination] = [random.pickItem(towns), random.pickItem(towns)];
      if (getDistanceKm(origin, destination) > 1600) continue;
      const provider = await createProvider();
      const { distanceKm = 0 } = await provider.fetchRoute(origin, destination);
      if (distanceKm < 200 || distanceKm > 1600) continue;
      days.push(...(await plan(provider, 'road', origin, destination)).days);
      pairCount += 1;
    }

    const stops = days.flatMap((day) => day.stops);
    expect(days.flatMap(getDayWarnings)).toEqual([]);
    expect(stops.filter((stop) => stop.venue).length / stops.length).toBeGreaterThanOrEqual(0.95);
  },
  PAIRS_TIMEOUT_MS,
);
