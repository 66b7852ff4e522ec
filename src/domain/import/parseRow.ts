import type { Coordinates } from '../geo/coordinates';
import { getApproximateLocation } from '../links/featureId';
import { findMapLink } from '../links/findMapLink';
import { parseFoundLink } from '../links/parseMapLink';
import {
  MAX_ADDRESS_LENGTH,
  MAX_NAME_LENGTH,
  MAX_NOTES_LENGTH,
  MAX_SOURCE_URL_LENGTH,
  MAX_TAG_COUNT,
  MAX_TAG_LENGTH,
} from '../model/place';
import { toSingleLine } from '../text/toSingleLine';
import { truncateText } from '../text/truncateText';
import type { RowValues } from './columns';
import type { ParsedPlace, SkipReason } from './parsedPlace';
import { isLinkText, isNullIsland, readAddress, readCoordinates } from './rowCoordinates';
import { readStatedFields } from './statedFields';
import { parseTagList } from './tagList';

const LINK_SCHEME_PATTERN = /^(https?|geo):/i;
/** The link of a Google list row: a name and a feature ID, and nothing else. */
const LIST_LINK_PATTERN =
  /^https:\/\/www\.google\.com\/maps\/place\/[^/]+\/data=!4m2!3m1!1s0x\w+:0x\w+$/;

/** One record of any format, before validation. */
export interface SourceRow {
  rowIndex: number;
  values: RowValues;
  /** The list, layer or group that holds the row. */
  listName?: string;
  /** True in a user's own table, where a row whose link is not a map link is still a place. */
  allowsWebsiteLink?: boolean;
  /** Set when the format already rules the row out. */
  skipReason?: SkipReason;
}

interface LinkDetails {
  sourceUrl: string | null;
  coordinates: Coordinates | null;
  name: string | null;
}

/** People also paste a map link into the column for the location. */
function findUrl({ url, location, coordinates, address }: RowValues): string | undefined {
  return url ?? [location, coordinates, address].find((cell) => cell && isLinkText(cell));
}

/** Returns null when `url` is not a map link. */
function readLink(url: string, hasName: boolean): LinkDetails | null {
  if (url.length > MAX_SOURCE_URL_LENGTH) return null;
  // `URL` is written in JavaScript on Hermes, and would take a third of a Takeout import's time.
  if (hasName && LIST_LINK_PATTERN.test(url))
    return { sourceUrl: url, coordinates: null, name: null };

  const link = findMapLink(url);
  if (!link) return null;
  const sourceUrl = LINK_SCHEME_PATTERN.test(url) ? url : link.url.href;
  const target = parseFoundLink(link);
  if (target.type === 'coordinates' && !isNullIsland(target)) {
    return { sourceUrl, coordinates: target, name: target.name };
  }
  return { sourceUrl, coordinates: null, name: target.type === 'query' ? target.query : null };
}

function readTags({ values, listName }: SourceRow): string[] {
  const tags = [...parseTagList(values.tags ?? ''), values.list, listName];
  return [...new Set(tags.flatMap((tag) => (tag ? [truncateText(tag, MAX_TAG_LENGTH)] : [])))];
}

function joinNotes(parts: (string | null | undefined)[]): string | null {
  return [...new Set(parts.filter(Boolean))].join('\n') || null;
}

function findExceededLimit({ notes, address, tags }: ParsedPlace): SkipReason | null {
  if (notes && notes.length > MAX_NOTES_LENGTH) return 'notesTooLong';
  if (address && address.length > MAX_ADDRESS_LENGTH) return 'addressTooLong';
  return tags.length > MAX_TAG_COUNT ? 'tooManyTags' : null;
}

/** Returns the place that `row` describes, or the reason to skip it. */
export function parseRow(row: SourceRow): ParsedPlace | SkipReason {
  if (row.skipReason) return row.skipReason;
  const { values } = row;
  const rowCoordinates = readCoordinates(values);
  if (typeof rowCoordinates === 'string') return rowCoordinates;

  const url = findUrl(values);
  const link = url ? readLink(url, values.name !== undefined) : null;
  const coordinates = rowCoordinates ?? link?.coordinates;
  const address = readAddress(values);
  const name = toSingleLine(values.name ?? link?.name ?? '') || null;
  const approximateLocation = !coordinates && link && url ? getApproximateLocation(url) : null;

  const isWebPage = url && !link && !row.allowsWebsiteLink;
  if (isWebPage && !coordinates && !address && !values.city) return 'notAPlace';
  if (!coordinates && !address && !name && !approximateLocation) return 'unidentified';

  const statedFields = readStatedFields(values);
  const place: ParsedPlace = {
    name: name && truncateText(name, MAX_NAME_LENGTH),
    lat: coordinates?.lat ?? null,
    lon: coordinates?.lon ?? null,
    // Text that has no field of its own is kept in the notes.
    notes: joinNotes([
      name && name.length > MAX_NAME_LENGTH ? name : null,
      values.notes,
      values.description,
      values.comment,
      values.website,
      link ? null : url,
    ]),
    address,
    sourceUrl: link?.sourceUrl ?? null,
    approximateLocation,
    tags: readTags(row),
    categoryHint: statedFields.category ? null : (values.category ?? null),
    statedFields,
  };
  return findExceededLimit(place) ?? place;
}
