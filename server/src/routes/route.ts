import { createRoute, z } from '@hono/zod-openapi';
import type { Dependencies } from '../dependencies.js';
import { createLookupOptions } from '../http/middleware.js';
import {
  createRouter,
  describeErrorResponse,
  describeJsonResponse,
  LOOKUP_ERROR_RESPONSES,
} from '../http/router.js';
import { findRoute } from '../services/routing/findRoute.js';

const POINT_PATTERN = /^-?\d+(\.\d+)?(e-\d+)?,-?\d+(\.\d+)?(e-\d+)?$/;

const pointSchema = z
  .string()
  .regex(POINT_PATTERN, 'Expected LAT,LON in decimal degrees')
  .transform((text) => {
    const [lat, lon] = text.split(',');
    return { lat: Number(lat), lon: Number(lon) };
  })
  .refine(
    ({ lat, lon }) => Math.abs(lat) <= 90 && Math.abs(lon) <= 180,
    'Expected a latitude within ±90 and a longitude within ±180',
  )
  .openapi({ example: '48.5839,7.7455' });

const routeSchema = z
  .object({
    distanceKm: z.number(),
    durationMinutes: z.number(),
    polyline: z.string().describe('Encoded polyline with precision 5'),
    segmentSeconds: z
      .array(z.number().int())
      .describe('One duration per polyline segment; the sum is durationMinutes × 60'),
  })
  .openapi('Route');

export function createDrivingRoutes(dependencies: Dependencies) {
  return createRouter().openapi(
    createRoute({
      method: 'get',
      path: '/route',
      operationId: 'getRoute',
      ...createLookupOptions(dependencies),
      request: { query: z.object({ from: pointSchema, to: pointSchema }) },
      responses: {
        200: describeJsonResponse(routeSchema, 'The fastest drive'),
        ...LOOKUP_ERROR_RESPONSES,
        404: describeErrorResponse('`no_road_data`'),
        422: describeErrorResponse('`outside_region`, `no_connection`, `route_too_long`'),
        503: describeErrorResponse('`router_unavailable`'),
      },
    }),
    async (context) => {
      const { from, to } = context.req.valid('query');
      return context.json(await findRoute(dependencies, from, to), 200);
    },
  );
}
