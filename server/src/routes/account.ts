import { createRoute, z } from '@hono/zod-openapi';
import type { Dependencies } from '../dependencies.js';
import { createSessionOptions } from '../http/middleware.js';
import {
  createRouter,
  describeJsonBody,
  describeJsonResponse,
  SESSION_ERROR_RESPONSES,
} from '../http/router.js';
import { displayNameSchema, userSchema } from '../schemas/accounts.js';
import { deleteAccount, getUser, renameUser } from '../services/account.js';

const accountUpdateSchema = z.object({ displayName: displayNameSchema }).openapi('AccountUpdate');
const USER_RESPONSES = {
  200: describeJsonResponse(userSchema, 'The signed-in user'),
  ...SESSION_ERROR_RESPONSES,
};

export function createAccountRoutes(dependencies: Dependencies) {
  const { db } = dependencies;
  const router = createRouter();
  const sessionOptions = createSessionOptions(dependencies);

  router.openapi(
    createRoute({
      method: 'get',
      path: '/account',
      operationId: 'getAccount',
      ...sessionOptions,
      responses: USER_RESPONSES,
    }),
    async (context) => context.json(await getUser(db, context.var.session.userId), 200),
  );

  router.openapi(
    createRoute({
      method: 'patch',
      path: '/account',
      operationId: 'updateAccount',
      ...sessionOptions,
      request: { body: describeJsonBody(accountUpdateSchema) },
      responses: USER_RESPONSES,
    }),
    async (context) => {
      const { userId } = context.var.session;
      await renameUser(dependencies, userId, context.req.valid('json').displayName);
      return context.json(await getUser(db, userId), 200);
    },
  );

  router.openapi(
    createRoute({
      method: 'delete',
      path: '/account',
      operationId: 'deleteAccount',
      ...sessionOptions,
      responses: {
        204: { description: 'The account, its records and its sessions are erased' },
        ...SESSION_ERROR_RESPONSES,
      },
    }),
    async (context) => {
      await deleteAccount(dependencies, context.var.session.userId);
      return context.body(null, 204);
    },
  );

  return router;
}
