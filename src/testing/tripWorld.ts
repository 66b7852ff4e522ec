import { randomUUID } from 'node:crypto';

import { type Coordinates, getDistanceKm } from '../domain/geo/coordinates';
import type { Category, Place } from '../domain/model/place';
import type { TripRequest } from '../domain/model/trip';
import { planTrip } from '../domain/trips/planning/planTrip';
import type { ListedVenue, Town, TripDataProvider } from '../domain/trips/provider';

const KM_PER_DEGREE = 111.195;
const VENUE_CATEGORIES: Category[] = ['Cafe', 'Dining', 'Museum'];

/** Returns the position `roadKm` along a road that runs north, and `sideKm` east of it. */
export function getRoadPosition(roadKm: number, sideKm = 0): Coordinates {
  const lat = 37 + roadKm / KM_PER_DEGREE;
  return { lat, lon: 2 + sideKm / (KM_PER_DEGREE * Math.cos((lat * Math.PI) / 180)) };
}

export function getSideKm({ lat, lon }: Coordinates): number {
  return getDistanceKm({ lat, lon }, { lat, lon: 2 });
}

export function createListing(fields: Partial<ListedVenue> & Coordinates): ListedVenue {
  const externalId = `osm:${randomUUID()}`;
  return {
    externalId,
    name: `Venue ${externalId}`,
    category: 'Dining',
    city: '',
    notability: 0,
    openState: 'unknown',
    closesAt: null,
    ...fields,
  };
}

export function createTown(name: string, roadKm: number, population = 50_000): Town {
  return { name, ...getRoadPosition(roadKm), population };
}

function listSteps(lengthKm: number, spacingKm: number): number[] {
  return Array.from({ length: Math.floor(lengthKm / spacingKm) + 1 }, (_, i) => i * spacingKm);
}

/** A provider for one straight road, with towns and venues at regular intervals beside it. */
export function createTripWorld({
  lengthKm = 1400,
  speedKmh = 100,
  /** The driving time between the road and a position beside it. */
  sideMinutesPerKm = 1.5,
  venueSpacingKm = 3,
  townSpacingKm = 40,
  getVenueSideKm = (_index: number) => 0.5,
} = {}) {
  const world = {
    towns: listSteps(lengthKm, townSpacingKm).map((km) => createTown(`Town ${km}`, km)),
    venues: listSteps(lengthKm, venueSpacingKm).flatMap((km, index) =>
      VENUE_CATEGORIES.map((category) =>
        createListing({
          ...getRoadPosition(km, getVenueSideKm(index)),
          category,
          name: `${category} ${index + 100}`,
        }),
      ),
    ),
  };
  const provider = {
    fetchRoute: jest.fn<ReturnType<TripDataProvider['fetchRoute']>, [Coordinates, Coordinates]>(
      async (from, to) => {
        const points = [from, { ...from, lon: 2 }, { ...to, lon: 2 }, to].map(({ lat, lon }) => ({
          lat,
          lon,
        }));
        const roadKm = getDistanceKm(points[1], points[2]);
        const segmentMinutes = [
          getSideKm(from) * sideMinutesPerKm,
          (roadKm / speedKmh) * 60,
          getSideKm(to) * sideMinutesPerKm,
        ];
        return {
          points,
          distanceKm: roadKm,
          durationMinutes: segmentMinutes.reduce((total, minutes) => total + minutes),
          segmentSeconds: segmentMinutes.map((minutes) => minutes * 60),
        };
      },
    ),
    fetchVenues: jest.fn(async ({ center, radiusKm, categories, limit, includesClosed }) => ({
      venues: world.venues
        .filter((venue) => categories.includes(venue.category))
        .filter((venue) => includesClosed || venue.openState !== 'closed')
        .filter((venue) => getDistanceKm(center, venue) <= radiusKm)
        .sort((a, b) => b.notability - a.notability)
        .slice(0, limit),
      source: { name: 'Test data', date: '2027-01-01' },
    })),
    fetchNearestTown: jest.fn(
      async (position, minPopulation) =>
        world.towns
          .filter((town) => town.population >= minPopulation)
          .sort((a, b) => getDistanceKm(position, a) - getDistanceKm(position, b))[0] ?? null,
    ),
  };
  const request: TripRequest = {
    type: 'road',
    origin: { name: 'Southend', ...getRoadPosition(0) },
    destination: { name: 'Northend', ...getRoadPosition(lengthKm) },
    startDate: '2027-05-08',
  };

  function plan({
    places = [] as Place[],
    rankingScores = new Map<string, number>(),
    onProgress = undefined,
    ...fields
  } = {}) {
    const dependencies = { provider, places, rankingScores, onProgress, createId: randomUUID };
    return planTrip({ ...request, ...fields }, dependencies);
  }

  return Object.assign(world, { provider, request, plan });
}
