import type { Coordinates } from '../geo/coordinates.js';
import type { PlaceKind } from '../places/placeResult.js';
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
/** Below this, alternate names match only by whole words, which keeps the index small. */
const MIN_MAJOR_NOTABILITY = 0.6;

interface SearchablePlace extends Coordinates {
  kind: PlaceKind;
  notability: number;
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

function getNameLexemes(name: string, minPrefixLength: number): string[] {
  const words = name.split(' ');
  return [
    getWholeNameLexeme(words),
    ...words.flatMap((word) => getPrefixes(word, minPrefixLength)),
  ];
}

/** Returns the values of the columns that `searchPlaces` reads. */
export function createSearchColumns(place: SearchablePlace) {
  const names = [...new Set([place.name, ...place.alternateNames].map(normalizeText))].filter(
    Boolean,
  );
  const prefixWords = splitWords(place.prefixContext);
  const wholeWords = splitWords(place.wholeWordContext);
  const contextPrefixes = [...prefixWords.flatMap((word) => getPrefixes(word, 1)), ...wholeWords];
  const [primaryName = '', ...alternateNames] = names;
  const isMajorPlace = place.notability >= MIN_MAJOR_NOTABILITY;
  const lexemes = new Set([
    ...getNameLexemes(primaryName, 1),
    ...alternateNames.flatMap((name) =>
      isMajorPlace
        ? getNameLexemes(name, MIN_ALTERNATE_PREFIX_LENGTH)
        : name.split(' ').map(getNameLexeme),
    ),
    ...contextPrefixes.map(getContextLexeme),
    ...getContainingCellLexemes(place, place.kind),
  ]);
  return {
    searchNames: names.join(NAME_SEPARATOR),
    searchContext: [...new Set([...prefixWords, ...wholeWords])].join(' '),
    searchTerms: [...lexemes].join(' '),
  };
}
