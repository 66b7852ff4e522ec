import type { Coordinates } from '../../geo/coordinates';
import type { Place } from '../../model/place';
import type { PlaceDataSource, SlotKind } from '../../model/trip';
import { DuplicateIndex } from '../../places/DuplicateIndex';
import {
  type Candidate,
  createListedCandidates,
  getVenueKeys,
  getVenueIdentity,
  isWithinKm,
} from '../candidates';
import type { TripDataProvider, VenueQuery } from '../provider';
import { SLOT_CATEGORIES, TOWN_RADIUS_KM } from '../rules';
import { createListedVenue, createPlaceVenue } from '../stops';
import { scoreSavedPlace } from '../venueScore';
import { estimateAccessMinutes, type Leg } from './leg';
import { getPathEnd, getPointAt, type Path, projectOntoPath, slicePath } from './path';

/** A position that the planner can drive to, located relative to a leg's road. */
export interface RoadPosition {
  position: Coordinates;
  offsetMinutes: number;
  accessMinutes: number;
}

export type RoadCandidate = Candidate & RoadPosition;

export interface CandidateSources {
  provider: TripDataProvider;
  places: readonly Place[];
  /** The ranking score of each ranked place, by place id. */
  rankingScores: ReadonlyMap<string, number>;
}

export interface SlotSearch {
  leg: Leg;
  kind: SlotKind;
  /** The slot's target time, as an ISO 8601 instant. */
  openAt: string;
}

/** 5 km, less the error of the simplified road. */
const MAX_ROAD_DISTANCE_KM = 4.85;
/** A slot's venue lies within this much driving of its anchor. */
const WINDOW_MINUTES = 55;
const MAX_KM_PER_MINUTE = 2.2;
/** A slot that is meant for a town should not move out along the road for a slight gain. */
const SCORE_PER_MINUTE_FROM_TOWN = -1;
const MIN_CANDIDATE_COUNT = 4;
const MAX_SAVED_CANDIDATE_COUNT = 3;

const TOWN_QUERY = { radiusKm: 4, limit: 40 };
const WIDE_TOWN_QUERY = { radiusKm: TOWN_RADIUS_KM, limit: 50 };
const ROAD_QUERY = { radiusKm: 9, limit: 25 };
const SAVED_PLACE_QUERY = { radiusKm: 0.15, limit: 30, includesClosed: true };
const NEAR_PROBE_MINUTES = [-9, 0, 9];
const FAR_PROBE_MINUTES = [-42, -31, -20, 20, 31];

type Probe = Pick<VenueQuery, 'center' | 'radiusKm' | 'limit'>;

function listRoadProbes({ leg, kind }: SlotSearch, shifts: readonly number[]): Probe[] {
  return shifts
    .map((shift) => leg.anchors[kind].offsetMinutes + shift)
    .filter((offsetMinutes) => offsetMinutes >= 0 && offsetMinutes <= getPathEnd(leg.path).minutes)
    .map((offsetMinutes) => ({ ...ROAD_QUERY, center: getPointAt(leg.path, offsetMinutes) }));
}

function listNearProbes(search: SlotSearch): Probe[] {
  const { town } = search.leg.anchors[search.kind];
  return town ? [{ ...TOWN_QUERY, center: town }] : listRoadProbes(search, NEAR_PROBE_MINUTES);
}

function listFarProbes(search: SlotSearch): Probe[] {
  const { town } = search.leg.anchors[search.kind];
  return [
    ...(town ? [{ ...WIDE_TOWN_QUERY, center: town }] : []),
    ...(search.kind === 'dinner' ? [] : listRoadProbes(search, FAR_PROBE_MINUTES)),
  ];
}

function locateCandidates(candidates: readonly Candidate[], section: Path): RoadCandidate[] {
  return candidates.flatMap((candidate) => {
    const { offsetMinutes, distanceKm } = projectOntoPath(section, candidate.venue);
    if (distanceKm > MAX_ROAD_DISTANCE_KM) return [];
    const accessMinutes = estimateAccessMinutes(distanceKm);
    return [{ ...candidate, position: candidate.venue, offsetMinutes, accessMinutes }];
  });
}

