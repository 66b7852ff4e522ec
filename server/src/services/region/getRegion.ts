import type { QueryExecutor } from '../../db/client.js';
import { regions } from '../../db/schema/placeData.js';

export interface RegionSource {
  name: string;
  /** `YYYY-MM-DD`: the date of the data, not of the import. */
  date: string;
  isSample: boolean;
}

export interface Region {
  source: RegionSource;
  /** An absolute path, or null when the import produced no road graph. */
  roadGraphDirectory: string | null;
  importedAt: Date;
}

/** Returns the region in service, or null before the first import. */
export async function getRegion(db: QueryExecutor): Promise<Region | null> {
  const [row] = await db.select().from(regions);
  if (!row) return null;
  const { sourceName, sourceDate, isSample, roadGraphDirectory, importedAt } = row;
  return {
    source: { name: sourceName, date: sourceDate, isSample },
    roadGraphDirectory,
    importedAt,
  };
}
