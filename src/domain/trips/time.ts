import { addDays, parseISO } from 'date-fns';
import { fromZonedTime } from 'date-fns-tz';

import { formatCalendarDate } from '../calendarDate';
import type { TripDay } from '../model/trip';

export const MS_PER_MINUTE = 60_000;
const LAST_MINUTE_OF_DAY = 24 * 60 - 1;

/** Returns HH:mm. A time past midnight, which only an overfull day has, becomes 23:59. */
export function formatClockTime(minutesOfDay: number): string {
  const minutes = Math.min(minutesOfDay, LAST_MINUTE_OF_DAY);
  return [Math.floor(minutes / 60), minutes % 60]
    .map((part) => String(part).padStart(2, '0'))
    .join(':');
}

export function parseClockTime(clockTime: string): number {
  return Number(clockTime.slice(0, 2)) * 60 + Number(clockTime.slice(3));
}

export function addCalendarDays(date: string, dayCount: number): string {
  return formatCalendarDate(addDays(parseISO(date), dayCount));
}

/** Returns the instant at which the clocks of the day's time zone show `minutesOfDay`. */
export function getInstant(day: Pick<TripDay, 'date' | 'timezone'>, minutesOfDay: number): Date {
  return fromZonedTime(`${day.date}T${formatClockTime(minutesOfDay)}`, day.timezone);
}
