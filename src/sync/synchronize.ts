import { hasApiStatus } from '../api/ApiError';
import type { Repositories } from '../db/repositories';
import { pullPages } from './pullPages';
import { pushOutbox } from './pushOutbox';
import type { SyncContext } from './syncContext';

const STALE_EPOCH_STATUS = 410;

/** Makes the next sync push every record and pull from the start. The caller provides the transaction. */
export function resetSyncProgress({ outbox, syncState }: Repositories): void {
  outbox.enqueueAll();
  syncState.updateState({ cursor: null, partnershipId: null });
}

async function exchangeChanges(context: SyncContext): Promise<void> {
  await pushOutbox(context);
  if (context.isUpToDate && context.repositories.outbox.countRecords().pendingCount === 0) return;
  await pullPages(context);
  // The first push may have restamped records, and the pull may have enqueued some.
  await pushOutbox(context);
}

/** Runs one full exchange with the server. Runs must not overlap. */
export async function synchronize(context: SyncContext): Promise<void> {
  try {
    await exchangeChanges(context);
  } catch (error) {
    if (!hasApiStatus(error, STALE_EPOCH_STATUS) || context.signal.aborted) throw error;
    // The server's database was restored from a backup, so it may lack acknowledged records.
    context.repositories.runTransaction(() => resetSyncProgress(context.repositories));
    await exchangeChanges({ ...context, isUpToDate: false });
  }
}
