import Papa from 'papaparse';

import { mapInBatches, type Task } from '../task';
import { normalizeText } from '../text/normalizeText';
import { readCells, type RowValues } from './columns';
import { findCsvHeader, type CsvHeader } from './csvHeader';
import { unescapeFormula } from './formulaEscape';
import { ImportError } from './ImportError';
import { MAX_ROW_COUNT } from './limits';
import type { SourceRow } from './parseRow';

const SUMMARY_LABEL_PATTERN =
  /^((grand |sub ?)?totals?|sum|count|average|summe|gesamt|suma|somme|totale|totaal|итого|合計)( (places|cost|count|visited|\d+( \p{L}+)?))?$/u;
/** Longer text is no such label, and is not worth normalizing. */
const MAX_SUMMARY_LABEL_LENGTH = 24;

function hasText(cell: string): boolean {
  return cell.trim() !== '';
}

function splitRows(fileName: string, text: string, header: CsvHeader) {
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

/** True for a row such as "Total". A place of that name has a location. */
function isSummaryRow(cells: string[], values: RowValues): boolean {
  const { lat = '', coordinates, url, address = '', location = '', city = '' } = values;
  if (/[.,]\d/.test(lat) || coordinates || url || /\p{L}/u.test(address + location + city))
    return false;
  const label = cells.find(hasText) ?? '';
  return (
    label.length <= MAX_SUMMARY_LABEL_LENGTH && SUMMARY_LABEL_PATTERN.test(normalizeText(label))
  );
}

function findSkipReason(cells: string[], values: RowValues, header: CsvHeader) {
  if (isSummaryRow(cells, values)) return 'summaryRow';
  // An unquoted delimiter has shifted the cells, so any of them may be in the wrong column.
  return cells.slice(header.cells.length).some(hasText) ? 'extraCells' : undefined;
}

export function* readCsvRows(fileName: string, text: string): Task<SourceRow[]> {
  const header = findCsvHeader(text);
  if (!header) throw new ImportError('missingColumns', fileName);
  const { columns, isGoogleList } = header;
  const listName = isGoogleList ? fileName.replace(/^.*\/|\.[^.]*$/g, '').trim() : undefined;

  return yield* mapInBatches(splitRows(fileName, text, header), ({ rowIndex, cells }) => {
    const values = readCells(columns, cells.map(unescapeFormula));
    const skipReason = findSkipReason(cells, values, header);
    return { rowIndex, values, listName, allowsWebsiteLink: !isGoogleList, skipReason };
  });
}
