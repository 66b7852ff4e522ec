import { getDistanceKm, type Coordinates } from '../geo/coordinates.js';
import {
  isDifferentBuilding,
  parseVenueName,
  scoreNameMatch,
  STRONG_NAME_SCORE,
  type VenueName,
} from './venueNames.js';

/** How far a point may lie from a venue whose name it shares. */
export const NAMED_POINT_RADIUS_KM = 1.5;
/** How far a point may lie from a venue of another name: about half the length of a stadium. */
const UNNAMED_POINT_RADIUS_KM = 0.15;
/** How far a venue may lie from the centre of the town that its address names. */
const TOWN_RADIUS_KM = 25;

export interface NamedPoint extends Coordinates {
  /** The primary name comes first. */
  names: VenueName[];
}

function scoreVenue({ names }: NamedPoint, name: VenueName): number {
  return Math.max(0, ...names.map((venueName) => scoreNameMatch(name, venueName)));
}

/** Returns the venue with the highest positive score within `radiusKm` of a centre, or the nearest of equals. */
function selectBestVenue<Venue extends NamedPoint>(
  venues: readonly Venue[],
  centers: readonly Coordinates[],
  radiusKm: number,
  getScore: (venue: Venue) => number,
): Venue | undefined {
  return venues
    .map((venue) => ({ venue, score: getScore(venue) }))
    .filter(({ score }) => score > 0)
    .map((match) => ({
      ...match,
      distanceKm: Math.min(...centers.map((center) => getDistanceKm(center, match.venue))),
    }))
    .filter(({ distanceKm }) => distanceKm <= radiusKm)
    .sort((a, b) => b.score - a.score || a.distanceKm - b.distanceKm)[0]?.venue;
}

/** Selects a venue near `point` by its name, or else the venue that `point` lies in. */
export function selectVenueAtPoint<Venue extends NamedPoint>(
  venues: readonly Venue[],
  nameText: string,
  point: Coordinates,
): Venue | undefined {
  const name = parseVenueName(nameText);
  const isPlausible = ({ names }: Venue) =>
    names.some((other) => !isDifferentBuilding(name, other));
  return (
    selectBestVenue(venues, [point], NAMED_POINT_RADIUS_KM, (venue) => scoreVenue(venue, name)) ??
    selectBestVenue(venues, [point], UNNAMED_POINT_RADIUS_KM, (venue) => Number(isPlausible(venue)))
  );
}

/** Selects a venue by name near one of `towns`, which are all the towns that an address may mean. */
export function selectVenueInTowns<Venue extends NamedPoint>(
  venues: readonly Venue[],
  nameText: string,
  towns: readonly (Coordinates & { name: string })[],
): Venue | undefined {
  const name = parseVenueName(nameText);
  // "Le Stadium, Toulouse" is mapped as "Stadium de Toulouse".
  const townNames = new Set(towns.map((town) => town.name));
  const qualifiedNames = [...townNames].map((town) => parseVenueName(`${nameText} ${town}`));

  return selectBestVenue(venues, towns, TOWN_RADIUS_KM, (venue) => {
    const isQualifiedMatch = qualifiedNames.some(
      (qualifiedName) => scoreVenue(venue, qualifiedName) >= STRONG_NAME_SCORE,
    );
    return Math.max(scoreVenue(venue, name), isQualifiedMatch ? STRONG_NAME_SCORE : 0);
  });
}

/** Selects a venue by name alone, unless that name is used at several sites. */
export function selectUniqueVenue<Venue extends NamedPoint>(
  venues: readonly Venue[],
  nameText: string,
): Venue | undefined {
  const name = parseVenueName(nameText);
  const [match, ...otherMatches] = venues.filter(
    (venue) => scoreVenue(venue, name) >= STRONG_NAME_SCORE,
  );
  return match && otherMatches.every((other) => isSameVenue(match, other)) ? match : undefined;
}

/** OpenStreetMap can hold one venue twice, as a node and as an area. */
export function isSameVenue(first: NamedPoint, second: NamedPoint): boolean {
  return (
    getDistanceKm(first, second) <= NAMED_POINT_RADIUS_KM &&
    first.names.some((name) => scoreVenue(second, name) >= STRONG_NAME_SCORE)
  );
}
