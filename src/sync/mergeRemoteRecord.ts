import type { DeviceRecord } from '../db/recordRepository';
import type { Repositories } from '../db/repositories';
import type { RecordChange, StoredRecord } from '../domain/model/records';

/**
 * Positive when `remote` is newer: by `visibilityVersion`, then private before public, then
 * `updatedAt`. Two private versions are equal, because a retraction has no content.
 */
function compareVersions(remote: StoredRecord, local: StoredRecord): number {
  if (remote.visibilityVersion !== local.visibilityVersion)
    return remote.visibilityVersion - local.visibilityVersion;
  if (remote.isPrivate || local.isPrivate)
    return Number(remote.isPrivate) - Number(local.isPrivate);
  return remote.updatedAt - local.updatedAt;
}

function getNotes(stored: StoredRecord | undefined): string | undefined {
  return stored?.type === 'place' ? stored.record?.notes : undefined;
}

/** The device keeps its copy of a retracted place, now private. */
function applyRetraction(retraction: StoredRecord, local: DeviceRecord | undefined): DeviceRecord {
  if (local?.type !== 'place') return { ...retraction, hasLocalNotes: false };
  return {
    ...local,
    record: local.record && { ...local.record, isPrivate: true },
    visibilityVersion: retraction.visibilityVersion,
    isPrivate: true,
  };
}

function applyContent(remote: StoredRecord, local: DeviceRecord | undefined): DeviceRecord {
  return {
    ...remote,
    hasLocalNotes:
      local !== undefined && local.hasLocalNotes && getNotes(local) === getNotes(remote),
  };
}

/**
 * Applies the server's version of a record unless the device's is newer, and returns the change that
 * the store must mirror. The caller provides the transaction.
 */
export function mergeRemoteRecord(
  { records, outbox, previousNotes }: Repositories,
  remote: StoredRecord,
): RecordChange | undefined {
  const { type, id } = remote;
  const local = records.findRecord(type, id);

  if (local) {
    const order = compareVersions(remote, local);
    if (order < 0) outbox.enqueue(type, id);
    // The server breaks a tie, so an unsent version waits for its answer.
    if (order < 0 || (order === 0 && outbox.isEnqueued(type, id))) return undefined;
    outbox.dequeue(type, id);
  }

  const merged = remote.isPrivate ? applyRetraction(remote, local) : applyContent(remote, local);
  records.saveRecord(merged);

  const localNotes = getNotes(local);
  if (localNotes && local?.hasLocalNotes && !merged.hasLocalNotes) {
    previousNotes.addNote({
      placeId: id,
      notes: localNotes,
      replacedAt: new Date(remote.updatedAt).toISOString(),
    });
  }

  // A retraction between the two versions erased the place's dependent records on the server.
  const isRepublished =
    !remote.isPrivate && remote.visibilityVersion > (local?.visibilityVersion ?? 0);
  if (isRepublished) outbox.enqueueDependents(id);
  return merged;
}