/** Returns the best wishlist places and favourites by the road, less those known to be closed. */
async function findSavedCandidates(
  { kind, openAt }: SlotSearch,
  section: Path,
  { provider, places, rankingScores }: CandidateSources,
): Promise<RoadCandidate[]> {
  const categories = SLOT_CATEGORIES[kind];
  const candidates = places.flatMap((place): Candidate[] => {
    const score = scoreSavedPlace(place, rankingScores.get(place.id));
    if (score === null || !categories.includes(place.category)) return [];
    return [{ placeId: place.id, venue: createPlaceVenue(place), score, keys: [] }];
  });
  const bestCandidates = locateCandidates(candidates, section)
    .sort(
      (first, second) => second.score - second.accessMinutes - (first.score - first.accessMinutes),
    )
    .slice(0, MAX_SAVED_CANDIDATE_COUNT);
  const checkedCandidates = await Promise.all(
    bestCandidates.map(async (candidate) => {
      const { name, lat, lon } = candidate.venue;
      const query = { ...SAVED_PLACE_QUERY, center: { lat, lon }, categories, openAt };
      const { venues } = await provider.fetchVenues(query);
      const index = new DuplicateIndex([getVenueIdentity(candidate.venue)]);
      const listing = venues.find((venue) => index.find(getVenueIdentity(venue)));
      if (listing?.openState === 'closed') return [];
      const venue = listing
        ? { ...createListedVenue(listing, openAt), name, lat, lon }
        : candidate.venue;
      return [{ ...candidate, venue, keys: getVenueKeys(venue) }];
    }),
  );
  return checkedCandidates.flat();
}

/** Finds the venues for one slot, and searches further along the road when few are near. */
export async function findCandidates(
  search: SlotSearch,
  sources: CandidateSources,
): Promise<{ candidates: RoadCandidate[]; source: PlaceDataSource | null }> {
  const { leg, kind, openAt } = search;
  const { offsetMinutes, town } = leg.anchors[kind];
  const section = slicePath(
    leg.path,
    offsetMinutes - WINDOW_MINUTES,
    offsetMinutes + WINDOW_MINUTES,
  );
  const anchorPoint = getPointAt(leg.path, offsetMinutes);
  const places = sources.places.filter((place) =>
    isWithinKm(place, anchorPoint, WINDOW_MINUTES * MAX_KM_PER_MINUTE),
  );
  const eligiblePlaces =
    town && kind === 'dinner'
      ? places.filter((place) => isWithinKm(place, town, TOWN_RADIUS_KM))
      : places;

  let source: PlaceDataSource | null = null;
  async function findListedCandidates(probes: Probe[], categories = SLOT_CATEGORIES[kind]) {
    const results = await Promise.all(
      probes.map((probe) => sources.provider.fetchVenues({ ...probe, categories, openAt })),
    );
    source ??= results.find((result) => result.source)?.source ?? null;
    const listings = results.flatMap((result) => result.venues);
    return locateCandidates(createListedCandidates(listings, openAt, places), section);
  }

  const [saved, near] = await Promise.all([
    findSavedCandidates(search, section, { ...sources, places: eligiblePlaces }),
    findListedCandidates(listNearProbes(search)),
  ]);
  const far =
    near.length < MIN_CANDIDATE_COUNT ? await findListedCandidates(listFarProbes(search)) : [];
  // A cafe serves lunch where there is no restaurant.
  const cafes =
    kind === 'lunch' && near.length + far.length < MIN_CANDIDATE_COUNT
      ? await findListedCandidates(listNearProbes(search), ['Cafe'])
      : [];
  const scorePerMinute = town ? SCORE_PER_MINUTE_FROM_TOWN : 0;
  const candidates = [...saved, ...near, ...far, ...cafes].map((candidate) => ({
    ...candidate,
    score: candidate.score + scorePerMinute * Math.abs(candidate.offsetMinutes - offsetMinutes),
  }));
  return { candidates, source };
}
