import type { OpenInterval, Stop, StopKind, TripDay } from '../model/trip';
import { LEG_END_MINUTES, LEG_START_MINUTES, MAX_DRIVE_MINUTES, TARGET_MINUTES } from './rules';
import { isEmptySlot } from './stops';
import { formatClockTime, getInstant, parseClockTime } from './time';

const ARRIVAL_STEP_MINUTES = 5;

export type DayWarning = 'tooMuchDriving' | 'endsLate';

/** Returns the first arrival time at or after `earliestMinutes` that is not before the target. */
function getArrivalMinutes(earliestMinutes: number, targetMinutes: number): number {
  const minutes = Math.max(earliestMinutes, targetMinutes);
  return Math.ceil(minutes / ARRIVAL_STEP_MINUTES) * ARRIVAL_STEP_MINUTES;
}

/**
 * A stop aims for its kind's time of day. One that precedes a stop with the same or an earlier
 * time, such as a sight before lunch, aims to end in time for that stop instead.
 */
function getTargetMinutes(stops: readonly Stop[]): number[] {
  const targets: number[] = [];
  let next: { kind: StopKind; departureMinutes: number; targetMinutes: number } | undefined;
  for (const { kind, stayMinutes, driveMinutes } of [...stops].reverse()) {
    const targetMinutes =
      next && TARGET_MINUTES[kind] >= Math.min(TARGET_MINUTES[next.kind], next.targetMinutes)
        ? next.departureMinutes - stayMinutes
        : TARGET_MINUTES[kind];
    const steppedMinutes = targetMinutes - (targetMinutes % ARRIVAL_STEP_MINUTES);
    targets.unshift(steppedMinutes);
    next = { kind, targetMinutes: steppedMinutes, departureMinutes: steppedMinutes - driveMinutes };
  }
  return targets;
}

/**
 * The state of a day after some of its stops. An empty slot has no position, so it lies somewhere
 * on the drive to the next stop: it adds its stay to `driveStartMinutes` without delaying that drive
 * to its own time.
 */
export interface ScheduleCursor {
  departureMinutes: number;
  driveStartMinutes: number;
}

export const INITIAL_CURSOR: ScheduleCursor = {
  departureMinutes: LEG_START_MINUTES,
  driveStartMinutes: LEG_START_MINUTES,
};

interface ScheduleStep {
  targetMinutes: number;
  driveMinutes: number;
  stayMinutes: number;
  isEmpty: boolean;
}

export function advanceCursor(
  cursor: ScheduleCursor,
  { targetMinutes, driveMinutes, stayMinutes, isEmpty }: ScheduleStep,
): ScheduleCursor & { arrivalMinutes: number } {
  const arrivalMinutes = getArrivalMinutes(
    Math.max(cursor.departureMinutes, cursor.driveStartMinutes + driveMinutes),
    targetMinutes,
  );
  const departureMinutes = arrivalMinutes + stayMinutes;
  const driveStartMinutes = isEmpty ? cursor.driveStartMinutes + stayMinutes : departureMinutes;
  return { arrivalMinutes, departureMinutes, driveStartMinutes };
}

function computeSchedule({ stops, finalDrive }: TripDay) {
  const targets = getTargetMinutes(stops);
  const finalDriveMinutes = finalDrive?.minutes ?? 0;
  let cursor = INITIAL_CURSOR;
  let endMinutes = LEG_START_MINUTES + finalDriveMinutes;
  const arrivals = stops.map((stop, index) => {
    const isEmpty = isEmptySlot(stop);
    // An empty last slot is in the day's end town, so the final drive precedes it.
    const isInEndTown = isEmpty && index === stops.length - 1;
    const step = advanceCursor(cursor, {
      targetMinutes: targets[index] ?? LEG_START_MINUTES,
      driveMinutes: isInEndTown ? finalDriveMinutes : stop.driveMinutes,
      stayMinutes: stop.stayMinutes,
      isEmpty,
    });
    cursor = step;
    if (stop.kind !== 'overnight') {
      const isLastArrival = isInEndTown || !finalDrive;
      endMinutes = isLastArrival ? step.arrivalMinutes : step.driveStartMinutes + finalDriveMinutes;
    }
    return step.arrivalMinutes;
  });
  return { arrivals, endMinutes };
}

function includesInstant({ from, until }: OpenInterval, instant: Date): boolean {
  return new Date(from) <= instant && (until === null || instant < new Date(until));
}

function setArrival(day: TripDay, stop: Stop, arrivalMinutes: number): Stop {
  const scheduledStop = { ...stop, arrive: formatClockTime(arrivalMinutes) };
  if (!stop.venue?.openInterval) return scheduledStop;
  const verified = includesInstant(stop.venue.openInterval, getInstant(day, arrivalMinutes));
  return { ...scheduledStop, venue: { ...stop.venue, verified } };
}

/** Derives the arrivals, the verified marks and the total drive from the drive and stay times. */
export function scheduleDay(day: TripDay): TripDay {
  const { arrivals } = computeSchedule(day);
  return {
    ...day,
    stops: day.stops.map((stop, index) =>
      setArrival(day, stop, arrivals[index] ?? LEG_START_MINUTES),
    ),
    driveMinutes: day.stops.reduce(
      (total, stop) => total + stop.driveMinutes,
      day.finalDrive?.minutes ?? 0,
    ),
  };
}

/** Returns the HH:mm of the day's last arrival, at a stop or at its end town. */
export function getEndTime(day: TripDay): string {
  return formatClockTime(computeSchedule(day).endMinutes);
}

export function getDayWarnings(day: TripDay): DayWarning[] {
  const warnings: DayWarning[] = [];
  if (day.driveMinutes > MAX_DRIVE_MINUTES) warnings.push('tooMuchDriving');
  if (computeSchedule(day).endMinutes > LEG_END_MINUTES) warnings.push('endsLate');
  return warnings;
}

export function getArrivalInstant(day: TripDay, stop: Stop): Date {
  return getInstant(day, parseClockTime(stop.arrive));
}
