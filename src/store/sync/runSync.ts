import type { LiveConnection } from '../../sync/syncContext';
import { synchronize } from '../../sync/synchronize';
import {
  partnerRecordsChanged,
  partnerRecordsCleared,
  recordsChanged,
} from '../atlas/atlasReducer';
import { previousNotesLoaded } from '../places/previousNotesSlice';
import type { AppThunk } from '../types';

/** Runs one sync and mirrors what it commits in the store. */
export function runSync(
  signal: AbortSignal,
  connection: LiveConnection = {},
): AppThunk<Promise<void>> {
  return (dispatch, getState, { api, repositories, adapters }) =>
    synchronize({
      ...connection,
      api,
      repositories,
      clock: adapters.clock,
      signal,
      onRecordsMerged(changes) {
        dispatch(recordsChanged(changes));
        const notes = repositories.previousNotes.listNotes();
        if (notes.length !== getState().previousNotes.length) dispatch(previousNotesLoaded(notes));
      },
      onPartnerRecordsCleared: () => dispatch(partnerRecordsCleared()),
      onPartnerRecordsChanged: (changes) => dispatch(partnerRecordsChanged(changes)),
    });
}
