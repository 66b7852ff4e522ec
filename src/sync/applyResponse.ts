import type { SyncChange } from '../api/sync';
import type { RecordChange } from '../domain/model/records';
import { mergeRemoteRecord } from './mergeRemoteRecord';
import type { SyncContext } from './syncContext';
import { decodeChange } from './wireFormat';

interface SyncResponse {
  changes: readonly SyncChange[];
  cursor?: string | undefined;
  serverTime: string;
}

/**
 * Commits a response's records, cursor and clock offset together, after `writeRelatedRows`. Throws,
 * and writes nothing, when the session has ended.
 */
export function applyResponse(
  context: SyncContext,
  { changes, cursor, serverTime }: SyncResponse,
  writeRelatedRows: () => void,
): void {
  const { repositories, clock, signal } = context;
  if (signal.aborted) throw new Error('The session ended during the sync request.');

  const clockOffsetMs = Date.parse(serverTime) - clock.now().getTime();
  const mergedChanges: RecordChange[] = [];
  repositories.runTransaction(() => {
    writeRelatedRows();
    for (const change of changes) {
      const merged = mergeRemoteRecord(repositories, decodeChange(change));
      if (merged) mergedChanges.push(merged);
    }
    repositories.syncState.saveProgress({ clockOffsetMs, cursor: cursor ?? null });
  });
  if (mergedChanges.length > 0) context.onRecordsMerged(mergedChanges);
}
