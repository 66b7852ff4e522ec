import path from 'node:path';
import { DrizzleQueryError } from 'drizzle-orm';
import { readStorageConfig } from '../config.js';
import { createDatabase } from '../db/client.js';
import { createLogger } from '../logger.js';
import { importRegion, type ProgressListener } from '../services/region/importRegion.js';

const PROGRESS_INTERVAL_MS = 2_000;
const ROAD_GRAPH_MESSAGES = {
  built: 'The road graph is in service.',
  no_roads: 'The files hold no drivable roads, so /route has no data.',
  unsupported_platform: 'Valhalla does not run on this platform, so /route has no data.',
};

/** Prints each new step, and the current one at intervals. */
function createProgressPrinter(): ProgressListener {
  let lastStep = '';
  let lastPrintTime = 0;
  return (step, fraction) => {
    if (step === lastStep && Date.now() - lastPrintTime < PROGRESS_INTERVAL_MS) return;
    lastStep = step;
    lastPrintTime = Date.now();
    console.log(fraction === undefined ? step : `${step}: ${Math.floor(fraction * 100)}%`);
  };
}

/** A query error's own message holds the statement's parameters: thousands of venues. */
function getFailureMessage(error: unknown): string {
  if (error instanceof DrizzleQueryError) {
    return `Database error: ${String(error.cause)}. Check DATABASE_URL and run \`npm run db:migrate\`.`;
  }
  return error instanceof Error ? error.message : String(error);
}

// npm runs scripts in the package's directory; INIT_CWD is where the command was typed.
const inputFiles = process.argv
  .slice(2)
  .map((file) => path.resolve(process.env.INIT_CWD ?? '.', file));
if (inputFiles.length === 0) {
  console.error('Usage: npm run region:import -- FILE.osm.pbf [FILE.osm.pbf ...]');
  process.exit(2);
}

const config = readStorageConfig(process.env);
const db = createDatabase(config.DATABASE_URL, createLogger('warn'));
try {
  const { venueCount, roadGraphOutcome, unmatchedEventLocations } = await importRegion(db, {
    inputFiles,
    dataDirectory: config.DATA_DIRECTORY,
    onProgress: createProgressPrinter(),
  });
  console.log(`Imported ${venueCount} venues. ${ROAD_GRAPH_MESSAGES[roadGraphOutcome]}`);
  for (const location of unmatchedEventLocations)
    console.log(`Unmatched event location: ${location}`);
} catch (error) {
  console.error(`The import failed. ${getFailureMessage(error)}`);
  process.exitCode = 1;
} finally {
  await db.$client.end();
}
