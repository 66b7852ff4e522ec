import { splitWords } from './normalizeText.js';

export interface QueryToken {
  word: string;
  /** True after the first comma, where a word more likely names the location than the place. */
  isQualifier: boolean;
  /** Known words at one edit from `word`. Empty until the query as typed has matched nothing. */
  corrections: string[];
}

const MAX_TOKEN_COUNT = 20;

export function parseQuery(query: string): QueryToken[] {
  const [nameWords = [], ...qualifierWords] = query
    .split(',')
    .map(splitWords)
    .filter((words) => words.length > 0);
  return [
    ...nameWords.map((word) => ({ word, isQualifier: false, corrections: [] })),
    ...qualifierWords.flat().map((word) => ({ word, isQualifier: true, corrections: [] })),
  ].slice(0, MAX_TOKEN_COUNT);
}
