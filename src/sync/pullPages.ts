import { pullChanges, type PullResponse, type SyncChange } from '../api/sync';
import {
  createDeletion,
  type PartnerRecordType,
  type RecordChange,
  type StoredRecord,
} from '../domain/model/records';
import { applyResponse } from './applyResponse';
import type { SyncContext } from './syncContext';
import { decodeChange } from './wireFormat';

function decodePartnerChange(change: SyncChange): RecordChange<PartnerRecordType>[] {
  const decoded = decodeChange(change) as StoredRecord<PartnerRecordType>;
  // The server erases a retracted place's ranking entry without a tombstone.
  return decoded.isPrivate ? [decoded, createDeletion('rankingEntry', decoded.id)] : [decoded];
}

function applyPage(context: SyncContext, page: PullResponse): void {
  const { partner, syncState } = context.repositories;
  const { cursor, partnershipId } = syncState.getState();
  // Either way the server sends the partner's records from the start, or none without a partner.
  const isPartnerDataStale = cursor === null || page.partnershipId !== partnershipId;
  const partnerChanges = page.partnerChanges.flatMap(decodePartnerChange);

  applyResponse(context, page, () => {
    if (isPartnerDataStale) {
      partner.deleteAll();
      syncState.updateState({ partnershipId: page.partnershipId });
    }
    for (const change of partnerChanges) partner.applyChange(change);
  });

  if (isPartnerDataStale) context.onPartnerRecordsCleared();
  if (partnerChanges.length > 0) context.onPartnerRecordsChanged(partnerChanges);
}

/** Pulls until the device has every change of the user and the partner. */
export async function pullPages(context: SyncContext): Promise<void> {
  let hasMore = true;
  while (hasMore) {
    const { cursor, partnershipId } = context.repositories.syncState.getState();
    // The cursor may be past partner records that the device dropped when its session ended.
    const restartPartner = partnershipId === null ? 'true' : undefined;
    const query = { since: cursor ?? undefined, restartPartner } as const;
    const page = await pullChanges(context.api, query, context.signal);
    applyPage(context, page);
    hasMore = page.hasMore;
  }
}
