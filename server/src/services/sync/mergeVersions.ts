import type { Rejection } from '../../schemas/sync.js';
import { compareVersions, getRecordKey, type RecordVersion } from './recordVersion.js';
import { scrubTrip } from './scrubTrip.js';

interface MergeResult {
  /** The versions to store, places first. */
  written: RecordVersion[];
  /** The stored dependents of retracted places, to delete without a tombstone. */
  erased: RecordVersion[];
  superseded: RecordVersion[];
  rejected: Rejection[];
}

/**
 * Decides the outcome of a push. `stored` must hold the current version of every pushed record and
 * of every place that they reference, and the dependents of every place that the push retracts.
 */
export function mergeVersions(pushed: RecordVersion[], stored: RecordVersion[]): MergeResult {
  const currentByKey = new Map(stored.map((version) => [getRecordKey(version), version]));
  const writtenByKey = new Map<string, RecordVersion>();
  const supersededKeys = new Set<string>();
  const erased: RecordVersion[] = [];
  const rejected: Rejection[] = [];

  const isPrivatePlace = (id: string) =>
    currentByKey.get(getRecordKey({ type: 'place', id }))?.retracted === true;

  function writeVersion(version: RecordVersion): void {
    currentByKey.set(getRecordKey(version), version);
    writtenByKey.set(getRecordKey(version), version);
  }

  function applyVersion(version: RecordVersion): void {
    const current = currentByKey.get(getRecordKey(version));
    const order = current ? compareVersions(version, current) : 1;
    if (order > 0) writeVersion(version);
    if (order < 0) supersededKeys.add(getRecordKey(version));
  }

  function removePrivateContent(version: RecordVersion): void {
    if (version.type === 'trip') {
      const scrubbed = scrubTrip(version, isPrivatePlace);
      if (scrubbed.data !== version.data) writeVersion(scrubbed);
    } else if (version.placeIds.some(isPrivatePlace)) {
      erased.push(version);
      currentByKey.delete(getRecordKey(version));
    }
  }

  function applyDependent(version: RecordVersion): void {
    if (version.type === 'trip') {
      applyVersion(scrubTrip(version, isPrivatePlace));
    } else if (version.placeIds.some(isPrivatePlace)) {
      const { type, id } = version;
      rejected.push({
        type,
        id,
        reason: 'private_place',
        message: 'The record references a retracted place',
      });
    } else {
      applyVersion(version);
    }
  }

  pushed.filter(({ type }) => type === 'place').forEach(applyVersion);
  stored.forEach(removePrivateContent);
  pushed.filter(({ type }) => type !== 'place').forEach(applyDependent);

  const superseded = [...supersededKeys].flatMap((key) => currentByKey.get(key) ?? []);
  return { written: [...writtenByKey.values()], erased, superseded, rejected };
}
