import { createRoute, z } from '@hono/zod-openapi';
import { EVENT_KINDS } from '../db/schema/events.js';
import type { Dependencies } from '../dependencies.js';
import { createLookupMiddleware } from '../http/middleware.js';
import {
  BEARER_SECURITY,
  createRouter,
  describeJsonResponse,
  LOOKUP_ERROR_RESPONSES,
} from '../http/router.js';
import { findUpcomingEvents } from '../services/events/findUpcomingEvents.js';

const MAX_TEXT_LENGTH = 200;

const textSchema = z
  .string()
  .max(MAX_TEXT_LENGTH)
  .refine((text) => !text.includes('\0'), 'Expected no U+0000');

const querySchema = z
  .object({
    placeId: textSchema.optional().describe("The venue's externalId"),
    name: textSchema.optional().describe('With lat and lon, used when placeId names no venue'),
    lat: z.coerce.number().min(-90).max(90).optional(),
    lon: z.coerce.number().min(-180).max(180).optional(),
  })
  .refine(
    ({ placeId, lat, lon }) => placeId !== undefined || (lat !== undefined && lon !== undefined),
    'Expected placeId, or lat and lon',
  );

const eventSchema = z
  .object({
    id: z.string(),
    title: z.string(),
    startsAt: z.iso.datetime().describe('For an all-day event, midnight in `timezone`'),
    timezone: z.string().describe("The venue's IANA time zone"),
    kind: z.enum(EVENT_KINDS),
    isAllDay: z.boolean(),
  })
  .openapi('VenueEvent');

const eventListSchema = z.object({ events: z.array(eventSchema) }).openapi('VenueEventList');

export function createEventRoutes(dependencies: Dependencies) {
  return createRouter().openapi(
    createRoute({
      method: 'get',
      path: '/events',
      operationId: 'getEvents',
      security: BEARER_SECURITY,
      middleware: createLookupMiddleware(dependencies),
      request: { query: querySchema },
      responses: {
        200: describeJsonResponse(eventListSchema, 'Upcoming events, soonest first'),
        ...LOOKUP_ERROR_RESPONSES,
      },
    }),
    async (context) => {
      const { placeId, name = '', lat, lon } = context.req.valid('query');
      const point = lat !== undefined && lon !== undefined ? { lat, lon } : null;
      const events = await findUpcomingEvents(dependencies.db, { placeId, name, point });
      return context.json({ events }, 200);
    },
  );
}
