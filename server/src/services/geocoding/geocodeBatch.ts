import type { Database } from '../../db/client.js';
import { getDistanceKm, type Coordinates } from '../geo/coordinates.js';
import { createPlaceResult, type PlaceResult } from '../places/placeResult.js';
import { parseQuery } from './parseQuery.js';
import type { SearchMatch } from './rankCandidates.js';
import { searchPlaces } from './searchPlaces.js';

interface BatchRow {
  query: string;
  bias?: Coordinates;
}

interface BatchResult {
  candidates: PlaceResult[];
  isConfident: boolean;
}

const CANDIDATE_COUNT = 5;
/** The approximate location of a Google Maps list row is up to about 6 km from its pin. */
const MAX_BIAS_ERROR_KM = 7;

/**
 * The first match is certain when the row spells out its name and says where it is, and no other
 * place there has that name. A name alone is never enough: the place may be outside the region.
 */
function isConfidentMatch({ query, bias }: BatchRow, matches: SearchMatch[]): boolean {
  if (!bias && !parseQuery(query).some((token) => token.isQualifier)) return false;
  const plausibleMatches = matches.filter(
    ({ place, isExact }) => isExact && (!bias || getDistanceKm(bias, place) <= MAX_BIAS_ERROR_KM),
  );
  return plausibleMatches.length === 1 && plausibleMatches[0] === matches[0];
}

/** Geocodes one row at a time, so that a batch occupies only one database connection. */
export async function geocodeBatch(
  db: Database,
  rows: readonly BatchRow[],
): Promise<BatchResult[]> {
  const results: BatchResult[] = [];
  for (const row of rows) {
    const matches = await searchPlaces(db, { ...row, limit: Infinity });
    results.push({
      candidates: matches.slice(0, CANDIDATE_COUNT).map(({ place }) => createPlaceResult(place)),
      isConfident: isConfidentMatch(row, matches),
    });
  }
  return results;
}
