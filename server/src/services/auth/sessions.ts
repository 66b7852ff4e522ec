import { createHash, randomBytes } from 'node:crypto';
import { and, eq, gt, sql } from 'drizzle-orm';
import type { Database, QueryExecutor } from '../../db/client.js';
import { memoizeByKey } from '../../db/preparedQueries.js';
import { sessions } from '../../db/schema/accounts.js';

const TOKEN_BYTE_COUNT = 32;
const DAY_MS = 24 * 60 * 60 * 1000;
const SESSION_LIFETIME_MS = 90 * DAY_MS;

export interface Session {
  id: string;
  userId: string;
}

function hashToken(token: string): string {
  return createHash('sha256').update(token).digest('hex');
}

function calculateExpiry(): Date {
  return new Date(Date.now() + SESSION_LIFETIME_MS);
}

/** Returns the new session's token. Only its hash is stored. */
export async function createSession(db: QueryExecutor, userId: string): Promise<string> {
  const token = randomBytes(TOKEN_BYTE_COUNT).toString('base64url');
  await db
    .insert(sessions)
    .values({ userId, tokenHash: hashToken(token), expiresAt: calculateExpiry() });
  return token;
}

const prepareSession = memoizeByKey((db: Database) =>
  db
    .select()
    .from(sessions)
    .where(eq(sessions.tokenHash, sql.placeholder('tokenHash')))
    .prepare('find_session'),
);

/** Returns the unexpired session of `token`, and extends its lifetime at most once a day. */
export async function findSession(db: Database, token: string): Promise<Session | undefined> {
  const [session] = await prepareSession(db).execute({ tokenHash: hashToken(token) });
  if (!session || session.expiresAt.getTime() <= Date.now()) return undefined;

  const expiresAt = calculateExpiry();
  if (expiresAt.getTime() - session.expiresAt.getTime() > DAY_MS) {
    await db.update(sessions).set({ expiresAt }).where(eq(sessions.id, session.id));
  }
  return { id: session.id, userId: session.userId };
}

/** Returns those of `sessionIds` that are neither expired nor deleted. */
export async function listActiveSessionIds(
  db: Database,
  sessionIds: string[],
): Promise<Set<string>> {
  const rows = await db
    .select({ id: sessions.id })
    .from(sessions)
    .where(
      and(
        sql`${sessions.id} = any(${sql.param(sessionIds)}::uuid[])`,
        gt(sessions.expiresAt, new Date()),
      ),
    );
  return new Set(rows.map(({ id }) => id));
}

export async function deleteSession(db: Database, sessionId: string): Promise<void> {
  await db.delete(sessions).where(eq(sessions.id, sessionId));
}
