import { sql } from 'drizzle-orm';
import type { Database } from '../../db/client.js';
import { towns, venues } from '../../db/schema/placeData.js';
import type { Coordinates } from '../geo/coordinates.js';
import {
  PLACE_COLUMNS,
  PLACE_KINDS,
  type PlaceKind,
  type PlaceRow,
} from '../places/placeResult.js';
import {
  CELL_LEVELS,
  getContextLexeme,
  getNameLexeme,
  getSurroundingCellLexemes,
  getWholeNameLexeme,
  MAJOR_PLACE_LEXEME,
  type CellLevel,
} from './lexemes.js';
import type { QueryToken } from './parseQuery.js';

/** The tsquery strings to run against each table. */
type CandidateQueries = Partial<Record<PlaceKind, string[]>>;

const ROWS_PER_QUERY = 25;
const MAX_SHORT_QUERY_LENGTH = 2;
const SHORT_QUERY_LEVEL_COUNT = 2;
const TABLES = { town: towns, venue: venues };

export function joinAlternatives(operands: readonly string[]): string {
  return `(${[...new Set(operands)].join('|')})`;
}

/** Requires each word in the name or the context, and at least one in the name. */
function createWordQuery(words: readonly string[]): string {
  const anyInName = joinAlternatives(words.map(getNameLexeme));
  if (words.length === 1) return anyInName;
  const eachInAnyField = words.map((word) =>
    joinAlternatives([getNameLexeme(word), getContextLexeme(word)]),
  );
  return [...eachInAnyField, anyInName].join('&');
}

/**
 * Returns the query as typed or, given corrections, one query for each. A single query with hundreds
 * of alternatives would evaluate all of them for every row that has one of its common words.
 */
function createSpellingQueries(tokens: readonly QueryToken[]): string[] {
  const words = tokens.map((token) => token.word);
  const queries = tokens.flatMap(({ corrections }, index) =>
    corrections.map((correction) => createWordQuery(words.with(index, correction))),
  );
  if (queries.length === 0) return [createWordQuery(words)];
  return words.length === 1 ? [joinAlternatives(queries)] : queries;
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
 * Rows are stored in descending order of notability and a bitmap scan reads them in storage order,
 * so LIMIT yields the most notable matches without reading or sorting the others.
 */
function createSelect(kind: PlaceKind, queries: string[]) {
  return sql`
    select ${PLACE_COLUMNS[kind]}
    from unnest(${sql.param(queries)}::tsquery[]) as query,
      lateral (select * from ${TABLES[kind]} where search_terms @@ query limit ${ROWS_PER_QUERY}) as matches`;
}

export async function selectCandidates(
  db: Database,
  queries: CandidateQueries,
): Promise<PlaceRow[]> {
  const selects = PLACE_KINDS.flatMap((kind) =>
    queries[kind] ? sql`(${createSelect(kind, queries[kind])})` : [],
  );
  if (selects.length === 0) return [];
  const { rows } = await db.execute<PlaceRow>(sql.join(selects, sql` union all `));
  return rows;
}

interface CandidateSearch {
  tokens: readonly QueryToken[];
  kinds: readonly PlaceKind[];
  /** A tsquery that every row must also match. */
  areaQuery?: string;
  bias?: Coordinates;
}

function isShortQuery(tokens: readonly QueryToken[]): boolean {
  return tokens.every(({ word }) => word.length <= MAX_SHORT_QUERY_LENGTH);
}

/** Conditions for the rows that rank well without being notable: an exact name, or a near position. */
function createNarrowConditions({ tokens, bias }: CandidateSearch, kind: PlaceKind): string[] {
  // For a short query, the coarsest venue cells hold thousands of matches, none of them relevant.
  const levels = CELL_LEVELS[kind].slice(
    0,
    isShortQuery(tokens) ? SHORT_QUERY_LEVEL_COUNT : undefined,
  );
  const areaQueries = bias ? levels.map((level) => createAreaQuery([bias], level)) : [];
  return [createWholeNameQuery(tokens), ...areaQueries];
}

function createQueries(
  kinds: readonly PlaceKind[],
  getQueries: (kind: PlaceKind) => string[],
): CandidateQueries {
  return Object.fromEntries(kinds.map((kind) => [kind, getQueries(kind)]));
}

function removeRepeatedRows(rows: PlaceRow[]): PlaceRow[] {
  return [...new Map(rows.map((row) => [row.externalId, row])).values()];
}

/** Returns the most notable matches and, where the limit cuts those short, the narrower matches. */
export async function findCandidates(db: Database, search: CandidateSearch): Promise<PlaceRow[]> {
  const { tokens, kinds, areaQuery } = search;
  const addCondition = (queries: string[], condition: string) =>
    queries.map((query) => `${query}&${condition}`);
  const spellingQueries = createSpellingQueries(tokens);
  const baseQueries = areaQuery ? addCondition(spellingQueries, areaQuery) : spellingQueries;
  const createNarrowQueries = (kind: PlaceKind) =>
    createNarrowConditions(search, kind).flatMap((condition) =>
      addCondition(baseQueries, condition),
    );

  // Two letters can match a fifth of all rows, so such a query tries the major places first.
  if (isShortQuery(tokens)) {
    const queries = createQueries(kinds, (kind) => [
      ...addCondition(baseQueries, MAJOR_PLACE_LEXEME),
      ...createNarrowQueries(kind),
    ]);
    const rows = removeRepeatedRows(await selectCandidates(db, queries));
    if (rows.length >= ROWS_PER_QUERY) return rows;
  }

  const notableRows = await selectCandidates(
    db,
    createQueries(kinds, () => baseQueries),
  );
  // With several spellings, the row count does not tell whether any one query reached the limit.
  if (baseQueries.length > 1) return removeRepeatedRows(notableRows);
  const truncatedKinds = kinds.filter(
    (kind) => notableRows.filter((row) => row.kind === kind).length === ROWS_PER_QUERY,
  );
  const narrowRows = await selectCandidates(db, createQueries(truncatedKinds, createNarrowQueries));
  return removeRepeatedRows([...notableRows, ...narrowRows]);
}
