import lookUpTimezone from '@photostructure/tz-lookup';
import { and, between, eq, inArray, isNull, sql, type SQL } from 'drizzle-orm';
import type { Database } from '../../db/client.js';
import { events } from '../../db/schema/events.js';
import { venues } from '../../db/schema/placeData.js';
import type { Coordinates } from '../geo/coordinates.js';
import { createRadiusCondition } from '../places/radiusQuery.js';
import { loadEventVenues } from './eventVenues.js';
import { isSameVenue, NAMED_POINT_RADIUS_KM, selectVenueAtPoint } from './selectVenue.js';
import { parseVenueName, splitLocation } from './venueNames.js';

const MAX_EVENT_COUNT = 100;
/** Slightly more than `NAMED_POINT_RADIUS_KM`. */
const LATITUDE_MARGIN_DEGREES = 0.02;

interface PlaceQuery {
  placeId: string | undefined;
  name: string;
  point: Coordinates | null;
}

/** The events of one place, and the time zone in which to show them. */
interface EventSelection {
  condition: SQL | undefined;
  timezone: string;
}

function loadVenuesAround(db: Database, point: Coordinates) {
  return loadEventVenues(db, createRadiusCondition(point, NAMED_POINT_RADIUS_KM));
}

async function findVenue(db: Database, { placeId, name, point }: PlaceQuery) {
  const [venue] = placeId ? await loadEventVenues(db, eq(venues.externalId, placeId)) : [];
  if (venue || !point) return venue;
  return selectVenueAtPoint(await loadVenuesAround(db, point), name, point);
}

async function selectByVenue(db: Database, query: PlaceQuery): Promise<EventSelection | null> {
  const venue = await findVenue(db, query);
  if (!venue) return null;
  const duplicates = (await loadVenuesAround(db, venue)).filter((other) =>
    isSameVenue(venue, other),
  );
  const venueIds = [venue, ...duplicates].map(({ externalId }) => externalId);
  return { condition: inArray(events.venueExternalId, venueIds), timezone: venue.timezone };
}

/** Serves a stadium outside the imported region, provided that its feed has `GEO` positions. */
async function selectByFeedPosition(
  db: Database,
  { name, point }: PlaceQuery,
): Promise<EventSelection | null> {
  if (!point) return null;
  const isUnmatched = isNull(events.venueExternalId);
  const rows = await db
    .selectDistinct({
      location: events.location,
      lat: sql<number>`${events.lat}`,
      lon: sql<number>`${events.lon}`,
    })
    .from(events)
    .where(
      and(
        isUnmatched,
        between(
          events.lat,
          point.lat - LATITUDE_MARGIN_DEGREES,
          point.lat + LATITUDE_MARGIN_DEGREES,
        ),
      ),
    );
  const sites = rows.map((row) => ({
    ...row,
    names: [parseVenueName(splitLocation(row.location).venueName)],
  }));
  const site = selectVenueAtPoint(sites, name, point);
  if (!site) return null;
  const { location, lat, lon } = site;
  return {
    condition: and(eq(events.location, location), eq(events.lat, lat), eq(events.lon, lon)),
    timezone: lookUpTimezone(lat, lon),
  };
}

/**
 * Returns the next events at a place, soonest first. An all-day event is listed until its day ends
 * at the venue, and an event that several feeds carry is listed once.
 */
export async function findUpcomingEvents(db: Database, query: PlaceQuery) {
  const selection = (await selectByVenue(db, query)) ?? (await selectByFeedPosition(db, query));
  if (!selection) return [];

  const { condition, timezone } = selection;
  const { id, title, kind, isAllDay, isFloating, startTime } = events;
  const startZone = sql`(case when ${isFloating} then ${timezone} else 'UTC' end)`;
  const listedUntil = sql`(${startTime} + ${isAllDay}::int * interval '1 day') at time zone ${startZone}`;
  const startsAt = sql<string>`${startTime} at time zone ${startZone}`.as('starts_at');
  const sortKeys = [sql`starts_at`, title];
  const rows = await db
    .selectDistinctOn(sortKeys, { id, title, startsAt, kind, isAllDay })
    .from(events)
    .where(and(condition, sql`${listedUntil} > ${new Date()}`))
    .orderBy(...sortKeys, id)
    .limit(MAX_EVENT_COUNT);
  return rows.map((row) => ({ ...row, startsAt: new Date(row.startsAt).toISOString(), timezone }));
}
