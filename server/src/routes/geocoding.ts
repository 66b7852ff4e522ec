import { createRoute, z } from '@hono/zod-openapi';
import type { Dependencies } from '../dependencies.js';
import { createLookupOptions } from '../http/middleware.js';
import {
  createRouter,
  describeErrorResponse,
  describeJsonBody,
  describeJsonResponse,
  LOOKUP_ERROR_RESPONSES,
} from '../http/router.js';
import { latitudeSchema, longitudeSchema } from '../schemas/coordinates.js';
import type { Coordinates } from '../services/geo/coordinates.js';
import { geocodeBatch } from '../services/geocoding/geocodeBatch.js';
import { reverseGeocode } from '../services/geocoding/reverseGeocode.js';
import { searchPlaces } from '../services/geocoding/searchPlaces.js';
import { createPlaceResult, placeResultSchema } from '../services/places/placeResult.js';
import { getRegion, regionSourceSchema } from '../services/region/getRegion.js';
import { createNumberParameter, POINT_PARAMETERS } from './queryParameters.js';

/** Fits a place's name and address at their own limits. */
const MAX_QUERY_LENGTH = 700;
const MAX_BATCH_ROW_COUNT = 100;
const DEFAULT_RESULT_COUNT = 10;
const MAX_RESULT_COUNT = 25;
const MAX_MIN_POPULATION = 100_000_000;
const INCOMPLETE_BIAS_MESSAGE = 'lat and lon must be given together';

function hasCompleteBias({ lat, lon }: Partial<Coordinates>): boolean {
  return (lat === undefined) === (lon === undefined);
}

function getBias({ lat, lon }: Partial<Coordinates>): Coordinates | undefined {
  return lat === undefined || lon === undefined ? undefined : { lat, lon };
}

const geocodeQuerySchema = z
  .object({
    q: z.string().min(1).max(MAX_QUERY_LENGTH),
    lat: POINT_PARAMETERS.lat.optional(),
    lon: POINT_PARAMETERS.lon.optional(),
    kind: placeResultSchema.shape.kind.optional(),
    limit: createNumberParameter(z.number().int().min(1).max(MAX_RESULT_COUNT)).default(
      DEFAULT_RESULT_COUNT,
    ),
  })
  .refine(hasCompleteBias, INCOMPLETE_BIAS_MESSAGE);

const geocodeResponseSchema = z
  .object({ results: z.array(placeResultSchema), source: regionSourceSchema })
  .openapi('GeocodeResponse');

const batchRowSchema = z
  .object({
    query: z.string().max(MAX_QUERY_LENGTH),
    lat: latitudeSchema.optional(),
    lon: longitudeSchema.optional(),
  })
  .refine(hasCompleteBias, INCOMPLETE_BIAS_MESSAGE);

const batchRequestSchema = z
  .object({ rows: z.array(batchRowSchema).max(MAX_BATCH_ROW_COUNT) })
  .openapi('GeocodeBatchRequest');

const batchResultSchema = z
  .object({
    candidates: z.array(placeResultSchema),
    isConfident: z.boolean().describe('True when the first candidate needs no confirmation'),
  })
  .openapi('GeocodeBatchResult');

const batchResponseSchema = z
  .object({ results: z.array(batchResultSchema) })
  .openapi('GeocodeBatchResponse');

const reverseQuerySchema = z.object({
  ...POINT_PARAMETERS,
  minPopulation: createNumberParameter(z.number().int().min(0).max(MAX_MIN_POPULATION)).optional(),
});

const reverseResponseSchema = z
  .object({
    venue: z.union([placeResultSchema, z.null()]),
    town: z
      .union([placeResultSchema, z.null()])
      .describe('The enclosing town, or the nearest with `minPopulation`; null beyond 150 km'),
    city: z.string().describe('Empty when no town is within 150 km'),
    country: z.string(),
    countryCode: z.string(),
    timezone: z.string(),
  })
  .openapi('ReverseResponse');

export function createGeocodingRoutes(dependencies: Dependencies) {
  const { db } = dependencies;
  const lookupOptions = createLookupOptions(dependencies);
  return createRouter()
    .openapi(
      createRoute({
        method: 'get',
        path: '/geocode',
        operationId: 'geocode',
        ...lookupOptions,
        request: { query: geocodeQuerySchema },
        responses: {
          200: describeJsonResponse(geocodeResponseSchema, 'Towns and venues, best first'),
          ...LOOKUP_ERROR_RESPONSES,
        },
      }),
      async (context) => {
        const { q, kind, limit, ...point } = context.req.valid('query');
        const [matches, region] = await Promise.all([
          searchPlaces(db, { query: q, bias: getBias(point), kind, limit }),
          getRegion(db),
        ]);
        const results = matches.map(({ place }) => createPlaceResult(place));
        return context.json({ results, source: region?.source ?? null }, 200);
      },
    )
    .openapi(
      createRoute({
        method: 'post',
        path: '/geocode/batch',
        operationId: 'geocodeBatch',
        ...lookupOptions,
        request: { body: describeJsonBody(batchRequestSchema) },
        responses: {
          200: describeJsonResponse(batchResponseSchema, 'One result per row, in order'),
          ...LOOKUP_ERROR_RESPONSES,
        },
      }),
      async (context) => {
        const rows = context.req
          .valid('json')
          .rows.map((row) => ({ query: row.query, bias: getBias(row) }));
        return context.json({ results: await geocodeBatch(db, rows) }, 200);
      },
    )
    .openapi(
      createRoute({
        method: 'get',
        path: '/reverse',
        operationId: 'reverseGeocode',
        ...lookupOptions,
        request: { query: reverseQuerySchema },
        responses: {
          200: describeJsonResponse(reverseResponseSchema, 'What is at the point'),
          404: describeErrorResponse('`point_at_sea`'),
          ...LOOKUP_ERROR_RESPONSES,
        },
      }),
      async (context) => {
        const { minPopulation, ...point } = context.req.valid('query');
        return context.json(await reverseGeocode(db, point, minPopulation), 200);
      },
    );
}
