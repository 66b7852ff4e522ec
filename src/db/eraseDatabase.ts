import { sql } from 'drizzle-orm';

import type { AppDatabase } from './database';

/** Empties every table except SQLite's own and the migration journal. */
export function eraseDatabase(database: AppDatabase): void {
  const tables = database.all<{ name: string }>(
    sql`select name from sqlite_master where type = 'table' and name not glob 'sqlite_*' and name not glob '__drizzle_*'`,
  );
  database.transaction(() => {
    for (const { name } of tables) database.run(sql`delete from ${sql.identifier(name)}`);
  });
  // Deleted rows stay in the file's free pages and in the write-ahead log until both are rebuilt.
  database.run(sql`vacuum`);
  database.all(sql`pragma wal_checkpoint(truncate)`);
}
