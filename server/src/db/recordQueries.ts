import { and, arrayOverlaps, eq, gt, inArray, lt, lte, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import type { RecordVersion } from '../services/sync/recordVersion.js';
import type { Database, Transaction } from './client.js';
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
const partners = alias(users, 'partners');

/** Serializes the owner's pushes until `transaction` ends, so revisions commit in ascending order. */
export async function lockOwner(transaction: Transaction, ownerId: string) {
  const [owner] = await transaction
    .select({ epoch: currentEpoch, revision: users.revision, partnerId: users.partnerId })
    .from(users)
    .where(eq(users.id, ownerId))
    .for('no key update');
  return owner;
}

/** Reads the revisions of the user and of the partner from one snapshot. */
export async function findLatestRevisions(db: Database, userId: string) {
  const [latest] = await db
    .select({
      epoch: currentEpoch,
      revision: users.revision,
      partnershipId: users.partnershipId,
      partner: { id: partners.id, revision: partners.revision },
    })
    .from(users)
    .leftJoin(partners, eq(partners.id, users.partnerId))
    .where(eq(users.id, userId));
  return latest;
}

/** Returns the owner's records of any type that have one of `ids`. */
export function findVersions(
  transaction: Transaction,
  ownerId: string,
  ids: string[],
): Promise<RecordVersion[]> {
  return transaction
    .select(versionColumns)
    .from(records)
    .where(and(eq(records.ownerId, ownerId), sql`${records.id} = any(${sql.param(ids)}::uuid[])`));
}

export function findDependents(
  transaction: Transaction,
  ownerId: string,
  placeIds: string[],
): Promise<RecordVersion[]> {
  return transaction
    .select(versionColumns)
    .from(records)
    .where(and(eq(records.ownerId, ownerId), arrayOverlaps(records.placeIds, placeIds)));
}

function bindColumn(versions: RecordVersion[], getValue: (version: RecordVersion) => unknown) {
  return sql.param(versions.map(getValue));
}

export async function deleteVersions(
  transaction: Transaction,
  ownerId: string,
  versions: RecordVersion[],
): Promise<void> {
  await transaction.execute(sql`
    delete from records
    where owner_id = ${ownerId} and (type, id) in (select * from unnest(
      ${bindColumn(versions, ({ type }) => type)}::text[],
      ${bindColumn(versions, ({ id }) => id)}::uuid[]
    ))`);
}

/** Stores `versions`, which must be distinct, with the revisions that follow `baseRevision`. */
export async function upsertVersions(
  transaction: Transaction,
  ownerId: string,
  baseRevision: number,
  versions: RecordVersion[],
): Promise<void> {
  await transaction.execute(sql`
    with owner as (
      update users set revision = ${baseRevision + versions.length} where id = ${ownerId}
    )
    insert into records
      (owner_id, revision, type, id, updated_at, visibility_version, retracted, data, place_ids)
    select ${ownerId}::uuid, ${baseRevision}::bigint + ordinal,
      type, id, updated_at, visibility_version, retracted, data, place_ids::uuid[]
    from unnest(
      ${bindColumn(versions, ({ type }) => type)}::text[],
      ${bindColumn(versions, ({ id }) => id)}::uuid[],
      ${bindColumn(versions, ({ updatedAt }) => updatedAt.toISOString())}::timestamptz[],
      ${bindColumn(versions, ({ visibilityVersion }) => visibilityVersion)}::integer[],
      ${bindColumn(versions, ({ retracted }) => retracted)}::boolean[],
      ${bindColumn(versions, ({ data }) => data)}::text[],
      ${bindColumn(versions, ({ placeIds }) => `{${placeIds.join(',')}}`)}::text[]
    ) with ordinality
      as pushed (type, id, updated_at, visibility_version, retracted, data, place_ids, ordinal)
    on conflict (owner_id, id, type) do update set
      revision = excluded.revision,
      updated_at = excluded.updated_at,
      visibility_version = excluded.visibility_version,
      retracted = excluded.retracted,
      data = excluded.data,
      place_ids = excluded.place_ids`);
}

export interface RevisionRange {
  ownerId: string;
  afterRevision: number;
  throughRevision: number;
  /** Every type when absent. */
  types?: RecordVersion['type'][];
}

export interface PageCapacity {
  rowCount: number;
  byteCount: number;
}

/** Lists records in revision order, ending with the row that exhausts `capacity`. */
export function listRecordPage(db: Database, range: RevisionRange, capacity: PageCapacity) {
  const rowByteCount = sql<number>`coalesce(octet_length(${records.data}), 0)`;
  const candidates = db
    .select({
      ...changeColumns,
      revision: records.revision,
      byteCount: rowByteCount.as('byte_count'),
      byteOffset:
        sql<number>`sum(${rowByteCount}) over (order by ${records.revision} rows unbounded preceding) - ${rowByteCount}`.as(
          'byte_offset',
        ),
    })
    .from(records)
    .where(
      and(
        eq(records.ownerId, range.ownerId),
        gt(records.revision, range.afterRevision),
        lte(records.revision, range.throughRevision),
        range.types && inArray(records.type, range.types),
      ),
    )
    .orderBy(records.revision)
    .limit(capacity.rowCount)
    .as('candidates');
  return db
    .select()
    .from(candidates)
    .where(lt(candidates.byteOffset, capacity.byteCount))
    .orderBy(candidates.revision);
}
