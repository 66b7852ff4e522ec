import ICAL from 'ical.js';

import type { Stop, StopVenue, Trip, TripDay } from '../model/trip';
import { toSingleLine } from '../text/toSingleLine';
import { getArrivalInstant } from './schedule';
import { MS_PER_MINUTE } from './time';

interface CalendarOptions {
  title: string;
  createdAt: Date;
  formatSummary: (stop: Stop, venue: StopVenue) => string;
}

/** A calendar does not show an event of no length. */
const MIN_EVENT_MINUTES = 15;

/** Returns a UTC date-time in jCal form (RFC 7265), which has no milliseconds. */
function formatDateTime(instant: Date): string {
  return instant.toISOString().replace(/\.\d+/, '');
}

function createEvent(day: TripDay, stop: Stop, venue: StopVenue, options: CalendarOptions) {
  const start = getArrivalInstant(day, stop);
  const durationMs = Math.max(stop.stayMinutes, MIN_EVENT_MINUTES) * MS_PER_MINUTE;
  const properties = [
    ['uid', {}, 'text', stop.id],
    ['dtstamp', {}, 'date-time', formatDateTime(options.createdAt)],
    ['dtstart', {}, 'date-time', formatDateTime(start)],
    ['dtend', {}, 'date-time', formatDateTime(new Date(start.getTime() + durationMs))],
    // ical.js escapes a line feed but not a carriage return, which would end the property.
    ['summary', {}, 'text', toSingleLine(options.formatSummary(stop, venue))],
    ['location', {}, 'text', toSingleLine([venue.name, venue.city].filter(Boolean).join(', '))],
    ['geo', {}, 'float', [venue.lat, venue.lon]],
    ['description', {}, 'text', options.title],
  ];
  return ['vevent', properties, []];
}

/** Returns an iCalendar file with one event for each stop that has a `venue`. */
export function createTripCalendar(trip: Trip, options: CalendarOptions): string {
  const events = trip.days.flatMap((day) =>
    day.stops.flatMap((stop) => (stop.venue ? [createEvent(day, stop, stop.venue, options)] : [])),
  );
  const properties = [
    ['version', {}, 'text', '2.0'],
    ['prodid', {}, 'text', '-//Pinfolio//Trips//EN'],
  ];
  return ICAL.stringify(['vcalendar', properties, events]);
}
