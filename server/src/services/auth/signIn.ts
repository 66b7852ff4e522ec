import { createHmac, randomInt } from 'node:crypto';
import { and, eq, gt, lt, sql } from 'drizzle-orm';
import type { Transaction } from '../../db/client.js';
import { signInCodes } from '../../db/schema/accounts.js';
import type { Dependencies } from '../../dependencies.js';
import { ApiError } from '../../http/errors.js';
import { findOrCreateUser } from '../account.js';
import { createSession } from './sessions.js';

const CODE_LENGTH = 6;
const CODE_LIFETIME_MINUTES = 10;
const MAX_ATTEMPTS_PER_CODE = 5;

function hashCode(secret: string, email: string, code: string): string {
  return createHmac('sha256', secret)
    .update(JSON.stringify([email, code]))
    .digest('hex');
}

/** Mails a new code to `email`, which invalidates the previous one. */
export async function requestSignInCode(
  { config, db, logger, mailer, rateLimiters }: Dependencies,
  email: string,
  clientNetwork: string,
): Promise<void> {
  await rateLimiters.codesPerIpAddress.consume(clientNetwork);
  await rateLimiters.codesPerEmail.consume(email);

  const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
  const row = {
    email,
    codeHash: hashCode(config.AUTH_SECRET, email, code),
    attemptCount: 0,
    expiresAt: new Date(Date.now() + CODE_LIFETIME_MINUTES * 60_000),
  };
  await db
    .insert(signInCodes)
    .values(row)
    .onConflictDoUpdate({ target: signInCodes.email, set: row });

  try {
    await mailer.sendSignInCode({ email, code, lifetimeMinutes: CODE_LIFETIME_MINUTES });
  } catch (err) {
    logger.error({ err }, 'Sign-in mail failed');
    await rateLimiters.codesPerEmail.refund(email);
    throw new ApiError(503, 'mail_unavailable', 'The SMTP server did not accept the message');
  }
}

/** Counts one attempt under the row's lock, and deletes the code if `codeHash` matches. */
async function redeemCode(
  transaction: Transaction,
  email: string,
  codeHash: string,
): Promise<boolean> {
  const [stored] = await transaction
    .update(signInCodes)
    .set({ attemptCount: sql`${signInCodes.attemptCount} + 1` })
    .where(
      and(
        eq(signInCodes.email, email),
        lt(signInCodes.attemptCount, MAX_ATTEMPTS_PER_CODE),
        gt(signInCodes.expiresAt, new Date()),
      ),
    )
    .returning();
  if (stored?.codeHash !== codeHash) return false;
  await transaction.delete(signInCodes).where(eq(signInCodes.email, email));
  return true;
}

/** Exchanges a code for a session. The first sign-in of `email` creates its account. */
export async function verifySignInCode(
  { config, db, rateLimiters }: Dependencies,
  email: string,
  code: string,
) {
  // Counted before the check and refunded on success, so parallel guesses cannot pass the limit.
  await rateLimiters.signInFailuresPerEmail.consume(email);
  const result = await db.transaction(async (transaction) => {
    if (!(await redeemCode(transaction, email, hashCode(config.AUTH_SECRET, email, code))))
      return undefined;
    const user = await findOrCreateUser(transaction, email);
    return { token: await createSession(transaction, user.id), user };
  });
  if (!result) throw new ApiError(401, 'invalid_code', 'The code is wrong or has expired');
  await rateLimiters.signInFailuresPerEmail.refund(email);
  return result;
}
