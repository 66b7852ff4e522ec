import type { Coordinates } from '../geo/coordinates';
import type { TripDay } from '../model/trip';
import { getTimeZone } from '../towns/reverseLookup';
import { LEG_END_MINUTES, LEG_START_MINUTES } from './rules';
import { addCalendarDays, formatClockTime } from './time';

interface DayOptions extends Pick<TripDay, 'index' | 'start' | 'end'> {
  startDate: string;
  /** Determines the time zone. */
  departure: Coordinates;
}

export function createEmptyDay({ index, start, end, startDate, departure }: DayOptions): TripDay {
  return {
    index,
    date: addCalendarDays(startDate, index),
    timezone: getTimeZone(departure),
    legStart: formatClockTime(LEG_START_MINUTES),
    legEnd: formatClockTime(LEG_END_MINUTES),
    start,
    end,
    route: null,
    driveMinutes: 0,
    stops: [],
    finalDrive: null,
  };
}
