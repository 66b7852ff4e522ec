import type { Database } from '../../src/db/client.js';
import type { Coordinates } from '../../src/services/geo/coordinates.js';
import type { PlaceResult } from '../../src/services/places/placeResult.js';
import { replaceRegion } from '../../src/services/region/replaceRegion.js';
import type { VenueInput } from '../../src/services/region/venueRow.js';
import type { TownInput } from '../../src/services/towns/geonames.js';
import { replaceTowns } from '../../src/services/towns/loadTowns.js';

export const PARIS = { lat: 48.8534, lon: 2.3488 };
export const MUNICH = { lat: 48.1374, lon: 11.5755 };
export const TEST_SOURCE = { name: 'Test', date: '2027-01-01', isSample: false };

const KM_PER_LATITUDE_DEGREE = 111.195;
let lastId = 0;

export function moveNorth({ lat, lon }: Coordinates, distanceKm: number): Coordinates {
  return { lat: lat + distanceKm / KM_PER_LATITUDE_DEGREE, lon };
}

/** Returns Paris, with `overrides`. */
export function createTown(overrides: Partial<TownInput> = {}): TownInput {
  return {
    geonameId: ++lastId,
    name: 'Paris',
    alternateNames: [],
    ...PARIS,
    countryCode: 'FR',
    region: 'Île-de-France',
    adminCodes: ['11', '75'],
    population: 2_100_000,
    timezone: 'Europe/Paris',
    isSection: false,
    ...overrides,
  };
}

export function createMunich(): TownInput {
  return createTown({
    name: 'Munich',
    alternateNames: ['München', 'Мюнхен'],
    ...MUNICH,
    countryCode: 'DE',
    region: 'Bavaria',
    population: 1_260_000,
    timezone: 'Europe/Berlin',
  });
}

/** Returns a cafe in the centre of Paris, with `overrides`. */
export function createVenue(overrides: Partial<VenueInput> = {}): VenueInput {
  const id = ++lastId;
  return {
    externalId: `osm:node:${id}`,
    name: `Venue ${id}`,
    category: 'Cafe',
    ...PARIS,
    notability: 0.4,
    ...overrides,
  };
}

export async function loadTestTowns(db: Database, towns = [createTown(), createMunich()]) {
  await db.transaction((transaction) => replaceTowns(transaction, towns));
}

export async function loadTestVenues(
  db: Database,
  venues: VenueInput[],
  roadGraphDirectory: string | null = null,
) {
  await replaceRegion(db, { venues, roadGraphDirectory, source: TEST_SOURCE });
}

export function createPath(pathname: string, parameters: object): string {
  return `${pathname}?${new URLSearchParams(Object.entries(parameters)).toString()}`;
}

export function getNames(results: PlaceResult[]): string[] {
  return results.map(({ name }) => name);
}
