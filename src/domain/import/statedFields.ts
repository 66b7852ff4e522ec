import { CATEGORIES, type PlaceStatus } from '../model/place';
import { normalizeText } from '../text/normalizeText';
import type { RowValues } from './columns';
import type { StatedFields } from './parsedPlace';

const MAX_LABEL_LENGTH = 120;
const FALSE_PATTERN = /^(false|no|n|0|-|nein|falsch|non|faux|falso|não|nee|public|shared|☐)$/i;
/** A word for "yes", a tick, a count or a date. */
const TRUE_PATTERN =
  /^(true|yes|y|x|ja|wahr|oui|vrai|s[iíì]|sim|verdadero|vero)(?!\p{L})|^[✓✔✅☑☒★⭐]|[1-9]/iu;
const VISITED_PATTERN = /^(visited|been|been there|done|went|besucht|visitado|visite)$/;
const WISHLIST_PATTERN = /^(wish ?list|(want )?to (go|do|try|visit)|planned|not visited|not yet)$/;

const categoryByKey = new Map(CATEGORIES.map((category) => [category.toLowerCase(), category]));

function parseStatus(text: string): PlaceStatus | null {
  const normalizedText = normalizeText(text);
  if (VISITED_PATTERN.test(normalizedText)) return 'visited';
  return WISHLIST_PATTERN.test(normalizedText) ? 'wishlist' : null;
}

function readStatus({ status, visited }: RowValues): PlaceStatus | null {
  const namedStatus = status ? parseStatus(status) : null;
  if (namedStatus || !visited) return namedStatus;
  return parseStatus(visited) ?? (TRUE_PATTERN.test(visited) ? 'visited' : 'wishlist');
}

export function readStatedFields(values: RowValues): StatedFields {
  const fields: StatedFields = {};
  const category = categoryByKey.get(values.category?.toLowerCase().replace(' ', '') ?? '');
  if (category) fields.category = category;
  const status = readStatus(values);
  if (status) fields.status = status;

  // Any mark but an explicit "no" is private, so an unknown spelling never publishes a place.
  if (values.isPrivate) fields.isPrivate = !FALSE_PATTERN.test(values.isPrivate);
  for (const column of ['onBucketList', 'isApproximate'] as const) {
    const text = values[column];
    if (text) fields[column] = TRUE_PATTERN.test(text);
  }
  for (const column of ['city', 'country', 'externalId'] as const) {
    const text = values[column];
    if (text && text.length <= MAX_LABEL_LENGTH) fields[column] = text;
  }
  if (values.countryCode && /^[a-z]{2}$/i.test(values.countryCode)) {
    fields.countryCode = values.countryCode.toUpperCase();
  }
  return fields;
}
