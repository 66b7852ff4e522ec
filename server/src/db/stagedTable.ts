import { Readable } from 'node:stream';
import { setImmediate } from 'node:timers/promises';
import { getTableColumns, getTableName, sql, type Column } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import type { Transaction } from './client.js';
import type { towns, venues } from './schema/placeData.js';

type PlaceTable = typeof towns | typeof venues;

const INSERT_BATCH_SIZE = 1_000;
const PLACE_DATA_LOCK_KEY = 7_460_301;

/** The temporary table that `stageRows` fills. It may be updated before `swapStagedTable`. */
export const STAGED_ROWS = sql.identifier('staged_rows');

/** Waits for other transactions that replace towns or venues, and blocks them until the commit. */
export async function lockPlaceData(transaction: Transaction): Promise<void> {
  await transaction.execute(sql`select pg_advisory_xact_lock(${PLACE_DATA_LOCK_KEY})`);
}

async function* createBatches(rows: AsyncIterable<object> | Iterable<object>) {
  let batch: object[] = [];
  for await (const row of rows) {
    batch.push(row);
    if (batch.length < INSERT_BATCH_SIZE) continue;
    yield batch;
    batch = [];
    // Lets the previous batch reach the socket before the next one is generated.
    await setImmediate();
  }
  yield batch;
}

/** Sends `rows` as one JSON parameter, which is several times faster than a VALUES list. */
async function insertBatch(
  transaction: Transaction,
  table: PlaceTable,
  rows: object[],
): Promise<void> {
  const columns = Object.entries<Column>(getTableColumns(table));
  const columnNames = columns.map(([key]) => sql.identifier(toSnakeCase(key)));
  const fields = columns.map(
    ([key, column]) => sql`${sql.identifier(key)} ${sql.raw(column.getSQLType())}`,
  );
  await transaction.execute(sql`
    insert into ${STAGED_ROWS} ${columnNames}
    select * from json_to_recordset(${JSON.stringify(rows)}) as input(${sql.join(fields, sql`, `)})`);
}

/** Streams `rows` into `STAGED_ROWS`, which has the columns of `table`. */
export async function stageRows<Table extends PlaceTable>(
  transaction: Transaction,
  table: Table,
  rows: AsyncIterable<Table['$inferSelect']> | Iterable<Table['$inferSelect']>,
): Promise<void> {
  await transaction.execute(
    sql`set local work_mem = '64MB'; set local maintenance_work_mem = '256MB'`,
  );
  await transaction.execute(
    sql`create temporary table ${STAGED_ROWS} (like ${table}) on commit drop`,
  );
  // The stream reads one batch ahead, so rows are generated while PostgreSQL inserts.
  for await (const batch of Readable.from(createBatches(rows), { highWaterMark: 2 })) {
    await insertBatch(transaction, table, batch as object[]);
  }
  await transaction.execute(sql`analyze ${STAGED_ROWS} (external_id, search_names)`);
}

async function copyIndexes(transaction: Transaction, tableName: string): Promise<void> {
  const { rows } = await transaction.execute<{ indexdef: string }>(
    sql`select indexdef from pg_indexes where schemaname = 'public' and tablename = ${tableName}`,
  );
  for (const { indexdef } of rows) {
    await transaction.execute(sql.raw(indexdef.replace(' ON public.', ' ON staging.')));
  }
}

/**
 * Replaces `table` with the staged rows and returns their count. The new table is indexed beside the
 * old one, so readers wait only from the final DROP until the commit.
 */
export async function swapStagedTable(
  transaction: Transaction,
  table: PlaceTable,
): Promise<number> {
  const newTable = sql`staging.${table}`;
  await transaction.execute(sql`create schema staging; create table ${newTable} (like ${table})`);
  const { rowCount } = await transaction.execute(
    sql`insert into ${newTable} select * from ${STAGED_ROWS} order by notability desc`,
  );
  await copyIndexes(transaction, getTableName(table));
  await transaction.execute(sql`analyze ${newTable}`);
  // Behind a long reader such as pg_dump, a waiting DROP would block every look-up.
  await transaction.execute(sql`set local lock_timeout = '10s'`);
  await transaction.execute(
    sql`drop table ${table}; alter table ${newTable} set schema public; drop schema staging`,
  );
  return rowCount ?? 0;
}
