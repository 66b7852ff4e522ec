import { array, boolean, mixed, object, string, type InferType } from 'yup';

import { parseAngle } from '../../domain/import/rowCoordinates';
import {
  CATEGORIES,
  MAX_ADDRESS_LENGTH,
  MAX_NAME_LENGTH,
  MAX_NOTES_LENGTH,
  MAX_TAG_COUNT,
  MAX_TAG_LENGTH,
  PLACE_STATUSES,
} from '../../domain/model/place';
import { hasTag } from '../../domain/places/bulkEdit';
import type { NamedPoint } from '../../domain/places/placeDraft';
import { i18next } from '../../i18n';

const MAX_DEGREES = { lat: 90, lon: 180 } as const;

/** The place-data record that the form describes while its name and pin still match. */
interface LinkedVenue extends NamedPoint {
  externalId: string;
}

function createTextSchema(maxLength: number) {
  return string()
    .defined()
    .max(maxLength, () => i18next.t('place:form.errors.tooLong', { maxLength }));
}

function createAngleSchema(axis: keyof typeof MAX_DEGREES) {
  return string()
    .defined()
    .trim()
    .test('angle', (text, { createError }) => {
      if (Math.abs(parseAngle(text)) <= MAX_DEGREES[axis]) return true;
      const errorKey = text === '' ? 'locationMissing' : axis;
      return createError({ message: () => i18next.t(`place:form.errors.${errorKey}`) });
    });
}

/** Returns `tags` with the trimmed `newTag`, unless it is blank or present in any letter case. */
export function appendTag(tags: readonly string[], newTag: string): string[] {
  const tag = newTag.trim();
  return tag === '' || hasTag({ tags }, tag) ? [...tags] : [...tags, tag];
}

export const placeFormSchema = object({
  name: createTextSchema(MAX_NAME_LENGTH)
    .trim()
    .required(() => i18next.t('place:form.errors.nameMissing')),
  category: string().oneOf(CATEGORIES).required(),
  status: string().oneOf(PLACE_STATUSES).required(),
  lat: createAngleSchema('lat'),
  lon: createAngleSchema('lon'),
  isApproximate: boolean().required(),
  address: createTextSchema(MAX_ADDRESS_LENGTH).trim(),
  city: createTextSchema(MAX_ADDRESS_LENGTH).trim(),
  country: createTextSchema(MAX_ADDRESS_LENGTH).trim(),
  countryCode: string().defined(),
  venue: mixed<LinkedVenue>().nullable().defined(),
  notes: createTextSchema(MAX_NOTES_LENGTH),
  tags: array(string().defined()).required(),
  /** A tag that is typed but not yet added. Saving adds it. */
  newTag: createTextSchema(MAX_TAG_LENGTH)
    .trim()
    .test(
      'tagCount',
      () => i18next.t('place:form.errors.tooManyTags', { maxCount: MAX_TAG_COUNT }),
      (newTag, { parent }: { parent: { tags: string[] } }) =>
        appendTag(parent.tags, newTag).length <= MAX_TAG_COUNT,
    ),
  onBucketList: boolean().required(),
  isPrivate: boolean().required(),
});

export type PlaceFormValues = InferType<typeof placeFormSchema>;
