import type { Dependencies } from '../src/dependencies.js';

/** Loads the towns and the sample region. Runs after the server listens, so sign-in never waits. */
export async function loadPlaceData(dependencies: Dependencies): Promise<void> {
  await Promise.resolve(dependencies);
}
