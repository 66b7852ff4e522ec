import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import pg from 'pg';
import type { Logger } from 'pino';

const CONNECTION_TIMEOUT_MS = 10_000;

export type Database = NodePgDatabase & { $client: pg.Pool };
export type Transaction = Parameters<Parameters<Database['transaction']>[0]>[0];
export type QueryExecutor = Database | Transaction;

/**
 * Releases a checked-out client when its connection ends. Otherwise the Socket.IO adapter's LISTEN
 * client, and a Drizzle transaction whose BEGIN fails, would each hold a pool slot for ever.
 */
function releaseDisconnectedClients(pool: pg.Pool): void {
  const checkedOutClients = new Set<pg.PoolClient>();
  pool.on('acquire', (client) => checkedOutClients.add(client));
  pool.on('release', (_error, client) => checkedOutClients.delete(client));
  pool.on('connect', (client) => {
    client.once('end', () => {
      if (checkedOutClients.has(client)) client.release(true);
    });
  });
}

/** Creates a pool whose clients survive a PostgreSQL restart without an unhandled `error` event. */
export function createPool(databaseUrl: string, logger: Logger): pg.Pool {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  const logError = (err: Error) => logger.warn({ err }, 'Database connection lost');
  pool.on('error', logError);
  pool.on('connect', (client) => client.on('error', logError));
  releaseDisconnectedClients(pool);
  return pool;
}

/** Connects on the first query. Close it with `db.$client.end()`. */
export function createDatabase(databaseUrl: string, logger: Logger): Database {
  return drizzle({ client: createPool(databaseUrl, logger), casing: 'snake_case' });
}
