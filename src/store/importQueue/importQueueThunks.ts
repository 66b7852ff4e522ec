import type { QueuedImport, QueuedLink } from '../../domain/import/queuedImport';
import type { Place, PlaceFields } from '../../domain/model/place';
import { createUpsert, type LocalChange } from '../../domain/model/records';
import { commitChanges } from '../atlas/commitChanges';
import { buildPlace, updatePlace } from '../places/placeThunks';
import type { AppThunk } from '../types';
import { importQueueChanged, type ImportQueueChange } from './importQueueReducer';

/** Writes a change to the queue, and any `recordChanges`, in one transaction. */
export function commitImportQueueChange(
  change: ImportQueueChange,
  recordChanges: readonly LocalChange[] = [],
): AppThunk {
  return (dispatch, _getState, { repositories }) => {
    function writeQueueRows() {
      repositories.importQueue.saveItems(change.savedItems ?? []);
      repositories.importQueue.deleteItems(change.deletedIds ?? []);
    }
    if (recordChanges.length > 0) dispatch(commitChanges(recordChanges, writeQueueRows));
    else repositories.runTransaction(writeQueueRows);
    dispatch(importQueueChanged(change));
  };
}

/** Queues a short link, or returns the item that already holds `url`. */
export function enqueueLink(url: string, sharedText: string): AppThunk<QueuedLink> {
  return (dispatch, getState, { adapters }) => {
    for (const item of getState().importQueue.values()) {
      if (item.kind === 'link' && item.url === url) return item;
    }
    const link: QueuedLink = {
      kind: 'link',
      id: adapters.createId(),
      createdAt: adapters.clock.now().toISOString(),
      url,
      sharedText,
      expandedUrl: null,
      hasFailed: false,
      candidates: null,
    };
    dispatch(commitImportQueueChange({ savedItems: [link] }));
    return link;
  };
}

/** Does nothing when the item has left the queue, as it may during a request. */
export function updateQueuedImport(item: QueuedImport): AppThunk {
  return (dispatch, getState) => {
    if (getState().importQueue.has(item.id))
      dispatch(commitImportQueueChange({ savedItems: [item] }));
  };
}

/** Commit the returned change to undo it. */
export function removeQueuedImports(ids: readonly string[]): AppThunk<ImportQueueChange> {
  return (dispatch, getState) => {
    const savedItems = ids.flatMap((id) => getState().importQueue.get(id) ?? []);
    dispatch(commitImportQueueChange({ deletedIds: ids }));
    return { savedItems };
  };
}

/**
 * Saves the item as a place and dequeues it. The place takes the id of the
 * item, so an older backup cannot queue it again. A pin updates its existing place.
 */
export function resolveQueuedImport(id: string, fields: PlaceFields): AppThunk<Place> {
  return (dispatch, getState) => {
    const pinnedPlace = getState().atlas.place.get(id);
    if (pinnedPlace) {
      dispatch(updatePlace(id, fields));
      dispatch(commitImportQueueChange({ deletedIds: [id] }));
      return { ...pinnedPlace, ...fields };
    }
    const place = { ...dispatch(buildPlace(fields)), id };
    dispatch(commitImportQueueChange({ deletedIds: [id] }, [createUpsert('place', place)]));
    return place;
  };
}
