import { isValidCoordinates, type Coordinates } from '../geo/coordinates';
import { parseCoordinateText, parseDmsAngle } from '../links/locationText';
import type { RowValues } from './columns';

const NUMBER = String.raw`[+-]?(?:\d+(?:[.,]\d*)?|[.,]\d+)(?:e[+-]?\d+)?`;
const NUMBER_PATTERN = new RegExp(`^${NUMBER}$`, 'i');
/** Two decimal angles, optionally in brackets or followed by an altitude of 0. */
const PAIR_PATTERN = /^[([]?([+-]?\d+[.,]\d+)(?:\s*[,;/]\s*|\s+)([+-]?\d+[.,]\d+)(?:,\s*0)?[)\]]?$/;
const WKT_POINT_PATTERN = /^POINT\s*Z?\s*\(\s*([^\s)]+)\s+([^\s)]+)/i;
const WKT_SHAPE_PATTERN = /^(MULTI|LINESTRING|POLYGON|GEOMETRYCOLLECTION)/i;
/** A cell such as "n/a", "-" or "#DIV/0!" stands for a missing value. */
const VALUE_PATTERN = /^[^#]*\d/;
/** A short plus code locates a place only with its town, so it is treated as an address. */
const SHORT_PLUS_CODE_PATTERN = /^[2-9CFGHJMPQRVWX]{4,6}\+\w{2,3}\b/;
const LINK_PATTERN = /^(https?:|geo:|www\.|maps\.|goo\.gl\/)/i;

export function isLinkText(cell: string): boolean {
  return LINK_PATTERN.test(cell);
}

/** Returns NaN for text that is not an angle. A comma is always decimal: no angle has thousands. */
export function parseAngle(cell = ''): number {
  const text = cell.replace('−', '-').replace(/^'|°$/g, '').replace(',', '.');
  if (NUMBER_PATTERN.test(text)) return Number(text);
  return parseDmsAngle(text.replace(/^([\d.]+)\s*([NSEW])$/i, '$1°$2')) ?? NaN;
}

function parsePair(text: string): Coordinates | null {
  const point = WKT_POINT_PATTERN.exec(text);
  if (point) return { lat: parseAngle(point[2]), lon: parseAngle(point[1]) };
  const pair = PAIR_PATTERN.exec(text.replaceAll('−', '-'));
  return pair ? { lat: parseAngle(pair[1]), lon: parseAngle(pair[2]) } : parseCoordinateText(text);
}

function addMinusSign(cell = ''): string {
  return cell.replace(/^(?=[\d.,]+°?$)/, '-');
}

function findCoordinates(values: RowValues): Coordinates | null {
  const { coordinates = '', location } = values;
  const lat = values.lat ?? addMinusSign(values.southernLat);
  const lon = values.lon ?? addMinusSign(values.westernLon);
  if (VALUE_PATTERN.test(lat) || VALUE_PATTERN.test(lon))
    return { lat: parseAngle(lat), lon: parseAngle(lon) };
  const isOtherText = isLinkText(coordinates) || SHORT_PLUS_CODE_PATTERN.test(coordinates);
  if (VALUE_PATTERN.test(coordinates) && !isOtherText)
    return parsePair(coordinates) ?? { lat: NaN, lon: NaN };
  return location ? parsePair(location) : null;
}

/** Exporters write 0,0 for a missing location. */
export function isNullIsland({ lat, lon }: Coordinates): boolean {
  return lat === 0 && lon === 0;
}

/** Returns the row's coordinates, null when it has none, or the reason to skip it. */
export function readCoordinates(
  values: RowValues,
): Coordinates | null | 'invalidCoordinates' | 'notAPoint' {
  if (WKT_SHAPE_PATTERN.test(values.coordinates ?? '')) return 'notAPoint';
  const coordinates = findCoordinates(values);
  if (!coordinates || isNullIsland(coordinates)) return null;
  return isValidCoordinates(coordinates) ? coordinates : 'invalidCoordinates';
}

/** A "Location" column holds coordinates, a link or an address. */
export function readAddress({ address, location, coordinates = '' }: RowValues): string | null {
  if (address && !isLinkText(address)) return address;
  if (location && !isLinkText(location) && !parsePair(location)) return location;
  return SHORT_PLUS_CODE_PATTERN.test(coordinates) ? coordinates : null;
}
