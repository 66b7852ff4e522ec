import { getDistanceKm, type Coordinates } from '../geo/coordinates';
import type { LocationCandidate, UnlocatedPlaceFields } from '../import/queuedImport';
import { containsWords } from '../text/containsWords';

/** A large venue extends this far from its stored center. */
const VENUE_RADIUS_KM = 0.2;

/** The fields that a form starts with. `lat` and `lon` are absent until a location is known. */
export type PlaceDraft = UnlocatedPlaceFields & Partial<Coordinates>;

export type NamedPoint = Coordinates & { name: string };

export function isSavedPlace(draft: PlaceDraft): boolean {
  return 'id' in draft;
}

export function getDraftLocation({ lat, lon }: Partial<Coordinates>): Coordinates | null {
  return lat === undefined || lon === undefined ? null : { lat, lon };
}

/** True when one name contains the other, as "Estadio Mestalla" does "Mestalla". */
export function areNamesSimilar(firstName: string, secondName: string): boolean {
  return containsWords(firstName, secondName) || containsWords(secondName, firstName);
}

export function isSameVenue(first: NamedPoint, second: NamedPoint): boolean {
  return (
    getDistanceKm(first, second) <= VENUE_RADIUS_KM && areNamesSimilar(first.name, second.name)
  );
}

export function isTownCandidate({ name, city, category }: LocationCandidate): boolean {
  return category === 'Other' && name === city;
}

/** True when the candidate's name and city account for every word of the draft's name. */
export function isCandidateOfDraft({ name, city }: LocationCandidate, draft: PlaceDraft): boolean {
  return containsWords(`${name} ${city}`, draft.name);
}

/** Keeps the draft's own address, unless it only names the town or belongs to another venue. */
export function chooseAddress(candidate: LocationCandidate, draft: PlaceDraft): string {
  const { address, city, country } = candidate;
  if (!draft.address || !isCandidateOfDraft(candidate, draft)) return address ?? '';
  return containsWords(`${city} ${country}`, draft.address) ? (address ?? '') : draft.address;
}
