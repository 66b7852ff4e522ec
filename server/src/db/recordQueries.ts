import { and, arrayOverlaps, eq, gt, lt, lte, not, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import type { RecordVersion } from '../services/sync/recordVersion.js';
import type { Database } from './client.js';
import { memoizeByKey, type Connection } from './preparedQueries.js';
import { users } from './schema/accounts.js';
import { records, syncState } from './schema/sync.js';

const changeColumns = {
  type: records.type,
  id: records.id,
  updatedAt: records.updatedAt,
  visibilityVersion: records.visibilityVersion,
  retracted: records.retracted,
  data: records.data,
};
const versionColumns = { ...changeColumns, placeIds: records.placeIds };
const currentEpoch = sql<string>`(select epoch from ${syncState})`;
const isOwnerRecord = eq(records.ownerId, sql.placeholder('ownerId'));

const prepareOwnerLock = memoizeByKey((connection: Connection) =>
  connection
    .select({
      epoch: currentEpoch,
      revision: users.revision,
      partnerId: users.partnerId,
      isSharingPaused: users.isSharingPaused,
    })
    .from(users)
    .where(eq(users.id, sql.placeholder('ownerId')))
    .for('no key update')
    .prepare('lock_owner'),
);

/** Serializes the owner's pushes until the transaction ends, so revisions commit in ascending order. */
export async function lockOwner(connection: Connection, ownerId: string) {
  const [owner] = await prepareOwnerLock(connection).execute({ ownerId });
  return owner;
}

const prepareLatestRevisions = memoizeByKey((db: Database) => {
  const partners = alias(users, 'partners');
  return db
    .select({
      epoch: currentEpoch,
      revision: users.revision,
      partnershipId: users.partnershipId,
      isSharingPaused: users.isSharingPaused,
      partner: { id: partners.id, revision: partners.revision },
    })
    .from(users)
    .leftJoin(partners, and(eq(partners.id, users.partnerId), not(partners.isSharingPaused)))
    .where(eq(users.id, sql.placeholder('userId')))
    .prepare('find_latest_revisions');
});

/** Reads the revisions of the user and, unless its sharing is paused, the partner in one snapshot. */
export async function findLatestRevisions(db: Database, userId: string) {
  const [latest] = await prepareLatestRevisions(db).execute({ userId });
  return latest;
}

const prepareVersions = memoizeByKey((connection: Connection) =>
  connection
    .select(versionColumns)
    .from(records)
    .where(and(isOwnerRecord, sql`${records.id} = any(${sql.placeholder('ids')}::uuid[])`))
    .prepare('find_versions'),
);

/** Returns the owner's records of any type that have one of `ids`. */
export function findVersions(
  connection: Connection,
  ownerId: string,
  ids: string[],
): Promise<RecordVersion[]> {
  return prepareVersions(connection).execute({ ownerId, ids });
}

export function findDependents(
  connection: Connection,
  ownerId: string,
  placeIds: string[],
): Promise<RecordVersion[]> {
  return connection
    .select(versionColumns)
    .from(records)
    .where(and(eq(records.ownerId, ownerId), arrayOverlaps(records.placeIds, placeIds)));
}

export async function deleteVersions(
  connection: Connection,
  ownerId: string,
  versions: RecordVersion[],
): Promise<void> {
  const types = sql.param(versions.map(({ type }) => type));
  const ids = sql.param(versions.map(({ id }) => id));
  await connection.execute(sql`
    delete from records
    where owner_id = ${ownerId}
      and (type, id) in (select * from unnest(${types}::text[], ${ids}::uuid[]))`);
}

const UPSERT_VERSIONS_SQL = `
  with owner as (update users set revision = $2::bigint + cardinality($3::text[]) where id = $1)
  insert into records
    (owner_id, revision, type, id, updated_at, visibility_version, retracted, data, place_ids)
  select $1, $2 + ordinal, type, id, updated_at, visibility_version, retracted, data, place_ids::uuid[]
  from unnest($3, $4::uuid[], $5::timestamptz[], $6::int[], $7::boolean[], $8::text[], $9::text[])
    with ordinality
    as pushed (type, id, updated_at, visibility_version, retracted, data, place_ids, ordinal)
  on conflict (owner_id, id, type) do update set
    revision = excluded.revision,
    updated_at = excluded.updated_at,
    visibility_version = excluded.visibility_version,
    retracted = excluded.retracted,
    data = excluded.data,
    place_ids = excluded.place_ids`;

/** Stores `versions`, which must be distinct, with the revisions that follow `baseRevision`. */
export async function upsertVersions(
  connection: Connection,
  ownerId: string,
  baseRevision: number,
  versions: RecordVersion[],
): Promise<void> {
  await connection.$client.query({
    name: 'upsert_versions',
    text: UPSERT_VERSIONS_SQL,
    values: [
      ownerId,
      baseRevision,
      versions.map(({ type }) => type),
      versions.map(({ id }) => id),
      versions.map(({ updatedAt }) => updatedAt.toISOString()),
      versions.map(({ visibilityVersion }) => visibilityVersion),
      versions.map(({ retracted }) => retracted),
      versions.map(({ data }) => data),
      versions.map(({ placeIds }) => `{${placeIds.join(',')}}`),
    ],
  });
}

export interface RevisionRange {
  ownerId: string;
  afterRevision: number;
  throughRevision: number;
  types: readonly RecordVersion['type'][];
}

export interface PageCapacity {
  rowCount: number;
  byteCount: number;
}

const prepareRecordPage = memoizeByKey((db: Database) => {
  const rowByteCount = sql<number>`coalesce(octet_length(${records.data}), 0)`;
  const runningByteCount = sql`sum(${rowByteCount}) over (order by ${records.revision} rows unbounded preceding)`;
  const candidates = db
    .select({
      ...changeColumns,
      revision: records.revision,
      byteCount: rowByteCount.as('byte_count'),
      byteOffset: sql<number>`${runningByteCount} - ${rowByteCount}`.as('byte_offset'),
    })
    .from(records)
    .where(
      and(
        isOwnerRecord,
        gt(records.revision, sql.placeholder('afterRevision')),
        lte(records.revision, sql.placeholder('throughRevision')),
        sql`${records.type} = any(${sql.placeholder('types')}::text[])`,
      ),
    )
    .orderBy(records.revision)
    .limit(sql.placeholder('rowCount'))
    .as('candidates');
  return db
    .select()
    .from(candidates)
    .where(lt(candidates.byteOffset, sql.placeholder('byteCount')))
    .orderBy(candidates.revision)
    .prepare('list_record_page');
});

/** Lists records in revision order, ending with the row that exhausts `capacity`. */
export function listRecordPage(db: Database, range: RevisionRange, capacity: PageCapacity) {
  return prepareRecordPage(db).execute({ ...range, ...capacity });
}
