import type { PickedFile } from '../../adapters/types';
import { isBackupFile, readBackup, type Backup } from '../../domain/backup/backupFile';
import { ImportError } from '../../domain/import/ImportError';
import {
  BYTES_PER_MEGABYTE,
  MAX_BACKUP_MEGABYTES,
  MAX_FILE_MEGABYTES,
} from '../../domain/import/limits';
import { readPlaceFile } from '../../domain/import/parsePlaceFile';
import { planImport, type ImportPlan } from '../../domain/import/planImport';
import type { PlaceIdentity } from '../../domain/places/DuplicateIndex';
import { scaleProgress, type Task } from '../../domain/task';
import { selectPlaces } from '../places/placeSelectors';
import type { AppThunk, RootState } from '../types';
import { runTask, type TaskControls } from './runTask';

const PARSING_SHARE = 0.6;

export type FilePreview =
  | { kind: 'places'; fileName: string; plan: ImportPlan }
  | { kind: 'backup'; fileName: string; backup: Backup };

/** Refuses a file before it is read. A JSON file may be a backup, which has the higher limit. */
function checkFileSize({ name, byteLength }: PickedFile): void {
  const megabytes = byteLength / BYTES_PER_MEGABYTE;
  const maxMegabytes = /\.json$/i.test(name) ? MAX_BACKUP_MEGABYTES : MAX_FILE_MEGABYTES;
  if (megabytes > maxMegabytes) throw new ImportError('tooLarge', name);
}

function listKnownPlaces(state: RootState): PlaceIdentity[] {
  const queuedRows = Array.from(state.importQueue.values()).flatMap((item) =>
    item.kind === 'row' ? [{ ...item.fields, lat: null, lon: null }] : [],
  );
  return [...selectPlaces(state), ...queuedRows];
}

function* readPreview(
  fileName: string,
  bytes: Uint8Array,
  getState: () => RootState,
): Task<FilePreview> {
  if (isBackupFile(bytes))
    return { kind: 'backup', fileName, backup: yield* readBackup(fileName, bytes) };
  const parsedFile = yield* scaleProgress(readPlaceFile(fileName, bytes), 0, PARSING_SHARE);
  if (parsedFile.places.length + parsedFile.skippedRows.length === 0)
    throw new ImportError('noPlaces', fileName);
  const plan = yield* scaleProgress(
    planImport(parsedFile, listKnownPlaces(getState())),
    PARSING_SHARE,
    1,
  );
  return { kind: 'places', fileName, plan };
}

/** Reads a place file or a backup without writing anything. Rejects with `ImportError` for a bad file. */
export function previewFile(
  file: PickedFile,
  controls: TaskControls = {},
): AppThunk<Promise<FilePreview>> {
  return async (_dispatch, getState) => {
    checkFileSize(file);
    return runTask(readPreview(file.name, await file.readBytes(), getState), controls);
  };
}
