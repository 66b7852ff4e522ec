import { z } from '@hono/zod-openapi';
import { latitudeSchema, longitudeSchema } from '../schemas/coordinates.js';

/** Parses a query parameter as a number. Unlike `z.coerce`, it does not read an empty value as 0. */
export function createNumberParameter(schema: z.ZodNumber) {
  return z.preprocess(
    (value) => (typeof value === 'string' && value.trim() !== '' ? Number(value) : value),
    schema,
  );
}

export const POINT_PARAMETERS = {
  lat: createNumberParameter(latitudeSchema),
  lon: createNumberParameter(longitudeSchema),
};
