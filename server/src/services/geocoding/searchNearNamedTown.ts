import type { Database } from '../../db/client.js';
import { getDistanceKm } from '../geo/coordinates.js';
import type { PlaceRow } from '../places/placeResult.js';
import {
  createAreaQuery,
  selectCandidates,
  findCandidates,
  joinAlternatives,
} from './findCandidates.js';
import { getWholeNameLexeme } from './lexemes.js';
import type { QueryToken } from './parseQuery.js';
import { scoreCandidates, type SearchMatch } from './rankCandidates.js';

const MAX_TOWN_WORD_COUNT = 4;
const MIN_TOWN_NAME_LENGTH = 3;
const MAX_TOWN_COUNT = 3;
const MAX_TOWN_DISTANCE_KM = 20;
const ADDRESS_OVERLAP_WEIGHT = 0.5;

/** Returns the fraction of `words` that occur in the place's address, city, region or country. */
function getContextOverlap(words: readonly string[], place: PlaceRow): number {
  const contextWords = new Set(place.searchContext.split(' '));
  return words.filter((word) => contextWords.has(word)).length / words.length;
}

/** Returns the likeliest towns whose name, in any language, is a run of `words`. */
async function findNamedTowns(db: Database, words: readonly string[]): Promise<PlaceRow[]> {
  const names = words
    .flatMap((_word, start) =>
      Array.from({ length: MAX_TOWN_WORD_COUNT }, (_, index) =>
        words.slice(start, start + index + 1),
      ),
    )
    .filter((name) => name.join('').length >= MIN_TOWN_NAME_LENGTH);
  if (names.length === 0) return [];
  const towns = await selectCandidates(db, {
    town: [joinAlternatives(names.map(getWholeNameLexeme))],
  });
  const getLikelihood = (town: PlaceRow) => town.notability + getContextOverlap(words, town);
  return towns
    .sort((first, second) => getLikelihood(second) - getLikelihood(first))
    .slice(0, MAX_TOWN_COUNT);
}

/**
 * Searches "name, address" where the address differs from the stored one: the town is named in
 * another language, the venue is in a suburb, or the street is abbreviated.
 */
export async function searchNearNamedTown(
  db: Database,
  tokens: readonly QueryToken[],
): Promise<SearchMatch[]> {
  const nameTokens = tokens.filter((token) => !token.isQualifier);
  const addressWords = tokens.filter((token) => token.isQualifier).map((token) => token.word);
  const towns = await findNamedTowns(db, addressWords);
  if (towns.length === 0) return [];

  const candidates = await findCandidates(db, {
    tokens: nameTokens,
    kinds: ['venue'],
    areaQuery: createAreaQuery(towns, 1),
    bias: towns[0],
  });
  return towns
    .flatMap((town) => {
      const townVenues = candidates.filter(
        (venue) => getDistanceKm(town, venue) <= MAX_TOWN_DISTANCE_KM,
      );
      return scoreCandidates(townVenues, nameTokens, town);
    })
    .map((match) => ({
      ...match,
      score: match.score + ADDRESS_OVERLAP_WEIGHT * getContextOverlap(addressWords, match.place),
    }));
}
