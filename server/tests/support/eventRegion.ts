import type { Database } from '../../src/db/client.js';
import { replaceRegion } from '../../src/services/region/replaceRegion.js';
import type { VenueInput } from '../../src/services/region/venueRow.js';
import { createTown, loadTestTowns, TEST_SOURCE } from './placeData.js';

const VALENCIA = createTown({
  name: 'Valencia',
  lat: 39.47,
  lon: -0.377,
  countryCode: 'ES',
  timezone: 'Europe/Madrid',
});
export const MESTALLA: VenueInput = {
  externalId: 'osm:way:1',
  name: 'Mestalla',
  category: 'Stadium',
  lat: 39.4746,
  lon: -0.3582,
  notability: 1,
};
export const NOU_MESTALLA = {
  ...MESTALLA,
  externalId: 'osm:way:2',
  name: 'Nou Mestalla',
  lat: 39.4895,
  lon: -0.3964,
};

export async function loadTestRegion(
  db: Database,
  overrides: Partial<Parameters<typeof replaceRegion>[1]>,
) {
  await loadTestTowns(db, [VALENCIA]);
  await replaceRegion(db, {
    venues: [],
    roadGraphDirectory: null,
    source: TEST_SOURCE,
    ...overrides,
  });
}
