import { isValidCoordinates, type Coordinates } from '../../domain/geo/coordinates';
import { parseAngle } from '../../domain/import/rowCoordinates';
import type { PlaceFields } from '../../domain/model/place';
import { getDraftLocation, isSameVenue, type PlaceDraft } from '../../domain/places/placeDraft';
import { appendTag, type PlaceFormValues } from './placeFormSchema';

/** About ten centimeters. */
const ANGLE_DECIMALS = 6;

export function formatAngle(degrees: number | undefined): string {
  return degrees === undefined ? '' : String(Number(degrees.toFixed(ANGLE_DECIMALS)));
}

/** Returns null while either text is blank, malformed or out of range. */
export function parseFormLocation(latText: string, lonText: string): Coordinates | null {
  const location = { lat: parseAngle(latText.trim()), lon: parseAngle(lonText.trim()) };
  return isValidCoordinates(location) ? location : null;
}

export function createFormValues(draft: PlaceDraft): PlaceFormValues {
  const { name, category, status, city, country, countryCode, notes, tags, externalId } = draft;
  const location = getDraftLocation(draft);
  return {
    name,
    category,
    status,
    lat: formatAngle(draft.lat),
    lon: formatAngle(draft.lon),
    isApproximate: draft.isApproximate,
    address: draft.address ?? '',
    city,
    country,
    countryCode,
    venue: externalId && location ? { externalId, name, ...location } : null,
    notes,
    tags,
    newTag: '',
    onBucketList: draft.onBucketList,
    isPrivate: draft.isPrivate,
  };
}

/** An angle whose text is unchanged keeps its full precision. */
function readAngle(text: string, initialDegrees: number | undefined): number {
  const isUnchanged = initialDegrees !== undefined && text === formatAngle(initialDegrees);
  return isUnchanged ? initialDegrees : parseAngle(text);
}

/** Converts validated `values`, entered in a form that started with `draft`. */
export function readFormValues(values: PlaceFormValues, draft: PlaceDraft): PlaceFields {
  const { venue, newTag, ...fields } = values;
  const location = { lat: readAngle(values.lat, draft.lat), lon: readAngle(values.lon, draft.lon) };
  const isLinked = venue && isSameVenue(venue, { name: values.name, ...location });
  return {
    ...fields,
    ...location,
    address: values.address || null,
    tags: appendTag(values.tags, newTag),
    sourceUrl: draft.sourceUrl,
    externalId: isLinked ? venue.externalId : null,
  };
}

/** Returns the entries of `fields` that differ from `initialFields`. */
export function getChangedFields(
  initialFields: PlaceFields,
  fields: PlaceFields,
): Partial<PlaceFields> {
  const initialValues = new Map(Object.entries(initialFields));
  return Object.fromEntries(
    Object.entries(fields).filter(
      ([key, value]) => JSON.stringify(value) !== JSON.stringify(initialValues.get(key)),
    ),
  );
}
