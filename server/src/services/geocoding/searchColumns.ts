import type { Coordinates } from '../geo/coordinates.js';
import type { PlaceKind } from '../places/placeResult.js';
import {
  getContainingCellLexemes,
  getContextLexeme,
  getNameLexeme,
  getWholeNameLexeme,
  MAJOR_PLACE_LEXEME,
} from './lexemes.js';
import { normalizeText } from './normalizeText.js';

export const NAME_SEPARATOR = '|';

/** Short prefixes of alternate names would match most large cities, which have hundreds. */
export const MIN_ALTERNATE_PREFIX_LENGTH = 4;
/** Below this, alternate names match only by whole words, which keeps the index small. */
const MIN_MAJOR_NOTABILITY = 0.6;

interface SearchablePlace extends Coordinates {
  kind: PlaceKind;
  notability: number;
  name: string;
  alternateNames: readonly string[];
  /** Normalised context words that match from their first letter, such as a venue's city. */
  prefixWords: readonly string[];
  /** Normalised context words that match only in full, such as a venue's street. */
  wholeWords: readonly string[];
}

/** Adds each word and its prefixes of at least `minLength` characters. */
function addPrefixes(
  lexemes: Set<string>,
  words: readonly string[],
  minLength: number,
  getLexeme: (prefix: string) => string,
): void {
  for (const word of words) {
    let prefix = '';
    for (const character of word) {
      prefix += character;
      if (prefix.length >= Math.min(minLength, word.length)) lexemes.add(getLexeme(prefix));
    }
  }
}

function addName(lexemes: Set<string>, name: string, minPrefixLength: number): void {
  const words = name.split(' ');
  addPrefixes(lexemes, words, minPrefixLength, getNameLexeme);
  lexemes.add(getWholeNameLexeme(words));
}

/** Returns the values of the columns that `searchPlaces` reads. */
export function createSearchColumns(place: SearchablePlace) {
  const primaryName = normalizeText(place.name);
  const names = new Set([primaryName, ...place.alternateNames.map(normalizeText)]);
  names.delete('');
  const contextWords = new Set([...place.prefixWords, ...place.wholeWords]);

  const lexemes = new Set(getContainingCellLexemes(place, place.kind));
  const isMajor = place.notability >= MIN_MAJOR_NOTABILITY;
  if (isMajor) lexemes.add(MAJOR_PLACE_LEXEME);
  for (const name of names) {
    if (name === primaryName) addName(lexemes, name, 1);
    else if (isMajor) addName(lexemes, name, MIN_ALTERNATE_PREFIX_LENGTH);
    else for (const word of name.split(' ')) lexemes.add(getNameLexeme(word));
  }
  addPrefixes(lexemes, place.prefixWords, 1, getContextLexeme);
  for (const word of contextWords) lexemes.add(getContextLexeme(word));
  return {
    searchNames: [...names].join(NAME_SEPARATOR),
    searchContext: [...contextWords].join(' '),
    searchTerms: [...lexemes].join(' '),
  };
}
