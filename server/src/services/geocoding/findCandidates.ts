import { sql } from 'drizzle-orm';
import type { Database } from '../../db/client.js';
import { towns, venues } from '../../db/schema/placeData.js';
import type { Coordinates } from '../geo/coordinates.js';
import { PLACE_COLUMNS, type PlaceKind, type PlaceRow } from '../places/placeResult.js';
import {
  CELL_LEVELS,
  getContextLexeme,
  getNameLexeme,
  getSurroundingCellLexemes,
  getWholeNameLexeme,
  type CellLevel,
} from './lexemes.js';
import type { QueryToken } from './parseQuery.js';

/** The tsquery strings to run against each table. */
export type CandidateQueries = Record<PlaceKind, string[]>;

const ROWS_PER_QUERY = 25;
const TABLES = { town: towns, venue: venues };

export function joinAlternatives(operands: readonly string[]): string {
  return `(${[...new Set(operands)].join('|')})`;
}

/** Requires each token in the name or the context, and at least one in the name. */
function createTokenQuery(tokens: readonly QueryToken[]): string {
  const spellingsByToken = tokens.map((token) => [token.word, ...token.corrections]);
  const anyInName = joinAlternatives(spellingsByToken.flat().map(getNameLexeme));
  if (tokens.length === 1) return anyInName;
  const eachInAnyField = spellingsByToken.map((spellings) =>
    joinAlternatives([...spellings.map(getNameLexeme), ...spellings.map(getContextLexeme)]),
  );
  return [...eachInAnyField, anyInName].join('&');
}

/** Requires that the first or the last words of the query are a whole name. */
function createWholeNameQuery(tokens: readonly QueryToken[]): string {
  const words = tokens.map((token) => token.word);
  const names = words.flatMap((_word, index) => [words.slice(0, index + 1), words.slice(index)]);
  return joinAlternatives(names.map(getWholeNameLexeme));
}

export function createAreaQuery(centers: readonly Coordinates[], level: CellLevel): string {
  return joinAlternatives(centers.flatMap((center) => getSurroundingCellLexemes(center, level)));
}

/**
 * Each query returns only its most notable rows. The narrower ones add those that rank well for
 * another reason: an exact name, or a position near `bias`.
 */
export function createCandidateQueries(
  tokens: readonly QueryToken[],
  bias?: Coordinates,
): CandidateQueries {
  const tokenQuery = createTokenQuery(tokens);
  const createQueries = (kind: PlaceKind) => [
    tokenQuery,
    `${tokenQuery}&${createWholeNameQuery(tokens)}`,
    ...(bias
      ? CELL_LEVELS[kind].map((level) => `${tokenQuery}&${createAreaQuery([bias], level)}`)
      : []),
  ];
  return { town: createQueries('town'), venue: createQueries('venue') };
}

/**
 * Rows are stored in descending order of notability and a bitmap scan reads them in storage order,
 * so LIMIT yields the most notable matches without reading or sorting the others.
 */
function createSelect(kind: PlaceKind, queries: string[]) {
  return sql`
    select distinct on (external_id) ${PLACE_COLUMNS[kind]}
    from unnest(${sql.param(queries)}::tsquery[]) as query,
      lateral (select * from ${TABLES[kind]} where search_terms @@ query limit ${ROWS_PER_QUERY}) as matches`;
}

export async function findCandidates(db: Database, queries: CandidateQueries): Promise<PlaceRow[]> {
  const { rows } = await db.execute<PlaceRow>(
    sql`(${createSelect('town', queries.town)}) union all (${createSelect('venue', queries.venue)})`,
  );
  return rows;
}
