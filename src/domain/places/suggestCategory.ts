import { CATEGORIES, type Category } from '../model/place';
import { normalizeText } from '../text/normalizeText';
import { CATEGORY_SUFFIXES, CATEGORY_WORDS } from './categoryKeywords';

/** Businesses are often named after a landmark, so "Castle Park Café" is a cafe. */
const LANDMARK_CATEGORIES: ReadonlySet<Category> = new Set(['Park', 'Nature', 'Historic']);

const categoryByKeyword = new Map(
  CATEGORIES.filter((category) => category !== 'Other').flatMap((category) =>
    CATEGORY_WORDS[category].split(',').map((keyword) => [keyword.trim(), category] as const),
  ),
);

function findWordCategory(word: string): Category | undefined {
  const category = categoryByKeyword.get(word) ?? categoryByKeyword.get(word.replace(/s$/, ''));
  if (category) return category;
  // Normalisation decomposes Hangul and voiced kana, and the suffixes are written composed.
  const composedWord = word.normalize('NFC');
  return CATEGORY_SUFFIXES.find(([, suffix]) => suffix.test(composedWord))?.[0];
}

function findCategory(text: string): Category | undefined {
  const words = normalizeText(text).split(' ');
  let landmarkCategory: Category | undefined;
  for (const [index, word] of words.entries()) {
    const category = categoryByKeyword.get(`${word} ${words[index + 1]}`) ?? findWordCategory(word);
    if (category && !LANDMARK_CATEGORIES.has(category)) return category;
    landmarkCategory ??= category;
  }
  return landmarkCategory;
}

/** Suggests a category from a place's name, or else from the first of `listNames` that gives one. */
export function suggestCategory(name: string, listNames: readonly string[] = []): Category {
  // Text after a comma is an address, such as "12 Church Street".
  const [venueName = ''] = name.split(',');
  for (const text of [venueName, ...listNames]) {
    const category = findCategory(text);
    if (category) return category;
  }
  return 'Other';
}
