import { addDays, max, parseISO, setHours, startOfDay } from 'date-fns';

import { TIMES_OF_DAY, type DatePlan, type TimeOfDay } from '../model/datePlan';

const REMINDER_HOUR = 10;

/** Local hours: when a date at that time of day starts, and when it is too late to begin one. */
const HOURS: Record<TimeOfDay, { start: number; end: number }> = {
  morning: { start: 10, end: 12 },
  afternoon: { start: 15, end: 17 },
  evening: { start: 19, end: 22 },
  late: { start: 22, end: 24 },
};

export function getCurrentTimeOfDay(now: Date): TimeOfDay {
  return TIMES_OF_DAY.find((timeOfDay) => now.getHours() < HOURS[timeOfDay].end) ?? 'late';
}

function getStartOnDay(day: Date, timeOfDay: TimeOfDay): Date {
  return setHours(startOfDay(day), HOURS[timeOfDay].start);
}

/** Today's start, `now` once that has passed, or tomorrow's start once that time of day is over. */
export function getNextStart(now: Date, timeOfDay: TimeOfDay): Date {
  const isOver = now.getHours() >= HOURS[timeOfDay].end;
  return max([now, getStartOnDay(isOver ? addDays(now, 1) : now, timeOfDay)]);
}

/** `date` is a calendar date, YYYY-MM-DD. The reminder is at 10:00 local time on the next day. */
export function getPlanTimes(
  date: string,
  timeOfDay: TimeOfDay,
): Pick<DatePlan, 'plannedFor' | 'reminderAt'> {
  const day = parseISO(date);
  return {
    plannedFor: getStartOnDay(day, timeOfDay).toISOString(),
    reminderAt: setHours(addDays(day, 1), REMINDER_HOUR).toISOString(),
  };
}

export function isReviewDue(plan: DatePlan, now: Date): boolean {
  return plan.reviewedAt === null && Date.parse(plan.reminderAt) <= now.getTime();
}
