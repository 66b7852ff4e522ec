import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { getRequestListener } from '@hono/node-server';
import type { Env, Hono } from 'hono';
import type { Dependencies } from './dependencies.js';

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
  await once(httpServer.listen(config.PORT, config.HOST), 'listening');

  return {
    port: (httpServer.address() as AddressInfo).port,
    async close() {
      await once(httpServer.close(), 'close');
      await db.$client.end();
    },
  };
}
