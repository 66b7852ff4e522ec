import type {
  PullQuery,
  PullResponse,
  PushRequest,
  PushResponse,
  SyncChange,
} from '../../../src/api/sync';
import { isRetraction } from './fakeRecordStore';
import { FakeHttpError, type FakeServerState, type FakeUser } from './fakeServerState';

/** Small, so that tests exercise paging. */
const PAGE_SIZE = 25;

interface Cursor {
  epoch: string;
  revision: number;
  partnershipId: string | null;
  partnerRevision: number;
}

const isShared = ({ type }: SyncChange) => type === 'place' || type === 'rankingEntry';

function parseCursor(state: FakeServerState, text: string | undefined): Cursor | undefined {
  const cursor = text === undefined ? undefined : (JSON.parse(text) as Cursor);
  if (cursor && cursor.epoch !== state.epoch) throw new FakeHttpError(410, 'cursor_expired');
  return cursor;
}

function readPage({ records }: FakeUser, afterRevision: number) {
  const rows = records.listRowsAfter(afterRevision).slice(0, PAGE_SIZE);
  const revision = rows[PAGE_SIZE - 1]?.revision ?? records.getRevision();
  return {
    changes: rows.map((row) => row.change),
    revision,
    hasMore: revision < records.getRevision(),
  };
}

function notifyPartner({ sockets }: FakeServerState, partnerId: string, change: SyncChange): void {
  if (change.type === 'rankingEntry') sockets.emitToUser(partnerId, 'sync:changed');
  if (change.type !== 'place') return;
  if (isRetraction(change) || change.deleted)
    sockets.emitToUser(partnerId, 'place:remove', { id: change.id });
  else sockets.emitToUser(partnerId, 'place:upsert', change);
}

export function handlePush(
  state: FakeServerState,
  user: FakeUser,
  request: PushRequest,
): PushResponse {
  const cursor = parseCursor(state, request.cursor);
  const previousRevision = user.records.getRevision();
  const outcome = user.records.applyChanges(request.changes);

  const writtenRows = user.records.listRowsAfter(previousRevision);
  if (writtenRows.length > 0) state.sockets.emitToUser(user.account.id, 'sync:changed');
  for (const { change } of writtenRows) {
    if (user.partnership) notifyPartner(state, user.partnership.partner.account.id, change);
  }

  const isCursorCurrent = cursor?.revision === previousRevision;
  return {
    ...outcome,
    serverTime: new Date().toISOString(),
    cursor: isCursorCurrent
      ? JSON.stringify({ ...cursor, revision: user.records.getRevision() })
      : undefined,
  };
}

export function handlePull(state: FakeServerState, user: FakeUser, query: PullQuery): PullResponse {
  const cursor = parseCursor(state, query.since);
  const partnershipId = user.partnership?.id ?? null;
  const isPartnerResumed =
    cursor?.partnershipId === partnershipId && query.restartPartner !== 'true';

  const ownPage = readPage(user, cursor?.revision ?? 0);
  const partnerPage =
    user.partnership &&
    readPage(user.partnership.partner, isPartnerResumed ? cursor.partnerRevision : 0);
  const nextCursor: Cursor = {
    epoch: state.epoch,
    revision: ownPage.revision,
    partnershipId,
    partnerRevision: partnerPage?.revision ?? 0,
  };
  return {
    changes: ownPage.changes,
    partnerChanges: partnerPage?.changes.filter(isShared) ?? [],
    partnershipId,
    cursor: JSON.stringify(nextCursor),
    hasMore: ownPage.hasMore || (partnerPage?.hasMore ?? false),
    serverTime: new Date().toISOString(),
  };
}
