import type { venues } from '../../db/schema/placeData.js';
import type { Coordinates } from '../geo/coordinates.js';
import { splitWords } from '../geocoding/normalizeText.js';
import { createSearchColumns } from '../geocoding/searchColumns.js';
import type { Category } from '../places/categories.js';
import type { CityIndex } from '../towns/cityIndex.js';

export interface VenueInput extends Coordinates {
  externalId: string;
  name: string;
  category: Category;
  /** From 0 to 1. */
  notability: number;
  alternateNames?: string[];
  address?: string | null;
  /** The city of the postal address, which decides between neighbouring towns. */
  addressCity?: string | null;
  /** In OpenStreetMap's `opening_hours` syntax. */
  openingHours?: string | null;
}

/** Words that a query may add to a name: "louvre museum". */
const CATEGORY_KEYWORDS: Partial<Record<Category, string[]>> = {
  Dining: ['restaurant'],
  Cafe: ['cafe', 'coffee'],
  Bar: ['bar', 'pub'],
  Park: ['park'],
  Museum: ['museum'],
  Stadium: ['stadium'],
  Arena: ['arena'],
  Ballpark: ['ballpark', 'stadium'],
};

export function createVenueRow(
  venue: VenueInput,
  cityIndex: CityIndex,
): typeof venues.$inferSelect {
  const { externalId, name, category, lat, lon, notability } = venue;
  const { alternateNames = [], address = null, addressCity, openingHours = null } = venue;
  const city = cityIndex.findCity(venue, addressCity);
  return {
    externalId,
    name,
    category,
    lat,
    lon,
    address,
    city: city.name,
    region: city.region,
    countryCode: city.countryCode,
    timezone: city.timezone,
    notability,
    openingHours,
    ...createSearchColumns({
      kind: 'venue',
      notability,
      name,
      alternateNames,
      lat,
      lon,
      prefixWords: splitWords([city.name, addressCity].join(' ')),
      wholeWords: [
        ...(address ? splitWords(address) : []),
        ...city.searchContext.split(' '),
        ...(CATEGORY_KEYWORDS[category] ?? []),
      ],
    }),
  };
}
