import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import type { Database } from '../../src/db/client.js';
import { importFeed } from '../../src/services/events/feeds.js';
import { getRegion } from '../../src/services/region/getRegion.js';
import { replaceRegion } from '../../src/services/region/replaceRegion.js';
import { buildRoadGraph } from '../../src/services/routing/buildRoadGraph.js';
import { createRoadsXml } from './roadsXml.js';
import { createSampleFeed } from './sampleFeed.js';
import { createSampleRoads } from './sampleRoads.js';
import { createSampleVenues, type SampleVenue } from './sampleVenues.js';

const SAMPLE_SOURCE = { name: 'Sample data', date: '2027-01-01', isSample: true };

async function replaceWithSample(db: Database, sampleDirectory: string, venues: SampleVenue[]) {
  const graphDirectory = path.join(sampleDirectory, `road-graph-${randomUUID()}`);
  const roadsFile = `${graphDirectory}.osm`;
  await writeFile(roadsFile, createRoadsXml(createSampleRoads()));
  const outcome = await buildRoadGraph([roadsFile], graphDirectory);
  await rm(roadsFile);
  const roadGraphDirectory = outcome === 'built' ? graphDirectory : null;
  await replaceRegion(db, { venues, roadGraphDirectory, source: SAMPLE_SOURCE });
}

/** Puts the sample region and its events in service, unless a real region has been imported. */
export async function loadSampleRegion(db: Database, dataDirectory: string): Promise<void> {
  const sampleDirectory = path.resolve(dataDirectory, 'sample');
  const feedFile = path.join(sampleDirectory, 'events.ics');
  const region = await getRegion(db);
  if (region && !region.source.isSample) return;

  const venues = createSampleVenues();
  await mkdir(sampleDirectory, { recursive: true });
  if (!region?.roadGraphDirectory || !existsSync(region.roadGraphDirectory)) {
    await replaceWithSample(db, sampleDirectory, venues);
  }
  await writeFile(feedFile, createSampleFeed(venues));
  await importFeed(db, { source: feedFile, kind: null, isSample: true });
}
