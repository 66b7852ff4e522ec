import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import type pg from 'pg';
import type { Database } from './client.js';

/** One checked-out client. Unlike a Drizzle transaction, it keeps its identity between uses. */
export type Connection = NodePgDatabase & { $client: pg.PoolClient };

/** Calls `create` once for each key. Use it to build and prepare a frequent query only once. */
export function memoizeByKey<Key extends object, Value>(create: (key: Key) => Value) {
  const valueByKey = new WeakMap<Key, Value>();
  return (key: Key): Value => {
    const value = valueByKey.get(key) ?? create(key);
    valueByKey.set(key, value);
    return value;
  };
}

const getConnection = memoizeByKey((client: pg.PoolClient): Connection =>
  drizzle({ client, casing: 'snake_case' }),
);

/** Runs `operation` in a transaction that includes the queries prepared for its `Connection`. */
export async function runInTransaction<Result>(
  db: Database,
  operation: (connection: Connection) => Promise<Result>,
): Promise<Result> {
  const connection = getConnection(await db.$client.connect());
  try {
    return await connection.transaction(() => operation(connection));
  } finally {
    connection.$client.release();
  }
}
