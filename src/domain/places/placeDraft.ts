import { getDistanceKm, type Coordinates } from '../geo/coordinates';
import type { LocationCandidate, UnlocatedPlaceFields } from '../import/queuedImport';
import { normalizeText } from '../text/normalizeText';

/** A large venue extends this far from its stored center. */
const VENUE_RADIUS_KM = 0.2;

/** The fields that a form starts with. `lat` and `lon` are absent until a location is known. */
export type PlaceDraft = UnlocatedPlaceFields & Partial<Coordinates>;

export type NamedPoint = Coordinates & { name: string };

export function getDraftLocation({ lat, lon }: Partial<Coordinates>): Coordinates | null {
  return lat === undefined || lon === undefined ? null : { lat, lon };
}

/** True when all words of one name occur in the other, as in "Mestalla" and "Estadio Mestalla". */
export function areNamesSimilar(firstName: string, secondName: string): boolean {
  const firstWords = normalizeText(firstName).split(' ');
  const secondWords = normalizeText(secondName).split(' ');
  return (
    firstWords.every((word) => secondWords.includes(word)) ||
    secondWords.every((word) => firstWords.includes(word))
  );
}

export function isSameVenue(first: NamedPoint, second: NamedPoint): boolean {
  return (
    getDistanceKm(first, second) <= VENUE_RADIUS_KM && areNamesSimilar(first.name, second.name)
  );
}

export function isTownCandidate({ name, city, category }: LocationCandidate): boolean {
  return category === 'Other' && name === city;
}
