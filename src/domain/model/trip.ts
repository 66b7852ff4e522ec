import type { Coordinates } from '../geo/coordinates';
import type { Category } from './place';

export const TRIP_TYPES = ['day', 'weekend', 'road'] as const;
export type TripType = (typeof TRIP_TYPES)[number];

/** The kinds that the planner fills each day, in order. */
export const SLOT_KINDS = ['coffee', 'lunch', 'sight', 'dinner'] as const;
export type SlotKind = (typeof SLOT_KINDS)[number];

/** An `overnight` stop is the user's own accommodation. The overnight town is `TripDay.end`. */
export const STOP_KINDS = [...SLOT_KINDS, 'overnight'] as const;
export type StopKind = (typeof STOP_KINDS)[number];

/** A town. Never a saved place, because waypoints always sync and a saved place may be private. */
export interface Waypoint extends Coordinates {
  name: string;
}

/** A period in which a venue is known to be open, as ISO 8601 instants. */
export interface OpenInterval {
  from: string;
  /** Null when the venue does not close. */
  until: string | null;
}

/** Everything that identifies or locates a stop. */
export interface StopVenue extends Coordinates {
  name: string;
  category: Category;
  externalId: string | null;
  /** Empty when unknown. */
  city: string;
  /** True when place data lists the venue and `openInterval`, if any, includes the arrival. */
  verified: boolean;
  /** Null when no opening hours are listed. */
  openInterval: OpenInterval | null;
}

/**
 * Sync sends a stop at a private place with `venue: null`, so identifying fields belong in
 * `StopVenue`. A stop with neither `venue` nor `placeId` is an empty slot.
 */
export interface Stop {
  id: string;
  kind: StopKind;
  /** HH:mm in the day's `timezone`. */
  arrive: string;
  stayMinutes: number;
  /** Driving time from the previous stop or the start of the day. */
  driveMinutes: number;
  /** True when the router returned `driveMinutes`; otherwise it is an estimate. */
  isDriveRouted?: boolean;
  placeId: string | null;
  venue: StopVenue | null;
}

export interface Drive {
  minutes: number;
  isRouted: boolean;
}

/** The road between a day's towns. It never depends on the day's stops. */
export interface DayRoute {
  /** Simplified geometry, as an encoded polyline of precision 5. */
  polyline: string;
  distanceKm: number;
  /** The point of the road at which each slot falls. */
  slotPositions: Record<SlotKind, Coordinates>;
}

export interface TripDay {
  index: number;
  /** Calendar date, YYYY-MM-DD. */
  date: string;
  /** IANA time zone of the departure. */
  timezone: string;
  legStart: string;
  legEnd: string;
  /** Null in a hand-built trip when the day starts at the previous day's last stop. */
  start: Waypoint | null;
  /** Null in a hand-built trip when the day ends at its last stop. */
  end: Waypoint | null;
  /** Null in a hand-built trip. */
  route: DayRoute | null;
  /** The sum of the stops' drives and `finalDrive`. */
  driveMinutes: number;
  stops: Stop[];
  /** From the last stop to `end`. Null when that stop is already in the town. */
  finalDrive: Drive | null;
}

export interface PlaceDataSource {
  name: string;
  /** Calendar date of the data, YYYY-MM-DD. */
  date: string;
}

export interface Trip {
  id: string;
  type: TripType;
  origin: Waypoint;
  destination: Waypoint | null;
  /** Calendar date, YYYY-MM-DD. */
  startDate: string;
  days: TripDay[];
  /** The data that verified the stops. Null when no stop came from place data. */
  source: PlaceDataSource | null;
}

export type TripRequest = Pick<Trip, 'type' | 'origin' | 'destination' | 'startDate'>;
