import type { Coordinates } from '../geo/coordinates';
import { createCoordinatesTarget, UNREADABLE, type ParsedMapLink } from './linkTarget';
import { getPlaceName, parseCoordinateText, parseLocationText } from './locationText';
import { decodePathSegment, getParameter } from './urlParts';

const PIN_PATTERN = /!3d(-?[\d.]+)!4d(-?[\d.]+)/g;
/** The data of a directions stop lists the longitude first. */
const STOP_PATTERN = /!1d(-?[\d.]+)!2d(-?[\d.]+)/g;
const VIEWPORT_PATTERN = /^@(-?[\d.]+,-?[\d.]+)/;
/** Data field 11 holds the id of a shared list. */
const LIST_PATTERN = /!11m\d+!2s/;

/** The parts of `/maps/<mode>/<labels…>/@<viewport>/data=<data>`. */
interface MapsPath {
  mode: string;
  labels: string[];
  viewport: string | null;
  data: string;
}

function parseMapsPath(url: URL): MapsPath {
  const segments = url.pathname.split('/');
  const modeIndex = segments.findIndex((segment) => /^(place|search|dir)$/.test(segment));
  const labels = modeIndex < 0 ? [] : segments.slice(modeIndex + 1);
  const dataSegment = segments.find((segment) => segment.startsWith('data='));
  const viewportSegment = segments.find((segment) => VIEWPORT_PATTERN.test(segment));
  return {
    mode: segments[modeIndex] ?? '',
    labels: labels
      .filter((segment) => segment !== viewportSegment && !/^(@$|data=|am=)/.test(segment))
      .map(decodePathSegment)
      .filter(Boolean),
    viewport: VIEWPORT_PATTERN.exec(viewportSegment ?? '')?.[1] ?? null,
    data: dataSegment ? decodePathSegment(dataSegment) : '',
  };
}

/** Earlier pins in the data belong to previous selections. */
function findLastPin(data: string): Coordinates | null {
  const match = [...data.matchAll(PIN_PATTERN)].pop();
  return match ? { lat: Number(match[1]), lon: Number(match[2]) } : null;
}

function findLastStop(data: string): Coordinates | null {
  const match = [...data.matchAll(STOP_PATTERN)].pop();
  // `!1m0` is a stop without data: the last pair then belongs to an earlier stop.
  if (!match || data.includes('!1m0', match.index)) return null;
  return { lat: Number(match[2]), lon: Number(match[1]) };
}

function parseDirections({ labels, data }: MapsPath): ParsedMapLink {
  const destination = labels.at(-1);
  if (!destination) return UNREADABLE;
  const target = parseLocationText(destination);
  const stop = target.type === 'query' ? findLastStop(data) : null;
  return stop ? createCoordinatesTarget(stop, destination) : target;
}

export function parseGoogleMapsLink(url: URL): ParsedMapLink {
  const destination = getParameter(url, 'destination', 'daddr');
  // `daddr` lists several stops as "A to:B".
  if (destination) return parseLocationText(destination.replace(/^.* to:/, ''));

  const path = parseMapsPath(url);
  if (path.mode === 'dir') return parseDirections(path);

  const label = path.labels[0] ?? null;
  const pin = findLastPin(path.data);
  if (pin) return createCoordinatesTarget(pin, getPlaceName(label));

  const viewport = parseCoordinateText(getParameter(url, 'll', 'center') ?? path.viewport ?? '');
  const searchText = getParameter(url, 'query', 'q');
  if (searchText?.startsWith('place_id:')) return UNREADABLE;
  if (searchText) return parseLocationText(searchText);
  if (label) {
    const target = parseLocationText(label);
    // The viewport of a place page is centred on the place; that of a search is not.
    const isCentered = path.mode === 'place' && target.type === 'query';
    return isCentered && viewport ? createCoordinatesTarget(viewport, label) : target;
  }

  const hasOpaqueTarget = getParameter(url, 'cid', 'ftid', 'mid') || LIST_PATTERN.test(path.data);
  return viewport && !hasOpaqueTarget ? createCoordinatesTarget(viewport, null) : UNREADABLE;
}
