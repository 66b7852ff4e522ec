import { OpenLocationCode } from 'open-location-code';

import type { Coordinates } from '../geo/coordinates';
import { createCoordinatesTarget, type ParsedMapLink } from './linkTarget';

const DECIMAL = String.raw`([+-]?\d+(?:\.\d+)?)`;
const DECIMAL_PAIR = new RegExp(String.raw`^${DECIMAL}\s*,\s*${DECIMAL}$`);
/** Without a comma, only fractions tell a position from a street number and a postcode. */
const SPACED_PAIR = /^([+-]?\d+\.\d+)\s+([+-]?\d+\.\d+)$/;
/** `position(label)` and the older `label@position`. */
const LABEL_SUFFIX_PATTERN = /^([^(]*)\((.*)\)$/;
const LABEL_PREFIX_PATTERN = /^([^@]*)@([^@]*)$/;

const UNSIGNED = String.raw`(\d{1,3}(?:\.\d+)?)`;
const ANGLE = String.raw`${UNSIGNED}\s*[°º]\s*(?:${UNSIGNED}\s*['′’]\s*)?(?:${UNSIGNED}\s*(?:["″”]|'')\s*)?`;
const DMS_ANGLE = new RegExp(`^${ANGLE}([NSEW])$`, 'i');
const DMS_PAIR = /^([^NS]+[NS])[\s,]*([^EW]+[EW])$/i;

const plusCodes = new OpenLocationCode();

/** Parses an angle such as `33°51'08.3"S` or `48.8584° N` to signed degrees. */
export function parseDmsAngle(text: string): number | null {
  const match = DMS_ANGLE.exec(text);
  if (!match) return null;
  const [, degrees, minutes = '0', seconds = '0', hemisphere = ''] = match;
  if (Number(minutes) >= 60 || Number(seconds) > 60) return null;
  const angle = Number(degrees) + Number(minutes) / 60 + Number(seconds) / 3600;
  return /[SW]/i.test(hemisphere) ? -angle : angle;
}

function parseDmsPair(text: string): Coordinates | null {
  const [, latText = '', lonText = ''] = DMS_PAIR.exec(text) ?? [];
  const lat = parseDmsAngle(latText);
  const lon = parseDmsAngle(lonText);
  return lat === null || lon === null ? null : { lat, lon };
}

function parsePlusCode(text: string): Coordinates | null {
  // In a URL, an unescaped plus sign has already been decoded as a space.
  const code = text.replace(' ', '+').toUpperCase();
  const isAmbiguous = text.includes(' ') && text !== text.toUpperCase();
  if (isAmbiguous || code.indexOf('+') !== 8 || !plusCodes.isFull(code)) return null;
  const area = plusCodes.decode(code);
  return { lat: area.latitudeCenter, lon: area.longitudeCenter };
}

/** Parses a decimal pair, a DMS pair or a full plus code. The range is not checked. */
export function parseCoordinateText(text: string): Coordinates | null {
  const match = DECIMAL_PAIR.exec(text) ?? SPACED_PAIR.exec(text);
  if (match) return { lat: Number(match[1]), lon: Number(match[2]) };
  return parseDmsPair(text) ?? parsePlusCode(text);
}

function splitLabel(text: string): { position: string; label?: string } {
  const suffixed = LABEL_SUFFIX_PATTERN.exec(text);
  if (suffixed) return { position: suffixed[1] ?? '', label: suffixed[2] };
  const [, label, position = text] = LABEL_PREFIX_PATTERN.exec(text) ?? [];
  return { position, label };
}

/** Parses coordinates with an optional `loc:` prefix and label, or else search text. */
export function parseLocationText(text: string): ParsedMapLink {
  const { position, label } = splitLabel(text);
  const coordinates = parseCoordinateText(position.replace(/^loc:/i, '').trim());
  if (!coordinates) return { type: 'query', query: text };
  return createCoordinatesTarget(coordinates, label?.trim() || null);
}

/** Returns `text` as a place name, or null when it only spells out a position. */
export function getPlaceName(text: string | null): string | null {
  if (!text) return null;
  const target = parseLocationText(text);
  if (target.type === 'coordinates') return target.name;
  return target.type === 'query' ? text : null;
}
