import { createHash } from 'node:crypto';
import ical, { type EventInstance, type ParameterValue, type VEvent } from 'node-ical';
import { z } from 'zod';
import type { EventKind, events } from '../../db/schema/events.js';
import { latitudeSchema, longitudeSchema } from '../../schemas/coordinates.js';
import { inferEventKind } from './inferEventKind.js';
import { splitRecurrenceDates } from './splitRecurrenceDates.js';

const DAY_MS = 24 * 60 * 60 * 1000;
const RECURRENCE_HORIZON_DAYS = 365;
const MAX_EVENT_COUNT = 50_000;
const ID_LENGTH = 24;

export type FeedEvent = Omit<typeof events.$inferSelect, 'feedId' | 'venueExternalId'>;

const geoSchema = z.object({ lat: latitudeSchema, lon: longitudeSchema });

/** A repeated property is parsed as an array. PostgreSQL rejects U+0000 in text. */
function getText(values: ParameterValue | ParameterValue[] | undefined): string {
  const [value] = [values].flat();
  const text = typeof value === 'object' ? value.val : value;
  return (text ?? '').replaceAll('\0', '').trim();
}

/**
 * Recovers the digits of a time without a zone. node-ical reads it in the process's zone, and
 * repeats a timed series at the UTC offset of its first occurrence.
 */
function formatWallClockTime({ start, event, isFullDay }: EventInstance): string {
  const offsetMinutes = (isFullDay ? start : event.start).getTimezoneOffset();
  return new Date(start.getTime() - offsetMinutes * 60_000).toISOString();
}

function expandEvent(event: VEvent, now: Date): EventInstance[] {
  // One day back keeps today's events in every time zone.
  const from = new Date(now.getTime() - DAY_MS);
  const to = event.rrule ? new Date(now.getTime() + RECURRENCE_HORIZON_DAYS * DAY_MS) : event.start;
  return to < from ? [] : ical.expandRecurringEvent(event, { from, to });
}

function convertInstance(
  series: VEvent,
  instance: EventInstance,
  kind: EventKind | null,
): FeedEvent {
  const { event, start, isFullDay } = instance;
  const title = getText(instance.summary);
  const isFloating = isFullDay || !event.start.tz;
  const startTime = isFloating ? formatWallClockTime(instance) : start.toISOString();
  // An overridden occurrence that names no location of its own is at the location of its series.
  const locatedEvent = (event.location ?? event.geo) ? event : series;
  const point = geoSchema.safeParse(locatedEvent.geo).data;
  const identity = JSON.stringify([series.uid ?? title, startTime]);
  return {
    id: createHash('sha256').update(identity).digest('hex').slice(0, ID_LENGTH),
    title,
    kind: kind ?? inferEventKind(title),
    startTime,
    isFloating,
    isAllDay: isFullDay,
    location: getText(locatedEvent.location),
    lat: point?.lat ?? null,
    lon: point?.lon ?? null,
  };
}

/** Returns the events of the iCalendar `text` from the day of `now` on, with recurrences expanded. */
export async function parseFeed(
  text: string,
  kind: EventKind | null,
  now: Date,
): Promise<FeedEvent[]> {
  if (!/^\s*BEGIN:VCALENDAR/i.test(text)) throw new Error('The feed is not an iCalendar file');
  if (!/END:VCALENDAR$/i.test(text.trimEnd())) {
    throw new Error('The feed is truncated: END:VCALENDAR is missing');
  }

  const eventsById = new Map<string, FeedEvent>();
  for (const component of Object.values(await ical.async.parseICS(text))) {
    if (component?.type !== 'VEVENT' || !(component.start instanceof Date)) continue;
    const instances = splitRecurrenceDates(component).flatMap((series) => expandEvent(series, now));
    for (const instance of instances) {
      const event = convertInstance(component, instance, kind);
      if (event.title && instance.event.status !== 'CANCELLED') eventsById.set(event.id, event);
    }
    if (eventsById.size > MAX_EVENT_COUNT) {
      throw new Error(`The feed exceeds ${MAX_EVENT_COUNT} upcoming events`);
    }
  }
  return [...eventsById.values()];
}
