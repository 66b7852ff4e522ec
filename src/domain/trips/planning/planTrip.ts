import type { Coordinates } from '../../geo/coordinates';
import type { DayRoute, SlotKind, Trip, TripDay, TripRequest } from '../../model/trip';
import { createEmptyDay } from '../days';
import { TARGET_MINUTES } from '../rules';
import { scheduleDay } from '../schedule';
import { createStop, EMPTY_TARGET } from '../stops';
import { getInstant } from '../time';
import { TripPlanningError } from '../TripPlanningError';
import { validateRequest } from '../validateRequest';
import { type CandidatesBySlot, type Choice, chooseStops } from './chooseStops';
import { DriveTimes } from './DriveTimes';
import { type CandidateSources, findCandidates } from './findCandidates';
import type { Leg } from './leg';
import { encodePoints, getPathEnd, getPointAt } from './path';
import { planLegs } from './planLegs';

export const PLANNING_STAGES = ['route', 'stops', 'driveTimes'] as const;
export type PlanningStage = (typeof PLANNING_STAGES)[number];

export interface PlannerDependencies extends CandidateSources {
  createId: () => string;
  onProgress?: (stage: PlanningStage) => void;
}

interface DayDraft {
  leg: Leg;
  day: TripDay;
  candidates: CandidatesBySlot;
  choices: Choice[];
}

/** After this many rounds of routing, a day can only drop stops, which bounds the requests. */
const MAX_SEARCH_ROUND_COUNT = 7;

async function createDraft(leg: Leg, day: TripDay, sources: CandidateSources) {
  const findSlotCandidates = (kind: SlotKind) =>
    findCandidates(
      { leg, kind, openAt: getInstant(day, TARGET_MINUTES[kind]).toISOString() },
      sources,
    );
  const [coffee, lunch, sight, dinner] = await Promise.all([
    findSlotCandidates('coffee'),
    findSlotCandidates('lunch'),
    findSlotCandidates('sight'),
    findSlotCandidates('dinner'),
  ]);
  const candidates = {
    coffee: coffee.candidates,
    lunch: lunch.candidates,
    sight: sight.candidates,
    dinner: dinner.candidates,
  };
  const source = coffee.source ?? lunch.source ?? sight.source ?? dinner.source;
  return { leg, day, candidates, choices: [], source };
}

function chooseAllStops(drafts: readonly DayDraft[], driveTimes: DriveTimes): void {
  for (const draft of drafts) {
    const keysOfOtherDays = drafts
      .filter((other) => other !== draft)
      .flatMap((other) => other.choices.flatMap((choice) => choice.candidate?.keys ?? []));
    draft.choices = chooseStops(draft.leg, draft.candidates, new Set(keysOfOtherDays), driveTimes);
  }
}

function discardUnchosenCandidates(draft: DayDraft): void {
  for (const { kind, candidate } of draft.choices) {
    draft.candidates[kind] = candidate ? [candidate] : [];
  }
}

/**
 * Chooses stops by estimated drives, routes only the chosen drives, and chooses again with the
 * routed times until no estimate is left.
 */
async function settleChoices(drafts: readonly DayDraft[], driveTimes: DriveTimes): Promise<void> {
  chooseAllStops(drafts, driveTimes);
  for (let roundCount = 1; ; roundCount++) {
    const unrouted = drafts
      .flatMap((draft) => draft.choices)
      .flatMap(({ drive }) => (drive && !driveTimes.isFetched(drive.endpoints) ? [drive] : []));
    if (unrouted.length === 0) return;
    await Promise.all(unrouted.map((drive) => driveTimes.fetchDrive(drive.endpoints)));
    if (roundCount === MAX_SEARCH_ROUND_COUNT) drafts.forEach(discardUnchosenCandidates);
    chooseAllStops(drafts, driveTimes);
  }
}

function createDayRoute({ start, end, path, anchors }: Leg): DayRoute {
  const getPosition = (kind: SlotKind): Coordinates => {
    const { lat, lon } = anchors[kind].town ?? getPointAt(path, anchors[kind].offsetMinutes);
    return { lat, lon };
  };
  return {
    polyline: encodePoints([start, ...path, end]),
    distanceKm: Math.round(getPathEnd(path).km),
    slotPositions: {
      coffee: getPosition('coffee'),
      lunch: getPosition('lunch'),
      sight: getPosition('sight'),
      dinner: getPosition('dinner'),
    },
  };
}

function finishDay({ leg, day, choices }: DayDraft, createId: () => string): TripDay {
  const stops = choices.map(({ kind, candidate, drive }) => ({
    ...createStop(createId(), kind, candidate ?? EMPTY_TARGET),
    ...(candidate && drive && { driveMinutes: drive.minutes, isDriveRouted: drive.isRouted }),
  }));
  const drive = choices.find((choice) => !choice.candidate && choice.drive)?.drive;
  if (drive?.minutes === Infinity) throw new TripPlanningError('noRoute');
  const finalDrive = drive ? { minutes: drive.minutes, isRouted: drive.isRouted } : null;
  return scheduleDay({ ...day, route: createDayRoute(leg), stops, finalDrive });
}

/** Plans a trip. It rejects with a `TripPlanningError`, or with the provider's own error. */
export async function planTrip(
  request: TripRequest,
  dependencies: PlannerDependencies,
): Promise<Trip> {
  const { provider, createId, onProgress } = dependencies;
  validateRequest(request);

  onProgress?.('route');
  const legs = await planLegs(request, provider);

  onProgress?.('stops');
  const { startDate } = request;
  const drafts = await Promise.all(
    legs.map((leg, index) => {
      const { start, end } = leg;
      const day = createEmptyDay({ index, start, end, startDate, departure: start });
      return createDraft(leg, day, dependencies);
    }),
  );
  const source = drafts.find((draft) => draft.source)?.source ?? null;
  if (!source) throw new TripPlanningError('noVenueData');

  onProgress?.('driveTimes');
  await settleChoices(drafts, new DriveTimes(provider));
  const days = drafts.map((draft) => finishDay(draft, createId));
  return { ...request, id: createId(), days, source };
}
