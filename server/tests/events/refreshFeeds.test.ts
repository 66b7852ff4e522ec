import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { eventFeeds, events } from '../../src/db/schema/events.js';
import { importFeed, removeFeed } from '../../src/services/events/feeds.js';
import { refreshDueFeeds, startFeedRefresh } from '../../src/services/events/refreshFeeds.js';
import { createCalendar, createEvent } from '../support/calendar.js';
import { startMockServer } from '../support/mockServer.js';
import { startTestServer } from '../support/testServer.js';

const { db, dependencies, logLines } = await startTestServer();
const { logger } = dependencies;

beforeEach(async () => {
  await db.delete(eventFeeds);
});

afterEach(() => {
  vi.useRealTimers();
});

function createFeedText(title: string) {
  return createCalendar(createEvent({ DTSTART: '29990306T200000Z', SUMMARY: title }));
}

/** Registers a feed with one event, "Old". Its server then answers with `status` and `body`. */
async function registerFeed({ status = 200, body = createFeedText('New') } = {}) {
  const requestUrls: unknown[] = [];
  const baseUrl = await startMockServer((request, response) => {
    const isFirstRequest = requestUrls.push(request.url) === 1;
    response.writeHead(isFirstRequest ? 200 : status);
    response.end(isFirstRequest ? createFeedText('Old') : body);
  });
  const source = `${baseUrl}/feed.ics?key=secret-key`;
  await importFeed(db, { source, kind: 'game' });
  return { source, requestUrls };
}

async function makeFeedsDue() {
  await db.update(eventFeeds).set({ nextRefreshAt: new Date(0) });
}

async function getTitles() {
  return (await db.select().from(events)).map(({ title }) => title);
}

async function getHoursUntilRefresh() {
  const [feed] = await db.select().from(eventFeeds);
  return Math.round((Number(feed?.nextRefreshAt) - Date.now()) / 3_600_000);
}

test('leaves a feed alone for a day after its import', async () => {
  await registerFeed();

  await refreshDueFeeds(db, logger);

  expect(await getTitles()).toEqual(['Old']);
  expect(await getHoursUntilRefresh()).toBe(24);
});

test('replaces the events of a due feed and keeps its kind', async () => {
  await registerFeed();
  await makeFeedsDue();

  await refreshDueFeeds(db, logger);

  expect(await db.select().from(events)).toMatchObject([{ title: 'New', kind: 'game' }]);
});

test('does not register a feed again that was removed during its download', async () => {
  const source = await startMockServer((_request, response) => {
    void db.delete(eventFeeds).then(() => response.end(createFeedText('New')));
  });
  await importFeed(db, { source, kind: null });
  await makeFeedsDue();

  await refreshDueFeeds(db, logger);

  expect(await db.$count(eventFeeds)).toBe(0);
});

test('downloads a due feed once when several refreshes run concurrently', async () => {
  const { requestUrls } = await registerFeed();
  await makeFeedsDue();

  await Promise.all([1, 2, 3].map(() => refreshDueFeeds(db, logger)));

  expect(requestUrls).toHaveLength(2);
});

test.each([
  ['status 500', { status: 500 }],
  ['not an iCalendar file', { body: '<html></html>' }],
  ['truncated', { body: createFeedText('New').slice(0, -20) }],
  ['exceeds 20 MB', { body: 'x'.repeat(21 * 1024 * 1024) }],
])('keeps the events and records the cause of a failure: %s', async (expectedCause, response) => {
  await registerFeed(response);
  await makeFeedsDue();

  await refreshDueFeeds(db, logger);

  expect(await getTitles()).toEqual(['Old']);
  expect(await db.select().from(eventFeeds)).toMatchObject([
    { lastError: expect.stringContaining(expectedCause) },
  ]);
});

test('retries a failed feed after an hour', async () => {
  await registerFeed({ status: 500 });
  await makeFeedsDue();

  await refreshDueFeeds(db, logger);

  expect(await getHoursUntilRefresh()).toBe(1);
});

test("logs a failure without the feed's URL", async () => {
  await registerFeed({ status: 500 });
  await makeFeedsDue();

  await refreshDueFeeds(db, logger);

  expect(logLines.at(-1)).toContain('Event feed refresh failed');
  expect(logLines.join()).not.toContain('secret-key');
});

test('refreshes due feeds in the background', async () => {
  await registerFeed();
  await makeFeedsDue();
  vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'] });
  const feedRefresh = startFeedRefresh(db, logger);

  vi.advanceTimersToNextTimer();

  await expect.poll(getTitles, { timeout: 30_000 }).toEqual(['New']);
  await feedRefresh.stop();
});

test('does not register a feed that cannot be read', async () => {
  const source = await startMockServer((_, response) => response.destroy());

  await expect(importFeed(db, { source, kind: null })).rejects.toThrow('The download failed');
  expect(await db.$count(eventFeeds)).toBe(0);
});

test('deletes the events of a removed feed', async () => {
  const { source } = await registerFeed();

  await removeFeed(db, source);

  expect(await getTitles()).toEqual([]);
});
