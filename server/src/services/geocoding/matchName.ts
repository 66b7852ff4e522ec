import type { PlaceRow } from '../places/placeResult.js';
import type { QueryToken } from './parseQuery.js';
import { MIN_ALTERNATE_PREFIX_LENGTH, NAME_SEPARATOR } from './searchColumns.js';

export interface TextMatch {
  /** From 0 to about 1; higher is better. */
  textScore: number;
  /** True when the query spells out every word of a name, without a correction. */
  isExact: boolean;
}

/** How much of a word a token accounts for, by the kind of match. */
const PREFIX_BASE_QUALITY = 0.4;
const PREFIX_LENGTH_QUALITY = 0.4;
const CORRECTION_QUALITY = 0.75;

const WEIGHTS = {
  nameCoverage: 0.6,
  exactName: 0.15,
  firstWord: 0.1,
  wordOrder: 0.05,
  /** Penalties */
  alternateName: 0.15,
  partialAlternateName: 0.15,
  qualifierInName: 0.3,
  nameTokenInContext: 0.1,
  inexactContext: 0.3,
  correction: 0.3,
};
const MAX_CORRECTION_COUNT = 1;

/** Articles and venue types, which people leave out: "louvre" for "Musée du Louvre". */
const MINOR_WORDS = new Set(
  `the of and le la les l de du des d et el los las del y der die das und zum zur bar cafe cafeteria
   restaurant restaurante hotel museum musee museo park parc parque stadium stade estadio`.split(
    /\s+/,
  ),
);
const MINOR_WORD_WEIGHT = 0.125;

function getWordWeight(word: string): number {
  return MINOR_WORDS.has(word) ? MINOR_WORD_WEIGHT : 1;
}

interface WordMatch {
  wordIndex: number;
  /** 1 for the whole word. */
  quality: number;
  isCorrection: boolean;
}

function getPrefixQuality(prefix: string, word: string): number {
  if (prefix === word) return 1;
  if (!word.startsWith(prefix)) return 0;
  return PREFIX_BASE_QUALITY + (PREFIX_LENGTH_QUALITY * prefix.length) / word.length;
}

function findBestWord(
  token: QueryToken,
  words: readonly string[],
  usedIndexes: readonly number[] = [],
) {
  let bestMatch: WordMatch | undefined;
  words.forEach((word, wordIndex) => {
    if (usedIndexes.includes(wordIndex)) return;
    const typedQuality = getPrefixQuality(token.word, word);
    const quality =
      typedQuality ||
      CORRECTION_QUALITY *
        token.corrections.reduce((best, text) => Math.max(best, getPrefixQuality(text, word)), 0);
    if (quality > (bestMatch?.quality ?? 0))
      bestMatch = { wordIndex, quality, isCorrection: typedQuality === 0 };
  });
  return bestMatch;
}

/** Assigns each token to a word of the name or of the context. Returns null if one fits neither. */
function assignTokens(
  tokens: readonly QueryToken[],
  nameWords: string[],
  contextMatches: (WordMatch | undefined)[],
) {
  const nameMatches: WordMatch[] = [];
  let penalty = 0;
  let correctionCount = 0;
  for (const [tokenIndex, token] of tokens.entries()) {
    const contextMatch = contextMatches[tokenIndex];
    const nameMatch = findBestWord(
      token,
      nameWords,
      nameMatches.map((match) => match.wordIndex),
    );
    const nameAdvantage = (nameMatch?.quality ?? 0) - (contextMatch?.quality ?? 0);
    if (nameMatch && (token.isQualifier ? nameAdvantage > 0 : nameAdvantage >= 0)) {
      nameMatches.push(nameMatch);
      if (token.isQualifier) penalty += WEIGHTS.qualifierInName / tokens.length;
      correctionCount += Number(nameMatch.isCorrection);
    } else if (contextMatch) {
      penalty += WEIGHTS.inexactContext * (1 - contextMatch.quality);
      if (!token.isQualifier) penalty += WEIGHTS.nameTokenInContext;
      correctionCount += Number(contextMatch.isCorrection);
    } else {
      return null;
    }
  }
  return { nameMatches, penalty, correctionCount };
}

function matchOneName(
  tokens: readonly QueryToken[],
  name: string,
  isAlternate: boolean,
  contextMatches: (WordMatch | undefined)[],
): TextMatch | null {
  const nameWords = name.split(' ');
  const assignment = assignTokens(tokens, nameWords, contextMatches);
  if (!assignment?.nameMatches.length || assignment.correctionCount > MAX_CORRECTION_COUNT)
    return null;
  const { nameMatches, penalty, correctionCount } = assignment;
  const wordWeights = nameWords.map(getWordWeight);
  const matchedWeight = nameMatches.reduce(
    (sum, match) => sum + match.quality * (wordWeights[match.wordIndex] ?? 0),
    0,
  );
  const coverage = matchedWeight / wordWeights.reduce((sum, weight) => sum + weight);
  const isExact = coverage === 1 && correctionCount === 0;
  const firstMajorIndex = wordWeights.indexOf(1);
  const isInOrder = nameMatches.every(
    (match, index) => match.wordIndex > (nameMatches[index - 1]?.wordIndex ?? -1),
  );
  const textScore =
    WEIGHTS.nameCoverage * coverage +
    WEIGHTS.exactName * Number(isExact) +
    WEIGHTS.firstWord *
      Number(nameMatches.some((match) => match.wordIndex <= Math.max(0, firstMajorIndex))) +
    WEIGHTS.wordOrder * Number(isInOrder) -
    WEIGHTS.alternateName * Number(isAlternate) -
    WEIGHTS.partialAlternateName * Number(isAlternate && !isExact) -
    WEIGHTS.correction * correctionCount -
    penalty;
  return { textScore, isExact };
}

/** A cheap test that discards most of a large city's hundreds of alternate names. */
function isAlternateCandidate(tokens: readonly QueryToken[], name: string): boolean {
  if (tokens.every(({ word }) => word.length < MIN_ALTERNATE_PREFIX_LENGTH)) {
    return (
      name.startsWith(tokens[0]?.word ?? '') &&
      name.split(' ').every((word) => word.length < MIN_ALTERNATE_PREFIX_LENGTH)
    );
  }
  return tokens.some(
    ({ word, corrections }) =>
      name.includes(word) || corrections.some((text) => name.includes(text)),
  );
}

/** Returns the best match of `tokens` with any name of `place`, or null when there is none. */
export function matchName(tokens: readonly QueryToken[], place: PlaceRow): TextMatch | null {
  const contextWords = place.searchContext.split(' ');
  const contextMatches = tokens.map((token) => findBestWord(token, contextWords));
  let bestMatch: TextMatch | null = null;
  for (const [nameIndex, name] of place.searchNames.split(NAME_SEPARATOR).entries()) {
    if (nameIndex > 0 && !isAlternateCandidate(tokens, name)) continue;
    const match = matchOneName(tokens, name, nameIndex > 0, contextMatches);
    if (match && (!bestMatch || match.textScore > bestMatch.textScore)) bestMatch = match;
  }
  return bestMatch;
}
