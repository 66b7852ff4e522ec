import type { RateLimits } from '../src/limits.js';

const RELAXED_LIMIT = { maxCount: 100_000, windowSeconds: 3600 };

/** The preview and the tests sign in and search far more often than a person does. */
export const RELAXED_RATE_LIMITS: Partial<RateLimits> = {
  codesPerEmail: RELAXED_LIMIT,
  codesPerIpAddress: RELAXED_LIMIT,
  lookupsPerAccount: RELAXED_LIMIT,
};
