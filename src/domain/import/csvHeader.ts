import Papa from 'papaparse';

import { findColumns, type Column } from './columns';

const DELIMITERS = [',', ';', '\t', '|'];
const MAX_HEADER_ROW_COUNT = 30;
const MAX_HEADER_TEXT_LENGTH = 64 * 1024;
const IDENTIFYING_COLUMNS: Column[] = ['name', 'address', 'lat', 'coordinates', 'location', 'url'];

/** The columns of a Google list, by their count. Google translates the headers but keeps the order. */
const GOOGLE_LIST_LAYOUTS: Partial<Record<number, Column[]>> = {
  3: ['name', 'notes', 'url'],
  4: ['name', 'notes', 'url', 'comment'],
  5: ['name', 'notes', 'url', 'tags', 'comment'],
};
const GOOGLE_LIST_URL_INDEX = 2;
const GOOGLE_MAPS_URL_PREFIX = 'https://www.google.com/maps/';

export interface CsvHeader {
  delimiter: string;
  rowIndex: number;
  cells: string[];
  columns: Map<Column, number>;
  isGoogleList: boolean;
}

/** Returns the layout of a Google list when `cells` can be its header, in any language. */
function findGoogleListLayout(
  cells: string[],
  columns: Map<Column, number>,
  nextRows: string[][],
): Column[] | undefined {
  // A spreadsheet pads each row to the width of the widest.
  const layout = GOOGLE_LIST_LAYOUTS[cells.findLastIndex((cell) => cell.trim() !== '') + 1];
  const urlHeader = cells[GOOGLE_LIST_URL_INDEX] ?? '';
  const isOwnTable = /^name$/i.test(cells[0] ?? '');
  if (!layout || isOwnTable || urlHeader.includes('://')) return undefined;
  const hasListLinks =
    !columns.has('url') &&
    nextRows.some((row) => row[GOOGLE_LIST_URL_INDEX]?.startsWith(GOOGLE_MAPS_URL_PREFIX));
  const isInListOrder = [...columns].every(([column, index]) => layout[index] === column);
  return isInListOrder && (/\burl\b/i.test(urlHeader) || hasListLinks) ? layout : undefined;
}

function listHeaderCandidates(text: string, delimiter: string): CsvHeader[] {
  const options = { delimiter, newline: '\n', preview: MAX_HEADER_ROW_COUNT } as const;
  const rows = Papa.parse<string[]>(text, options).data;
  return rows.map((cells, rowIndex) => {
    const namedColumns = findColumns(cells);
    const layout = findGoogleListLayout(cells, namedColumns, rows.slice(rowIndex + 1));
    const columns = layout ? new Map(layout.map((column, index) => [column, index])) : namedColumns;
    return { delimiter, rowIndex, cells, columns, isGoogleList: layout !== undefined };
  });
}

/** Returns the row and delimiter that give the most recognized columns, so title rows are skipped. */
export function findCsvHeader(text: string): CsvHeader | undefined {
  const head = text.slice(0, MAX_HEADER_TEXT_LENGTH);
  return DELIMITERS.flatMap((delimiter) => listHeaderCandidates(head, delimiter))
    .filter(({ columns }) => IDENTIFYING_COLUMNS.some((column) => columns.has(column)))
    .sort((first, second) => second.columns.size - first.columns.size)[0];
}
