import { createRoute, z } from '@hono/zod-openapi';
import type { Dependencies } from '../dependencies.js';
import { createLookupOptions } from '../http/middleware.js';
import { createRouter, describeJsonResponse, LOOKUP_ERROR_RESPONSES } from '../http/router.js';
import { CATEGORIES } from '../services/places/categories.js';
import { findNearbyVenues, isInsideRegion } from '../services/places/findNearbyVenues.js';
import { placeResultSchema } from '../services/places/placeResult.js';
import { getRegion, regionSourceSchema } from '../services/region/getRegion.js';
import { createNumberParameter, POINT_PARAMETERS } from './queryParameters.js';

const MAX_RADIUS_KM = 50;
const DEFAULT_RESULT_COUNT = 30;
const MAX_RESULT_COUNT = 200;

const nearbyQuerySchema = z.object({
  ...POINT_PARAMETERS,
  radiusKm: createNumberParameter(z.number().positive().max(MAX_RADIUS_KM)),
  categories: z
    .string()
    .transform((list) => (list === '' ? [...CATEGORIES] : list.split(',')))
    .pipe(z.array(z.enum(CATEGORIES)))
    .optional()
    .describe('Comma-separated; all categories when absent or empty'),
  limit: createNumberParameter(z.number().int().min(1).max(MAX_RESULT_COUNT)).default(
    DEFAULT_RESULT_COUNT,
  ),
  sort: z.enum(['distance', 'notability']).default('distance'),
  openAt: z.iso
    .datetime({ local: true, precision: -1 })
    .refine((time) => !time.endsWith('Z'), 'Expected a local time, without an offset')
    .optional()
    .describe('`YYYY-MM-DDTHH:mm` at the venue. Venues known to be closed then are left out'),
});

const nearbyVenueSchema = placeResultSchema
  .extend({
    distanceKm: z.number(),
    openState: z.enum(['open', 'unknown']).describe('`unknown` without `openAt` or listed hours'),
    closesAt: z.string().nullable().describe('`HH:mm`, if the venue closes within 24 hours'),
  })
  .openapi('NearbyVenue');

const nearbyResponseSchema = z
  .object({
    results: z.array(nearbyVenueSchema),
    source: regionSourceSchema,
    isCovered: z.boolean().describe('False outside the imported region'),
  })
  .openapi('NearbyResponse');

export function createPlaceRoutes(dependencies: Dependencies) {
  const { db } = dependencies;
  return createRouter().openapi(
    createRoute({
      method: 'get',
      path: '/places/nearby',
      operationId: 'findNearbyPlaces',
      ...createLookupOptions(dependencies),
      request: { query: nearbyQuerySchema },
      responses: {
        200: describeJsonResponse(nearbyResponseSchema, 'The venues within `radiusKm`'),
        ...LOOKUP_ERROR_RESPONSES,
      },
    }),
    async (context) => {
      const query = context.req.valid('query');
      const [results, region] = await Promise.all([findNearbyVenues(db, query), getRegion(db)]);
      const isCovered = results.length > 0 || (await isInsideRegion(db, query));
      return context.json({ results, source: region?.source ?? null, isCovered }, 200);
    },
  );
}
