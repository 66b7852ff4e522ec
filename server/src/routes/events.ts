import { createRoute, z } from '@hono/zod-openapi';
import { EVENT_KINDS } from '../db/schema/events.js';
import type { Dependencies } from '../dependencies.js';
import { createLookupOptions } from '../http/middleware.js';
import { createRouter, describeJsonResponse, LOOKUP_ERROR_RESPONSES } from '../http/router.js';
import { MAX_EXTERNAL_ID_LENGTH } from '../schemas/records.js';
import { findUpcomingEvents } from '../services/events/findUpcomingEvents.js';
import { POINT_PARAMETERS } from './queryParameters.js';

const textSchema = z
  .string()
  .max(MAX_EXTERNAL_ID_LENGTH)
  .refine((text) => !text.includes('\0'), 'Expected no U+0000');

const querySchema = z
  .object({
    placeId: textSchema.optional().describe("The venue's externalId"),
    name: textSchema.optional().describe('With lat and lon, used when placeId names no venue'),
    lat: POINT_PARAMETERS.lat.optional(),
    lon: POINT_PARAMETERS.lon.optional(),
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
      ...createLookupOptions(dependencies),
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
