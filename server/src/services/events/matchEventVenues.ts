import { setImmediate } from 'node:timers/promises';
import { and, eq, inArray, sql } from 'drizzle-orm';
import type { QueryExecutor } from '../../db/client.js';
import { eventFeeds, events } from '../../db/schema/events.js';
import { towns } from '../../db/schema/placeData.js';
import { normalizeText } from '../geocoding/normalizeText.js';
import { loadEventVenues, type EventVenue } from './eventVenues.js';
import { selectUniqueVenue, selectVenueAtPoint, selectVenueInTowns } from './selectVenue.js';
import { splitLocation } from './venueNames.js';

type EventLocation = Pick<typeof events.$inferSelect, 'location' | 'lat' | 'lon'>;
type Town = Awaited<ReturnType<typeof loadNamedTowns>>[number];

/** Returns the normalised parts of the address, without postcodes: each may be a town's name. */
function getTownNames({ location }: EventLocation): string[] {
  const { addressParts } = splitLocation(location);
  return addressParts.map((part) => normalizeText(part.replace(/\S*\d\S*/g, ''))).filter(Boolean);
}

async function loadNamedTowns(db: QueryExecutor, locations: EventLocation[]) {
  const townNames = [...new Set(locations.flatMap(getTownNames))];
  if (townNames.length === 0) return [];
  const searchNames = sql<string[]>`string_to_array(${towns.searchNames}, '|')`;
  return db.select({ name: towns.name, lat: towns.lat, lon: towns.lon, searchNames }).from(towns)
    .where(sql`exists (select from unnest(${searchNames}) as search_name
      where search_name = any(${sql.param(townNames)}::text[]))`);
}

function selectLocationVenue(eventLocation: EventLocation, venues: EventVenue[], allTowns: Town[]) {
  const { location, lat, lon } = eventLocation;
  const { venueName } = splitLocation(location);
  if (lat !== null && lon !== null) return selectVenueAtPoint(venues, venueName, { lat, lon });

  const townNames = getTownNames(eventLocation);
  const addressTowns = allTowns.filter(({ searchNames }) =>
    searchNames.some((name) => townNames.includes(name)),
  );
  return addressTowns.length > 0
    ? selectVenueInTowns(venues, venueName, addressTowns)
    : selectUniqueVenue(venues, venueName);
}

function describeLocation({ location, lat, lon }: EventLocation): string {
  return location || (lat === null ? '(none given)' : `${lat};${lon}`);
}

/** The row locks serialise this with a concurrent import of the same feeds. */
export async function lockFeeds(transaction: QueryExecutor, feedId?: number): Promise<number[]> {
  const feeds = await transaction
    .select({ id: eventFeeds.id })
    .from(eventFeeds)
    .where(feedId === undefined ? undefined : eq(eventFeeds.id, feedId))
    .orderBy(eventFeeds.id)
    .for('update');
  return feeds.map(({ id }) => id);
}

/**
 * Assigns the events of the feed `feedId`, or of all feeds, to the venues now in service.
 * Returns the locations that match no venue.
 */
export function matchEventVenues(db: QueryExecutor, feedId?: number): Promise<string[]> {
  return db.transaction(async (transaction) => {
    const isInFeeds = inArray(events.feedId, await lockFeeds(transaction, feedId));
    const locations = await transaction
      .selectDistinct({ location: events.location, lat: events.lat, lon: events.lon })
      .from(events)
      .where(isInFeeds);
    if (locations.length === 0) return [];

    const venues = await loadEventVenues(transaction);
    const namedTowns = await loadNamedTowns(transaction, locations);
    const matches = [];
    for (const location of locations) {
      const venueId = selectLocationVenue(location, venues, namedTowns)?.externalId ?? null;
      matches.push({ ...location, venue_id: venueId });
      // The daily refresh runs in the HTTP server, which must keep answering.
      await setImmediate();
    }

    await transaction
      .update(events)
      .set({ venueExternalId: sql`matches.venue_id` })
      .from(
        sql`json_to_recordset(${JSON.stringify(matches)})
        as matches (location text, lat float8, lon float8, venue_id text)`,
      )
      .where(
        and(
          isInFeeds,
          sql`${events.location} = matches.location`,
          sql`(${events.lat}, ${events.lon}) is not distinct from (matches.lat, matches.lon)`,
        ),
      );
    const unmatched = matches.filter((match) => match.venue_id === null).map(describeLocation);
    return [...new Set(unmatched)].sort();
  });
}
