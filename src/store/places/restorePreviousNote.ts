import type { PreviousNote } from '../../domain/model/place';
import { createUpsert } from '../../domain/model/records';
import { commitChanges } from '../atlas/commitChanges';
import type { AppThunk } from '../types';
import { selectPlace } from './placeSelectors';
import { previousNotesLoaded } from './previousNotesSlice';

/** Swaps `note` with the current notes of its place, so that neither text is lost. */
export function restorePreviousNote({ id, placeId, notes }: PreviousNote): AppThunk {
  return (dispatch, getState, { adapters, repositories: { previousNotes } }) => {
    const place = selectPlace(getState(), placeId);
    if (!place) throw new Error(`Place ${placeId} does not exist.`);
    const replacedAt = adapters.clock.now().toISOString();
    dispatch(
      commitChanges([createUpsert('place', { ...place, notes })], () => {
        previousNotes.deleteNote(id);
        if (place.notes.trim() !== '')
          previousNotes.addNote({ placeId, notes: place.notes, replacedAt });
      }),
    );
    dispatch(previousNotesLoaded(previousNotes.listNotes()));
  };
}
