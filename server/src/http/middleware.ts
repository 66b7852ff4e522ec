import type { Context } from 'hono';
import { createMiddleware } from 'hono/factory';
import { routePath } from 'hono/route';
import type { Logger } from 'pino';
import type { Dependencies } from '../dependencies.js';
import { findSession, type Session } from '../services/auth/sessions.js';
import { createUnauthorizedError } from './errors.js';

const BEARER_SECURITY = [{ bearerAuth: [] }];

interface SessionEnv {
  Variables: { session: Session };
}

async function authenticateRequest(context: Context, { db }: Dependencies): Promise<Session> {
  const token = context.req.header('Authorization')?.match(/^Bearer (\S+)$/i)?.[1];
  const session = token && (await findSession(db, token));
  if (!session) throw createUnauthorizedError();
  return session;
}

/** Returns the route options that require a session and expose it as `context.var.session`. */
export function createSessionOptions(dependencies: Dependencies) {
  const middleware = createMiddleware<SessionEnv>(async (context, next) => {
    context.set('session', await authenticateRequest(context, dependencies));
    await next();
  });
  return { security: BEARER_SECURITY, middleware };
}

/** Returns the route options that require a session and apply the account's look-up limit. */
export function createLookupOptions(dependencies: Dependencies) {
  const middleware = createMiddleware(async (context, next) => {
    const { userId } = await authenticateRequest(context, dependencies);
    await dependencies.rateLimiters.lookupsPerAccount.consume(userId);
    await next();
  });
  return { security: BEARER_SECURITY, middleware };
}

/** Logs one line per request, with the route pattern instead of the URL, which is client text. */
export function createRequestLogMiddleware(logger: Logger) {
  return createMiddleware(async (context, next) => {
    const startTime = performance.now();
    await next();
    const { status } = context.res;
    const durationMs = Math.round(performance.now() - startTime);
    logger.info(
      { method: context.req.method, route: routePath(context, -1), status, durationMs },
      'Request',
    );
  });
}
