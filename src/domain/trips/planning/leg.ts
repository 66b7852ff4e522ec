import type { SlotKind, Waypoint } from '../../model/trip';
import { createStationaryPath, getPathEnd, joinPaths, type Path } from './path';

/** Where a slot falls on a leg. */
export interface SlotAnchor {
  offsetMinutes: number;
  /** Set when the slot is spent in one of the leg's towns. */
  town: Waypoint | null;
}

/** One day's road, before any stop is chosen. */
export interface Leg {
  start: Waypoint;
  end: Waypoint;
  path: Path;
  anchors: Record<SlotKind, SlotAnchor>;
}

/** The longest road that leaves room under the daily cap for the detours to four stops. */
export const MAX_LEG_MINUTES = 345;

type DaytimeKind = Exclude<SlotKind, 'dinner'>;

/** The driving that fits before each slot, with time to spare for its detour. */
const MINUTES_BEFORE: Record<DaytimeKind, number> = { coffee: 82, lunch: 170, sight: 240 };
/** The driving that fits between each slot and dinner. */
const MINUTES_AFTER: Record<DaytimeKind, number> = { coffee: 263, lunch: 175, sight: 105 };
/** A slot this close to a town moves into it. */
const TOWN_SNAP_MINUTES = 25;

function anchorOutbound(kind: DaytimeKind, totalMinutes: number, end: Waypoint): SlotAnchor {
  return totalMinutes <= MINUTES_BEFORE[kind] + TOWN_SNAP_MINUTES
    ? { offsetMinutes: totalMinutes, town: end }
    : { offsetMinutes: MINUTES_BEFORE[kind], town: null };
}

function anchorHomeward(kind: DaytimeKind, totalMinutes: number, start: Waypoint): SlotAnchor {
  return totalMinutes <= MINUTES_AFTER[kind] + TOWN_SNAP_MINUTES
    ? { offsetMinutes: 0, town: start }
    : { offsetMinutes: totalMinutes - MINUTES_AFTER[kind], town: null };
}

function createLeg(
  start: Waypoint,
  end: Waypoint,
  path: Path,
  getAnchor: (kind: DaytimeKind) => SlotAnchor,
): Leg {
  const anchors = {
    coffee: getAnchor('coffee'),
    lunch: getAnchor('lunch'),
    sight: getAnchor('sight'),
    dinner: { offsetMinutes: getPathEnd(path).minutes, town: end },
  };
  return { start, end, path, anchors };
}

/** Drives first, and spends the rest of the day in `end`. */
export function createOutboundLeg(start: Waypoint, end: Waypoint, path: Path): Leg {
  const { minutes } = getPathEnd(path);
  return createLeg(start, end, path, (kind) => anchorOutbound(kind, minutes, end));
}

/** Stays in `start` for as long as possible, and reaches `end` for dinner. */
export function createHomewardLeg(start: Waypoint, end: Waypoint, path: Path): Leg {
  const { minutes } = getPathEnd(path);
  return createLeg(start, end, path, (kind) => anchorHomeward(kind, minutes, start));
}

export function createTownLeg(town: Waypoint): Leg {
  return createOutboundLeg(town, town, createStationaryPath(town));
}

/** Has lunch in `destination`, and returns to `origin` for dinner. */
export function createRoundTripLeg(
  origin: Waypoint,
  destination: Waypoint,
  outboundPath: Path,
  homewardPath: Path,
): Leg {
  const outboundMinutes = getPathEnd(outboundPath).minutes;
  return createLeg(origin, origin, joinPaths(outboundPath, homewardPath), (kind) => {
    if (kind !== 'sight') return anchorOutbound(kind, outboundMinutes, destination);
    const anchor = anchorHomeward(kind, getPathEnd(homewardPath).minutes, destination);
    return { ...anchor, offsetMinutes: outboundMinutes + anchor.offsetMinutes };
  });
}

const ACCESS_BASE_MINUTES = 1;
const ACCESS_MINUTES_PER_KM = 1.3;

/** Estimates the drive between the road and a position `distanceKm` from it. */
export function estimateAccessMinutes(distanceKm: number): number {
  return ACCESS_BASE_MINUTES + distanceKm * ACCESS_MINUTES_PER_KM;
}
