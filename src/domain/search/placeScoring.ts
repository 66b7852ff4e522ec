import type { Place } from '../model/place';
import { normalizeText } from '../text/normalizeText';
import { createTypoMatcher } from './typoMatcher';

/** The normalized text of a place, with a space before each word. */
export interface SearchEntry {
  place: Place;
  name: string;
  /** The name, city, country and tags. */
  text: string;
}

/** Returns a rank, where lower is better, or null when the entry does not match. */
export type EntryScorer = (entry: SearchEntry) => number | null;

/** A shorter Latin token must start a word. Other tokens also match inside a compound word. */
const MIN_INFIX_LENGTH = 4;
const TIER_SIZE = 1_000;
const TIERS = { namePrefix: 0, nameWords: 1, nameInfix: 2, otherFields: 3 };

export function createSearchEntry(place: Place): SearchEntry {
  const name = ` ${normalizeText(place.name)}`;
  const otherFields = normalizeText([place.city, place.country, ...place.tags].join(' '));
  return { place, name, text: `${name} ${otherFields}` };
}

/** Omits "and", which stands for the "&" that normalization removes from names. */
function splitQuery(query: string): string[] {
  return query.split(' ').filter((token, index) => token !== 'and' || index === 0);
}

function includesAll(text: string, fragments: string[]): boolean {
  for (let index = 0; index < fragments.length; index++) {
    if (!text.includes(fragments[index] ?? '')) return false;
  }
  return true;
}

/** Within a tier the shorter name wins, which puts an exact match first. */
function getRank(tier: number, name: string): number {
  return tier * TIER_SIZE + name.length;
}

/** Matches entries that contain every token of the normalized `query`. */
export function createLiteralScorer(query: string): EntryScorer {
  const tokens = splitQuery(query);
  const namePrefix = ` ${query}`;
  const wordPrefixes = tokens.map((token) => ` ${token}`);
  const fragments = tokens.map((token) =>
    token.length < MIN_INFIX_LENGTH && /^[a-z0-9]+$/.test(token) ? ` ${token}` : token,
  );
  return ({ name, text }) => {
    if (!includesAll(text, fragments)) return null;
    if (name.startsWith(namePrefix)) return getRank(TIERS.namePrefix, name);
    if (includesAll(name, wordPrefixes)) return getRank(TIERS.nameWords, name);
    return getRank(includesAll(name, fragments) ? TIERS.nameInfix : TIERS.otherFields, name);
  };
}

/** Matches entries that contain every token of the normalized `query`, each with up to one typo. */
export function createTypoScorer(query: string): EntryScorer {
  const tokens = splitQuery(query);
  // The longest token rejects the most entries, so it is tested first.
  const [matchesLongest, ...otherMatchers] = [...tokens]
    .sort((first, second) => second.length - first.length)
    .map(createTypoMatcher);
  return ({ name, text }) => {
    if (!matchesLongest?.(text) || !otherMatchers.every((matches) => matches(text))) return null;
    const isNameMatch = matchesLongest(name) && otherMatchers.every((matches) => matches(name));
    const typoCount = tokens.filter((token) => !text.includes(` ${token}`)).length;
    return getRank(typoCount * 2 + Number(!isNameMatch), name);
  };
}
