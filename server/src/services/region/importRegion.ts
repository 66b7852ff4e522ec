import { randomUUID } from 'node:crypto';
import { rm } from 'node:fs/promises';
import path from 'node:path';
import type { Database } from '../../db/client.js';
import { removeSampleFeeds } from '../events/feeds.js';
import { matchEventVenues } from '../events/matchEventVenues.js';
import { inspectExtract, type ExtractInfo } from '../osm/pbfReader.js';
import { readVenues } from '../osm/readVenues.js';
import { buildRoadGraph } from '../routing/buildRoadGraph.js';
import { getRegion, type RegionSource } from './getRegion.js';
import { replaceRegion } from './replaceRegion.js';

/** `fraction` runs from 0 to 1 within a step, and is absent for a step of unknown length. */
export type ProgressListener = (step: string, fraction?: number) => void;

interface ImportOptions {
  inputFiles: readonly string[];
  dataDirectory: string;
  onProgress?: ProgressListener;
}

/** The data is only as recent as its oldest extract. */
function describeSource(extracts: ExtractInfo[]): RegionSource {
  const oldestTime = Math.min(...extracts.map(({ dataTime }) => dataTime.getTime()));
  return {
    name: 'OpenStreetMap',
    date: new Date(oldestTime).toISOString().slice(0, 10),
    isSample: false,
  };
}

async function* readAllVenues(extracts: ExtractInfo[], onProgress: ProgressListener) {
  let isEmpty = true;
  for (const { filePath, byteCount } of extracts) {
    const venues = readVenues(filePath, (pass, readByteCount) =>
      onProgress(`Reading ${pass} from ${path.basename(filePath)}`, readByteCount / byteCount),
    );
    for await (const venue of venues) {
      isEmpty = false;
      yield venue;
    }
  }
  if (isEmpty)
    throw new Error(`No venues found in ${extracts.map(({ filePath }) => filePath).join(', ')}`);
  onProgress('Indexing venues');
}

async function removeDirectory(directory: string | null): Promise<void> {
  if (directory) await rm(directory, { recursive: true, force: true });
}

/** Replaces the venues and roads with those of `inputFiles`. On failure, the old ones stay. */
export async function importRegion(db: Database, options: ImportOptions) {
  const { inputFiles, dataDirectory, onProgress = () => undefined } = options;
  onProgress('Checking files');
  const extracts = await Promise.all(inputFiles.map(inspectExtract));
  // Fails now, not after the graph is built, if the database is unreachable or not migrated.
  await getRegion(db);

  onProgress('Building the road graph');
  const graphDirectory = path.resolve(dataDirectory, 'road-graphs', randomUUID());
  const roadGraphOutcome = await buildRoadGraph(inputFiles, graphDirectory);

  const { venueCount, previousRoadGraphDirectory } = await replaceRegion(db, {
    venues: readAllVenues(extracts, onProgress),
    roadGraphDirectory: roadGraphOutcome === 'built' ? graphDirectory : null,
    source: describeSource(extracts),
  }).catch(async (error: unknown) => {
    // An error can also follow the commit, and the new graph is then in service.
    const region = await getRegion(db);
    if (region?.roadGraphDirectory !== graphDirectory) await removeDirectory(graphDirectory);
    throw error;
  });
  await removeDirectory(previousRoadGraphDirectory);
  await removeSampleFeeds(db);
  const unmatchedEventLocations = await matchEventVenues(db);
  return { venueCount, roadGraphOutcome, unmatchedEventLocations };
}
