import { isValidCoordinates, type Coordinates } from '../geo/coordinates';

export type ParsedMapLink =
  | { type: 'coordinates'; lat: number; lon: number; name: string | null }
  | { type: 'query'; query: string }
  | { type: 'short_link'; url: string }
  | { type: 'unreadable' };

export const UNREADABLE: ParsedMapLink = { type: 'unreadable' };

/** Returns `UNREADABLE` when `coordinates` are out of range. */
export function createCoordinatesTarget(
  coordinates: Coordinates,
  name: string | null,
): ParsedMapLink {
  if (!isValidCoordinates(coordinates)) return UNREADABLE;
  return { type: 'coordinates', lat: coordinates.lat, lon: coordinates.lon, name };
}
