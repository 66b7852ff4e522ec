import type { Category } from '../places/categories.js';
import type { OsmTags } from './pbfReader.js';

interface VenueType {
  category: Category;
  /** The notability of such a venue when its other tags say nothing more. */
  baseNotability: number;
}

/** The first matching rule wins. `*` matches any value but `no`. */
const TYPE_RULES: [key: string, values: string, category: Category, baseNotability: number][] = [
  ['leisure', 'stadium', 'Stadium', 0.45],
  ['amenity', 'concert_hall music_venue', 'ConcertHall', 0.45],
  ['amenity', 'theatre', 'ConcertHall', 0.4],
  ['tourism', 'museum', 'Museum', 0.55],
  ['amenity', 'restaurant', 'Dining', 0.4],
  ['amenity', 'fast_food food_court', 'Dining', 0.1],
  ['amenity', 'cafe', 'Cafe', 0.4],
  ['amenity', 'ice_cream', 'Cafe', 0.25],
  ['amenity', 'bar pub biergarten', 'Bar', 0.35],
  ['amenity', 'nightclub', 'Bar', 0.25],
  ['tourism', 'hotel hostel guest_house motel camp_site', 'Other', 0.2],
  ['historic', 'castle palace', 'Historic', 0.55],
  ['historic', 'fort monastery archaeological_site aqueduct city_gate', 'Historic', 0.45],
  ['tourism', 'gallery', 'Museum', 0.3],
  ['amenity', 'planetarium', 'Museum', 0.45],
  ['tourism', 'zoo aquarium theme_park', 'Park', 0.5],
  ['boundary', 'national_park', 'Nature', 0.55],
  ['leisure', 'park', 'Park', 0.3],
  ['leisure', 'garden', 'Park', 0.25],
  ['leisure', 'nature_reserve', 'Nature', 0.4],
  ['natural', 'beach volcano hot_spring glacier', 'Nature', 0.4],
  ['waterway', 'waterfall', 'Nature', 0.4],
  ['tourism', 'viewpoint', 'Nature', 0.35],
  ['natural', 'peak cape cave_entrance', 'Nature', 0.2],
  ['water', 'lake', 'Nature', 0.25],
  ['historic', 'monument ruins manor church tower citywalls battlefield', 'Historic', 0.35],
  ['building', 'cathedral', 'Historic', 0.5],
  ['historic', 'building house ship', 'Historic', 0.2],
  ['historic', '*', 'Historic', 0.1],
  ['tourism', 'attraction', 'Historic', 0.35],
  ['leisure', 'ice_rink', 'Arena', 0.2],
  ['building', 'stadium', 'Stadium', 0.3],
  ['shop', 'bakery pastry', 'Cafe', 0.2],
  ['amenity', 'marketplace', 'Shop', 0.35],
  [
    'shop',
    'books antiques art chocolate cheese coffee tea deli wine music mall department_store',
    'Shop',
    0.3,
  ],
  ['shop', '*', 'Shop', 0.1],
  ['amenity', 'cinema arts_centre casino events_venue', 'Other', 0.3],
  ['leisure', 'water_park bowling_alley golf_course marina sports_centre', 'Other', 0.15],
  ['amenity', 'library place_of_worship university', 'Other', 0.1],
  ['tourism', 'artwork', 'Other', 0.1],
  ['aeroway', 'aerodrome', 'Other', 0.2],
  ['railway', 'station', 'Other', 0.15],
];

const RULES = TYPE_RULES.map(([key, values, category, baseNotability]) => ({
  key,
  values: new Set(values.split(' ')),
  type: { category, baseNotability },
}));

const BALLPARK_SPORT_PATTERN = /baseball|softball/;
const OUTDOOR_SPORT_PATTERN = /soccer|football|rugby|athletics|cricket|field_hockey|beach/;
const INDOOR_SPORT_PATTERN = /basketball|handball|ice_hockey|volleyball|ice_skating|boxing/;
/** "Arena" alone does not count: many football grounds have that name. */
const INDOOR_NAME_PATTERN = /pabell[oó]n|palacio de (los )?deportes|palais des sports|halle\b/i;
const BALLPARK_NAME_PATTERN = /ballpark|baseball|b[eé]isbol/i;

/** OpenStreetMap tags ballparks and indoor arenas as stadiums; the sport tells them apart. */
function getStadiumCategory({ sport = '', name = '', indoor, covered }: OsmTags): Category {
  if (BALLPARK_SPORT_PATTERN.test(sport) || BALLPARK_NAME_PATTERN.test(name)) return 'Ballpark';
  if (OUTDOOR_SPORT_PATTERN.test(sport)) return 'Stadium';
  const isIndoor =
    indoor === 'yes' ||
    covered === 'yes' ||
    INDOOR_SPORT_PATTERN.test(sport) ||
    INDOOR_NAME_PATTERN.test(name);
  return isIndoor ? 'Arena' : 'Stadium';
}

/** Returns undefined for a feature that is no venue, such as a road or a bus stop. */
export function getVenueType(tags: OsmTags): VenueType | undefined {
  const type = RULES.find(({ key, values }) => {
    const value = tags[key];
    return value !== undefined && value !== 'no' && (values.has('*') || values.has(value));
  })?.type;
  return type?.category === 'Stadium' ? { ...type, category: getStadiumCategory(tags) } : type;
}
