import { addHours, isAfter, isWithinInterval } from 'date-fns';
import { formatInTimeZone } from 'date-fns-tz';

import type { Category, Place } from '../model/place';

const VENUE_CATEGORIES: readonly Category[] = ['Stadium', 'Arena', 'Ballpark', 'ConcertHall'];
const CACHE_LIFETIME_HOURS = 24;

export interface VenueEvent {
  id: string;
  title: string;
  /** ISO 8601 instant. For an all-day event, midnight in `timezone`. */
  startsAt: string;
  /** The venue's IANA time zone. */
  timezone: string;
  kind: 'game' | 'concert';
  isAllDay: boolean;
}

export interface CachedEvents {
  /** ISO 8601 instant. */
  fetchedAt: string;
  events: VenueEvent[];
}

export function isVenue({ category }: Place): boolean {
  return VENUE_CATEGORIES.includes(category);
}

/** Joins the fields by which the server finds a venue, so that editing one invalidates the cache. */
export function getVenueKey({ externalId, name, lat, lon }: Place): string {
  return JSON.stringify([externalId, name, lat, lon]);
}

/** An entry from the future is stale, because the device's clock has been changed. */
export function isCacheFresh({ fetchedAt }: CachedEvents, now: Date): boolean {
  return isWithinInterval(now, {
    start: fetchedAt,
    end: addHours(fetchedAt, CACHE_LIFETIME_HOURS),
  });
}

function formatLocalDate(instant: Date | string, timezone: string): string {
  return formatInTimeZone(instant, timezone, 'yyyy-MM-dd');
}

/** An all-day event is upcoming until its day ends at the venue. */
export function listUpcomingEvents(events: readonly VenueEvent[], now: Date): VenueEvent[] {
  return events.filter(
    ({ startsAt, timezone, isAllDay }) =>
      isAfter(startsAt, now) ||
      (isAllDay && formatLocalDate(startsAt, timezone) === formatLocalDate(now, timezone)),
  );
}
