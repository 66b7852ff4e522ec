import { formatCalendarDate } from '../domain/calendarDate';
import { useNow } from './useNow';

/** Returns the device's calendar date, YYYY-MM-DD, also after midnight has passed. */
export function useToday(): string {
  return formatCalendarDate(useNow());
}
