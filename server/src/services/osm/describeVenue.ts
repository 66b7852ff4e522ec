import { normalizeText } from '../geocoding/normalizeText.js';
import type { VenueInput } from '../region/venueRow.js';
import type { OsmEntity, OsmTags } from './pbfReader.js';
import { getVenueType } from './venueTypes.js';

export type VenueDescription = Omit<VenueInput, 'lat' | 'lon'>;

/** The app's limit for a place's name. */
const MAX_NAME_LENGTH = 120;

const TRANSLATION_KEY_PATTERN = /^name:[a-z]{2,3}(-[A-Za-z]+)?$/;
const ALTERNATE_NAME_KEYS = [
  'alt_name',
  'official_name',
  'short_name',
  'old_name',
  'loc_name',
  'int_name',
];
const GENERIC_NAMES = new Set(
  `museum museo musee museu castle castillo chateau castell schloss burg park parc parque restaurant
   restaurante cafe cafeteria bar pub boulangerie panaderia playa plage beach mirador ruins ruinas ruines`.split(
    /\s+/,
  ),
);
const CLOSED_NAME_PATTERN = /\((permanently )?(closed|cerrad[oa]|ferm[eé]e?|geschlossen|tancat)\)/i;

const NOTABILITY_BONUSES = {
  encyclopedia: 0.25,
  heritage: 0.05,
  attraction: 0.05,
  website: 0.05,
  hours: 0.05,
  translation: 0.01,
};
const MAX_COUNTED_TRANSLATIONS = 15;
const CHAIN_OR_GENERIC_FACTOR = 0.5;

function hasEnded({ end_date: endDate }: OsmTags): boolean {
  return endDate !== undefined && Date.parse(endDate) < Date.now();
}

/** A venue retagged with a lifecycle prefix (`disused:amenity`) matches no type in the first place. */
function isClosed(tags: OsmTags, isHistoric: boolean): boolean {
  const isOutOfUse = tags.disused === 'yes' || tags.abandoned === 'yes' || hasEnded(tags);
  return (
    // Being out of use is normal for a castle or a ruin.
    (isOutOfUse && !isHistoric) ||
    ['closed', 'off'].includes(tags.opening_hours ?? '') ||
    ['vacant', 'disused'].includes(tags.shop ?? '') ||
    ['private', 'no'].includes(tags.access ?? '') ||
    CLOSED_NAME_PATTERN.test(tags.name ?? '')
  );
}

function getTranslations(tags: OsmTags): string[] {
  return Object.keys(tags).flatMap((key) =>
    TRANSLATION_KEY_PATTERN.test(key) ? (tags[key] ?? []) : [],
  );
}

function getNotability(tags: OsmTags, name: string, baseNotability: number): number {
  const isChain = Boolean(tags.brand ?? tags['brand:wikidata']);
  if (isChain || GENERIC_NAMES.has(normalizeText(name)))
    return baseNotability * CHAIN_OR_GENERIC_FACTOR;
  // A plaque's article and translations usually describe the person whom it commemorates.
  if (/plaque|stolperstein/.test(tags.memorial ?? tags['memorial:type'] ?? ''))
    return baseNotability;
  const notability =
    baseNotability +
    ((tags.wikidata ?? tags.wikipedia) ? NOTABILITY_BONUSES.encyclopedia : 0) +
    (tags.heritage ? NOTABILITY_BONUSES.heritage : 0) +
    (tags.tourism === 'attraction' ? NOTABILITY_BONUSES.attraction : 0) +
    ((tags.website ?? tags['contact:website']) ? NOTABILITY_BONUSES.website : 0) +
    (tags.opening_hours ? NOTABILITY_BONUSES.hours : 0) +
    NOTABILITY_BONUSES.translation *
      Math.min(getTranslations(tags).length, MAX_COUNTED_TRANSLATIONS);
  return Math.min(1, Number(notability.toFixed(2)));
}

/** Returns "172 Boulevard Saint-Germain, 75006", or null without a street. */
function formatAddress(tags: OsmTags): string | null {
  const street = tags['addr:street'] ?? tags['addr:place'];
  if (!street) return null;
  const streetLine = [tags['addr:housenumber'], street].filter(Boolean).join(' ');
  return [streetLine, tags['addr:postcode']].filter(Boolean).join(', ');
}

/** Returns undefined unless `entity` is a named venue that is open to the public. */
export function describeVenue({ type, id, tags }: OsmEntity): VenueDescription | undefined {
  const name = tags?.name?.trim();
  if (!tags || !name || name.length > MAX_NAME_LENGTH) return undefined;
  // Streets and rail lines carry `historic` and `tourism` tags on each of their many segments.
  if (
    type === 'way' &&
    (tags.highway ?? tags.railway) &&
    tags.area !== 'yes' &&
    tags.railway !== 'station'
  )
    return undefined;
  const venueType = getVenueType(tags);
  if (!venueType || isClosed(tags, venueType.category === 'Historic')) return undefined;
  return {
    externalId: `osm:${type}:${id}`,
    name,
    category: venueType.category,
    notability: getNotability(tags, name, venueType.baseNotability),
    alternateNames: [
      ...ALTERNATE_NAME_KEYS.flatMap((key) => tags[key]?.split(';') ?? []),
      ...getTranslations(tags),
    ],
    address: formatAddress(tags),
    addressCity: tags['addr:city'],
    openingHours: tags.opening_hours,
  };
}
