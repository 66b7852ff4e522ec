import { getDistanceKm } from '../geo/coordinates';
import type { LocationCandidate } from '../import/queuedImport';
import type { Place } from '../model/place';
import type { Town } from '../towns/towns';

/** The bundled and the server's coordinates of one town differ only by rounding. */
const SAME_TOWN_DISTANCE_KM = 0.5;

/** A town or venue that is not in the atlas. */
export interface WorldResult extends LocationCandidate {
  kind: 'town' | 'venue';
  region: string | null;
}

function createTownResult({ name, lat, lon, region, country, countryCode }: Town): WorldResult {
  return {
    kind: 'town',
    externalId: null,
    name,
    category: 'Other',
    lat,
    lon,
    address: null,
    city: name,
    region: region || null,
    country,
    countryCode,
  };
}

/** Lists bundled towns, then the online results that repeat neither a town nor a saved place. */
export function mergeWorldResults(
  towns: readonly Town[],
  onlineResults: readonly WorldResult[],
  savedPlaces: readonly Place[],
): WorldResult[] {
  const savedIds = new Set(savedPlaces.map(({ externalId }) => externalId));
  const isListedTown = (result: WorldResult) =>
    result.kind === 'town' &&
    towns.some((town) => getDistanceKm(town, result) < SAME_TOWN_DISTANCE_KM);
  return [
    ...towns.map(createTownResult),
    ...onlineResults.filter((result) => !savedIds.has(result.externalId) && !isListedTown(result)),
  ];
}
