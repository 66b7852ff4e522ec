import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { getRequestListener } from '@hono/node-server';
import type { Env, Hono } from 'hono';
import type { Dependencies } from './dependencies.js';
import { startFeedRefresh } from './services/events/refreshFeeds.js';
import { scheduleMaintenance } from './services/maintenance.js';
import { attachSocketServer } from './services/realtime/socketServer.js';

/** Longer than a proxy's idle timeout, so the server never closes a connection about to be reused. */
const KEEP_ALIVE_TIMEOUT_MS = 125_000;
const IDLE_CHECK_INTERVAL_MS = 100;

export interface RunningServer {
  port: number;
  /** Finishes the requests in progress, then releases every dependency. */
  close(): Promise<void>;
}

export async function startServer(
  app: Pick<Hono<Env>, 'fetch'>,
  dependencies: Dependencies,
): Promise<RunningServer> {
  const { config, db } = dependencies;
  const handleRequest = getRequestListener(app.fetch);
  const httpServer = createServer((request, response) => void handleRequest(request, response));
  httpServer.keepAliveTimeout = KEEP_ALIVE_TIMEOUT_MS;
  const closeServers = attachSocketServer(httpServer, dependencies);
  await once(httpServer.listen(config.PORT, config.HOST), 'listening');
  const maintenanceTimer = scheduleMaintenance(dependencies);
  const feedRefresh = startFeedRefresh(db, dependencies.logger);

  return {
    port: (httpServer.address() as AddressInfo).port,
    async close() {
      clearInterval(maintenanceTimer);
      // A connection that finishes its request after this point would otherwise stay open.
      const idleTimer = setInterval(
        () => httpServer.closeIdleConnections(),
        IDLE_CHECK_INTERVAL_MS,
      );
      await closeServers();
      clearInterval(idleTimer);
      await feedRefresh.stop();
      await db.$client.end();
    },
  };
}
