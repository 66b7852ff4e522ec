import { array, boolean, number, object, string, type ObjectSchema } from 'yup';

import type {
  LocationCandidate,
  QueuedLink,
  QueuedPin,
  QueuedRow,
  UnlocatedPlaceFields,
} from '../import/queuedImport';
import { TIMES_OF_DAY, VIBES } from '../model/datePlan';
import { PLACE_STATUSES, type PreviousNote } from '../model/place';
import type { RecordByType, RecordType } from '../model/records';
import { tripSchema } from './tripSchema';
import {
  calendarDate,
  category,
  coordinates,
  id,
  instant,
  optionalText,
  text,
} from './valueSchemas';

const placeDescription = {
  name: string().required(),
  address: optionalText,
  city: text,
  country: text,
  countryCode: text,
  category,
  externalId: optionalText,
};

const unlocatedFieldsSchema: ObjectSchema<UnlocatedPlaceFields> = object({
  ...placeDescription,
  status: string().oneOf(PLACE_STATUSES).required(),
  onBucketList: boolean().required(),
  isPrivate: boolean().required(),
  notes: text,
  tags: array(text).required(),
  sourceUrl: optionalText,
  isApproximate: boolean().required(),
});

/**
 * The compiler checks each schema against its record type, so a new field cannot be missed. Length
 * limits are left to the forms: they must never make a backup impossible to restore.
 */
export const RECORD_SCHEMAS: { [Type in RecordType]: ObjectSchema<RecordByType[Type]> } = {
  place: unlocatedFieldsSchema.shape({ id, createdAt: instant, ...coordinates }),
  rankingEntry: object({
    id,
    category,
    sortKey: string()
      .required()
      .matches(/^[\dA-Za-z]+$/),
  }),
  visit: object({
    id,
    placeId: id,
    date: calendarDate,
    note: text,
    reviewed: boolean().required(),
  }),
  comparison: object({
    id,
    category,
    winnerId: id,
    loserId: optionalText,
    tie: boolean().required(),
    createdAt: instant,
  }),
  datePlan: object({
    id,
    placeIds: array(id).required(),
    vibe: string().oneOf(VIBES).required(),
    timeOfDay: string().oneOf(TIMES_OF_DAY).required(),
    radiusKm: number().required(),
    plannedFor: instant,
    reminderAt: instant,
    reviewedAt: instant.nullable(),
  }),
  trip: tripSchema,
};

const candidateSchema: ObjectSchema<LocationCandidate> = object({
  ...placeDescription,
  ...coordinates,
  name: text,
});

const queuedImportBase = {
  id,
  createdAt: instant,
  candidates: array(candidateSchema.required()).nullable().defined(),
};

export const QUEUED_IMPORT_SCHEMAS: {
  link: ObjectSchema<QueuedLink>;
  row: ObjectSchema<QueuedRow>;
  pin: ObjectSchema<QueuedPin>;
} = {
  link: object({
    ...queuedImportBase,
    kind: string<'link'>().required(),
    url: string().required(),
    sharedText: text,
    expandedUrl: optionalText,
    hasFailed: boolean().required(),
  }),
  row: object({
    ...queuedImportBase,
    kind: string<'row'>().required(),
    fields: unlocatedFieldsSchema.required(),
  }),
  pin: object({ ...queuedImportBase, kind: string<'pin'>().required() }),
};

export const previousNoteSchema: ObjectSchema<Omit<PreviousNote, 'id'>> = object({
  placeId: id,
  notes: text,
  replacedAt: instant,
});
