import { eq, lte, sql } from 'drizzle-orm';
import type { Logger } from 'pino';
import type { Database } from '../../db/client.js';
import { eventFeeds } from '../../db/schema/events.js';
import { importFeed } from './feeds.js';

const POLL_INTERVAL_MS = 60_000;

/**
 * Postpones one due feed by an hour and returns it. That keeps other processes from refreshing it
 * too, and schedules the retry in case this refresh fails or its process dies.
 */
async function claimDueFeed(db: Database) {
  const dueFeedId = db
    .select({ id: eventFeeds.id })
    .from(eventFeeds)
    .where(lte(eventFeeds.nextRefreshAt, sql`now()`))
    .limit(1)
    .for('update', { skipLocked: true });
  const [feed] = await db
    .update(eventFeeds)
    .set({ nextRefreshAt: sql`now() + interval '1 hour'` })
    .where(eq(eventFeeds.id, sql`(${dueFeedId})`))
    .returning();
  return feed;
}

/** Refreshes every due feed, until `signal` aborts. A feed that fails keeps its events. */
export async function refreshDueFeeds(db: Database, logger: Logger, signal?: AbortSignal) {
  while (!signal?.aborted) {
    const feed = await claimDueFeed(db);
    if (!feed) return;
    try {
      const { eventCount, unmatchedLocations } = await importFeed(db, feed);
      const unmatchedCount = unmatchedLocations.length;
      logger.info({ feedId: feed.id, eventCount, unmatchedCount }, 'Event feed refreshed');
    } catch (err) {
      logger.warn({ feedId: feed.id, err }, 'Event feed refresh failed');
      const lastError = err instanceof Error ? err.message : String(err);
      await db.update(eventFeeds).set({ lastError }).where(eq(eventFeeds.id, feed.id));
    }
  }
}

/** Refreshes due feeds in the background. `stop` waits for the refresh in progress. */
export function startFeedRefresh(db: Database, logger: Logger) {
  const controller = new AbortController();
  let pendingRefresh = Promise.resolve();
  const timer = setInterval(() => {
    pendingRefresh = pendingRefresh
      .then(() => refreshDueFeeds(db, logger, controller.signal))
      .catch((err: unknown) => logger.error({ err }, 'Cannot check for due event feeds'));
  }, POLL_INTERVAL_MS);

  return {
    async stop() {
      clearInterval(timer);
      controller.abort();
      await pendingRefresh;
    },
  };
}
