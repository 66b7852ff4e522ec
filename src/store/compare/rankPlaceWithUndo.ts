import type { RecordChange } from '../../domain/model/records';
import { rankPlace } from '../ranking/rankingThunks';
import type { AppThunk } from '../types';

/** Dispatches `rankPlace`. Commit the returned changes to restore the earlier rank and answers. */
export function rankPlaceWithUndo(
  ...parameters: Parameters<typeof rankPlace>
): AppThunk<RecordChange[]> {
  return (dispatch, getState) => {
    const before = getState().atlas;
    dispatch(rankPlace(...parameters));
    const after = getState().atlas;

    const undoChanges: RecordChange[] = [];
    after.rankingEntry.forEach((entry, id) => {
      const record = before.rankingEntry.get(id) ?? null;
      if (record !== entry) undoChanges.push({ type: 'rankingEntry', id, record });
    });
    after.comparison.forEach((_comparison, id) => {
      if (!before.comparison.has(id)) undoChanges.push({ type: 'comparison', id, record: null });
    });
    return undoChanges;
  };
}
