import { eq, sql, type SQL } from 'drizzle-orm';

import type { AppDatabase } from './database';
import { selectDocuments } from './importQueueRepository';
import { stagedImports } from './schema/imports';

type StagingTarget = typeof stagedImports.$inferSelect.target;

export function createStagedImportRepository(database: AppDatabase) {
  return {
    stageDocuments(
      importBatchId: string,
      target: StagingTarget,
      documents: readonly { id: string }[],
    ): void {
      database.run(
        sql`insert into ${stagedImports} (import_batch_id, target, id, data) select ${importBatchId}, ${target}, id, data from (${selectDocuments(documents)})`,
      );
    },

    /** Returns a query for the `id` and `data` of the staged documents. */
    selectStaged(importBatchId: string, target: StagingTarget): SQL {
      return sql`select id, data from ${stagedImports} where import_batch_id = ${importBatchId} and target = ${target} order by sequence`;
    },

    deleteBatch(importBatchId: string): void {
      database.delete(stagedImports).where(eq(stagedImports.importBatchId, importBatchId)).run();
    },

    /** Call at start, when any staged row is from an import that was interrupted. */
    deleteAbandonedBatches(): void {
      database.delete(stagedImports).run();
    },
  };
}
