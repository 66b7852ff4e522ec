import type { Coordinates } from '../geo/coordinates.js';
import {
  getContainingCellLexemes,
  getContextLexeme,
  getNameLexeme,
  getWholeNameLexeme,
  MAX_PREFIX_LENGTH,
} from './lexemes.js';
import { normalizeText, splitWords } from './normalizeText.js';

export const NAME_SEPARATOR = '|';

/** Short prefixes of alternate names would match most large cities, which have hundreds. */
const MIN_ALTERNATE_PREFIX_LENGTH = 4;

interface SearchablePlace extends Coordinates {
  name: string;
  alternateNames: readonly string[];
  /** Context whose words match from their first letter, such as a venue's city. */
  prefixContext: string;
  /** Context whose words match only in full, such as a venue's street. */
  wholeWordContext: string;
}

/** Returns `word` and its prefixes of at least `minLength` code points. */
function getPrefixes(word: string, minLength: number): string[] {
  const prefixes = [getNameLexeme(word)];
  let prefix = '';
  for (const character of word) {
    prefix += character;
    if (prefix.length >= Math.min(word.length, MAX_PREFIX_LENGTH)) break;
    if (prefix.length >= minLength) prefixes.push(prefix);
  }
  return prefixes;
}

function getNameLexemes(name: string, nameIndex: number): string[] {
  const words = name.split(' ');
  const minLength = nameIndex === 0 ? 1 : MIN_ALTERNATE_PREFIX_LENGTH;
  return [getWholeNameLexeme(words), ...words.flatMap((word) => getPrefixes(word, minLength))];
}

/** Returns the values of the columns that `searchPlaces` reads. */
export function createSearchColumns(place: SearchablePlace) {
  const names = [...new Set([place.name, ...place.alternateNames].map(normalizeText))].filter(
    Boolean,
  );
  const prefixWords = splitWords(place.prefixContext);
  const wholeWords = splitWords(place.wholeWordContext);
  const contextPrefixes = [...prefixWords.flatMap((word) => getPrefixes(word, 1)), ...wholeWords];
  const lexemes = new Set([
    ...names.flatMap(getNameLexemes),
    ...contextPrefixes.map(getContextLexeme),
    ...getContainingCellLexemes(place),
  ]);
  return {
    searchNames: names.join(NAME_SEPARATOR),
    searchContext: [...new Set([...prefixWords, ...wholeWords])].join(' '),
    searchTerms: [...lexemes].join(' '),
  };
}
