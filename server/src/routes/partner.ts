import { createRoute, z } from '@hono/zod-openapi';
import type { Dependencies } from '../dependencies.js';
import { createSessionOptions } from '../http/middleware.js';
import {
  createRouter,
  describeErrorResponse,
  describeJsonBody,
  describeJsonResponse,
  SESSION_ERROR_RESPONSES,
} from '../http/router.js';
import { emailSchema, partnerStateSchema } from '../schemas/accounts.js';
import { respondToInvite, revokeInvite, sendInvite } from '../services/partner/invites.js';
import { unlinkPartner } from '../services/partner/partnership.js';
import { getPartnerState } from '../services/partner/partnerState.js';

const inviteRequestSchema = z.object({ email: emailSchema }).openapi('InviteRequest');
const inviteAnswerSchema = z
  .object({ inviteId: z.guid(), isAccepted: z.boolean() })
  .openapi('InviteAnswer');
const STATE_RESPONSES = {
  200: describeJsonResponse(partnerStateSchema, 'The resulting partner state'),
  ...SESSION_ERROR_RESPONSES,
};

export function createPartnerRoutes(dependencies: Dependencies) {
  const { db } = dependencies;
  const router = createRouter();
  const sessionOptions = createSessionOptions(dependencies);

  router.openapi(
    createRoute({
      method: 'get',
      path: '/partner',
      operationId: 'getPartnerState',
      ...sessionOptions,
      responses: STATE_RESPONSES,
    }),
    async (context) => context.json(await getPartnerState(db, context.var.session.userId), 200),
  );

  router.openapi(
    createRoute({
      method: 'post',
      path: '/partner/invite',
      operationId: 'sendInvite',
      ...sessionOptions,
      request: { body: describeJsonBody(inviteRequestSchema) },
      responses: {
        ...STATE_RESPONSES,
        400: describeErrorResponse('`invalid_request` or `self_invite`'),
        404: describeErrorResponse('`email_not_registered`'),
        409: describeErrorResponse('`already_linked` or `recipient_linked`'),
        429: describeErrorResponse('`too_many_invites`'),
      },
    }),
    async (context) => {
      const { userId } = context.var.session;
      await sendInvite(dependencies, userId, context.req.valid('json').email);
      return context.json(await getPartnerState(db, userId), 200);
    },
  );

  router.openapi(
    createRoute({
      method: 'delete',
      path: '/partner/invite',
      operationId: 'revokeInvite',
      ...sessionOptions,
      responses: STATE_RESPONSES,
    }),
    async (context) => {
      const { userId } = context.var.session;
      await revokeInvite(dependencies, userId);
      return context.json(await getPartnerState(db, userId), 200);
    },
  );

  router.openapi(
    createRoute({
      method: 'post',
      path: '/partner/respond',
      operationId: 'respondToInvite',
      ...sessionOptions,
      request: { body: describeJsonBody(inviteAnswerSchema) },
      responses: { ...STATE_RESPONSES, 404: describeErrorResponse('`invite_not_found`') },
    }),
    async (context) => {
      const { userId } = context.var.session;
      const { inviteId, isAccepted } = context.req.valid('json');
      await respondToInvite(dependencies, userId, inviteId, isAccepted);
      return context.json(await getPartnerState(db, userId), 200);
    },
  );

  router.openapi(
    createRoute({
      method: 'delete',
      path: '/partner',
      operationId: 'unlinkPartner',
      ...sessionOptions,
      responses: STATE_RESPONSES,
    }),
    async (context) => {
      const { userId } = context.var.session;
      await unlinkPartner(dependencies, userId);
      return context.json(await getPartnerState(db, userId), 200);
    },
  );

  return router;
}
