import Papa from 'papaparse';

import { mapInBatches, type Task } from '../task';
import { findColumns, readCells, type Column } from './columns';
import { unescapeFormula } from './formulaEscape';
import { ImportError } from './ImportError';
import { MAX_ROW_COUNT } from './limits';
import type { SourceRow } from './parseRow';

const DELIMITERS = [',', ';', '\t', '|'];
const MAX_HEADER_ROW_COUNT = 30;
const MAX_HEADER_TEXT_LENGTH = 64 * 1024;
const IDENTIFYING_COLUMNS: Column[] = ['name', 'address', 'lat', 'coordinates', 'location', 'url'];

interface Header {
  delimiter: string;
  rowIndex: number;
  cells: string[];
  columns: Map<Column, number>;
}

/** Google translates a list's headers into every language, but keeps their order and "URL". */
function isGoogleListHeader(cells: string[], columns: Map<Column, number>): boolean {
  const hasOtherLocation = IDENTIFYING_COLUMNS.some(
    (column) => column !== 'name' && column !== 'url' && columns.has(column),
  );
  return /\burl\b/i.test(cells[2] ?? '') && !hasOtherLocation;
}

function findHeaderColumns(cells: string[]): Map<Column, number> {
  const columns = findColumns(cells);
  if (!isGoogleListHeader(cells, columns)) return columns;
  const usedIndexes = new Set(columns.values());
  (['name', 'notes', 'url'] as const).forEach((column, index) => {
    if (!columns.has(column) && !usedIndexes.has(index)) columns.set(column, index);
  });
  return columns;
}

/** Returns the row and delimiter that give the most recognised columns, so title rows are skipped. */
function findHeader(text: string): Header | undefined {
  const head = text.slice(0, MAX_HEADER_TEXT_LENGTH);
  return DELIMITERS.flatMap((delimiter) =>
    Papa.parse<string[]>(head, {
      delimiter,
      newline: '\n',
      preview: MAX_HEADER_ROW_COUNT,
    }).data.map((cells, rowIndex) => ({
      delimiter,
      rowIndex,
      cells,
      columns: findHeaderColumns(cells),
    })),
  )
    .filter(({ columns }) => IDENTIFYING_COLUMNS.some((column) => columns.has(column)))
    .sort((first, second) => second.columns.size - first.columns.size)[0];
}

function hasText(cell: string): boolean {
  return cell.trim() !== '';
}

function splitRows(fileName: string, text: string, header: Header) {
  const rows: { rowIndex: number; cells: string[] }[] = [];
  let rowIndex = -1;
  Papa.parse<string[]>(text, {
    delimiter: header.delimiter,
    newline: '\n',
    step: ({ data: cells, errors }) => {
      rowIndex += 1;
      // After a quoting error, the parser joins the following rows into one cell.
      if (errors.length > 0) throw new ImportError('damaged', fileName, { cause: errors[0] });
      if (rowIndex <= header.rowIndex || !cells.some(hasText)) return;
      const isRepeatedHeader = header.cells.every((cell, index) => cell === cells[index]);
      if (!isRepeatedHeader) rows.push({ rowIndex, cells });
      if (rows.length > MAX_ROW_COUNT) throw new ImportError('tooManyRows', fileName);
    },
  });
  return rows;
}

export function* readCsvRows(fileName: string, text: string): Task<SourceRow[]> {
  const header = findHeader(text);
  if (!header) throw new ImportError('missingColumns', fileName);
  const { columns } = header;
  const isGoogleList = isGoogleListHeader(header.cells, columns);
  const listName = isGoogleList ? fileName.replace(/^.*\/|\.[^.]*$/g, '').trim() : undefined;

  return yield* mapInBatches(splitRows(fileName, text, header), ({ rowIndex, cells }) => ({
    rowIndex,
    values: readCells(columns, cells.map(unescapeFormula)),
    listName,
    // An unquoted delimiter has shifted the cells, so any of them may be in the wrong column.
    skipReason: cells.slice(header.cells.length).some(hasText) ? 'extraCells' : undefined,
  }));
}
