import { getDistanceKm, KM_PER_LATITUDE_DEGREE, type Coordinates } from '../geo/coordinates';
import type { Place, PlaceFields } from '../model/place';
import { MIN_FAVORITE_SCORE } from '../model/ranking';
import { getDateCategories, type DateCriteria } from './criteria';

export const IDEA_COUNT = 5;
const PREFERRED_FAVORITE_COUNT = 3;

/** A venue from place data. `closesAt` is HH:mm, or null when its hours are unknown. */
export interface NearbyVenue {
  fields: PlaceFields;
  closesAt: string | null;
}

interface Nearby<Item> {
  place: Item;
  distanceKm: number;
}

export type DateIdea =
  | (Nearby<Place> & { reason: 'favorite'; score: number })
  | (Nearby<Place> & { reason: 'bothWishlists' | 'wishlist' })
  | (Nearby<PlaceFields> & { reason: 'placeData'; closesAt: string | null });

/** Each list is in the order of suggestion. */
export interface DateCandidates {
  favorites: DateIdea[];
  unvisited: DateIdea[];
}

export interface DateSources {
  places: readonly Place[];
  getScore: (place: Place) => number | undefined;
  /** Returns the item of `places` that is the same place as `candidate`. */
  findOwnPlace: (candidate: PlaceFields) => Place | undefined;
  partnerPlaces: readonly Place[];
  venues: readonly NearbyVenue[];
}

/** Identifies an idea across shuffles. */
export function getIdeaKey(idea: DateIdea): string {
  return idea.reason === 'placeData' ? `venue ${idea.place.externalId}` : idea.place.id;
}

function listNearby<Item extends PlaceFields>(
  items: readonly Item[],
  center: Coordinates,
  criteria: DateCriteria,
): Nearby<Item>[] {
  const categories = getDateCategories(criteria);
  const south = center.lat - criteria.radiusKm / KM_PER_LATITUDE_DEGREE;
  const north = center.lat + criteria.radiusKm / KM_PER_LATITUDE_DEGREE;
  const nearby: Nearby<Item>[] = [];
  for (const place of items) {
    if (place.lat < south || place.lat > north || !categories.includes(place.category)) continue;
    const distanceKm = getDistanceKm(center, place);
    if (distanceKm <= criteria.radiusKm) nearby.push({ place, distanceKm });
  }
  return nearby;
}

function listFavorites(nearby: Nearby<Place>[], getScore: DateSources['getScore']): DateIdea[] {
  const favorites = [];
  for (const { place, distanceKm } of nearby) {
    const score = place.status === 'visited' ? (getScore(place) ?? 0) : 0;
    if (score >= MIN_FAVORITE_SCORE)
      favorites.push({ place, distanceKm, reason: 'favorite' as const, score });
  }
  return favorites.sort((first, second) => second.score - first.score);
}

/** Lists the places on both wishlists first, and each group nearest first. */
function listWishlistIdeas(
  nearby: Nearby<Place>[],
  sharedPlaces: ReadonlySet<Place | undefined>,
): DateIdea[] {
  const ideas = nearby
    .filter(({ place }) => place.status === 'wishlist')
    .sort((first, second) => first.distanceKm - second.distanceKm)
    .map(({ place, distanceKm }): DateIdea => ({
      place,
      distanceKm,
      reason: sharedPlaces.has(place) ? 'bothWishlists' : 'wishlist',
    }));
  return [
    ...ideas.filter(({ reason }) => reason === 'bothWishlists'),
    ...ideas.filter(({ reason }) => reason === 'wishlist'),
  ];
}

/** A venue that is in the atlas is never new here, whatever category or score the user gave it. */
function listUnsavedVenues(
  { venues, findOwnPlace }: DateSources,
  center: Coordinates,
  criteria: DateCriteria,
): DateIdea[] {
  return venues.flatMap(({ fields, closesAt }) =>
    listNearby([fields], center, criteria)
      .filter(({ place }) => !findOwnPlace(place))
      .map((item) => ({ ...item, reason: 'placeData' as const, closesAt })),
  );
}

export function listDateCandidates(
  sources: DateSources,
  center: Coordinates,
  criteria: DateCriteria,
): DateCandidates {
  const { places, getScore, findOwnPlace, partnerPlaces } = sources;
  const nearby = listNearby(places, center, criteria);
  const sharedPlaces = listNearby(partnerPlaces, center, criteria)
    .filter(({ place }) => place.status === 'wishlist')
    .map(({ place }) => findOwnPlace(place));
  return {
    favorites: listFavorites(nearby, getScore),
    unvisited: [
      ...listWishlistIdeas(nearby, new Set(sharedPlaces)),
      ...listUnsavedVenues(sources, center, criteria),
    ],
  };
}

/** Takes page `pageIndex` of `ideas`, wrapping around at the end. */
function takePage(ideas: DateIdea[], pageSize: number, pageIndex: number): DateIdea[] {
  const start = (pageIndex * pageSize) % ideas.length;
  return [...ideas.slice(start), ...ideas.slice(0, start)].slice(0, pageSize);
}

/** Picks three favorites and two unvisited places. A side that runs short is filled from the other. */
export function pickDateIdeas(
  { favorites, unvisited }: DateCandidates,
  shuffleCount: number,
): DateIdea[] {
  const favoriteCount = Math.min(
    favorites.length,
    Math.max(PREFERRED_FAVORITE_COUNT, IDEA_COUNT - unvisited.length),
  );
  const unvisitedCount = Math.min(unvisited.length, IDEA_COUNT - favoriteCount);
  return [
    ...takePage(favorites, favoriteCount, shuffleCount),
    ...takePage(unvisited, unvisitedCount, shuffleCount),
  ];
}
