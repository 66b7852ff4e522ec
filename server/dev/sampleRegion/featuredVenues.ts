import type { Category } from '../../src/services/places/categories.js';

type FeaturedVenue = [
  id: string,
  name: string,
  category: Category,
  lat: number,
  lon: number,
  address: string,
];

const FEATURED: FeaturedVenue[] = [
  ['juniper-finch', 'Juniper & Finch', 'Cafe', 38.9103, -77.0431, '1620 Linden Street'],
  ['tidewater-room', 'The Tidewater Room', 'Dining', 38.9052, -77.0319, '1418 Alder Street'],
  ['marlowe-collection', 'The Marlowe Collection', 'Museum', 38.8983, -77.0229, '800 Elm Street'],
  ['capital-union-stadium', 'Capital Union Stadium', 'Stadium', 38.8899, -76.9737, '2 Union Way'],
  ['navy-yard-ballpark', 'Navy Yard Ballpark', 'Ballpark', 38.873, -77.0074, '15 Harbor Road'],
  ['penn-quarter-arena', 'Penn Quarter Arena', 'Arena', 38.8981, -77.0209, '601 Cedar Street'],
  ['whitlock-hall', 'Whitlock Hall', 'ConcertHall', 38.917, -77.0237, '815 Willow Street'],
];

/** Venues in Washington with fixed ids, which the sample links and the demo atlas refer to. */
export const FEATURED_VENUES = FEATURED.map(([id, name, category, lat, lon, address]) => ({
  externalId: `sample:${id}`,
  name,
  category,
  lat,
  lon,
  address,
}));
