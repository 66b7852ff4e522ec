import type { Coordinates } from '../geo/coordinates.js';
import type { PlaceKind } from '../places/placeResult.js';

/*
 * The lexemes of the `search_terms` column. Normalised words hold only letters and digits, so the
 * markers cannot collide with them and no lexeme needs quoting in a tsvector or tsquery.
 *
 *   louv                 a prefix of a word of the name
 *   @par                 a prefix of a context word (city, region, country, street)
 *   =musee_du_louvre     a whole name
 *   #0_2443_116          a grid cell: level, row, column
 *   #major               a large town or a famous venue
 */

export const MAJOR_PLACE_LEXEME = '#major';
const MAX_PREFIX_LENGTH = 12;
const MAX_WHOLE_NAME_LENGTH = 60;

/** From the finest level to the coarsest. Each size divides 360. */
const CELL_SIZES_DEGREES = [0.02, 0.25, 2] as const;
export type CellLevel = 0 | 1 | 2;
export const CELL_LEVELS: Record<PlaceKind, CellLevel[]> = { town: [2], venue: [0, 1, 2] };

/** Truncates by code point, because PostgreSQL rejects half of a surrogate pair. */
function truncateText(text: string, maxLength: number): string {
  return text.length <= maxLength ? text : [...text].slice(0, maxLength).join('');
}

export function getNameLexeme(prefix: string): string {
  return truncateText(prefix, MAX_PREFIX_LENGTH);
}

export function getContextLexeme(prefix: string): string {
  return `@${getNameLexeme(prefix)}`;
}

export function getWholeNameLexeme(words: readonly string[]): string {
  return `=${truncateText(words.join('_'), MAX_WHOLE_NAME_LENGTH)}`;
}

function getCellLexeme({ lat, lon }: Coordinates, level: CellLevel): string {
  const cellSize = CELL_SIZES_DEGREES[level];
  return `#${level}_${Math.floor((lat + 90) / cellSize)}_${Math.floor(((lon + 360) % 360) / cellSize)}`;
}

/** Returns the cell that contains `point` at each level. */
export function getContainingCellLexemes(point: Coordinates, kind: PlaceKind): string[] {
  return CELL_LEVELS[kind].map((level) => getCellLexeme(point, level));
}

/** Returns the 2 × 2 cells nearest to `point`, which cover at least half a cell on each side. */
export function getSurroundingCellLexemes({ lat, lon }: Coordinates, level: CellLevel): string[] {
  const offsets = [-CELL_SIZES_DEGREES[level] / 2, CELL_SIZES_DEGREES[level] / 2];
  return offsets.flatMap((latOffset) =>
    offsets.map((lonOffset) =>
      getCellLexeme({ lat: lat + latOffset, lon: lon + lonOffset }, level),
    ),
  );
}
