export interface RateLimitRule {
  maxCount: number;
  windowSeconds: number;
}

const MINUTE_SECONDS = 60;
const HOUR_SECONDS = 60 * MINUTE_SECONDS;
const DAY_SECONDS = 24 * HOUR_SECONDS;

export const DEFAULT_RATE_LIMITS = {
  codesPerEmail: { maxCount: 5, windowSeconds: HOUR_SECONDS },
  codesPerIpAddress: { maxCount: 30, windowSeconds: HOUR_SECONDS },
  signInFailuresPerEmail: { maxCount: 20, windowSeconds: DAY_SECONDS },
  invitesPerAccount: { maxCount: 10, windowSeconds: DAY_SECONDS },
  lookupsPerAccount: { maxCount: 600, windowSeconds: MINUTE_SECONDS },
} satisfies Record<string, RateLimitRule>;

export type RateLimits = typeof DEFAULT_RATE_LIMITS;

export const MAX_BODY_MEGABYTES = 5;
