import { z } from '@hono/zod-openapi';

export const latitudeSchema = z.number().min(-90).max(90);
export const longitudeSchema = z.number().min(-180).max(180);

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
