import { sql } from 'drizzle-orm';
import {
  boolean,
  customType,
  date,
  doublePrecision,
  index,
  integer,
  pgTable,
  real,
  text,
  timestamp,
  uniqueIndex,
} from 'drizzle-orm/pg-core';
import type { Category } from '../../services/places/categories.js';

const tsvector = customType<{ data: string }>({ dataType: () => 'tsvector' });

export const LATITUDE_BANDS_PER_DEGREE = 20;
/** The position indexes order rows by this band, about 5.6 km high, and then by longitude. */
export const LATITUDE_BAND = sql.raw(`floor(lat * ${LATITUDE_BANDS_PER_DEGREE})`);

function createSharedColumns() {
  return {
    externalId: text().notNull(),
    name: text().notNull(),
    lat: doublePrecision().notNull(),
    lon: doublePrecision().notNull(),
    city: text().notNull(),
    /** The state or province. */
    region: text(),
    countryCode: text().notNull(),
    timezone: text().notNull(),
    /** From 0 to 1. Rows are stored in descending order of it. */
    notability: real().notNull(),
    /** The normalised name and alternate names, joined by `|`. */
    searchNames: text().notNull(),
    /** The normalised words that may accompany the name in a query, such as the city. */
    searchContext: text().notNull(),
    searchTerms: tsvector().notNull(),
  };
}

// `swapStagedTable` replaces `towns` and `venues` and copies only their columns and indexes.
// They therefore have no primary key, and no foreign key or view may refer to them.

export const towns = pgTable(
  'towns',
  {
    ...createSharedColumns(),
    population: integer().notNull(),
    /** True for a borough or neighbourhood, whose `city` is the enclosing town where known. */
    isDistrict: boolean().notNull(),
  },
  (table) => [
    index('towns_position_index').on(LATITUDE_BAND, table.lon),
    index('towns_search_terms_index').using('gin', table.searchTerms),
  ],
);

export const venues = pgTable(
  'venues',
  {
    ...createSharedColumns(),
    category: text().$type<Category>().notNull(),
    address: text(),
    /** In OpenStreetMap's `opening_hours` syntax. */
    openingHours: text(),
  },
  (table) => [
    uniqueIndex('venues_external_id_index').on(table.externalId),
    // The last three columns let a nearby query rank its rows from the index alone.
    index('venues_position_index').on(
      table.category,
      LATITUDE_BAND,
      table.lon,
      table.lat,
      table.notability,
      table.externalId,
    ),
    index('venues_search_terms_index').using('gin', table.searchTerms),
  ],
);

const bytewiseText = customType<{ data: string }>({ dataType: () => 'text COLLATE "C"' });

/** The words of all names, for spelling correction. A word that no name has any more is harmless. */
export const searchWords = pgTable('search_words', { word: bytewiseText().primaryKey() });

/** One row: the version of the data in `towns`. */
export const townDatasets = pgTable('town_datasets', { checksum: text().primaryKey() });

/** At most one row: the import that `venues` and the road graph come from. */
export const regions = pgTable('regions', {
  importedAt: timestamp({ withTimezone: true }).primaryKey(),
  sourceName: text().notNull(),
  sourceDate: date().notNull(),
  isSample: boolean().notNull(),
  /** Null when the import produced no road graph. */
  roadGraphDirectory: text(),
});
