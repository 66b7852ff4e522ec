import type { Coordinates } from '../geo/coordinates';
import type { PlaceFields } from '../model/place';

/** Fields that only some files state, such as Pinfolio's own exports. */
export type StatedFields = Partial<
  Pick<
    PlaceFields,
    | 'category'
    | 'status'
    | 'isPrivate'
    | 'onBucketList'
    | 'isApproximate'
    | 'city'
    | 'country'
    | 'countryCode'
    | 'externalId'
  >
>;

export interface ParsedPlace {
  name: string | null;
  lat: number | null;
  lon: number | null;
  notes: string | null;
  address: string | null;
  sourceUrl: string | null;
  /** Decoded from a Google feature ID, for a row without coordinates. */
  approximateLocation: Coordinates | null;
  /** Includes the name of the row's list or layer. */
  tags: string[];
  /** The file's own word for the kind of place, when that is not one of the app's categories. */
  categoryHint: string | null;
  statedFields: StatedFields;
}

export type SkipReason =
  | 'notAPlace'
  | 'notAPoint'
  | 'networkLink'
  | 'unidentified'
  | 'invalidCoordinates'
  | 'extraCells'
  | 'summaryRow'
  | 'notesTooLong'
  | 'addressTooLong'
  | 'tooManyTags';

export interface SkippedRow {
  /** Zero-based row of a CSV file, or index of the feature in other formats. */
  rowIndex: number;
  reason: SkipReason;
  name: string | null;
  fileName: string;
}

export interface ParsedPlaceFile {
  places: ParsedPlace[];
  skippedRows: SkippedRow[];
}
