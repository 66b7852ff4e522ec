import { parseArgs } from 'node:util';
import { z } from 'zod';
import { readStorageConfig } from '../config.js';
import { createDatabase, type Database } from '../db/client.js';
import { EVENT_KINDS, eventFeeds, type EventKind } from '../db/schema/events.js';
import { createLogger } from '../logger.js';
import { importFeed, removeFeed } from '../services/events/feeds.js';
import { resolveFeedSource } from '../services/events/readFeed.js';

const USAGE = `Usage: npm run events:import -- [--kind game|concert] FEED...
       npm run events:import -- --remove FEED...
       npm run events:import -- --list
FEED is the path or URL of an iCalendar file.`;

function readArguments() {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { kind: { type: 'string' }, remove: { type: 'boolean' }, list: { type: 'boolean' } },
  });
  const kind = z.enum(EVENT_KINDS).optional().safeParse(values.kind);
  if (!kind.success) throw new Error(`--kind is "${values.kind}"; expected game or concert`);
  if (positionals.length === 0 && !values.list) throw new Error(USAGE);
  // npm runs scripts in the package's directory and reports the caller's in INIT_CWD.
  const baseDirectory = process.env.INIT_CWD ?? process.cwd();
  const sources = positionals.map((source) => resolveFeedSource(source, baseDirectory));
  return { ...values, kind: kind.data ?? null, sources };
}

function reportFailure(prefix: string, error: unknown): void {
  console.error(prefix + (error instanceof Error ? error.message : String(error)));
  process.exitCode = 1;
}

async function runImport(db: Database, source: string, kind: EventKind | null): Promise<void> {
  const { eventCount, unmatchedLocations } = await importFeed(db, { source, kind });
  console.log(`${source}: ${eventCount} upcoming events`);
  for (const location of unmatchedLocations) console.log(`  Unmatched location: ${location}`);
}

async function runRemoval(db: Database, source: string): Promise<void> {
  if (!(await removeFeed(db, source))) throw new Error('The feed is not registered');
  console.log(`${source}: removed`);
}

async function printFeeds(db: Database): Promise<void> {
  const feeds = await db.select().from(eventFeeds).orderBy(eventFeeds.id);
  for (const { id, source, refreshedAt, lastError } of feeds) {
    console.log(`${id} ${source}: refreshed at ${refreshedAt.toISOString()}`);
    if (lastError) console.log(`  The latest refresh failed: ${lastError}`);
  }
}

async function runCommand(): Promise<void> {
  const { sources, kind, remove, list } = readArguments();
  const db = createDatabase(readStorageConfig(process.env).DATABASE_URL, createLogger('warn'));
  try {
    for (const source of sources) {
      const operation = remove ? runRemoval(db, source) : runImport(db, source, kind);
      await operation.catch((error: unknown) => reportFailure(`${source}: `, error));
    }
    if (list) await printFeeds(db);
  } finally {
    await db.$client.end();
  }
}

await runCommand().catch((error: unknown) => reportFailure('', error));
