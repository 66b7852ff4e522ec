/* eslint-disable @typescript-eslint/no-require-imports -- require() defers evaluation of large modules from start-up to first use. */
import type * as CountryCoder from '@rapideditor/country-coder';

/** Parallel arrays, indexed by town in descending order of population. */
export interface TownTable {
  names: string[];
  lats: number[];
  lons: number[];
  populations: number[];
  /** ISO 3166-1 alpha-2 code, or ISO 3166-2 code ("US-TX") in the United States. */
  regionCodes: string[];
  /** Towns that are part of a larger city. */
  districtIndexes: number[];
  /** Towns whose outskirts reach into another country. */
  borderIndexes: number[];
  countryNames: Record<string, string>;
}

/** Parallel arrays, sorted by normalized name in code unit order. */
export interface TownNameTable {
  keys: string[];
  townIndexes: number[];
}

interface TownNameTables {
  primary: TownNameTable;
  alternate: TownNameTable;
}

export function loadTownTable(): TownTable {
  return require('./towns.generated.json') as TownTable;
}

export function loadTownNameTables(): TownNameTables {
  return require('./townNames.generated.json') as TownNameTables;
}

export function loadCountryCoder(): typeof CountryCoder {
  return require('@rapideditor/country-coder') as typeof CountryCoder;
}
