import type { Category, Place, PlaceStatus } from '../model/place';

/** A place passes when it meets every condition that is set. */
export interface PlaceFilter {
  status?: PlaceStatus;
  isBucketListOnly?: boolean;
  category?: Category;
  tag?: string;
  city?: string;
}

export interface ValueCount {
  value: string;
  count: number;
}

export function isFilterActive(filter: PlaceFilter): boolean {
  return Object.values(filter).some(Boolean);
}

export function filterPlaces(places: readonly Place[], filter: PlaceFilter): readonly Place[] {
  if (!isFilterActive(filter)) return places;
  const { status, isBucketListOnly, category, tag, city } = filter;
  return places.filter(
    (place) =>
      (!status || place.status === status) &&
      (!isBucketListOnly || place.onBucketList) &&
      (!category || place.category === category) &&
      (!tag || place.tags.includes(tag)) &&
      (!city || place.city === city),
  );
}

/** Counts each non-empty value. The most frequent comes first. */
export function countValues(values: readonly string[]): ValueCount[] {
  const counts = new Map<string, number>();
  for (const value of values) {
    if (value !== '') counts.set(value, (counts.get(value) ?? 0) + 1);
  }
  return Array.from(counts, ([value, count]) => ({ value, count })).sort(
    (first, second) => second.count - first.count || (first.value < second.value ? -1 : 1),
  );
}
