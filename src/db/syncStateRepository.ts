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

  return {
    getState(): SyncState {
      return selectState.get() ?? INITIAL_SYNC_STATE;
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
