import type { Backup } from '../../domain/backup/backupFile';
import { planRestore, type RestorePlan } from '../../domain/backup/planRestore';
import { commitChanges } from '../atlas/commitChanges';
import { importQueueChanged } from '../importQueue/importQueueReducer';
import { previousNotesLoaded } from '../places/previousNotesSlice';
import type { AppThunk } from '../types';

export function previewRestore(backup: Backup): AppThunk<RestorePlan> {
  return (_dispatch, getState, { repositories }) => {
    const { importQueue, previousNotes } = getState();
    const storedRecords = repositories.records.listStoredRecords();
    return planRestore(backup, { storedRecords, importQueue, previousNotes });
  };
}

/** Merges `backup` in one transaction. It plans anew, because sync may have run since the preview. */
export function restoreBackup(
  backup: Backup,
  { revivesDeleted }: { revivesDeleted: boolean },
): AppThunk {
  return (dispatch, _getState, { repositories }) => {
    const { changes, revivals, queuedImports, previousNotes } = dispatch(previewRestore(backup));
    dispatch(
      commitChanges(revivesDeleted ? [...changes, ...revivals] : changes, () => {
        repositories.importQueue.saveItems(queuedImports);
        for (const note of previousNotes) repositories.previousNotes.addNote(note);
      }),
    );
    dispatch(importQueueChanged({ savedItems: queuedImports }));
    dispatch(previousNotesLoaded(repositories.previousNotes.listNotes()));
  };
}
