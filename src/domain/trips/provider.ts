import type { Coordinates } from '../geo/coordinates';
import type { Category } from '../model/place';
import type { PlaceDataSource, Waypoint } from '../model/trip';

export interface Route {
  distanceKm: number;
  durationMinutes: number;
  points: Coordinates[];
  /** The driving time between each pair of consecutive `points`. */
  segmentSeconds: number[];
}

export type RouteFailure = 'noRoadData' | 'noRoute' | 'tripTooLong';

export interface VenueQuery {
  center: Coordinates;
  radiusKm: number;
  categories: readonly Category[];
  limit: number;
  /** ISO 8601 instant at which `openState` is evaluated. */
  openAt: string;
  /** Also returns the venues that are closed at `openAt`, at the cost of a second request. */
  includesClosed?: boolean;
}

export interface ListedVenue extends Coordinates {
  externalId: string;
  name: string;
  category: Category;
  city: string;
  /** From 0 to 1. */
  notability: number;
  openState: 'open' | 'closed' | 'unknown';
  /** ISO 8601 instant. */
  closesAt: string | null;
}

export interface VenueResults {
  /** Most notable first. */
  venues: ListedVenue[];
  /** Null outside the region that has venue data. */
  source: PlaceDataSource | null;
}

export interface Town extends Waypoint {
  population: number;
}

/** The look-ups that trips need. A call rejects when it fails or is cancelled. */
export interface TripDataProvider {
  fetchRoute(from: Coordinates, to: Coordinates): Promise<Route | RouteFailure>;
  fetchVenues(query: VenueQuery): Promise<VenueResults>;
  fetchNearestTown(position: Coordinates, minPopulation: number): Promise<Town | null>;
}
