import type { Dependencies } from '../src/dependencies.js';
import { loadTowns } from '../src/services/towns/loadTowns.js';
import { loadSampleRegion } from './sampleRegion/loadSampleRegion.js';

/** Loads the towns and the sample region. Runs after the server listens, so sign-in never waits. */
export async function loadPlaceData({ db, config }: Dependencies): Promise<void> {
  await loadTowns(db);
  await loadSampleRegion(db, config.DATA_DIRECTORY);
}
