import { sql } from 'drizzle-orm';

import type { AppDatabase } from './database';
import { syncState } from './schema/sync';

export type SyncState = Omit<typeof syncState.$inferSelect, 'id'>;

const ROW_ID = 1;
const INITIAL_SYNC_STATE: SyncState = {
  account: null,
  cursor: null,
  partnershipId: null,
  partnership: null,
  clockOffsetMs: 0,
};

export function createSyncStateRepository(database: AppDatabase) {
  const selectState = database.select().from(syncState).prepare();
  const upsertProgress = database
    .insert(syncState)
    .values({
      id: ROW_ID,
      cursor: sql.placeholder('cursor'),
      clockOffsetMs: sql.placeholder('clockOffsetMs'),
    })
    .onConflictDoUpdate({
      target: syncState.id,
      set: {
        cursor: sql`coalesce(excluded.cursor, cursor)`,
        clockOffsetMs: sql`excluded.clock_offset_ms`,
      },
    })
    .prepare();

  return {
    getState(): SyncState {
      return selectState.get() ?? INITIAL_SYNC_STATE;
    },

    /** Saves what each sync response reports. A null `cursor` keeps the stored one. */
    saveProgress(progress: Pick<SyncState, 'cursor' | 'clockOffsetMs'>): void {
      upsertProgress.run(progress);
    },

    updateState(fields: Partial<SyncState>): void {
      database
        .insert(syncState)
        .values({ id: ROW_ID, ...fields })
        .onConflictDoUpdate({ target: syncState.id, set: fields })
        .run();
    },
  };
}
