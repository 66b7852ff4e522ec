import type { Coordinates } from '../../src/services/geo/coordinates.js';
import { isOnLand } from '../../src/services/geo/isOnLand.js';
import type { Category } from '../../src/services/places/categories.js';
import type { VenueInput } from '../../src/services/region/venueRow.js';
import { FEATURED_VENUES } from './featuredVenues.js';
import { createRoadLine, movePoint } from './geometry.js';
import { getTown, SAMPLE_TOWNS, TOWN_PAIRS, type SampleTown } from './network.js';
import { createRandom, type Random } from './random.js';
import { generateText } from './vocabulary.js';

export type SampleVenue = VenueInput & { town: SampleTown };

/** A group of venues around one point. */
interface Site {
  center: Coordinates;
  radiusKm: number;
  town: SampleTown;
  categories: Category[];
}

const OPENING_HOURS: Partial<Record<Category, string[]>> = {
  Cafe: ['07:00-18:00', '08:00-20:00', 'Mo-Fr 07:00-19:00; Sa-Su 08:30-17:00', '07:30-23:00'],
  Dining: ['11:30-22:30', '11:00-23:00', 'Mo-Th,Su 11:30-22:00; Fr-Sa 11:30-23:30'],
  Bar: ['16:00-01:00', '12:00-24:00', 'Tu-Su 17:00-02:00'],
  Park: ['06:00-22:00', '24/7'],
  Historic: ['09:00-19:00', '10:00-18:00'],
  Museum: ['Tu-Su 10:00-18:00', '09:30-17:30', 'We-Mo 10:00-20:00'],
  Shop: ['Mo-Sa 10:00-19:00', '09:00-20:00'],
  Other: ['12:00-23:00'],
};

function repeatCategories(counts: [Category, number][]): Category[] {
  return counts.flatMap(([category, count]) => Array<Category>(count).fill(category));
}

const CITY_CATEGORIES = repeatCategories([
  ['Cafe', 36],
  ['Dining', 48],
  ['Bar', 24],
  ['Park', 12],
  ['Nature', 6],
  ['Historic', 14],
  ['Museum', 12],
  ['Shop', 14],
  ['Other', 4],
  ['Stadium', 1],
  ['Arena', 1],
  ['Ballpark', 1],
  ['ConcertHall', 2],
]);
/** One venue for each stop of a day, and a second restaurant so that lunch and dinner differ. */
const ROADSIDE_CATEGORIES: Category[] = ['Cafe', 'Dining', 'Dining', 'Historic'];
const EXTRA_CATEGORIES: Category[] = ['Nature', 'Park', 'Museum', 'Bar', 'Shop'];
const TOWN_CATEGORIES = [...ROADSIDE_CATEGORIES, ...ROADSIDE_CATEGORIES, ...EXTRA_CATEGORIES];

const CITY_RADIUS_KM = 4;
const TOWN_RADIUS_KM = 0.8;
const ROAD_POINTS_PER_SITE = 4;
/** A name may recur in the region, but not within this many consecutively generated venues. */
const NAME_REUSE_DISTANCE = 200;
const MAX_ATTEMPT_COUNT = 20;

function createTownSite(town: SampleTown): Site {
  return town.isCity
    ? { center: town, radiusKm: CITY_RADIUS_KM, town, categories: CITY_CATEGORIES }
    : { center: town, radiusKm: TOWN_RADIUS_KM, town, categories: TOWN_CATEGORIES };
}

function createRoadsideSites(from: SampleTown, to: SampleTown, random: Random): Site[] {
  return createRoadLine(from, to)
    .slice(2, -2)
    .filter((_, index) => index % ROAD_POINTS_PER_SITE === 0)
    .map((center, index, centers) => ({
      center,
      radiusKm: TOWN_RADIUS_KM,
      town: index < centers.length / 2 ? from : to,
      categories: [...ROADSIDE_CATEGORIES, random.pickItem(EXTRA_CATEGORIES)],
    }));
}

/** A site that the coarse coastline puts wholly in the water keeps its last attempt. */
function pickPosition({ center, radiusKm }: Site, random: Random): Coordinates {
  for (let attemptCount = 1; ; attemptCount++) {
    const point = movePoint(center, random.getNumber(0, 360), radiusKm * random.getNumber(0.05, 1));
    if (isOnLand(point) || attemptCount === MAX_ATTEMPT_COUNT) return point;
  }
}

function pickName(town: SampleTown, category: Category, usedNames: string[], random: Random) {
  const recentNames = usedNames.slice(-NAME_REUSE_DISTANCE);
  for (let attemptCount = 1; ; attemptCount++) {
    const name = generateText(town, random, ({ names }) => names[category]);
    if (!recentNames.includes(name) || attemptCount === MAX_ATTEMPT_COUNT) return name;
  }
}

function pickOpeningHours(category: Category, random: Random): string | undefined {
  const choices = OPENING_HOURS[category];
  return choices && random.pickItem(choices);
}

export function createSampleVenues(): SampleVenue[] {
  const random = createRandom('venues');
  const sites = [
    ...SAMPLE_TOWNS.map(createTownSite),
    ...TOWN_PAIRS.flatMap(({ from, to }) => createRoadsideSites(from, to, random)),
  ];
  const usedNames: string[] = [];

  function createVenue(site: Site, category: Category): SampleVenue {
    const name = pickName(site.town, category, usedNames, random);
    usedNames.push(name);
    return {
      externalId: `sample:${usedNames.length}`,
      name,
      category,
      ...pickPosition(site, random),
      address: generateText(site.town, random, ({ address }) => address),
      openingHours: pickOpeningHours(category, random),
      notability: random.getNumber(0.2, 0.8),
      town: site.town,
    };
  }

  return [
    ...sites.flatMap((site) => site.categories.map((category) => createVenue(site, category))),
    ...FEATURED_VENUES.map((venue) => ({
      ...venue,
      openingHours: pickOpeningHours(venue.category, random),
      notability: 1,
      town: getTown('Washington'),
    })),
  ];
}
