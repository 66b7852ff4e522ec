import { and, desc, inArray, type SQL } from 'drizzle-orm';
import type { QueryExecutor } from '../../db/client.js';
import { venues } from '../../db/schema/placeData.js';
import type { Category } from '../places/categories.js';
import type { NamedPoint } from './selectVenue.js';
import { parseVenueName } from './venueNames.js';

const EVENT_CATEGORIES: Category[] = ['Stadium', 'Arena', 'Ballpark', 'ConcertHall'];

export interface EventVenue extends NamedPoint {
  externalId: string;
  timezone: string;
}

/** Returns the venues that can host events and satisfy `condition`, most notable first. */
export async function loadEventVenues(db: QueryExecutor, condition?: SQL): Promise<EventVenue[]> {
  const { externalId, searchNames, lat, lon, timezone } = venues;
  const rows = await db
    .select({ externalId, searchNames, lat, lon, timezone })
    .from(venues)
    .where(and(inArray(venues.category, EVENT_CATEGORIES), condition))
    .orderBy(desc(venues.notability), venues.externalId);
  return rows.map(({ searchNames, ...venue }) => ({
    ...venue,
    names: searchNames.split('|').map(parseVenueName),
  }));
}
