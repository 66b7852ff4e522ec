import pg from 'pg';

export const DEFAULT_DATABASE_URL = 'postgres://postgres:postgres@localhost:5432/pinfolio';

export function replaceDatabaseName(databaseUrl: string, databaseName: string): string {
  const url = new URL(databaseUrl);
  url.pathname = databaseName;
  return url.href;
}

/** Runs `operation` in the `postgres` database of the cluster that `databaseUrl` names. */
async function useMaintenanceDatabase(
  databaseUrl: string,
  operation: (client: pg.Client, databaseName: string) => Promise<unknown>,
): Promise<void> {
  const client = new pg.Client(replaceDatabaseName(databaseUrl, 'postgres'));
  await client.connect();
  try {
    await operation(client, decodeURIComponent(new URL(databaseUrl).pathname.slice(1)));
  } finally {
    await client.end();
  }
}

export function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  return useMaintenanceDatabase(databaseUrl, async (client, databaseName) => {
    const { rowCount } = await client.query('select from pg_database where datname = $1', [
      databaseName,
    ]);
    if (rowCount === 0) {
      const identifier = pg.escapeIdentifier(databaseName);
      await client.query(`create database ${identifier} template template0 encoding 'UTF8'`);
    }
  });
}

export function dropDatabase(databaseUrl: string): Promise<void> {
  return useMaintenanceDatabase(databaseUrl, (client, databaseName) =>
    client.query(`drop database if exists ${pg.escapeIdentifier(databaseName)} with (force)`),
  );
}

/** Nothing may be connected to the database of `sourceUrl` during the copy. */
export function copyDatabase(sourceUrl: string, targetUrl: string): Promise<void> {
  const source = pg.escapeIdentifier(new URL(sourceUrl).pathname.slice(1));
  return useMaintenanceDatabase(targetUrl, (client, databaseName) =>
    client.query(`create database ${pg.escapeIdentifier(databaseName)} template ${source}`),
  );
}
