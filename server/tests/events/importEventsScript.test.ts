import { spawnSync } from 'node:child_process';
import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { beforeEach, expect, test } from 'vitest';
import { eventFeeds } from '../../src/db/schema/events.js';
import { createCalendar, createEvent } from '../support/calendar.js';
import { startTestServer } from '../support/testServer.js';

const { db, config } = await startTestServer();
const feedFile = path.join(config.DATA_DIRECTORY, 'feed.ics');
await writeFile(
  feedFile,
  createCalendar(createEvent({ DTSTART: '29990306T200000Z', LOCATION: 'Anfield\\, Liverpool' })),
);

beforeEach(async () => {
  await db.delete(eventFeeds);
});

function runScript(...scriptArguments: string[]) {
  const nodeArguments = ['--import', 'tsx', 'src/scripts/importEvents.ts', ...scriptArguments];
  const env = {
    ...process.env,
    DATABASE_URL: config.DATABASE_URL,
    INIT_CWD: config.DATA_DIRECTORY,
  };
  return spawnSync(process.execPath, nodeArguments, { env, encoding: 'utf8' });
}

test('registers a relative path with its kind and prints the unmatched locations', async () => {
  const { stdout } = runScript('--kind', 'concert', 'feed.ics');

  expect(stdout).toContain('Unmatched location: Anfield, Liverpool');
  expect(await db.select().from(eventFeeds)).toMatchObject([{ source: feedFile, kind: 'concert' }]);
});

test('imports the other feeds and exits with 1 when one is missing', async () => {
  expect(runScript('missing.ics', 'feed.ics')).toMatchObject({
    status: 1,
    stderr: expect.stringContaining('missing.ics: ENOENT'),
  });
  expect(await db.$count(eventFeeds)).toBe(1);
});

test('rejects an unknown kind', () => {
  expect(runScript('--kind', 'opera', 'feed.ics').stderr).toContain('expected game or concert');
});

test('lists a registered feed', () => {
  expect(runScript('feed.ics', '--list').stdout).toContain(`${feedFile}: refreshed at`);
});
