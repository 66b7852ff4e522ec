/** Replaces each run of line breaks, other control characters and zero-width spaces with a space. */
export function toSingleLine(text: string): string {
  return text.replace(/[\p{Cc}\u200b]+/gu, ' ').trim();
}
