import { runInTransaction, type Connection } from '../../db/preparedQueries.js';
import {
  deleteVersions,
  findDependents,
  findVersions,
  lockOwner,
  upsertVersions,
} from '../../db/recordQueries.js';
import type { Dependencies } from '../../dependencies.js';
import { createUnauthorizedError } from '../../http/errors.js';
import type { PushRequest, PushResponse } from '../../schemas/sync.js';
import { emitRecordEvents } from '../realtime/events.js';
import { decodeCursor, encodeCursor } from './cursor.js';
import { mergeVersions } from './mergeVersions.js';
import {
  convertToChange,
  convertToVersion,
  getRecordKey,
  type RecordVersion,
} from './recordVersion.js';
import { validateChanges } from './validateChanges.js';

async function loadAffectedVersions(
  connection: Connection,
  ownerId: string,
  pushed: RecordVersion[],
) {
  const retractedIds = pushed.filter(({ retracted }) => retracted).map(({ id }) => id);
  const dependents =
    retractedIds.length > 0 ? await findDependents(connection, ownerId, retractedIds) : [];
  const ids = new Set(pushed.flatMap(({ id, placeIds }) => [id, ...placeIds]));
  const versions = [...dependents, ...(await findVersions(connection, ownerId, [...ids]))];
  return [...new Map(versions.map((version) => [getRecordKey(version), version])).values()];
}

async function storeVersions(
  connection: Connection,
  ownerId: string,
  pushed: RecordVersion[],
  cursorText: string | undefined,
) {
  const owner = await lockOwner(connection, ownerId);
  if (!owner) throw createUnauthorizedError();
  const cursor = cursorText ? decodeCursor(cursorText, owner) : undefined;

  const result = mergeVersions(pushed, await loadAffectedVersions(connection, ownerId, pushed));
  const { written, erased } = result;
  if (erased.length > 0) await deleteVersions(connection, ownerId, erased);
  if (written.length > 0) await upsertVersions(connection, ownerId, owner.revision, written);

  const advancedCursor =
    cursor?.revision === owner.revision
      ? encodeCursor({ ...cursor, revision: owner.revision + written.length })
      : undefined;
  const partnerId = owner.isSharingPaused ? null : owner.partnerId;
  return { ...result, partnerId, advancedCursor };
}

/** Applies the valid changes of `request` in one transaction. Repeating a push changes nothing. */
export async function pushChanges(
  { db, sockets }: Dependencies,
  ownerId: string,
  request: PushRequest,
): Promise<PushResponse> {
  const { changes, rejected } = validateChanges(request.changes, new Date());
  const pushed = changes.map(convertToVersion);
  const result = await runInTransaction(db, (connection) =>
    storeVersions(connection, ownerId, pushed, request.cursor),
  );
  emitRecordEvents(sockets, ownerId, result.partnerId, result.written, request.socketId);
  return {
    rejected: [...rejected, ...result.rejected],
    superseded: result.superseded.map(convertToChange),
    serverTime: new Date().toISOString(),
    cursor: result.advancedCursor,
  };
}
