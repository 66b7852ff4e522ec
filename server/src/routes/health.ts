import { createRoute, z } from '@hono/zod-openapi';
import { sql } from 'drizzle-orm';
import type { Dependencies } from '../dependencies.js';
import { ApiError } from '../http/errors.js';
import { createRouter, describeErrorResponse, describeJsonResponse } from '../http/router.js';

const healthSchema = z.object({ status: z.literal('ok') }).openapi('Health');

export function createHealthRoutes({ db, logger }: Dependencies) {
  return createRouter().openapi(
    createRoute({
      method: 'get',
      path: '/health',
      operationId: 'getHealth',
      responses: {
        200: describeJsonResponse(healthSchema, 'The database answers'),
        503: describeErrorResponse('`database_unavailable`'),
      },
    }),
    async (context) => {
      await db.execute(sql`select 1`).catch((err: unknown) => {
        logger.error({ err }, 'Health check failed');
        throw new ApiError(503, 'database_unavailable', 'The database does not answer');
      });
      return context.json({ status: 'ok' as const }, 200);
    },
  );
}
