import { execFile } from 'node:child_process';
import { existsSync } from 'node:fs';
import { mkdir, rm } from 'node:fs/promises';
import path from 'node:path';
import { createRequire } from 'node:module';
import { promisify } from 'node:util';
import { createValhallaConfig } from './valhallaConfig.js';

export type RoadGraphOutcome = 'built' | 'no_roads' | 'unsupported_platform';

/** The builder aborts on this missing intermediate file when its input has no drivable way. */
const NO_ROADS_PATTERN = /edge_shapes\.bin: No such file/;

/** The package's command-line wrapper exits with 0 after a crash, so its binary is run directly. */
function getBuilderPath(): string {
  const entryPath = createRequire(import.meta.url).resolve('@valhallajs/valhallajs');
  return path.join(path.dirname(entryPath), process.platform, process.arch, 'valhalla_build_tiles');
}

function getFailureReason(error: unknown): string {
  const stderr = error instanceof Error && 'stderr' in error ? String(error.stderr).trim() : '';
  return stderr.replace(/^.*what\(\):\s*/s, '') || String(error);
}

/**
 * Builds Valhalla's tiles from `inputFiles` (`.osm.pbf` or OSM XML) in `outputDirectory`, which must
 * not hold another graph. The directory exists afterwards only when the outcome is `built`.
 */
export async function buildRoadGraph(
  inputFiles: readonly string[],
  outputDirectory: string,
): Promise<RoadGraphOutcome> {
  const builderPath = getBuilderPath();
  if (!existsSync(builderPath)) return 'unsupported_platform';

  const config = createValhallaConfig(path.resolve(outputDirectory));
  const inputPaths = inputFiles.map((file) => path.resolve(file));
  await mkdir(outputDirectory, { recursive: true });
  try {
    await promisify(execFile)(builderPath, [
      '--inline-config',
      JSON.stringify(config),
      ...inputPaths,
    ]);
    return 'built';
  } catch (error) {
    await rm(outputDirectory, { recursive: true, force: true });
    const reason = getFailureReason(error);
    if (NO_ROADS_PATTERN.test(reason)) return 'no_roads';
    throw new Error(`Cannot build the road graph from ${inputFiles.join(', ')}: ${reason}`, {
      cause: error,
    });
  }
}
