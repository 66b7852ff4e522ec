const LATIN_LETTERS = 'abcdefghijklmnopqrstuvwxyz';
/** Shorter text is one edit away from too many words. */
const MIN_TYPO_LENGTH = 4;
const MAX_TYPO_LENGTH = 24;

export function isTypoCorrectable(text: string): boolean {
  return text.length >= MIN_TYPO_LENGTH && text.length <= MAX_TYPO_LENGTH;
}

/**
 * Returns the strings one deletion, transposition, substitution or insertion away from the
 * normalized `text`. Substitutions and insertions use Latin letters.
 */
export function listTypoVariants(text: string): string[] {
  if (!isTypoCorrectable(text)) return [];
  const variants = new Set<string>();
  for (let index = 0; index < text.length; index++) {
    const head = text.slice(0, index);
    const character = text.charAt(index);
    const tail = text.slice(index + 1);
    variants.add(head + tail);
    variants.add(head + tail.charAt(0) + character + tail.slice(1));
    for (const letter of LATIN_LETTERS) {
      variants.add(head + letter + tail);
      variants.add(head + letter + character + tail);
    }
  }
  variants.delete(text);
  return [...variants];
}
