import { createCoordinatesTarget, UNREADABLE, type ParsedMapLink } from './linkTarget';
import { parseCoordinateText, parseLocationText } from './locationText';
import { decodePathSegment, getParameter } from './urlParts';

/** Parses `geo:lat,lon[,altitude][;u=…][?q=…]`. */
export function parseGeoUri(url: URL): ParsedMapLink {
  const [lat, lon] = decodePathSegment(url.pathname).split(/[,;]/);
  const position = parseCoordinateText(`${lat},${lon}`);
  const isPlaceholder = !position || (position.lat === 0 && position.lon === 0);

  const searchText = getParameter(url, 'q');
  const target = searchText ? parseLocationText(searchText) : null;
  if (isPlaceholder) return target ?? UNREADABLE;
  if (target && target.type !== 'query') return target;
  return createCoordinatesTarget(position, searchText);
}
