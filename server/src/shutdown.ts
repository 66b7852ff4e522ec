import type { Logger } from 'pino';
import type { RunningServer } from './server.js';

const SHUTDOWN_TIMEOUT_MS = 10_000;

/** Closes `server` and exits on SIGINT or SIGTERM. The exit code is 1 if closing times out. */
export function registerShutdownHandlers(server: RunningServer, logger: Logger): void {
  let isShuttingDown = false;

  function shutDown(signal: NodeJS.Signals): void {
    if (isShuttingDown) return;
    isShuttingDown = true;
    logger.info({ signal }, 'Shutting down');
    setTimeout(() => process.exit(1), SHUTDOWN_TIMEOUT_MS);
    void server.close().then(() => process.exit(0));
  }

  process.on('SIGINT', shutDown).on('SIGTERM', shutDown);
}
