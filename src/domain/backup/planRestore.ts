import type { QueuedImport } from '../import/queuedImport';
import type { PreviousNote } from '../model/place';
import {
  createUpsert,
  type LocalChange,
  type RecordType,
  type StoredRecord,
} from '../model/records';
import type { Backup, BackupRecord } from './backupFile';

export interface DeviceData {
  /** Includes tombstones and retractions. */
  storedRecords: readonly StoredRecord[];
  importQueue: ReadonlyMap<string, QueuedImport>;
  previousNotes: readonly PreviousNote[];
}

export interface RestorePlan {
  /** Records that the device lacks, or holds in an older version. */
  changes: LocalChange[];
  /** Records deleted since the backup. They have no `restoredVersion`, so they get a new one. */
  revivals: LocalChange[];
  /** Records that the device holds in the same or a newer version. */
  keptCount: number;
  queuedImports: QueuedImport[];
  previousNotes: Backup['previousNotes'];
}

type RecordLookup = (type: RecordType, id: string) => StoredRecord | undefined;

/** A place that the backup holds as private stays so, unless the user has published it since. */
function isPrivateInBackup(entry: BackupRecord, stored: StoredRecord | undefined): boolean {
  const isSuperseded = entry.visibilityVersion < (stored?.visibilityVersion ?? 0);
  return entry.type === 'place' && entry.record.isPrivate && !isSuperseded;
}

function isDeletedSince(entry: BackupRecord, stored: StoredRecord | undefined): boolean {
  if (stored?.record !== null) return false;
  // The retraction of a place that this device never held is not a deletion.
  const isRetraction = stored.isPrivate && stored.visibilityVersion > entry.visibilityVersion;
  return !isRetraction && stored.updatedAt > entry.updatedAt;
}

function createChange(entry: BackupRecord, stored: StoredRecord | undefined): LocalChange {
  const { updatedAt, visibilityVersion } = entry;
  if (entry.type !== 'place') {
    return {
      ...createUpsert(entry.type, entry.record),
      restoredVersion: { updatedAt, visibilityVersion },
    };
  }
  const isPrivate = isPrivateInBackup(entry, stored) || (stored?.isPrivate ?? false);
  return {
    ...createUpsert('place', { ...entry.record, isPrivate }),
    restoredVersion: {
      updatedAt,
      visibilityVersion: isPrivate === entry.record.isPrivate ? visibilityVersion : 0,
    },
  };
}

/** Returns the change for a record that is not deleted, or null when the device's version wins. */
function mergeRecord(entry: BackupRecord, stored: StoredRecord | undefined): LocalChange | null {
  if (!stored?.record || entry.updatedAt > stored.updatedAt) return createChange(entry, stored);
  const isMissingRetraction = !stored.isPrivate && isPrivateInBackup(entry, stored);
  if (stored.type !== 'place' || !isMissingRetraction) return null;
  return createUpsert('place', { ...stored.record, isPrivate: true });
}

function getParentPlaceId(entry: BackupRecord): string | null {
  if (entry.type === 'visit') return entry.record.placeId;
  return entry.type === 'rankingEntry' ? entry.record.id : null;
}

function listMissingImports(backup: Backup, device: DeviceData, findStored: RecordLookup) {
  const queuedUrls = new Set(
    Array.from(device.importQueue.values(), (item) => (item.kind === 'link' ? item.url : null)),
  );
  // An item that was resolved since the backup is now a place with the same id.
  return backup.importQueue.filter(
    (item) =>
      !device.importQueue.has(item.id) &&
      !findStored('place', item.id) &&
      !(item.kind === 'link' && queuedUrls.has(item.url)),
  );
}

function listMissingNotes(backup: Backup, device: DeviceData) {
  const getKey = (note: Omit<PreviousNote, 'id'>) => `${note.placeId} ${note.replacedAt}`;
  const keys = new Set(device.previousNotes.map(getKey));
  return backup.previousNotes.filter((note) => !keys.has(getKey(note)));
}

/** Merges `backup` into the device's data. It never deletes, loses a newer record or publishes. */
export function planRestore(backup: Backup, device: DeviceData): RestorePlan {
  const storedByKey = new Map(
    device.storedRecords.map((stored) => [`${stored.type} ${stored.id}`, stored]),
  );
  const findStored: RecordLookup = (type, id) => storedByKey.get(`${type} ${id}`);
  const deletedPlaceIds = new Set<string | null>(
    backup.records
      .filter(
        (entry) =>
          entry.type === 'place' && isDeletedSince(entry, findStored('place', entry.record.id)),
      )
      .map((entry) => entry.record.id),
  );

  const changes: LocalChange[] = [];
  const revivals: LocalChange[] = [];
  for (const entry of backup.records) {
    const stored = findStored(entry.type, entry.record.id);
    const change = mergeRecord(entry, stored);
    if (!change) continue;
    if (isDeletedSince(entry, stored) || deletedPlaceIds.has(getParentPlaceId(entry))) {
      revivals.push({ ...change, restoredVersion: undefined });
    } else {
      changes.push(change);
    }
  }

  return {
    changes,
    revivals,
    keptCount: backup.records.length - changes.length - revivals.length,
    queuedImports: listMissingImports(backup, device, findStored),
    previousNotes: listMissingNotes(backup, device),
  };
}
