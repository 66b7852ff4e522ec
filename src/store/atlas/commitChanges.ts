import { createAction } from '@reduxjs/toolkit';

import { writeLocalChanges } from '../../db/writeLocalChanges';
import type { LocalChange } from '../../domain/model/records';
import type { AppThunk } from '../types';
import { recordsChanged } from './atlasReducer';

/** Reports that the outbox has new rows. */
export const localChangesCommitted = createAction('atlas/localChangesCommitted');

/**
 * Writes `changes` in one transaction, then updates the store. Throws, and changes nothing, when the
 * database refuses. `writeRelatedRows` runs in the same transaction.
 */
export function commitChanges(
  changes: readonly LocalChange[],
  writeRelatedRows?: () => void,
): AppThunk {
  return (dispatch, _getState, { adapters, repositories }) => {
    const storedChanges = repositories.runTransaction(() => {
      writeRelatedRows?.();
      return writeLocalChanges(repositories, changes, adapters.clock.now().getTime());
    });
    dispatch(recordsChanged(storedChanges));
    dispatch(localChangesCommitted());
  };
}
