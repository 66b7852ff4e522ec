import type { Place, PlaceFields } from '../../domain/model/place';
import {
  createDeletion,
  createUpsert,
  type LocalChange,
  type RecordChange,
} from '../../domain/model/records';
import { commitChanges } from '../atlas/commitChanges';
import type { AppThunk } from '../types';
import { previousNoteDeleted } from './previousNotesSlice';

/** Gives `fields` an id and a creation time, without saving them. */
export function buildPlace(fields: PlaceFields): AppThunk<Place> {
  return (_dispatch, _getState, { adapters }) => ({
    ...fields,
    id: adapters.createId(),
    createdAt: adapters.clock.now().toISOString(),
  });
}

export function savePlace(fields: PlaceFields): AppThunk<Place> {
  return (dispatch) => {
    const place = dispatch(buildPlace(fields));
    dispatch(commitChanges([createUpsert('place', place)]));
    return place;
  };
}

/**
 * Edits several places in one transaction. A place that changes category or returns to the wishlist
 * leaves its ranking.
 */
export function updatePlaces(
  placeIds: readonly string[],
  getChangedFields: (place: Place) => Partial<PlaceFields>,
): AppThunk {
  return (dispatch, getState) => {
    const { atlas } = getState();
    const changes = placeIds.flatMap((placeId): LocalChange[] => {
      const place = atlas.place.get(placeId);
      if (!place) throw new Error(`Place ${placeId} does not exist.`);
      const updated = { ...place, ...getChangedFields(place) };
      const isUnranked =
        updated.category !== place.category ||
        (place.status === 'visited' && updated.status === 'wishlist');
      const upsert = { ...createUpsert('place', updated), canPublish: true };
      return isUnranked && atlas.rankingEntry.has(placeId)
        ? [upsert, createDeletion('rankingEntry', placeId)]
        : [upsert];
    });
    dispatch(commitChanges(changes));
  };
}

/** Pass only the fields that the user changed, so that edits pulled in the meantime survive. */
export function updatePlace(placeId: string, changedFields: Partial<PlaceFields>): AppThunk {
  return updatePlaces([placeId], () => changedFields);
}

/** Deletes places with their visits and ranking entries. Commit the returned changes to undo it. */
export function deletePlaces(placeIds: readonly string[]): AppThunk<RecordChange[]> {
  return (dispatch, getState) => {
    const state = getState();
    const deletedIds = new Set(placeIds);
    const undoChanges: RecordChange[] = [];
    for (const placeId of placeIds) {
      const place = state.atlas.place.get(placeId);
      const entry = state.atlas.rankingEntry.get(placeId);
      if (place) undoChanges.push(createUpsert('place', place));
      if (entry) undoChanges.push(createUpsert('rankingEntry', entry));
    }
    for (const visit of state.atlas.visit.values()) {
      if (deletedIds.has(visit.placeId)) undoChanges.push(createUpsert('visit', visit));
    }
    dispatch(commitChanges(undoChanges.map(({ type, id }) => createDeletion(type, id))));
    return undoChanges;
  };
}

export function deletePreviousNote(noteId: number): AppThunk {
  return (dispatch, _getState, { repositories }) => {
    repositories.previousNotes.deleteNote(noteId);
    dispatch(previousNoteDeleted(noteId));
  };
}
