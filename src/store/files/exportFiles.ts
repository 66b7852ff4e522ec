import { formatBackup, listBackupRecords } from '../../domain/backup/backupFile';
import { formatCalendarDate } from '../../domain/calendarDate';
import { exportPlaces, MIME_TYPES, type ExportFormat } from '../../domain/export/exportPlaces';
import type { Place } from '../../domain/model/place';
import type { AppThunk } from '../types';
import { runTask } from './runTask';

function createFileName(kind: 'backup' | 'places', date: Date, extension: string): string {
  return `pinfolio-${kind}-${formatCalendarDate(date)}.${extension}`;
}

export function sharePlaceFile(
  places: readonly Place[],
  format: ExportFormat,
): AppThunk<Promise<void>> {
  return async (_dispatch, _getState, { adapters }) => {
    await adapters.files.shareFile({
      name: createFileName('places', adapters.clock.now(), format),
      mimeType: MIME_TYPES[format],
      content: await runTask(exportPlaces(places, format)),
    });
  };
}

/** Shares every record, private ones included, with the import queue and previous notes. */
export function shareBackup(): AppThunk<Promise<void>> {
  return async (_dispatch, getState, { adapters, repositories }) => {
    const now = adapters.clock.now();
    const { importQueue, previousNotes } = getState();
    const task = formatBackup({
      createdAt: now.toISOString(),
      records: listBackupRecords(repositories.records.listStoredRecords()),
      importQueue: Array.from(importQueue.values()),
      previousNotes: previousNotes
        .map(({ placeId, notes, replacedAt }) => ({ placeId, notes, replacedAt }))
        .reverse(),
    });
    await adapters.files.shareFile({
      name: createFileName('backup', now, 'json'),
      mimeType: 'application/json',
      content: await runTask(task),
    });
  };
}
