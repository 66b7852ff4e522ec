import { eq, sql } from 'drizzle-orm';
import type { Database } from '../../db/client.js';
import { eventFeeds, events, type EventKind } from '../../db/schema/events.js';
import { lockFeeds, matchEventVenues } from './matchEventVenues.js';
import { parseFeed } from './parseFeed.js';
import { readFeed } from './readFeed.js';

/** Keeps one statement below PostgreSQL's limit of 65,535 parameters. */
const INSERT_BATCH_SIZE = 2000;

export interface Feed {
  /** Given for a refresh, which must not register a feed again that was removed meanwhile. */
  id?: number;
  source: string;
  kind: EventKind | null;
  isSample?: boolean;
}

export interface FeedReport {
  eventCount: number;
  unmatchedLocations: string[];
}

/**
 * Reads `feed`, registers it, and replaces its events in one transaction. If it cannot be read,
 * the promise rejects and nothing changes.
 */
export async function importFeed(db: Database, feed: Feed, now = new Date()): Promise<FeedReport> {
  const feedEvents = await parseFeed(await readFeed(feed.source), feed.kind, now);
  const state = {
    kind: feed.kind,
    isSample: feed.isSample,
    refreshedAt: sql`now()`,
    nextRefreshAt: sql`now() + interval '1 day'`,
    lastError: null,
  };

  return db.transaction(async (transaction) => {
    if (feed.id !== undefined && (await lockFeeds(transaction, feed.id)).length === 0) {
      throw new Error(`Feed ${feed.id} was removed during its refresh`);
    }
    const [row] = await transaction
      .insert(eventFeeds)
      .values({ source: feed.source, ...state })
      .onConflictDoUpdate({ target: eventFeeds.source, set: state })
      .returning({ feedId: eventFeeds.id });
    if (!row) throw new Error('The upsert into event_feeds returned no row');

    await transaction.delete(events).where(eq(events.feedId, row.feedId));
    for (let index = 0; index < feedEvents.length; index += INSERT_BATCH_SIZE) {
      const batch = feedEvents.slice(index, index + INSERT_BATCH_SIZE);
      await transaction.insert(events).values(batch.map((event) => ({ ...event, ...row })));
    }
    const unmatchedLocations = await matchEventVenues(transaction, row.feedId);
    return { eventCount: feedEvents.length, unmatchedLocations };
  });
}

/** Unregisters a feed and deletes its events. Returns whether `source` was registered. */
export async function removeFeed(db: Database, source: string): Promise<boolean> {
  const { rowCount } = await db.delete(eventFeeds).where(eq(eventFeeds.source, source));
  return rowCount === 1;
}

export async function removeSampleFeeds(db: Database): Promise<void> {
  await db.delete(eventFeeds).where(eq(eventFeeds.isSample, true));
}
