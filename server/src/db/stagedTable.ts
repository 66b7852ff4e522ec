import { getTableName, sql } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import type { Transaction } from './client.js';
import type { towns, venues } from './schema/placeData.js';

type PlaceTable = typeof towns | typeof venues;

const INSERT_BATCH_SIZE = 2_000;
const PLACE_DATA_LOCK_KEY = 7_460_301;

/** The temporary table that `stageRows` fills. It may be updated before `swapStagedTable`. */
export const STAGED_ROWS = sql.identifier('staged_rows');

/** Waits for other transactions that replace towns or venues, and blocks them until the commit. */
export async function lockPlaceData(transaction: Transaction): Promise<void> {
  await transaction.execute(sql`select pg_advisory_xact_lock(${PLACE_DATA_LOCK_KEY})`);
}

/** Sends `rows` as one JSON parameter, which is several times faster than a VALUES list. */
async function insertBatch(transaction: Transaction, rows: object[]): Promise<void> {
  const columnNames = new Map(Object.keys(rows[0] ?? {}).map((key) => [key, toSnakeCase(key)]));
  const records = rows.map((row) =>
    Object.fromEntries(
      Object.entries(row).map(([key, value]) => [columnNames.get(key) ?? key, value]),
    ),
  );
  await transaction.execute(sql`
    insert into ${STAGED_ROWS}
    select * from json_populate_recordset(null::${STAGED_ROWS}, ${JSON.stringify(records)})`);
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
  let batch: object[] = [];
  for await (const row of rows) {
    batch.push(row);
    if (batch.length < INSERT_BATCH_SIZE) continue;
    await insertBatch(transaction, batch);
    batch = [];
  }
  await insertBatch(transaction, batch);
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
 * Replaces `table` with the staged rows, one per `externalId`, and returns their count. The new table
 * is indexed beside the old one, so readers wait only from the final DROP until the commit.
 */
export async function swapStagedTable(
  transaction: Transaction,
  table: PlaceTable,
): Promise<number> {
  const newTable = sql`staging.${table}`;
  await transaction.execute(sql`create schema staging; create table ${newTable} (like ${table})`);
  const { rowCount } = await transaction.execute(sql`
    insert into ${newTable}
    select * from (select distinct on (external_id collate "C") * from ${STAGED_ROWS}) as unique_rows
    order by notability desc`);
  await copyIndexes(transaction, getTableName(table));
  await transaction.execute(sql`analyze ${newTable}`);
  await transaction.execute(
    sql`drop table ${table}; alter table ${newTable} set schema public; drop schema staging`,
  );
  return rowCount ?? 0;
}
