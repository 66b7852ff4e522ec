import type { Coordinates } from '../geo/coordinates';

export const CATEGORIES = [
  'Dining',
  'Cafe',
  'Bar',
  'Park',
  'Nature',
  'Historic',
  'Museum',
  'Stadium',
  'Arena',
  'Ballpark',
  'ConcertHall',
  'Shop',
  'Other',
] as const;
export type Category = (typeof CATEGORIES)[number];

export const PLACE_STATUSES = ['wishlist', 'visited'] as const;
export type PlaceStatus = (typeof PLACE_STATUSES)[number];

export const MAX_NAME_LENGTH = 120;
export const MAX_NOTES_LENGTH = 10_000;
export const MAX_ADDRESS_LENGTH = 500;
export const MAX_TAG_COUNT = 20;
export const MAX_TAG_LENGTH = 60;
export const MAX_SOURCE_URL_LENGTH = 8_000;

/** The fields of a place that a form, a link or an imported file provides. */
export interface PlaceFields extends Coordinates {
  name: string;
  address: string | null;
  /** Empty when unknown, as are `country` and `countryCode`. */
  city: string;
  country: string;
  countryCode: string;
  category: Category;
  status: PlaceStatus;
  onBucketList: boolean;
  isPrivate: boolean;
  notes: string;
  tags: string[];
  sourceUrl: string | null;
  externalId: string | null;
  /** True when the coordinates are an estimate that the user has not confirmed. */
  isApproximate: boolean;
}

export interface Place extends PlaceFields {
  id: string;
  /** ISO 8601 instant. */
  createdAt: string;
}

/** Returns complete place fields, with defaults for those that `fields` omits. */
export function createPlaceFields(fields: Coordinates & Partial<PlaceFields>): PlaceFields {
  return {
    name: '',
    address: null,
    city: '',
    country: '',
    countryCode: '',
    category: 'Other',
    status: 'wishlist',
    onBucketList: false,
    isPrivate: false,
    notes: '',
    tags: [],
    sourceUrl: null,
    externalId: null,
    isApproximate: false,
    ...fields,
  };
}

/** Notes written on this device that an edit from another device replaced. */
export interface PreviousNote {
  id: number;
  placeId: string;
  notes: string;
  /** ISO 8601 instant. */
  replacedAt: string;
}
