import { parseAppleMapsLink } from './appleLink';
import { findMapLink, type MapLink } from './findMapLink';
import { parseGeoUri } from './geoUri';
import { parseGoogleMapsLink } from './googleLink';
import { createCoordinatesTarget, UNREADABLE, type ParsedMapLink } from './linkTarget';
import { parseCoordinateText } from './locationText';

export type { ParsedMapLink };

export const MAX_SHARED_TEXT_LENGTH = 8_000;

/**
 * Parses the first Google Maps, Apple Maps or `geo:` link in `text`, or bare coordinates.
 * Never throws and makes no request. Text over `MAX_SHARED_TEXT_LENGTH` is unreadable.
 */
export function parseMapLink(text: string): ParsedMapLink {
  if (text.length > MAX_SHARED_TEXT_LENGTH) return UNREADABLE;

  const link = findMapLink(text);
  if (link) return parseFoundLink(link);

  // Google Maps copies the coordinates of a dropped pin in parentheses.
  const coordinates = parseCoordinateText(text.trim().replace(/^\((.*)\)$/, '$1'));
  return coordinates ? createCoordinatesTarget(coordinates, null) : UNREADABLE;
}

export function parseFoundLink(link: MapLink): ParsedMapLink {
  switch (link.kind) {
    case 'google':
      return parseGoogleMapsLink(link.url);
    case 'apple':
      return parseAppleMapsLink(link.url);
    case 'geo':
      return parseGeoUri(link.url);
    case 'short':
      // The server expands only HTTPS links.
      return { type: 'short_link', url: link.url.href.replace(/^http:/, 'https:') };
  }
}
