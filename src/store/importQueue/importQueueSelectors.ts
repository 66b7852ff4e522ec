import { createSelector } from '@reduxjs/toolkit';

import type { QueuedImport } from '../../domain/import/queuedImport';
import { selectPlacesById } from '../places/placeSelectors';
import type { RootState } from '../types';

const selectImportQueue = (state: RootState) => state.importQueue;

export const selectQueuedImport = (state: RootState, id: string) => state.importQueue.get(id);

/**
 * The items that the user sees, oldest first. A pin appears only while it has candidates to confirm
 * and its place is still approximate.
 */
export const selectQueuedImports = createSelector(
  [selectImportQueue, selectPlacesById],
  (queue, placesById): readonly QueuedImport[] =>
    Array.from(queue.values()).filter(
      (item) => item.kind !== 'pin' || (item.candidates && placesById.get(item.id)?.isApproximate),
    ),
);
