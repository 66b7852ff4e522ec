import { mapInBatches, runTaskSync, scaleProgress, type Task } from '../task';
import { decodeText } from './decodeText';
import { extractArchive, isZipArchive, type SourceFile } from './extractArchive';
import { ImportError, type ImportErrorCode } from './ImportError';
import { BYTES_PER_MEGABYTE, MAX_FILE_MEGABYTES, MAX_ROW_COUNT } from './limits';
import type { ParsedPlaceFile } from './parsedPlace';
import { parseRow, type SourceRow } from './parseRow';
import { readCsvRows } from './readCsvRows';
import { readJsonRows } from './readJsonRows';
import { readXmlRows } from './readXmlRows';

const TABLE_FILE_PATTERN = /\.(csv|tsv|txt)$/i;
const STRUCTURED_FILE_PATTERN = /\.(json|geojson|kml|gpx|xml)$/i;
/** An archive, such as Takeout's, also holds files that have nothing to do with places. */
const UNRELATED_ENTRY_CODES: ImportErrorCode[] = ['empty', 'unsupported', 'missingColumns'];

/** Picks the reader by content, because share sheets and downloads often rename files. */
function* readRows({ fileName, bytes }: SourceFile): Task<SourceRow[]> {
  const text = yield* scaleProgress(decodeText(fileName, bytes), 0, 0.1);
  const firstCharacter = /\S/.exec(text)?.[0];
  if (!firstCharacter) throw new ImportError('empty', fileName);

  let read = readCsvRows;
  if (firstCharacter === '<') read = readXmlRows;
  if (/^\s*(\{|\[\s*[{\]])/.test(text)) read = readJsonRows;
  if (read === readCsvRows && STRUCTURED_FILE_PATTERN.test(fileName))
    throw new ImportError('unsupported', fileName);
  return yield* scaleProgress(read(fileName, text), 0.1, 1);
}

/** Replaces an error about text or columns when the file's name does not claim to have either. */
function explainError(error: unknown, fileName: string): unknown {
  if (!(error instanceof ImportError)) return error;
  const isTable = TABLE_FILE_PATTERN.test(fileName);
  const isOtherFormat =
    (error.code === 'encoding' && !isTable && !STRUCTURED_FILE_PATTERN.test(fileName)) ||
    (error.code === 'missingColumns' && !isTable);
  if (!isOtherFormat) return error;
  return new ImportError(/\.xls$/i.test(fileName) ? 'spreadsheet' : 'unsupported', fileName);
}

function* parseSourceFile(file: SourceFile): Task<ParsedPlaceFile> {
  const { fileName } = file;
  let rows: SourceRow[];
  try {
    rows = yield* scaleProgress(readRows(file), 0, 0.5);
  } catch (error) {
    throw explainError(error, fileName);
  }

  const result: ParsedPlaceFile = { places: [], skippedRows: [] };
  const parseRows = mapInBatches(rows, (row) => {
    const parsed = parseRow(row);
    if (typeof parsed !== 'string') return result.places.push(parsed);
    const name = row.values.name ?? null;
    return result.skippedRows.push({ rowIndex: row.rowIndex, reason: parsed, name, fileName });
  });
  yield* scaleProgress(parseRows, 0.5, 1);
  return result;
}

function* parseArchive(archive: SourceFile): Task<ParsedPlaceFile> {
  const files = extractArchive(archive);
  const totalByteCount = files.reduce((sum, { bytes }) => sum + bytes.length, 0);
  const results: ParsedPlaceFile[] = [];
  let progress = 0;
  let rowCount = 0;

  for (const file of files) {
    const start = progress;
    progress += file.bytes.length / totalByteCount;
    try {
      const result = yield* scaleProgress(parseSourceFile(file), start, progress);
      results.push(result);
      rowCount += result.places.length + result.skippedRows.length;
    } catch (error) {
      if (!(error instanceof ImportError && UNRELATED_ENTRY_CODES.includes(error.code)))
        throw error;
    }
    if (rowCount > MAX_ROW_COUNT) throw new ImportError('tooManyRows', archive.fileName);
  }

  if (results.length === 0) throw new ImportError('unsupported', archive.fileName);
  return {
    places: results.flatMap((result) => result.places),
    skippedRows: results.flatMap((result) => result.skippedRows),
  };
}

/** The pausable form of `parsePlaceFile`. */
export function* readPlaceFile(fileName: string, bytes: Uint8Array): Task<ParsedPlaceFile> {
  if (bytes.length > MAX_FILE_MEGABYTES * BYTES_PER_MEGABYTE)
    throw new ImportError('tooLarge', fileName);
  const parse = isZipArchive(bytes) ? parseArchive : parseSourceFile;
  return yield* parse({ fileName, bytes });
}

/**
 * Parses CSV, GeoJSON, GPX, KML, KMZ or a zip of those. Every non-blank row is returned as a place
 * or as a skipped row. Throws `ImportError` when the file as a whole cannot be read.
 */
export function parsePlaceFile(fileName: string, bytes: Uint8Array): ParsedPlaceFile {
  return runTaskSync(readPlaceFile(fileName, bytes));
}
