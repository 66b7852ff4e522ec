import { createAction, type UnknownAction } from '@reduxjs/toolkit';

import type { QueuedImport } from '../../domain/import/queuedImport';
import { deviceDataErased } from '../atlas/atlasReducer';

export interface ImportQueueChange {
  savedItems?: readonly QueuedImport[];
  deletedIds?: readonly string[];
}

/** Reports committed writes to the import queue. */
export const importQueueChanged = createAction<ImportQueueChange>('importQueue/changed');

const EMPTY_QUEUE: ReadonlyMap<string, QueuedImport> = new Map();

export function importQueueReducer(
  queue = EMPTY_QUEUE,
  action: UnknownAction,
): ReadonlyMap<string, QueuedImport> {
  if (deviceDataErased.match(action)) return EMPTY_QUEUE;
  if (!importQueueChanged.match(action)) return queue;

  const itemsById = new Map(queue);
  for (const item of action.payload.savedItems ?? []) itemsById.set(item.id, item);
  for (const id of action.payload.deletedIds ?? []) itemsById.delete(id);
  return itemsById;
}
