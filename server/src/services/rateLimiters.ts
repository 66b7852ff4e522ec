import { createHmac } from 'node:crypto';
import { getTableName } from 'drizzle-orm';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import type { Database } from '../db/client.js';
import { rateLimitCounters } from '../db/schema/infrastructure.js';
import { ApiError } from '../http/errors.js';
import type { RateLimits } from '../limits.js';

interface RateLimiter {
  /** Counts one use by `key`. Throws a 429 `ApiError` past the limit. */
  consume(key: string): Promise<void>;
  /** Reverts one `consume`. */
  refund(key: string): Promise<void>;
}

export type RateLimiters = Record<keyof RateLimits, RateLimiter>;

/** Counters live in PostgreSQL, so all processes share them. Keys are stored as keyed hashes. */
export function createRateLimiters(db: Database, limits: RateLimits, secret: string): RateLimiters {
  const hashKey = (key: string) => createHmac('sha256', secret).update(key).digest('hex');

  function createRateLimiter(name: keyof RateLimits, errorCode: string): RateLimiter {
    const { maxCount, windowSeconds } = limits[name];
    const limiter = new RateLimiterPostgres({
      storeClient: db.$client,
      storeType: 'pool',
      tableName: getTableName(rateLimitCounters),
      tableCreated: true,
      clearExpiredByTimeout: false,
      keyPrefix: name,
      points: maxCount,
      duration: windowSeconds,
    });
    return {
      async consume(key) {
        try {
          await limiter.consume(hashKey(key));
        } catch (error) {
          if (!(error instanceof RateLimiterRes)) throw error;
          const message = `Exceeded ${name}: at most ${maxCount} in ${windowSeconds} seconds`;
          const retryAfterSeconds = Math.ceil(error.msBeforeNext / 1000);
          throw new ApiError(429, errorCode, message, { 'Retry-After': String(retryAfterSeconds) });
        }
      },
      async refund(key) {
        await limiter.reward(hashKey(key));
      },
    };
  }

  return {
    codesPerEmail: createRateLimiter('codesPerEmail', 'too_many_codes'),
    codesPerIpAddress: createRateLimiter('codesPerIpAddress', 'too_many_codes'),
    signInFailuresPerEmail: createRateLimiter('signInFailuresPerEmail', 'too_many_failures'),
    invitesPerAccount: createRateLimiter('invitesPerAccount', 'too_many_invites'),
    lookupsPerAccount: createRateLimiter('lookupsPerAccount', 'rate_limited'),
  };
}
