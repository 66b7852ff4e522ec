import { writeNewPlaces } from '../../db/writeLocalChanges';
import { buildImportRecords } from '../../domain/import/buildImportRecords';
import {
  listNewRows,
  type ImportOptions,
  type ImportPlan,
  type PlannedRow,
} from '../../domain/import/planImport';
import type { QueuedImport } from '../../domain/import/queuedImport';
import type { Place } from '../../domain/model/place';
import { createUpsert } from '../../domain/model/records';
import type { Task } from '../../domain/task';
import { recordsChanged } from '../atlas/atlasReducer';
import { localChangesCommitted } from '../atlas/commitChanges';
import { importQueueChanged } from '../importQueue/importQueueReducer';
import { commitImportQueueChange } from '../importQueue/importQueueThunks';
import { deletePlaces } from '../places/placeThunks';
import type { AppThunk, ThunkDependencies } from '../types';
import { runTask, type TaskControls } from './runTask';

const CHUNK_ROW_COUNT = 200;

export interface ImportBatch {
  id: string;
  places: Place[];
  queuedImports: QueuedImport[];
}

function* stageRows(
  importBatchId: string,
  rows: readonly PlannedRow[],
  options: ImportOptions,
  { adapters, repositories }: ThunkDependencies,
): Task<ImportBatch> {
  const batch: ImportBatch = { id: importBatchId, places: [], queuedImports: [] };
  const createdAt = adapters.clock.now().toISOString();

  for (let start = 0; start < rows.length; start += CHUNK_ROW_COUNT) {
    const records = rows
      .slice(start, start + CHUNK_ROW_COUNT)
      .map((row) => buildImportRecords(row, options, { id: adapters.createId(), createdAt }));
    const places = records.flatMap(({ place }) => place ?? []);
    const queuedImports = records.flatMap(({ queuedImport }) => queuedImport ?? []);
    repositories.runTransaction(() => {
      repositories.stagedImports.stageDocuments(importBatchId, 'place', places);
      repositories.stagedImports.stageDocuments(importBatchId, 'queuedImport', queuedImports);
    });
    batch.places.push(...places);
    batch.queuedImports.push(...queuedImports);
    yield (start + records.length) / rows.length;
  }
  return batch;
}

function activateBatch({ id, places, queuedImports }: ImportBatch): AppThunk {
  return (dispatch, _getState, { adapters, repositories }) => {
    const { stagedImports, importQueue } = repositories;
    repositories.runTransaction(() => {
      writeNewPlaces(
        repositories,
        stagedImports.selectStaged(id, 'place'),
        adapters.clock.now().getTime(),
      );
      importQueue.saveFromQuery(stagedImports.selectStaged(id, 'queuedImport'));
      stagedImports.deleteBatch(id);
    });
    dispatch(recordsChanged(places.map((place) => createUpsert('place', place))));
    dispatch(importQueueChanged({ savedItems: queuedImports }));
    dispatch(localChangesCommitted());
  };
}

/** Adds all of the plan's new rows, or none of them when it fails or is aborted. */
export function importPlaces(
  plan: ImportPlan,
  options: ImportOptions,
  controls: TaskControls = {},
): AppThunk<Promise<ImportBatch>> {
  return async (dispatch, _getState, dependencies) => {
    const importBatchId = dependencies.adapters.createId();
    try {
      const batch = await runTask(
        stageRows(importBatchId, listNewRows(plan), options, dependencies),
        controls,
      );
      dispatch(activateBatch(batch));
      return batch;
    } catch (error) {
      dependencies.repositories.stagedImports.deleteBatch(importBatchId);
      throw error;
    }
  };
}

/** Also deletes the places that geocoding has made from the batch's queued rows, which keep their ids. */
export function undoImport({ places, queuedImports }: ImportBatch): AppThunk {
  return (dispatch) => {
    const queuedIds = queuedImports.map((item) => item.id);
    dispatch(deletePlaces([...new Set([...places.map((place) => place.id), ...queuedIds])]));
    dispatch(commitImportQueueChange({ deletedIds: queuedIds }));
  };
}
