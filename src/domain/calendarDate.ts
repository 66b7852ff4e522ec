import { formatISO } from 'date-fns';

/** Returns the calendar date, YYYY-MM-DD, of an instant in the device's time zone. */
export function formatCalendarDate(instant: Date | string): string {
  return formatISO(instant, { representation: 'date' });
}
