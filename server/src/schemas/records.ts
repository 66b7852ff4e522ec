import { z } from '@hono/zod-openapi';
import { CATEGORIES } from '../services/places/categories.js';
import { latitudeSchema, longitudeSchema } from './coordinates.js';

const MAX_NAME_LENGTH = 120;
const MAX_NOTES_LENGTH = 10_000;
const MAX_ADDRESS_LENGTH = 500;
const MAX_TAG_COUNT = 20;
const MAX_TAG_LENGTH = 60;
const MAX_SOURCE_URL_LENGTH = 8_000;
export const MAX_EXTERNAL_ID_LENGTH = 500;
const MAX_SORT_KEY_LENGTH = 10_000;
const MAX_PLAN_PLACE_COUNT = 100;
const MAX_TRIP_NESTING_DEPTH = 16;

export const idSchema = z.guid().toLowerCase();
export const instantSchema = z.iso.datetime({ offset: true });

const categorySchema = z.enum(CATEGORIES);

export const placeDataSchema = z
  .object({
    name: z.string().max(MAX_NAME_LENGTH).regex(/\S/, 'Must not be blank'),
    lat: latitudeSchema,
    lon: longitudeSchema,
    address: z.string().max(MAX_ADDRESS_LENGTH).nullable(),
    city: z.string().max(MAX_ADDRESS_LENGTH),
    country: z.string().max(MAX_ADDRESS_LENGTH),
    countryCode: z.string().max(2),
    category: categorySchema,
    status: z.enum(['wishlist', 'visited']),
    onBucketList: z.boolean(),
    notes: z.string().max(MAX_NOTES_LENGTH),
    tags: z.array(z.string().max(MAX_TAG_LENGTH)).max(MAX_TAG_COUNT),
    sourceUrl: z.string().max(MAX_SOURCE_URL_LENGTH).nullable(),
    externalId: z.string().max(MAX_EXTERNAL_ID_LENGTH).nullable(),
    isApproximate: z.boolean().optional(),
    createdAt: instantSchema.optional(),
    isPrivate: z.literal(false, 'A private place must not be pushed').optional(),
  })
  .openapi('PlaceData');

export const rankingEntryDataSchema = z
  .object({ category: categorySchema, sortKey: z.string().min(1).max(MAX_SORT_KEY_LENGTH) })
  .openapi('RankingEntryData');

export const visitDataSchema = z
  .object({
    placeId: idSchema,
    date: z.iso.date(),
    note: z.string().max(MAX_NOTES_LENGTH),
    reviewed: z.boolean(),
  })
  .openapi('VisitData');

export const comparisonDataSchema = z
  .object({
    category: categorySchema,
    winnerId: idSchema,
    loserId: idSchema.nullable(),
    tie: z.boolean(),
    createdAt: instantSchema,
  })
  .openapi('ComparisonData');

/** Also accepts a value's label, which differs in case and spacing: "Night out" for `nightOut`. */
function createLabelEnum<const Value extends string>(values: Value[]) {
  const parseLabel = (input: unknown) => {
    const key = typeof input === 'string' && input.replaceAll(' ', '').toLowerCase();
    return values.find((value) => value.toLowerCase() === key) ?? input;
  };
  return z.preprocess(parseLabel, z.enum(values));
}

export const datePlanDataSchema = z
  .object({
    placeIds: z.array(idSchema).max(MAX_PLAN_PLACE_COUNT),
    vibe: createLabelEnum(['cozy', 'active', 'foodie', 'cultural', 'nightOut']),
    timeOfDay: createLabelEnum(['morning', 'afternoon', 'evening', 'late']),
    radiusKm: z.number().min(1).max(50),
    plannedFor: instantSchema,
    reminderAt: instantSchema,
    reviewedAt: instantSchema.nullable().default(null),
  })
  .openapi('DatePlanData');

function isWithinDepth(value: unknown, maxDepth: number): boolean {
  if (typeof value !== 'object' || value === null) return true;
  return maxDepth > 0 && Object.values(value).every((child) => isWithinDepth(child, maxDepth - 1));
}

/** The server reads only the stops' `placeId`, and preserves the keys that it does not know. */
export const tripDataSchema = z
  .looseObject({
    type: z.enum(['day', 'weekend', 'road']),
    startDate: z.iso.date(),
    days: z.array(
      z.looseObject({ stops: z.array(z.looseObject({ placeId: idSchema.nullish() })) }),
    ),
  })
  .refine(
    (trip) => isWithinDepth(trip, MAX_TRIP_NESTING_DEPTH),
    `Must not nest more than ${MAX_TRIP_NESTING_DEPTH} levels`,
  )
  .openapi('TripData');

export type PlaceData = z.infer<typeof placeDataSchema>;
export type TripData = z.infer<typeof tripDataSchema>;
