import { createDeletion, createUpsert, type RecordChange } from '../../domain/model/records';
import type { Visit } from '../../domain/model/visit';
import { commitChanges } from '../atlas/commitChanges';
import type { AppThunk } from '../types';

/** Saves a visit and marks its place as visited. `relatedChanges` commit with it. */
export function logVisit(
  fields: Omit<Visit, 'id'>,
  relatedChanges: readonly RecordChange[] = [],
): AppThunk<Visit> {
  return (dispatch, getState, { adapters }) => {
    const place = getState().atlas.place.get(fields.placeId);
    if (!place) throw new Error(`Place ${fields.placeId} does not exist.`);

    const visit = { ...fields, id: adapters.createId() };
    const changes: RecordChange[] = [createUpsert('visit', visit), ...relatedChanges];
    if (place.status !== 'visited')
      changes.push(createUpsert('place', { ...place, status: 'visited' }));
    dispatch(commitChanges(changes));
    return visit;
  };
}

export function updateVisit(visit: Visit): AppThunk {
  return commitChanges([createUpsert('visit', visit)]);
}

/** Commit the returned changes to undo the deletion. */
export function deleteVisit(visit: Visit): AppThunk<RecordChange[]> {
  return (dispatch) => {
    dispatch(commitChanges([createDeletion('visit', visit.id)]));
    return [createUpsert('visit', visit)];
  };
}
