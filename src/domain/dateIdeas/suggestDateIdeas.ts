import { getDistanceKm, type Coordinates } from '../geo/coordinates';
import type { Place, PlaceFields } from '../model/place';
import { MIN_FAVORITE_SCORE } from '../model/ranking';
import { DuplicateIndex } from '../places/DuplicateIndex';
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
  const nearby: Nearby<Item>[] = [];
  for (const place of items) {
    if (!categories.includes(place.category)) continue;
    const distanceKm = getDistanceKm(center, place);
    if (distanceKm <= criteria.radiusKm) nearby.push({ place, distanceKm });
  }
  return nearby;
}

function listFavorites(nearby: Nearby<Place>[], getScore: DateSources['getScore']): DateIdea[] {
  return nearby
    .map((item) => ({ ...item, reason: 'favorite' as const, score: getScore(item.place) ?? 0 }))
    .filter(({ score }) => score >= MIN_FAVORITE_SCORE)
    .sort((first, second) => second.score - first.score);
}

function listWishlistIdeas(nearby: Nearby<Place>[], partnerNearby: Nearby<Place>[]): DateIdea[] {
  const ownWishlist = nearby
    .filter(({ place }) => place.status === 'wishlist')
    .sort((first, second) => first.distanceKm - second.distanceKm);
  const ownIndex = new DuplicateIndex(ownWishlist.map(({ place }) => place));
  const sharedPlaces = new Set(
    partnerNearby
      .filter(({ place }) => place.status === 'wishlist')
      .map(({ place }) => ownIndex.find(place)),
  );
  return [
    ...ownWishlist
      .filter(({ place }) => sharedPlaces.has(place))
      .map((item) => ({ ...item, reason: 'bothWishlists' as const })),
    ...ownWishlist
      .filter(({ place }) => !sharedPlaces.has(place))
      .map((item) => ({ ...item, reason: 'wishlist' as const })),
  ];
}

/** A venue that is in the atlas is never new here, whatever category or score the user gave it. */
function listUnsavedVenues(
  { venues, places }: DateSources,
  center: Coordinates,
  criteria: DateCriteria,
): DateIdea[] {
  const savedIndex = new DuplicateIndex(places);
  return venues.flatMap(({ fields, closesAt }) =>
    listNearby([fields], center, criteria)
      .filter(({ place }) => !savedIndex.find(place))
      .map((item) => ({ ...item, reason: 'placeData' as const, closesAt })),
  );
}

export function listDateCandidates(
  sources: DateSources,
  center: Coordinates,
  criteria: DateCriteria,
): DateCandidates {
  const { places, getScore, partnerPlaces } = sources;
  const nearby = listNearby(places, center, criteria);
  return {
    favorites: listFavorites(
      nearby.filter(({ place }) => place.status === 'visited'),
      getScore,
    ),
    unvisited: [
      ...listWishlistIdeas(nearby, listNearby(partnerPlaces, center, criteria)),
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
