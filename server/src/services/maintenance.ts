import { lt } from 'drizzle-orm';
import type { Database } from '../db/client.js';
import { sessions, signInCodes } from '../db/schema/accounts.js';
import { rateLimitCounters } from '../db/schema/infrastructure.js';
import type { Dependencies } from '../dependencies.js';
import { disconnectInactiveSessions } from './realtime/socketServer.js';

const MAINTENANCE_INTERVAL_MS = 60_000;

async function deleteExpiredRows(db: Database): Promise<void> {
  const now = new Date();
  await db.delete(signInCodes).where(lt(signInCodes.expiresAt, now));
  await db.delete(sessions).where(lt(sessions.expiresAt, now));
  await db.delete(rateLimitCounters).where(lt(rateLimitCounters.expire, now.getTime()));
}

export async function runMaintenance(dependencies: Dependencies): Promise<void> {
  await disconnectInactiveSessions(dependencies);
  await deleteExpiredRows(dependencies.db);
}

export function scheduleMaintenance(dependencies: Dependencies): NodeJS.Timeout {
  return setInterval(() => {
    runMaintenance(dependencies).catch((err: unknown) =>
      dependencies.logger.error({ err }, 'Maintenance failed'),
    );
  }, MAINTENANCE_INTERVAL_MS);
}
