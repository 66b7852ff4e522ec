import { drizzle } from 'drizzle-orm/sql-js';
import initSqlJs from 'sql.js';
import wasmUrl from 'sql.js/dist/sql-wasm-browser.wasm';

import { migrateDatabase, type AppDatabase } from '../../src/db/database';
import { previewOptions } from './options';
import { readDatabaseFile, writeDatabaseFile } from './storage';

/** Opens the scenario's SQLite file in memory, and saves it after each task that writes to it. */
export async function openPreviewDatabase() {
  const [sqlJs, file] = await Promise.all([
    initSqlJs({ locateFile: () => wasmUrl }),
    readDatabaseFile(),
  ]);
  const client = new sqlJs.Database(file);
  let isReadOnly = false;
  let isSaveQueued = false;
  let lastSave = Promise.resolve();

  function setReadOnly(nextIsReadOnly: boolean) {
    isReadOnly = nextIsReadOnly;
    client.run(`pragma query_only = ${isReadOnly}`);
  }

  function saveFile() {
    isSaveQueued = false;
    const bytes = client.export();
    // Exporting reopens the connection, which resets its pragmas.
    setReadOnly(isReadOnly);
    return writeDatabaseFile(bytes);
  }

  function queueSaveIfWriting(query: string) {
    if (isSaveQueued || previewOptions.isProfiling || /^\s*select/i.test(query)) return;
    isSaveQueued = true;
    lastSave = lastSave.then(saveFile);
  }

  const database: AppDatabase = drizzle(client, { logger: { logQuery: queueSaveIfWriting } });
  await migrateDatabase(database);
  return { database, setReadOnly, waitUntilSaved: () => lastSave };
}

export type PreviewDatabase = Awaited<ReturnType<typeof openPreviewDatabase>>;
