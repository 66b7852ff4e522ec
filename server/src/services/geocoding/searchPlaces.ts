import type { Database } from '../../db/client.js';
import type { Coordinates } from '../geo/coordinates.js';
import { PLACE_KINDS, type PlaceKind } from '../places/placeResult.js';
import { findCandidates } from './findCandidates.js';
import { parseQuery, type QueryToken } from './parseQuery.js';
import { scoreCandidates, selectBestMatches, type SearchMatch } from './rankCandidates.js';
import { searchNearNamedTown } from './searchNearNamedTown.js';
import { findCorrections } from './spelling.js';

interface SearchRequest {
  query: string;
  bias?: Coordinates;
  /** Both kinds when absent. */
  kind?: PlaceKind;
  limit: number;
}

const MAX_CORRECTABLE_TOKEN_COUNT = 10;

async function searchTokens(db: Database, tokens: QueryToken[], { bias, kind }: SearchRequest) {
  const candidates = await findCandidates(db, { tokens, kinds: kind ? [kind] : PLACE_KINDS, bias });
  return scoreCandidates(candidates, tokens, bias);
}

async function searchWithoutArticle(db: Database, tokens: QueryToken[], request: SearchRequest) {
  const [firstToken, ...otherTokens] = tokens;
  if (firstToken?.word !== 'the' || otherTokens[0]?.isQualifier !== false) return [];
  return searchTokens(db, otherTokens, request);
}

async function searchWithCorrections(db: Database, tokens: QueryToken[], request: SearchRequest) {
  if (tokens.length > MAX_CORRECTABLE_TOKEN_COUNT) return [];
  const corrections = await findCorrections(
    db,
    tokens.map((token) => token.word),
  );
  if (corrections.flat().length === 0) return [];
  const correctedTokens = tokens.map((token, index) => ({
    ...token,
    corrections: corrections[index] ?? [],
  }));
  return searchTokens(db, correctedTokens, request);
}

/** Searches towns and venues. Each interpretation runs only when the earlier ones match nothing. */
export async function searchPlaces(db: Database, request: SearchRequest): Promise<SearchMatch[]> {
  const tokens = parseQuery(request.query);
  if (tokens.length === 0) return [];
  const interpretations = [
    () => searchTokens(db, tokens, request),
    () => searchWithoutArticle(db, tokens, request),
    async () => (request.kind === 'town' ? [] : searchNearNamedTown(db, tokens)),
    () => searchWithCorrections(db, tokens, request),
  ];
  for (const search of interpretations) {
    const matches = await search();
    if (matches.length > 0) return selectBestMatches(matches, request.limit);
  }
  return [];
}
