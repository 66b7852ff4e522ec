import type { Database } from '../../db/client.js';
import {
  findLatestRevisions,
  listRecordPage,
  type PageCapacity,
  type RevisionRange,
} from '../../db/recordQueries.js';
import { records } from '../../db/schema/sync.js';
import type { Dependencies } from '../../dependencies.js';
import { createUnauthorizedError } from '../../http/errors.js';
import type { Change, PullQuery, PullResponse } from '../../schemas/sync.js';
import { decodeCursor, encodeCursor } from './cursor.js';
import { resumeSharing } from './epoch.js';
import { convertToChange, SHARED_TYPES } from './recordVersion.js';

const PAGE_CAPACITY: PageCapacity = { rowCount: 2000, byteCount: 2 * 1024 * 1024 };

interface Page {
  changes: Change[];
  /** The revision after which the next pull continues. */
  revision: number;
  hasMore: boolean;
  remainingCapacity: PageCapacity;
}

function isExhausted({ rowCount, byteCount }: PageCapacity): boolean {
  return rowCount <= 0 || byteCount <= 0;
}

async function readPage(db: Database, range: RevisionRange, capacity: PageCapacity): Promise<Page> {
  const canSkipQuery = range.afterRevision >= range.throughRevision || isExhausted(capacity);
  const rows = canSkipQuery ? [] : await listRecordPage(db, range, capacity);
  const remainingCapacity = {
    rowCount: capacity.rowCount - rows.length,
    byteCount: rows.reduce((byteCount, row) => byteCount - row.byteCount, capacity.byteCount),
  };
  const revision = isExhausted(remainingCapacity)
    ? (rows.at(-1)?.revision ?? range.afterRevision)
    : range.throughRevision;
  return {
    changes: rows.map(convertToChange),
    revision,
    hasMore: revision < range.throughRevision,
    remainingCapacity,
  };
}

/**
 * Returns the page of changes after the cursor `since`. Each range ends at the revision that was
 * read together with the partnership, so a record written after an unlink is never included.
 */
export async function pullChanges(
  dependencies: Dependencies,
  userId: string,
  { since, restartPartner }: PullQuery,
): Promise<PullResponse> {
  const { db } = dependencies;
  const latest = await findLatestRevisions(db, userId);
  if (!latest) throw createUnauthorizedError();
  const { epoch, partnershipId, partner } = latest;
  const cursor = since ? decodeCursor(since, latest) : undefined;
  // After a restore, a device pulls from the start only once it has pushed its retractions.
  if (latest.isSharingPaused && !cursor) await resumeSharing(dependencies, userId);

  const ownRange = {
    ownerId: userId,
    afterRevision: cursor?.revision ?? 0,
    throughRevision: latest.revision,
    types: records.type.enumValues,
  };
  const ownPage = await readPage(db, ownRange, PAGE_CAPACITY);

  const canResumePartner = cursor?.partnershipId === partnershipId && restartPartner !== 'true';
  const partnerRange = partner && {
    ownerId: partner.id,
    afterRevision: canResumePartner ? cursor.partnerRevision : 0,
    throughRevision: partner.revision,
    types: SHARED_TYPES,
  };
  const partnerPage = partnerRange && (await readPage(db, partnerRange, ownPage.remainingCapacity));

  return {
    changes: ownPage.changes,
    partnerChanges: partnerPage?.changes ?? [],
    partnershipId,
    cursor: encodeCursor({
      epoch,
      revision: ownPage.revision,
      partnershipId,
      partnerRevision: partnerPage?.revision ?? 0,
    }),
    hasMore: ownPage.hasMore || (partnerPage?.hasMore ?? false),
    serverTime: new Date().toISOString(),
  };
}
