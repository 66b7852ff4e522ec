import { getDistanceKm, type Coordinates } from '../geo/coordinates.js';
import { isDuplicatePlace } from '../places/duplicates.js';
import type { PlaceRow } from '../places/placeResult.js';
import { matchName } from './matchName.js';
import { splitWords } from './normalizeText.js';
import type { QueryToken } from './parseQuery.js';

export interface SearchMatch {
  place: PlaceRow;
  score: number;
  /** True when the query spells out a whole name of the place, without a correction. */
  isExact: boolean;
}

/** A city outranks a venue of its name nearby; a village does not outrank a famous venue. */
const TOWN_NOTABILITY_WEIGHT = 1.1;
const VENUE_NOTABILITY_WEIGHT = 0.8;
const PROXIMITY_WEIGHT = 0.6;
/** With a bias, the first letters of a name mean a place nearby sooner than a distant city. */
const PARTIAL_MATCH_PROMINENCE_FACTOR = 0.7;
/** Ranks "name, Toulouse" in Toulouse above its namesake on the Route de Toulouse. */
const NAMED_CITY_BONUS = 0.1;
/** Proximity falls logarithmically, from 1 at the bias to 0 at this distance. */
const MAX_BIAS_DISTANCE_KM = 1_000;

function getProminence({ kind, notability }: PlaceRow): number {
  return (kind === 'town' ? TOWN_NOTABILITY_WEIGHT : VENUE_NOTABILITY_WEIGHT) * notability ** 2;
}

function getProximity(place: PlaceRow, bias: Coordinates | undefined): number {
  if (!bias) return 0;
  return Math.max(0, 1 - Math.log1p(getDistanceKm(bias, place)) / Math.log(MAX_BIAS_DISTANCE_KM));
}

function isInNamedCity(place: PlaceRow, tokens: readonly QueryToken[]): boolean {
  const qualifiers = tokens.filter((token) => token.isQualifier).map((token) => token.word);
  return qualifiers.length > 0 && splitWords(place.city).every((word) => qualifiers.includes(word));
}

/** Scores the candidates that match `tokens` by text, notability and distance from `bias`. */
export function scoreCandidates(
  candidates: readonly PlaceRow[],
  tokens: readonly QueryToken[],
  bias?: Coordinates,
): SearchMatch[] {
  return candidates.flatMap((place) => {
    const match = matchName(tokens, place);
    if (!match) return [];
    const prominence =
      getProminence(place) * (bias && !match.isExact ? PARTIAL_MATCH_PROMINENCE_FACTOR : 1);
    const score =
      match.textScore +
      prominence +
      PROXIMITY_WEIGHT * getProximity(place, bias) +
      (isInNamedCity(place, tokens) ? NAMED_CITY_BONUS : 0);
    return [{ place, score, isExact: match.isExact }];
  });
}

/** Returns up to `limit` matches, best first, without duplicates. */
export function selectBestMatches(matches: readonly SearchMatch[], limit: number): SearchMatch[] {
  const bestMatches: SearchMatch[] = [];
  for (const match of matches.toSorted((first, second) => second.score - first.score)) {
    if (bestMatches.length === limit) break;
    if (!bestMatches.some(({ place }) => isDuplicatePlace(place, match.place)))
      bestMatches.push(match);
  }
  return bestMatches;
}
