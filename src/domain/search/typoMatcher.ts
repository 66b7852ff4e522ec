import { isTypoCorrectable } from './typoVariants';

/**
 * Returns a test for a word that starts within one edit of the normalized `token`. The tested text
 * must have a space before each word. Unlike `listTypoVariants`, it works in every script.
 */
export function createTypoMatcher(token: string): (text: string) => boolean {
  if (!isTypoCorrectable(token)) return (text) => text.includes(` ${token}`);

  // Normalized text holds no regular expression metacharacters.
  const alternatives = token.split('').flatMap((character, index) => {
    const head = token.slice(0, index);
    const tail = token.slice(index + 1);
    return [
      `${head}.?${tail}`,
      `${head}.${character}${tail}`,
      `${head}${tail.charAt(0)}${character}${tail.slice(1)}`,
    ];
  });
  const pattern = new RegExp(` (?:${alternatives.join('|')})`);

  // One edit leaves the part before or after the middle character intact, a far cheaper test.
  const middleIndex = Math.floor((token.length - 1) / 2);
  const head = ` ${token.slice(0, middleIndex)}`;
  const tail = token.slice(middleIndex + 1);
  return (text) => (text.includes(head) || text.includes(tail)) && pattern.test(text);
}
