import { MAX_ADDRESS_LENGTH, type PlaceFields } from '../model/place';
import { truncateText } from '../text/truncateText';

/** A geocoding result that the user can confirm. */
export type LocationCandidate = Pick<
  PlaceFields,
  | 'externalId'
  | 'name'
  | 'category'
  | 'lat'
  | 'lon'
  | 'address'
  | 'city'
  | 'country'
  | 'countryCode'
>;

export type UnlocatedPlaceFields = Omit<PlaceFields, 'lat' | 'lon'>;

interface QueuedImportBase {
  id: string;
  /** ISO 8601 instant. */
  createdAt: string;
  /** Null until geocoding has answered; empty when it found nothing. */
  candidates: LocationCandidate[] | null;
}

/** A short link that only the server can expand. */
export interface QueuedLink extends QueuedImportBase {
  kind: 'link';
  url: string;
  /** The text that was shared with the link, which often names the place. */
  sharedText: string;
  /** Null until the server has expanded `url`. */
  expandedUrl: string | null;
  /** True when the server refused `url` or it led to no place, so a retry would not help. */
  hasFailed: boolean;
}

/** A file row without coordinates. `fields` include the batch's status and privacy. */
export interface QueuedRow extends QueuedImportBase {
  kind: 'row';
  fields: UnlocatedPlaceFields;
}

/** A saved place whose position or category geocoding may refine. Its `id` is that of the place. */
export interface QueuedPin extends QueuedImportBase {
  kind: 'pin';
}

export type QueuedImport = QueuedLink | QueuedRow | QueuedPin;

export function isRefinable({ isApproximate, category }: UnlocatedPlaceFields): boolean {
  return isApproximate || category === 'Other';
}

/** Returns `fields` at the candidate's location. The user's own name, address and category stay. */
export function applyCandidate<Fields extends UnlocatedPlaceFields>(
  fields: Fields,
  candidate: LocationCandidate,
): Fields & PlaceFields {
  const address = fields.address ?? candidate.address;
  return {
    ...fields,
    lat: candidate.lat,
    lon: candidate.lon,
    city: candidate.city,
    country: candidate.country,
    countryCode: candidate.countryCode,
    externalId: candidate.externalId,
    address: address && truncateText(address, MAX_ADDRESS_LENGTH),
    category: fields.category === 'Other' ? candidate.category : fields.category,
    isApproximate: false,
  };
}
