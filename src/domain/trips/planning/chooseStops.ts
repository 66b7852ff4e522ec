import { getDistanceKm } from '../../geo/coordinates';
import { type Drive, SLOT_KINDS, type SlotKind, type Waypoint } from '../../model/trip';
import { isWithinKm } from '../candidates';
import {
  ARRIVAL_TOLERANCE_MINUTES,
  DEFAULT_STAY_MINUTES,
  LEG_END_MINUTES,
  MAX_DRIVE_MINUTES,
  TARGET_MINUTES,
  TOWN_RADIUS_KM,
} from '../rules';
import { advanceCursor, INITIAL_CURSOR, type ScheduleCursor } from '../schedule';
import { MS_PER_MINUTE } from '../time';
import type { DriveEndpoints, DriveTimes } from './DriveTimes';
import type { RoadCandidate, RoadPosition } from './findCandidates';
import { estimateAccessMinutes, type Leg } from './leg';
import { getPathEnd, type PathPoint } from './path';

export type CandidatesBySlot = Record<SlotKind, readonly RoadCandidate[]>;

export interface Choice {
  kind: SlotKind;
  /** Null for an empty slot. */
  candidate: RoadCandidate | null;
  /** The drive that ends at the slot. That of an empty dinner ends at the leg's end town. */
  drive: (Drive & { endpoints: DriveEndpoints }) | null;
}

interface PartialDay {
  choices: Choice[];
  position: RoadPosition;
  cursor: ScheduleCursor;
  driveMinutes: number;
  score: number;
}

const EMPTY_SLOT_SCORE = -1000;
const SCORE_PER_LATE_MINUTE = -0.3;
/** A routed drive is preferred to a slightly shorter estimate, so that the choice settles. */
const ROUTED_DRIVE_SCORE = 10;
const BEST_CANDIDATE_COUNT = 4;
const NEAREST_CANDIDATE_COUNT = 2;

function locateTown(town: Waypoint, roadPoint: PathPoint): RoadPosition {
  const accessMinutes = estimateAccessMinutes(getDistanceKm(town, roadPoint));
  return { position: town, offsetMinutes: roadPoint.minutes, accessMinutes };
}

/** Returns the most attractive candidates, and the nearest ones for a day with no time to spare. */
function shortlistCandidates(
  candidates: readonly RoadCandidate[],
  anchorMinutes: number,
): RoadCandidate[] {
  const costed = candidates.map((candidate) => ({
    candidate,
    cost:
      2 * candidate.accessMinutes -
      SCORE_PER_LATE_MINUTE * Math.abs(candidate.offsetMinutes - anchorMinutes),
  }));
  const seenKeys = new Set<string>();
  const distinct = costed
    .sort(
      (first, second) =>
        second.candidate.score - second.cost - (first.candidate.score - first.cost),
    )
    .filter(({ candidate: { keys } }) => {
      const isRepeated = keys.some((key) => seenKeys.has(key));
      keys.forEach((key) => seenKeys.add(key));
      return !isRepeated;
    });
  const nearest = distinct
    .slice(BEST_CANDIDATE_COUNT)
    .sort((first, second) => first.cost - second.cost);
  return [
    ...distinct.slice(0, BEST_CANDIDATE_COUNT),
    ...nearest.slice(0, NEAREST_CANDIDATE_COUNT),
  ].map(({ candidate }) => candidate);
}

/** Returns the last arrival time that is within tolerance and leaves a whole stay before closing. */
function getLatestArrivalMinutes(kind: SlotKind, candidate: RoadCandidate | null): number {
  const interval = candidate?.venue.openInterval;
  const openMinutes = interval?.until
    ? (Date.parse(interval.until) - Date.parse(interval.from)) / MS_PER_MINUTE
    : Infinity;
  const delayMinutes = Math.min(
    ARRIVAL_TOLERANCE_MINUTES,
    openMinutes - DEFAULT_STAY_MINUTES[kind],
  );
  return Math.min(TARGET_MINUTES[kind] + delayMinutes, LEG_END_MINUTES);
}

function repeatsVenue({ choices }: PartialDay, { keys }: RoadCandidate): boolean {
  return choices.some((choice) => choice.candidate?.keys.some((key) => keys.includes(key)));
}

/** Returns `day` with one more slot, or null when that breaks a rule. */
function appendChoice(day: PartialDay, choice: Choice, latestMinutes: number): PartialDay | null {
  const { kind, candidate, drive } = choice;
  const driveMinutes = day.driveMinutes + (drive?.minutes ?? 0);
  if (driveMinutes > MAX_DRIVE_MINUTES || (candidate && repeatsVenue(day, candidate))) return null;
  const cursor = advanceCursor(day.cursor, {
    targetMinutes: TARGET_MINUTES[kind],
    driveMinutes: drive?.minutes ?? 0,
    stayMinutes: DEFAULT_STAY_MINUTES[kind],
    isEmpty: candidate === null,
  });
  if (cursor.arrivalMinutes > latestMinutes) return null;
  const score =
    day.score +
    (candidate?.score ?? EMPTY_SLOT_SCORE) -
    (drive?.minutes ?? 0) +
    (drive?.isRouted ? ROUTED_DRIVE_SCORE : 0) +
    SCORE_PER_LATE_MINUTE * (cursor.arrivalMinutes - TARGET_MINUTES[kind]);
  const position = candidate ?? day.position;
  return { choices: [...day.choices, choice], position, cursor, driveMinutes, score };
}

/**
 * Returns the best-scoring combination of shortlisted venues that keeps every rule of a day. A slot
 * stays empty only when no combination can fill it.
 */
export function chooseStops(
  leg: Leg,
  candidatesBySlot: CandidatesBySlot,
  excludedKeys: ReadonlySet<string>,
  driveTimes: DriveTimes,
): Choice[] {
  const start = locateTown(leg.start, leg.path[0]);
  const end = locateTown(leg.end, getPathEnd(leg.path));

  function createChoice(kind: SlotKind, from: RoadPosition, candidate: RoadCandidate | null) {
    const needsFinalDrive =
      kind === 'dinner' && !isWithinKm(from.position, leg.end, TOWN_RADIUS_KM);
    const to = candidate ?? (needsFinalDrive ? end : null);
    const drive = to && { ...driveTimes.getDrive(from, to), endpoints: [from, to] as const };
    return { kind, candidate, drive };
  }

  let days: PartialDay[] = [
    { choices: [], position: start, cursor: INITIAL_CURSOR, driveMinutes: 0, score: 0 },
  ];
  for (const kind of SLOT_KINDS) {
    const available = candidatesBySlot[kind].filter(
      ({ keys }) => !keys.some((key) => excludedKeys.has(key)),
    );
    const shortlist = shortlistCandidates(available, leg.anchors[kind].offsetMinutes);
    const positions = new Set(days.map((day) => day.position));
    days = [...shortlist, null].flatMap((candidate) => {
      const latestMinutes = getLatestArrivalMinutes(kind, candidate);
      return [...positions].flatMap((position) => {
        const choice = createChoice(kind, position, candidate);
        return days
          .filter((day) => day.position === position)
          .flatMap((day) => appendChoice(day, choice, latestMinutes) ?? []);
      });
    });
  }
  const [best] = days.sort((first, second) => second.score - first.score);
  return best?.choices ?? SLOT_KINDS.map((kind) => createChoice(kind, start, null));
}
