import { pushChanges, type PushRejection, type SyncChange } from '../api/sync';
import type { Repositories } from '../db/repositories';
import { applyResponse } from './applyResponse';
import type { SyncContext } from './syncContext';
import { encodeChange } from './wireFormat';

const MAX_BATCH_CHANGE_COUNT = 1000;
/** A UTF-16 code unit takes up to 3 bytes, so this stays under the server's 5 MB. */
const MAX_BATCH_JSON_LENGTH = 1_600_000;

interface BatchItem {
  sequence: number;
  change: SyncChange;
}

function readBatch(repositories: Repositories, afterSequence: number): BatchItem[] {
  const { outbox, records } = repositories;
  const isPrivatePlace = (placeId: string) =>
    records.findRecord('place', placeId)?.isPrivate ?? false;

  const batch: BatchItem[] = [];
  let batchLength = 0;
  for (const { sequence, stored } of outbox.listPending(afterSequence, MAX_BATCH_CHANGE_COUNT)) {
    const change = encodeChange(stored, isPrivatePlace);
    const changeLength = JSON.stringify(change).length;
    if (changeLength > MAX_BATCH_JSON_LENGTH) {
      outbox.reject(sequence, `The record exceeds ${MAX_BATCH_JSON_LENGTH} characters.`);
      continue;
    }
    batchLength += changeLength;
    if (batchLength > MAX_BATCH_JSON_LENGTH) break;
    batch.push({ sequence, change });
  }
  return batch;
}

function restampRecord(
  { records }: Repositories,
  { type, id }: SyncChange,
  serverTime: string,
): void {
  const stored = records.findRecord(type, id);
  if (stored) records.saveRecord({ ...stored, updatedAt: Date.parse(serverTime) });
}

/**
 * Removes accepted rows from the outbox. A restamped row stays for the next push. So does one that
 * was refused for its private place: either a pull makes that place private here too, or this
 * device's newer public version of it reaches the server.
 */
function settleBatch(
  repositories: Repositories,
  batch: BatchItem[],
  rejections: PushRejection[],
  serverTime: string,
): void {
  const rejectionsByKey = new Map(
    rejections.map((rejection) => [`${rejection.type}/${rejection.id}`, rejection]),
  );
  const acceptedSequences: number[] = [];
  for (const { sequence, change } of batch) {
    const rejection = rejectionsByKey.get(`${change.type}/${change.id}`);
    if (!rejection) acceptedSequences.push(sequence);
    else if (rejection.reason === 'invalid')
      repositories.outbox.reject(sequence, rejection.message);
    else if (rejection.reason === 'future_timestamp')
      restampRecord(repositories, change, serverTime);
  }
  repositories.outbox.acknowledge(acceptedSequences);
}

/** Sends each pushable outbox row once, in batches. Sends nothing when there is none. */
export async function pushOutbox(context: SyncContext): Promise<void> {
  const { api, repositories, signal } = context;
  let afterSequence = 0;
  for (;;) {
    const batch = readBatch(repositories, afterSequence);
    const lastItem = batch.at(-1);
    if (!lastItem) return;

    const request = {
      changes: batch.map(({ change }) => change),
      cursor: repositories.syncState.getState().cursor ?? undefined,
      socketId: context.socketId,
    };
    const { rejected, superseded, cursor, serverTime } = await pushChanges(api, request, signal);
    applyResponse(context, { changes: superseded, cursor, serverTime }, () =>
      settleBatch(repositories, batch, rejected, serverTime),
    );
    afterSequence = lastItem.sequence;
  }
}
