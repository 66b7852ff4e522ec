import { createRoute, z } from '@hono/zod-openapi';
import type { Dependencies } from '../dependencies.js';
import { createLookupOptions } from '../http/middleware.js';
import {
  createRouter,
  describeErrorResponse,
  describeJsonResponse,
  LOOKUP_ERROR_RESPONSES,
} from '../http/router.js';
import { expandLink } from '../services/links/expandLink.js';

const MAX_URL_LENGTH = 8000;

const expandedLinkSchema = z.object({ url: z.string() }).openapi('ExpandedLink');

export function createExpandRoutes(dependencies: Dependencies) {
  return createRouter().openapi(
    createRoute({
      method: 'get',
      path: '/expand',
      operationId: 'expandLink',
      ...createLookupOptions(dependencies),
      request: { query: z.object({ url: z.url().max(MAX_URL_LENGTH) }) },
      responses: {
        200: describeJsonResponse(expandedLinkSchema, 'The long map link'),
        ...LOOKUP_ERROR_RESPONSES,
        400: describeErrorResponse('`invalid_request`, `unsupported_link`'),
        404: describeErrorResponse('`link_not_found`'),
        422: describeErrorResponse('`redirect_not_allowed`, `too_many_redirects`'),
        502: describeErrorResponse('`link_unreachable`: a later attempt may succeed'),
      },
    }),
    async (context) => {
      const url = await expandLink(dependencies.linkTransport, context.req.valid('query').url);
      return context.json({ url }, 200);
    },
  );
}
