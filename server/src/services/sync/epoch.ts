import { randomUUID } from 'node:crypto';
import type { Database } from '../../db/client.js';
import { syncState } from '../../db/schema/sync.js';

/** Expires every cursor, so that each device pushes all its records and pulls from the start. */
export async function rotateSyncEpoch(db: Database): Promise<void> {
  await db.update(syncState).set({ epoch: randomUUID() });
}
