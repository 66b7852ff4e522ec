import type { Coordinates } from '../geo/coordinates';
import type { Category } from './place';

export const TRIP_TYPES = ['day', 'weekend', 'road'] as const;
export type TripType = (typeof TRIP_TYPES)[number];

export type StopKind = 'coffee' | 'lunch' | 'sight' | 'dinner' | 'overnight';

/** A town. Never a saved place, because waypoints always sync and a saved place may be private. */
export interface Waypoint extends Coordinates {
  name: string;
}

/** Everything that identifies or locates a stop. */
export interface StopVenue extends Coordinates {
  name: string;
  category: Category;
  externalId: string | null;
  verified: boolean;
}

/**
 * Sync sends a stop at a private place with `venue: null`, so identifying fields belong in
 * `StopVenue`. A stop with neither `venue` nor `placeId` is an empty slot.
 */
export interface Stop {
  id: string;
  kind: StopKind;
  /** Local time, HH:mm. */
  arrive: string;
  stayMinutes: number;
  /** Driving time from the previous stop or the start of the day. */
  driveMinutes: number;
  placeId: string | null;
  venue: StopVenue | null;
}

export interface TripDay {
  index: number;
  /** Calendar date, YYYY-MM-DD. */
  date: string;
  legStart: string;
  legEnd: string;
  driveMinutes: number;
  stops: Stop[];
}

export interface Trip {
  id: string;
  type: TripType;
  origin: Waypoint;
  destination: Waypoint | null;
  /** Calendar date, YYYY-MM-DD. */
  startDate: string;
  days: TripDay[];
}
