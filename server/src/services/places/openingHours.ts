import OpeningHours from 'opening_hours';
import type { PlaceRow } from './placeResult.js';

export interface OpeningStatus {
  openState: 'open' | 'closed' | 'unknown';
  /** `HH:mm`; null unless the venue is open and closes within 24 hours. */
  closesAt: string | null;
}

const UNKNOWN_STATUS: OpeningStatus = { openState: 'unknown', closesAt: null };
const DAY_MILLISECONDS = 24 * 60 * 60 * 1000;

/** The library would compute these times in the process's time zone, not the venue's. */
const SOLAR_EVENT_PATTERN = /sunrise|sunset|dawn|dusk/i;

function evaluateHours(hours: OpeningHours, time: Date): OpeningStatus {
  if (hours.getUnknown(time)) return UNKNOWN_STATUS;
  if (!hours.getState(time)) return { openState: 'closed', closesAt: null };
  const endTime = new Date(time.getTime() + DAY_MILLISECONDS);
  const closingTime = hours.getNextChange(time, endTime);
  const closesAt =
    closingTime && closingTime < endTime ? closingTime.toTimeString().slice(0, 5) : null;
  return { openState: 'open', closesAt };
}

/**
 * Evaluates the venue's hours at `localTime` (`YYYY-MM-DDTHH:mm` on the venue's wall clock).
 * `Date` parses that format in the process's time zone, which is the one that the library reads.
 */
export function getOpeningStatus(
  venue: Pick<PlaceRow, 'openingHours' | 'lat' | 'lon' | 'countryCode'>,
  localTime: string | undefined,
): OpeningStatus {
  const { openingHours, lat, lon, countryCode } = venue;
  if (!localTime || !openingHours || SOLAR_EVENT_PATTERN.test(openingHours)) return UNKNOWN_STATUS;
  const address = { country_code: countryCode.toLowerCase(), state: '' };
  try {
    return evaluateHours(
      new OpeningHours(openingHours, { lat, lon, address }),
      new Date(localTime),
    );
  } catch {
    // The value is free text, or it needs a holiday calendar that the library lacks.
    return UNKNOWN_STATUS;
  }
}
