import type { AppDatabase } from './database';
import { createEventCacheRepository } from './eventCacheRepository';
import { createImportQueueRepository } from './importQueueRepository';
import { createOutboxRepository } from './outboxRepository';
import { createPartnerRepository } from './partnerRepository';
import { createPreviousNoteRepository } from './previousNoteRepository';
import { createRecordRepository } from './recordRepository';
import { createStagedImportRepository } from './stagedImportRepository';
import { createSyncStateRepository } from './syncStateRepository';

export function createRepositories(database: AppDatabase) {
  return {
    records: createRecordRepository(database),
    outbox: createOutboxRepository(database),
    syncState: createSyncStateRepository(database),
    partner: createPartnerRepository(database),
    previousNotes: createPreviousNoteRepository(database),
    stagedImports: createStagedImportRepository(database),
    importQueue: createImportQueueRepository(database),
    eventCache: createEventCacheRepository(database),

    /** Runs synchronous repository calls atomically. Transactions do not nest. */
    runTransaction<Result>(callback: () => Result): Result {
      return database.transaction(callback);
    },
  };
}

export type Repositories = ReturnType<typeof createRepositories>;
