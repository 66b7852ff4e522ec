import { sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { VenueEvent } from '../../domain/events/venueEvents';

/** The server's last answer for each saved venue. Never synced. */
export const eventCache = sqliteTable('event_cache', {
  placeId: text('place_id').primaryKey(),
  venueKey: text('venue_key').notNull(),
  fetchedAt: text('fetched_at').notNull(),
  events: text('events', { mode: 'json' }).$type<VenueEvent[]>().notNull(),
});
