import { z } from '@hono/zod-openapi';
import type { QueryExecutor } from '../../db/client.js';
import { regions } from '../../db/schema/placeData.js';

const sourceSchema = z
  .object({
    name: z.string(),
    date: z.iso.date().describe('The date of the data, not of the import'),
    isSample: z.boolean(),
  })
  .openapi('PlaceDataSource');

export const regionSourceSchema = z
  .union([sourceSchema, z.null()])
  .describe('Null when no region is imported');

export type RegionSource = z.infer<typeof sourceSchema>;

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
