import { z } from '@hono/zod-openapi';
import { latitudeSchema, longitudeSchema } from '../schemas/coordinates.js';

/** PostgreSQL raises an underflow error when it calculates with a value such as 1e-320. */
const MAX_DECIMAL_COUNT = 20;

/** Parses a query parameter as a number. Unlike `z.coerce`, it does not read an empty value as 0. */
export function createNumberParameter(schema: z.ZodNumber) {
  return z.preprocess(
    (value) =>
      typeof value === 'string' && value.trim() !== ''
        ? Number(Number(value).toFixed(MAX_DECIMAL_COUNT))
        : value,
    schema,
  );
}

export const POINT_PARAMETERS = {
  lat: createNumberParameter(latitudeSchema),
  lon: createNumberParameter(longitudeSchema),
};
