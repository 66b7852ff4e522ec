import { normalizeText } from './normalizeText';

/** True when every normalized word of `part` occurs in `text`. */
export function containsWords(text: string, part: string): boolean {
  const words = normalizeText(text).split(' ');
  return normalizeText(part)
    .split(' ')
    .every((word) => words.includes(word));
}
