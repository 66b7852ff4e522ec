const TAG_PATTERN = /\s*"((?:[^"]|"")*)"\s*(?=[,;#|\n]|$)|[^,;#|\n]+/g;

/** Splits at commas, semicolons, `#` and `|`, except inside a quoted tag. */
export function parseTagList(text: string): string[] {
  return [...text.matchAll(TAG_PATTERN)]
    .map(([tag, quotedTag]) => (quotedTag?.replaceAll('""', '"') ?? tag).trim())
    .filter(Boolean);
}

export function formatTagList(tags: readonly string[]): string {
  return tags
    .map((tag) => (/[",;#|\n]/.test(tag) ? `"${tag.replaceAll('"', '""')}"` : tag))
    .join(', ');
}
