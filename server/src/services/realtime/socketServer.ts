import type { Server as HttpServer } from 'node:http';
import { createAdapter } from '@socket.io/postgres-adapter';
import { createPool } from '../../db/client.js';
import type { Dependencies } from '../../dependencies.js';
import { findSession, listActiveSessionIds } from '../auth/sessions.js';
import { getSessionRoom, getUserRoom } from './events.js';

/** Clients send only the handshake. */
const MAX_CLIENT_MESSAGE_BYTES = 4096;

function authenticateSockets({ db, sockets, logger }: Dependencies): void {
  sockets.use((socket, next) => {
    const token: unknown = socket.handshake.auth.token;
    if (typeof token !== 'string') return next(new Error('unauthorized'));
    findSession(db, token).then(
      (session) => {
        if (!session) return next(new Error('unauthorized'));
        socket.data.session = session;
        next();
      },
      (err: unknown) => {
        logger.error({ err }, 'Socket authentication failed');
        // A client retries after a closed transport, but not after a middleware error.
        socket.conn.close();
      },
    );
  });
  sockets.on('connection', (socket) => {
    const { id, userId } = socket.data.session;
    void socket.join([getUserRoom(userId), getSessionRoom(id)]);
  });
}

/** Closes this process's sockets whose session expired, or whose logout notification was lost. */
export async function disconnectInactiveSessions({ db, sockets }: Dependencies): Promise<void> {
  const localSockets = await sockets.local.fetchSockets();
  const activeIds = await listActiveSessionIds(
    db,
    localSockets.map(({ data }) => data.session.id),
  );
  for (const socket of localSockets) {
    if (!activeIds.has(socket.data.session.id)) socket.disconnect(true);
  }
}

/** Serves Socket.IO on `httpServer`. The returned function closes both. */
export function attachSocketServer(
  httpServer: HttpServer,
  dependencies: Dependencies,
): () => Promise<void> {
  const { config, logger, sockets } = dependencies;
  const adapterPool = createPool(config.DATABASE_URL, logger);
  const errorHandler = (err: Error) => logger.warn({ err }, 'Socket event was not relayed');
  sockets.adapter(createAdapter(adapterPool, { errorHandler }));
  authenticateSockets(dependencies);
  sockets.attach(httpServer, { maxHttpBufferSize: MAX_CLIENT_MESSAGE_BYTES });

  return async () => {
    await sockets.close();
    // Not awaited: the adapter never releases a LISTEN client that it was still connecting.
    void adapterPool.end();
  };
}
