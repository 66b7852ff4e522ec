import { createCoordinatesTarget, UNREADABLE, type ParsedMapLink } from './linkTarget';
import { getPlaceName, parseCoordinateText, parseLocationText } from './locationText';
import { getParameter } from './urlParts';

export function parseAppleMapsLink(url: URL): ParsedMapLink {
  const pin = parseCoordinateText(getParameter(url, 'coordinate', 'll') ?? '');
  if (pin) return createCoordinatesTarget(pin, getPlaceName(getParameter(url, 'name', 'q')));

  const text = getParameter(url, 'destination', 'daddr', 'address', 'query', 'q', 'name');
  if (text) return parseLocationText(text);

  const viewport = parseCoordinateText(getParameter(url, 'center') ?? '');
  return viewport ? createCoordinatesTarget(viewport, null) : UNREADABLE;
}
