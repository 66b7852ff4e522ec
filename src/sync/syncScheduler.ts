const FIRST_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 60_000;

/** Doubles with each failure. The jitter keeps clients from returning all at once after an outage. */
function getRetryDelayMs(failureCount: number): number {
  const delayMs = Math.min(MAX_RETRY_DELAY_MS, FIRST_RETRY_DELAY_MS * 2 ** (failureCount - 1));
  return delayMs * (0.5 + Math.random() / 2);
}

/** Runs `runSync`, which resolves to whether it succeeded, one call at a time and with backoff. */
export function createSyncScheduler(runSync: () => Promise<boolean>) {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let isRunning = false;
  let isRequested = false;
  let isStopped = false;
  let failureCount = 0;

  async function run(): Promise<void> {
    timer = undefined;
    isRequested = false;
    isRunning = true;
    failureCount = (await runSync()) ? 0 : failureCount + 1;
    isRunning = false;
    if (failureCount > 0 && !isRequested) schedule(getRetryDelayMs(failureCount));
    else if (isRequested) schedule(0);
  }

  function schedule(delayMs: number): void {
    clearTimeout(timer);
    if (!isStopped) timer = setTimeout(() => void run(), delayMs);
  }

  return {
    /** Starts a run now, also during a backoff, or right after the current run. */
    requestSync(this: void): void {
      if (isRunning) isRequested = true;
      else schedule(0);
    },

    stop(this: void): void {
      isStopped = true;
      clearTimeout(timer);
    },
  };
}
