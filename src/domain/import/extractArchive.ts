import { unzipSync, type UnzipFileInfo, type Unzipped } from 'fflate';

import { ImportError } from './ImportError';
import { BYTES_PER_MEGABYTE, MAX_FILE_MEGABYTES } from './limits';

const PLACE_FILE_PATTERN = /\.(csv|tsv|json|geojson|kml|kmz|gpx)$/i;
const METADATA_PATTERN = /(^|\/)(__MACOSX\/|\.[^./])/;
/** Excel, OpenDocument and Numbers workbooks are zip archives. */
const WORKBOOK_ENTRY_PATTERN = /^(xl\/workbook\.|content\.xml$|Index\/Document\.iwa$)/;

export interface SourceFile {
  fileName: string;
  bytes: Uint8Array;
}

export function isZipArchive(bytes: Uint8Array): boolean {
  return bytes[0] === 0x50 && bytes[1] === 0x4b && (bytes[2] === 0x03 || bytes[2] === 0x05);
}

function inflateEntries(
  { fileName, bytes }: SourceFile,
  filter: (entry: UnzipFileInfo) => boolean,
): Unzipped {
  try {
    return unzipSync(bytes, { filter });
  } catch (cause) {
    throw new ImportError('damaged', fileName, { cause });
  }
}

/** Reads the central directory without inflating anything. */
function listPlaceEntries(archive: SourceFile): UnzipFileInfo[] {
  const entries: UnzipFileInfo[] = [];
  inflateEntries(archive, (entry) => {
    entries.push(entry);
    return false;
  });
  const names = new Set(entries.map((entry) => entry.name));
  if (entries.some(({ name }) => WORKBOOK_ENTRY_PATTERN.test(name))) {
    throw new ImportError('spreadsheet', archive.fileName);
  }
  // Mapstr's CSV repeats its GeoJSON, without the coordinates.
  const isMapstrTable = (name: string) =>
    /mapstr[^/]*\.csv$/i.test(name) && names.has(name.replace(/csv$/i, 'geojson'));
  return entries.filter(
    ({ name }) =>
      PLACE_FILE_PATTERN.test(name) && !METADATA_PATTERN.test(name) && !isMapstrTable(name),
  );
}

/** Returns the place files in `archive`, including those in the KMZ files that Takeout nests. */
export function extractArchive(archive: SourceFile): SourceFile[] {
  let remainingByteCount = MAX_FILE_MEGABYTES * BYTES_PER_MEGABYTE;

  function extractEntries(source: SourceFile): SourceFile[] {
    const entries = listPlaceEntries(source);
    for (const entry of entries) remainingByteCount -= Math.max(entry.originalSize, entry.size);
    if (remainingByteCount < 0) throw new ImportError('tooLarge', archive.fileName);
    const names = new Set(entries.map((entry) => entry.name));
    const files = inflateEntries(source, ({ name }) => names.has(name));
    return Object.entries(files).map(([fileName, bytes]) => ({ fileName, bytes }));
  }

  return extractEntries(archive).flatMap((file) =>
    isZipArchive(file.bytes)
      ? extractEntries(file).map(({ bytes }) => ({ fileName: file.fileName, bytes }))
      : [file],
  );
}
