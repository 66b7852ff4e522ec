import { type Coordinates, getDistanceKm } from '../geo/coordinates';
import { listTypoVariants } from '../search/typoVariants';
import { normalizeText } from '../text/normalizeText';
import { listTowns, type Town } from './towns';
import { loadTownNameTables, type TownNameTable } from './townTables';

const MIN_QUERY_LENGTH = 2;
const MIN_ALTERNATE_PREFIX_LENGTH = 4;
const DEFAULT_LIMIT = 5;

/** A town's score is its population multiplied by the weights that apply. */
const EXACT_MATCH_WEIGHT = 30;
const ALTERNATE_NAME_WEIGHT = 0.05;
const NEARBY_WEIGHT = 10;
const NEARBY_DISTANCE_KM = 200;

interface TownSearchOptions {
  limit?: number;
  /** Towns around this point rank higher. */
  near?: Coordinates | null;
  /** Defaults to true. */
  isTypoTolerant?: boolean;
}

interface TownMatch {
  town: Town;
  weight: number;
}

function findLowerBound(keys: string[], prefix: string): number {
  let low = 0;
  let high = keys.length;
  while (low < high) {
    const middle = (low + high) >>> 1;
    if ((keys[middle] ?? '') < prefix) low = middle + 1;
    else high = middle;
  }
  return low;
}

function matchPrefix(table: TownNameTable, prefix: string, weight: number): TownMatch[] {
  const { keys, townIndexes } = table;
  const towns = listTowns();
  const matches = [];
  for (let index = findLowerBound(keys, prefix); keys[index]?.startsWith(prefix); index++) {
    const town = towns[townIndexes[index] ?? -1];
    const isExact = keys[index] === prefix;
    if (town) matches.push({ town, weight: isExact ? weight * EXACT_MATCH_WEIGHT : weight });
  }
  return matches;
}

function matchName(name: string): TownMatch[] {
  const { primary, alternate } = loadTownNameTables();
  const isShortLatinName = name.length < MIN_ALTERNATE_PREFIX_LENGTH && /^[a-z ]+$/.test(name);
  return matchPrefix(primary, name, 1).concat(
    isShortLatinName ? [] : matchPrefix(alternate, name, ALTERNATE_NAME_WEIGHT),
  );
}

/** Matches a name followed by a country or state, as in "paris france" or "paris tx". */
function matchQualifiedName(query: string): TownMatch[] {
  const separatorIndexes = [...query.matchAll(/ /g)].map(({ index }) => index);
  return separatorIndexes.flatMap((separatorIndex) => {
    const qualifier = query.slice(separatorIndex + 1);
    return matchName(query.slice(0, separatorIndex)).filter(({ town }) =>
      [town.country, town.countryCode, town.region].some((label) =>
        normalizeText(label).startsWith(qualifier),
      ),
    );
  });
}

function matchTypo(query: string): TownMatch[] {
  const { primary } = loadTownNameTables();
  return listTypoVariants(query).flatMap((variant) => matchPrefix(primary, variant, 1));
}

function matchQuery(query: string, isTypoTolerant: boolean): TownMatch[] {
  for (const match of [matchName, matchQualifiedName]) {
    const matches = match(query);
    if (matches.length > 0) return matches;
  }
  return isTypoTolerant ? matchTypo(query) : [];
}

/** Loads the town tables ahead of the first search. */
export function preloadTownSearch(): void {
  listTowns();
  loadTownNameTables();
}

/** Searches the bundled towns by name prefix, alternate name or one typo. Best match first. */
export function searchTowns(text: string, options: TownSearchOptions = {}): Town[] {
  const { limit = DEFAULT_LIMIT, near, isTypoTolerant = true } = options;
  const query = normalizeText(text);
  if (query.length < MIN_QUERY_LENGTH) return [];
  const rankedTowns = matchQuery(query, isTypoTolerant)
    .map(({ town, weight }) => {
      const isNearby = near && getDistanceKm(near, town) < NEARBY_DISTANCE_KM;
      return { town, score: town.population * weight * (isNearby ? NEARBY_WEIGHT : 1) };
    })
    .sort((first, second) => second.score - first.score)
    .map(({ town }) => town);
  return [...new Set(rankedTowns)].slice(0, limit);
}
