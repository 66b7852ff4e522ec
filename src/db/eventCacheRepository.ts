import { and, eq } from 'drizzle-orm';

import type { CachedEvents } from '../domain/events/venueEvents';
import type { AppDatabase } from './database';
import { eventCache } from './schema/events';

export function createEventCacheRepository(database: AppDatabase) {
  return {
    findEntry(placeId: string, venueKey: string): CachedEvents | undefined {
      return database
        .select({ fetchedAt: eventCache.fetchedAt, events: eventCache.events })
        .from(eventCache)
        .where(and(eq(eventCache.placeId, placeId), eq(eventCache.venueKey, venueKey)))
        .get();
    },

    saveEntry(placeId: string, venueKey: string, entry: CachedEvents): void {
      database
        .insert(eventCache)
        .values({ placeId, venueKey, ...entry })
        .onConflictDoUpdate({ target: eventCache.placeId, set: { venueKey, ...entry } })
        .run();
    },

    listPlaceIds(): string[] {
      const rows = database.select({ placeId: eventCache.placeId }).from(eventCache).all();
      return rows.map(({ placeId }) => placeId);
    },

    deleteEntry(placeId: string): void {
      database.delete(eventCache).where(eq(eventCache.placeId, placeId)).run();
    },
  };
}
