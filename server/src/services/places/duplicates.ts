import { getDistanceKm } from '../geo/coordinates.js';
import type { PlaceResult } from './placeResult.js';

type ComparablePlace = Pick<PlaceResult, 'name' | 'category' | 'lat' | 'lon'>;

const DUPLICATE_DISTANCE_KM = 0.1;

/** Detects a venue that is mapped twice, typically as a node and as its building. */
export function isDuplicatePlace(first: ComparablePlace, second: ComparablePlace): boolean {
  return (
    first.name === second.name &&
    first.category === second.category &&
    getDistanceKm(first, second) < DUPLICATE_DISTANCE_KM
  );
}
