import { type Coordinates, getDistanceKm, KM_PER_LATITUDE_DEGREE } from '../geo/coordinates';
import type { Place } from '../model/place';
import type { StopVenue } from '../model/trip';
import { normalizeText } from '../text/normalizeText';
import type { ListedVenue } from './provider';
import { createListedVenue } from './stops';
import { scoreListedVenue } from './venueScore';

/** A venue that could fill a slot. `score` is in minutes: the extra driving that it is worth. */
export interface Candidate {
  placeId: string | null;
  venue: StopVenue;
  score: number;
  /** See `getVenueKeys`. */
  keys: string[];
}

const SAME_VENUE_KM = 0.075;

/**
 * Two stops that share a key are the same venue. The name is a key because map data can list one
 * venue twice, and because a trip should not return to the same chain.
 */
export function getVenueKeys({ externalId, name }: StopVenue): string[] {
  const nameKey = `name:${normalizeText(name)}`;
  return externalId === null ? [nameKey] : [nameKey, `id:${externalId}`];
}

export function isWithinKm(position: Coordinates, center: Coordinates, radiusKm: number): boolean {
  // The latitude test rejects most of a large atlas without trigonometry.
  return (
    Math.abs(position.lat - center.lat) * KM_PER_LATITUDE_DEGREE <= radiusKm &&
    getDistanceKm(position, center) <= radiusKm
  );
}

type VenueIdentity = Pick<Place, 'externalId' | 'name' | 'lat' | 'lon'>;

export function isSameVenue(first: VenueIdentity, second: VenueIdentity): boolean {
  if (first.externalId !== null && first.externalId === second.externalId) return true;
  return (
    isWithinKm(first, second, SAME_VENUE_KM) &&
    normalizeText(first.name) === normalizeText(second.name)
  );
}

/**
 * Returns a candidate for each distinct listing that is not closed and is not a private place.
 * `nearbyPlaces` are the saved places in the searched area.
 */
export function createListedCandidates(
  listings: readonly ListedVenue[],
  openAt: string,
  nearbyPlaces: readonly Place[],
): Candidate[] {
  const distinctListings = new Map(listings.map((listing) => [listing.externalId, listing]));
  return [...distinctListings.values()].flatMap((listing) => {
    const places = nearbyPlaces.filter((place) => isSameVenue(place, listing));
    if (listing.openState === 'closed' || places.some((place) => place.isPrivate)) return [];
    const venue = createListedVenue(listing, openAt);
    const placeId = places[0]?.id ?? null;
    return [{ placeId, venue, score: scoreListedVenue(listing), keys: getVenueKeys(venue) }];
  });
}
