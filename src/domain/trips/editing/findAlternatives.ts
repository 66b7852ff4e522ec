import { type Coordinates, getDistanceKm } from '../../geo/coordinates';
import type { Category, Place } from '../../model/place';
import type { PlaceDataSource, Stop, StopKind, Trip, TripDay } from '../../model/trip';
import { type Candidate, createListedCandidates, getVenueKeys, isWithinKm } from '../candidates';
import { estimateDriveMinutes } from '../driveEstimate';
import type { TripDataProvider } from '../provider';
import { SLOT_CATEGORIES, TARGET_MINUTES } from '../rules';
import { getArrivalInstant } from '../schedule';
import { listStops } from '../stops';
import { getInstant } from '../time';

/** A position in a trip for which the user is choosing a venue. */
export interface SlotSelection {
  trip: Trip;
  day: TripDay;
  kind: StopKind;
  /** The stop to replace, or null when adding one. */
  stop: Stop | null;
}

export interface Alternatives {
  candidates: Candidate[];
  source: PlaceDataSource | null;
}

const SEARCH_RADII_KM = [5, 25];
const QUERY_LIMIT = 40;
const MIN_ALTERNATIVE_COUNT = 5;
const MAX_ALTERNATIVE_COUNT = 8;
const MAX_SAVED_ALTERNATIVE_COUNT = 6;

/** Returns the centre of a search for `selection`. It is never the position of a private place. */
export function getSearchCenter({ trip, day, kind, stop }: SlotSelection): Coordinates {
  const lastVenue = day.stops.findLast((other) => other.venue)?.venue;
  const destination = trip.type === 'road' ? null : trip.destination;
  const { lat, lon } =
    stop?.venue ??
    day.route?.slotPositions[kind === 'overnight' ? 'dinner' : kind] ??
    lastVenue ??
    destination ??
    day.end ??
    trip.origin;
  return { lat, lon };
}

/** Finds venues near a slot that are open at its time and not yet in the trip, best first. */
export async function findAlternatives(
  selection: SlotSelection,
  provider: TripDataProvider,
  places: readonly Place[],
): Promise<Alternatives> {
  const { trip, day, kind, stop } = selection;
  if (kind === 'overnight') return { candidates: [], source: null };
  const center = getSearchCenter(selection);
  const arrival = stop ? getArrivalInstant(day, stop) : getInstant(day, TARGET_MINUTES[kind]);
  const openAt = arrival.toISOString();
  const usedKeys = new Set(
    listStops(trip).flatMap(({ venue }) => (venue ? getVenueKeys(venue) : [])),
  );
  const getNetScore = ({ score, venue }: Candidate) => score - estimateDriveMinutes(center, venue);

  let alternatives: Alternatives = { candidates: [], source: null };
  for (const radiusKm of SEARCH_RADII_KM) {
    const query = { center, radiusKm, categories: SLOT_CATEGORIES[kind], limit: QUERY_LIMIT };
    const { venues, source } = await provider.fetchVenues({ ...query, openAt });
    const nearbyPlaces = places.filter((place) => isWithinKm(place, center, radiusKm + 1));
    const candidates = createListedCandidates(venues, openAt, nearbyPlaces)
      .filter(({ keys }) => !keys.some((key) => usedKeys.has(key)))
      .sort((first, second) => getNetScore(second) - getNetScore(first))
      .slice(0, MAX_ALTERNATIVE_COUNT);
    alternatives = { candidates, source };
    if (candidates.length >= MIN_ALTERNATIVE_COUNT) break;
  }
  return alternatives;
}

function suitsKind(category: Category, kind: StopKind): boolean {
  if (kind === 'overnight') return category === 'Other';
  if (kind === 'sight') return !['Cafe', 'Dining', 'Bar'].includes(category);
  return SLOT_CATEGORIES[kind].includes(category) || (kind === 'dinner' && category === 'Bar');
}

/** Returns the saved places of the slot's kind that are not in the trip, nearest first. */
export function listSavedAlternatives(selection: SlotSelection, places: readonly Place[]): Place[] {
  const { trip, kind } = selection;
  const center = getSearchCenter(selection);
  const usedPlaceIds = new Set(listStops(trip).map((stop) => stop.placeId));
  return places
    .filter((place) => !usedPlaceIds.has(place.id) && suitsKind(place.category, kind))
    .map((place) => ({ place, distanceKm: getDistanceKm(center, place) }))
    .sort((first, second) => first.distanceKm - second.distanceKm)
    .slice(0, MAX_SAVED_ALTERNATIVE_COUNT)
    .map(({ place }) => place);
}
