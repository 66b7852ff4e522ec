import { sql } from 'drizzle-orm';
import type { Database, Transaction } from '../../db/client.js';
import { regions, venues } from '../../db/schema/placeData.js';
import { lockPlaceData, STAGED_ROWS, stageRows, swapStagedTable } from '../../db/stagedTable.js';
import { addStagedWords } from '../geocoding/spelling.js';
import { loadCityIndex } from '../towns/cityIndex.js';
import { getRegion, type RegionSource } from './getRegion.js';
import { createVenueRow, type VenueInput } from './venueRow.js';

interface RegionInput {
  venues: AsyncIterable<VenueInput> | Iterable<VenueInput>;
  /** An absolute path to a complete graph, or null. */
  roadGraphDirectory: string | null;
  source: RegionSource;
}

const MIN_COMMON_NAME_COUNT = 15;
const COMMON_NAME_NOTABILITY_FACTOR = 0.5;

async function* generateVenueRows(transaction: Transaction, inputs: RegionInput['venues']) {
  const cityIndex = await loadCityIndex(transaction);
  for await (const venue of inputs) yield createVenueRow(venue, cityIndex);
}

/** Neighbouring extracts overlap at their borders. */
async function deleteDuplicateRows(transaction: Transaction): Promise<void> {
  await transaction.execute(sql`
    delete from ${STAGED_ROWS} as duplicate using ${STAGED_ROWS} as original
    where duplicate.external_id = original.external_id and duplicate.ctid > original.ctid`);
}

/** A name that many venues share belongs to a chain or is generic, in any language. */
async function demoteCommonNames(transaction: Transaction): Promise<void> {
  await transaction.execute(sql`
    update ${STAGED_ROWS} set notability = notability * ${COMMON_NAME_NOTABILITY_FACTOR}
    where search_names in (
      select search_names from ${STAGED_ROWS} group by 1 having count(*) >= ${MIN_COMMON_NAME_COUNT}
    )`);
}

/**
 * Replaces the venues and the reference to the road graph in one transaction. Running servers read
 * the previous region until the commit, and keep it when this function throws.
 */
export async function replaceRegion(db: Database, input: RegionInput) {
  const result = await db.transaction(async (transaction) => {
    await lockPlaceData(transaction);
    const previousRegion = await getRegion(transaction);
    await stageRows(transaction, venues, generateVenueRows(transaction, input.venues));
    await deleteDuplicateRows(transaction);
    await demoteCommonNames(transaction);
    await addStagedWords(transaction);
    await transaction.delete(regions);
    await transaction.insert(regions).values({
      importedAt: new Date(),
      sourceName: input.source.name,
      sourceDate: input.source.date,
      isSample: input.source.isSample,
      roadGraphDirectory: input.roadGraphDirectory,
    });
    const venueCount = await swapStagedTable(transaction, venues);
    return { venueCount, previousRoadGraphDirectory: previousRegion?.roadGraphDirectory ?? null };
  });
  // Index-only scans need the visibility map, which VACUUM writes.
  await db.execute(sql`vacuum ${venues}`);
  return result;
}
