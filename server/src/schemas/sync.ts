import { z } from '@hono/zod-openapi';
import {
  comparisonDataSchema,
  datePlanDataSchema,
  idSchema,
  instantSchema,
  placeDataSchema,
  rankingEntryDataSchema,
  tripDataSchema,
  visitDataSchema,
} from './records.js';

const MAX_PUSH_CHANGE_COUNT = 1000;
const MAX_SOCKET_ID_LENGTH = 100;

const updatedAtSchema = instantSchema.refine(
  (value) => Date.parse(value) >= 0,
  'Must not be before 1970',
);
const visibilityVersionSchema = z.int32().min(0);

/** `data` is null or absent when `deleted` is true. */
function createChangeSchema<Type extends string, Data extends z.ZodType>(type: Type, data: Data) {
  return z.object({
    type: z.literal(type),
    id: idSchema,
    updatedAt: updatedAtSchema,
    deleted: z.boolean(),
    data: z.union([data, z.null()]).optional(),
  });
}

export const retractionSchema = z
  .object({
    type: z.literal('place'),
    id: idSchema,
    updatedAt: updatedAtSchema,
    visibilityVersion: visibilityVersionSchema,
    retracted: z.literal(true),
  })
  .openapi('Retraction');

export const recordChangeSchema = z.discriminatedUnion('type', [
  createChangeSchema('place', placeDataSchema)
    .extend({ visibilityVersion: visibilityVersionSchema })
    .openapi('PlaceChange'),
  createChangeSchema('rankingEntry', rankingEntryDataSchema).openapi('RankingEntryChange'),
  createChangeSchema('visit', visitDataSchema).openapi('VisitChange'),
  createChangeSchema('comparison', comparisonDataSchema).openapi('ComparisonChange'),
  createChangeSchema('datePlan', datePlanDataSchema).openapi('DatePlanChange'),
  createChangeSchema('trip', tripDataSchema).openapi('TripChange'),
]);

const changeSchema = z.union([recordChangeSchema, retractionSchema]).openapi('Change');

export const pushRequestSchema = z
  .object({
    // Each change is validated on its own, so that an invalid one does not fail the request.
    changes: z
      .array(z.unknown())
      .max(MAX_PUSH_CHANGE_COUNT, `A push holds at most ${MAX_PUSH_CHANGE_COUNT} changes`)
      .openapi({ items: { $ref: '#/components/schemas/Change' } }),
    cursor: z.string().optional(),
    socketId: z
      .string()
      .max(MAX_SOCKET_ID_LENGTH)
      .optional()
      .openapi({ description: "The sender's socket, which gets no `sync:changed` for this push" }),
  })
  .openapi('PushRequest');

const rejectionSchema = z
  .object({
    type: z.string(),
    id: z.string(),
    reason: z.enum(['invalid', 'future_timestamp', 'private_place']),
    message: z.string(),
  })
  .openapi('Rejection');

export const pushResponseSchema = z
  .object({
    rejected: z.array(rejectionSchema),
    superseded: z
      .array(changeSchema)
      .openapi({ description: 'The stored version of each record whose pushed change lost' }),
    serverTime: instantSchema,
    cursor: z.string().optional().openapi({
      description:
        'The request cursor advanced past this push, if it had missed no change of the user',
    }),
  })
  .openapi('PushResponse');

export const pullQuerySchema = z.object({
  since: z.string().optional(),
  restartPartner: z
    .enum(['true', 'false'])
    .optional()
    .openapi({ description: "Sends the partner's records from the start, whatever `since` says" }),
});

export const pullResponseSchema = z
  .object({
    changes: z.array(changeSchema),
    partnerChanges: z.array(changeSchema),
    partnershipId: z.string().nullable(),
    cursor: z.string(),
    hasMore: z.boolean(),
    serverTime: instantSchema,
  })
  .openapi('PullResponse');

export type Change = z.infer<typeof changeSchema>;
export type Rejection = z.infer<typeof rejectionSchema>;
export type PushRequest = z.infer<typeof pushRequestSchema>;
export type PushResponse = z.infer<typeof pushResponseSchema>;
export type PullQuery = z.infer<typeof pullQuerySchema>;
export type PullResponse = z.infer<typeof pullResponseSchema>;
