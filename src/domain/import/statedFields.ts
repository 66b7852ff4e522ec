import { CATEGORIES, type PlaceStatus } from '../model/place';
import type { RowValues } from './columns';
import type { StatedFields } from './parsedPlace';

const MAX_LABEL_LENGTH = 120;
const FALSE_PATTERN = /^(false|no|n|0|-|nein|falsch|non|faux|falso|não|nee|public|shared)$/i;
const VISITED_PATTERN = /^(visited|been|been there|done|besucht|visitado|visité)$/i;
const WISHLIST_PATTERN = /^(wish ?list|want to go|to (do|try|visit)|not visited)$/i;

const categoryByKey = new Map(CATEGORIES.map((category) => [category.toLowerCase(), category]));

/** Any mark but an explicit "no" is true, so an unknown spelling never publishes a private place. */
function parseFlag(text: string): boolean {
  return !FALSE_PATTERN.test(text);
}

function readStatus({ status = '', visited }: RowValues): PlaceStatus | null {
  if (VISITED_PATTERN.test(status)) return 'visited';
  if (WISHLIST_PATTERN.test(status)) return 'wishlist';
  if (!visited) return null;
  return parseFlag(visited) && !/^not\b/i.test(visited) ? 'visited' : 'wishlist';
}

export function readStatedFields(values: RowValues): StatedFields {
  const fields: StatedFields = {};
  const category = categoryByKey.get(values.category?.toLowerCase().replace(' ', '') ?? '');
  if (category) fields.category = category;
  const status = readStatus(values);
  if (status) fields.status = status;

  for (const column of ['isPrivate', 'onBucketList', 'isApproximate'] as const) {
    const text = values[column];
    if (text) fields[column] = parseFlag(text);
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
