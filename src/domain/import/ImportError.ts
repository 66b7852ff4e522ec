import { MAX_FILE_MEGABYTES, MAX_ROW_COUNT } from './limits';

const MESSAGES = {
  empty: 'the file is empty',
  noPlaces: 'the file has no rows',
  tooLarge: `the file or its inflated content exceeds ${MAX_FILE_MEGABYTES} MB`,
  tooManyRows: `the file has more than ${MAX_ROW_COUNT} places`,
  unsupported: 'the format is not CSV, GeoJSON, GPX, KML, KMZ or a zip of those',
  spreadsheet: 'the file is a workbook; save it as CSV',
  encoding: 'the text is not UTF-8; save it as "CSV UTF-8"',
  damaged: 'the file is truncated or malformed',
  missingColumns: 'no header row names a name, address, latitude or longitude column',
  backupTooNew: 'the backup was written by a newer version',
};

export type ImportErrorCode = keyof typeof MESSAGES;

/** A file that is refused as a whole. `fileName` is the entry's name for a file in an archive. */
export class ImportError extends Error {
  constructor(
    readonly code: ImportErrorCode,
    readonly fileName: string,
    options?: ErrorOptions,
  ) {
    super(`Cannot import ${fileName}: ${MESSAGES[code]}.`, options);
    this.name = 'ImportError';
  }
}
