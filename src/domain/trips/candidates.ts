import { type Coordinates, getDistanceKm, KM_PER_LATITUDE_DEGREE } from '../geo/coordinates';
import type { Place } from '../model/place';
import type { StopVenue } from '../model/trip';
import { DuplicateIndex, type PlaceIdentity } from '../places/DuplicateIndex';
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

export function getVenueIdentity(venue: StopVenue | ListedVenue): PlaceIdentity {
  return { ...venue, address: null, sourceUrl: null };
}

/**
 * Returns a candidate for each distinct listing that is not a private place.
 * `nearbyPlaces` are the saved places in the searched area.
 */
export function createListedCandidates(
  listings: readonly ListedVenue[],
  openAt: string,
  nearbyPlaces: readonly Place[],
): Candidate[] {
  const distinctListings = new Map(listings.map((listing) => [listing.externalId, listing]));
  const privatePlaces = new DuplicateIndex(nearbyPlaces.filter((place) => place.isPrivate));
  const categories = new Set(listings.map((listing) => listing.category));
  const publicPlaces = new DuplicateIndex(
    nearbyPlaces.filter((place) => !place.isPrivate && categories.has(place.category)),
  );
  return [...distinctListings.values()].flatMap((listing) => {
    const identity = getVenueIdentity(listing);
    if (privatePlaces.find(identity)) return [];
    const venue = createListedVenue(listing, openAt);
    const placeId = publicPlaces.find(identity)?.id ?? null;
    return [{ placeId, venue, score: scoreListedVenue(listing), keys: getVenueKeys(venue) }];
  });
}
