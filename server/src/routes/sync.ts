import { createRoute } from '@hono/zod-openapi';
import type { Dependencies } from '../dependencies.js';
import { createSessionOptions } from '../http/middleware.js';
import {
  createRouter,
  describeErrorResponse,
  describeJsonBody,
  describeJsonResponse,
  SESSION_ERROR_RESPONSES,
} from '../http/router.js';
import {
  pullQuerySchema,
  pullResponseSchema,
  pushRequestSchema,
  pushResponseSchema,
} from '../schemas/sync.js';
import { pullChanges } from '../services/sync/pull.js';
import { pushChanges } from '../services/sync/push.js';

const SYNC_ERROR_RESPONSES = {
  ...SESSION_ERROR_RESPONSES,
  400: describeErrorResponse('`invalid_request` or `invalid_cursor`'),
  410: describeErrorResponse('`cursor_expired`: push every record, then pull without a cursor'),
};

export function createSyncRoutes(dependencies: Dependencies) {
  const router = createRouter();
  const sessionOptions = createSessionOptions(dependencies);

  router.openapi(
    createRoute({
      method: 'post',
      path: '/sync/push',
      operationId: 'pushChanges',
      ...sessionOptions,
      request: { body: describeJsonBody(pushRequestSchema) },
      responses: {
        200: describeJsonResponse(pushResponseSchema, 'Every change that is not listed is stored'),
        ...SYNC_ERROR_RESPONSES,
        413: describeErrorResponse('`body_too_large`'),
      },
    }),
    async (context) => {
      const { userId } = context.var.session;
      return context.json(await pushChanges(dependencies, userId, context.req.valid('json')), 200);
    },
  );

  router.openapi(
    createRoute({
      method: 'get',
      path: '/sync/pull',
      operationId: 'pullChanges',
      ...sessionOptions,
      request: { query: pullQuerySchema },
      responses: {
        200: describeJsonResponse(pullResponseSchema, 'One page of changes'),
        ...SYNC_ERROR_RESPONSES,
      },
    }),
    async (context) => {
      const { userId } = context.var.session;
      return context.json(await pullChanges(dependencies, userId, context.req.valid('query')), 200);
    },
  );

  return router;
}
