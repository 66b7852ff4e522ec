import { createRoute, z } from '@hono/zod-openapi';
import type { Dependencies } from '../dependencies.js';
import { getClientNetwork } from '../http/clientNetwork.js';
import { createSessionOptions } from '../http/middleware.js';
import {
  createRouter,
  describeErrorResponse,
  describeJsonBody,
  describeJsonResponse,
  SESSION_ERROR_RESPONSES,
} from '../http/router.js';
import { emailSchema, userSchema } from '../schemas/accounts.js';
import { deleteSession } from '../services/auth/sessions.js';
import { requestSignInCode, verifySignInCode } from '../services/auth/signIn.js';
import { getSessionRoom } from '../services/realtime/events.js';

const codeRequestSchema = z.object({ email: emailSchema }).openapi('CodeRequest');
const verifyRequestSchema = z
  .object({ email: emailSchema, code: z.string().trim() })
  .openapi('VerifyRequest');
const verifyResponseSchema = z
  .object({ token: z.string(), user: userSchema })
  .openapi('VerifyResponse');

export function createAuthRoutes(dependencies: Dependencies) {
  const { config, db, sockets } = dependencies;
  const router = createRouter();

  router.openapi(
    createRoute({
      method: 'post',
      path: '/auth/request',
      operationId: 'requestSignInCode',
      request: { body: describeJsonBody(codeRequestSchema) },
      responses: {
        204: { description: 'The code was mailed' },
        400: describeErrorResponse('`invalid_request`'),
        429: describeErrorResponse('`too_many_codes`'),
        503: describeErrorResponse('`mail_unavailable`'),
      },
    }),
    async (context) => {
      const clientNetwork = getClientNetwork(context, config.TRUSTED_PROXY_COUNT);
      await requestSignInCode(dependencies, context.req.valid('json').email, clientNetwork);
      return context.body(null, 204);
    },
  );

  router.openapi(
    createRoute({
      method: 'post',
      path: '/auth/verify',
      operationId: 'verifySignInCode',
      request: { body: describeJsonBody(verifyRequestSchema) },
      responses: {
        200: describeJsonResponse(verifyResponseSchema, 'A new session'),
        400: describeErrorResponse('`invalid_request`'),
        401: describeErrorResponse('`invalid_code`: wrong, expired, used or out of attempts'),
        429: describeErrorResponse('`too_many_failures`'),
      },
    }),
    async (context) => {
      const { email, code } = context.req.valid('json');
      return context.json(await verifySignInCode(dependencies, email, code), 200);
    },
  );

  router.openapi(
    createRoute({
      method: 'post',
      path: '/auth/logout',
      operationId: 'signOut',
      ...createSessionOptions(dependencies),
      responses: {
        204: { description: 'The session and its sockets are closed' },
        ...SESSION_ERROR_RESPONSES,
      },
    }),
    async (context) => {
      await deleteSession(db, context.var.session.id);
      sockets.in(getSessionRoom(context.var.session.id)).disconnectSockets(true);
      return context.body(null, 204);
    },
  );

  return router;
}
