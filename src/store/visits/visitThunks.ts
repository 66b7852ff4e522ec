import { createDeletion, createUpsert, type RecordChange } from '../../domain/model/records';
import type { Visit } from '../../domain/model/visit';
import { commitChanges } from '../atlas/commitChanges';
import type { AppThunk } from '../types';

/** Saves a visit and marks its place as visited. With `datePlanId`, it is that plan's review. */
export function logVisit(
  fields: Omit<Visit, 'id' | 'reviewed'>,
  datePlanId?: string,
): AppThunk<Visit> {
  return (dispatch, getState, { adapters }) => {
    const { atlas } = getState();
    const place = atlas.place.get(fields.placeId);
    if (!place) throw new Error(`Place ${fields.placeId} does not exist.`);
    const plan = datePlanId === undefined ? undefined : atlas.datePlan.get(datePlanId);

    const visit = { ...fields, id: adapters.createId(), reviewed: plan !== undefined };
    const changes: RecordChange[] = [createUpsert('visit', visit)];
    if (place.status !== 'visited') {
      changes.push(createUpsert('place', { ...place, status: 'visited' }));
    }
    if (plan?.reviewedAt === null) {
      changes.push(
        createUpsert('datePlan', { ...plan, reviewedAt: adapters.clock.now().toISOString() }),
      );
    }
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
