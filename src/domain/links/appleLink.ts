import { createCoordinatesTarget, UNREADABLE, type ParsedMapLink } from './linkTarget';
import { getPlaceName, parseCoordinateText, parseLocationText } from './locationText';
import { getParameter } from './urlParts';

/** Returns null unless `url` has both a name and an address. */
export function findAppleVenue(url: URL): { name: string; address: string } | null {
  const name = getPlaceName(getParameter(url, 'name', 'q'));
  const address = getParameter(url, 'address');
  return name && address && name !== address ? { name, address } : null;
}

export function parseAppleMapsLink(url: URL): ParsedMapLink {
  const pin = parseCoordinateText(getParameter(url, 'coordinate', 'll') ?? '');
  if (pin) return createCoordinatesTarget(pin, getPlaceName(getParameter(url, 'name', 'q')));

  const text = getParameter(url, 'destination', 'daddr', 'address', 'query', 'q', 'name');
  if (text) return parseLocationText(text);

  const viewport = parseCoordinateText(getParameter(url, 'center') ?? '');
  return viewport ? createCoordinatesTarget(viewport, null) : UNREADABLE;
}
