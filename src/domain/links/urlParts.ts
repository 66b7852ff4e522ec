/** Returns null when `text` is not a valid URL. */
export function parseUrl(text: string): URL | null {
  try {
    return new URL(text);
  } catch {
    return null;
  }
}

/** Returns the first non-blank value of the query parameters in `names`. */
export function getParameter(url: URL, ...names: string[]): string | null {
  for (const name of names) {
    const value = url.searchParams.get(name)?.trim();
    if (value) return value;
  }
  return null;
}

/** Decodes a form-encoded path segment. A malformed escape sequence is kept as it is. */
export function decodePathSegment(segment: string): string {
  const spacedSegment = segment.replaceAll('+', ' ');
  try {
    return decodeURIComponent(spacedSegment).trim();
  } catch {
    return spacedSegment.trim();
  }
}
