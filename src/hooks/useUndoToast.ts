import { useCallback } from 'react';

import { useToast } from '../contexts/FeedbackContext';
import type { RecordChange } from '../domain/model/records';
import { commitChanges } from '../store/atlas/commitChanges';
import { useAppDispatch } from '../store/hooks';

/** Returns `showUndoToast`, whose Undo action commits `undoChanges`. */
export function useUndoToast() {
  const dispatch = useAppDispatch();
  const showToast = useToast();
  return useCallback(
    (message: string, undoChanges: readonly RecordChange[]) =>
      showToast({ message, onUndo: () => dispatch(commitChanges(undoChanges)) }),
    [dispatch, showToast],
  );
}
