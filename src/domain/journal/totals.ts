import type { Place } from '../model/place';
import { normalizeText } from '../text/normalizeText';

/** Countries and cities count only where a place has been visited. */
export interface JournalTotals {
  countryCount: number;
  cityCount: number;
  visitedCount: number;
  wishlistCount: number;
  bucketListCount: number;
  bucketListVisitedCount: number;
}

/** Ignores empty values, and differences of case, accents and punctuation. */
function countDistinct(values: string[]): number {
  return new Set(Array.from(new Set(values), normalizeText).filter(Boolean)).size;
}

export function countTotals(places: readonly Place[]): JournalTotals {
  const visited = places.filter((place) => place.status === 'visited');
  const getCountryKey = (place: Place) => place.countryCode || place.country;
  return {
    countryCount: countDistinct(visited.map(getCountryKey)),
    cityCount: countDistinct(
      visited.map((place) => place.city && `${place.city} ${getCountryKey(place)}`),
    ),
    visitedCount: visited.length,
    wishlistCount: places.length - visited.length,
    bucketListCount: places.filter((place) => place.onBucketList).length,
    bucketListVisitedCount: visited.filter((place) => place.onBucketList).length,
  };
}
