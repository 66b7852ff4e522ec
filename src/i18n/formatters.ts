import { parseISO } from 'date-fns';

import { i18next } from '.';

const METERS_PER_KILOMETER = 1_000;
const KILOMETERS_PER_MILE = 1.609344;
const FEET_PER_MILE = 5_280;
const MINUTES_PER_HOUR = 60;
/** Shorter distances are given in feet. */
const MIN_MILES = 0.1;
/** Longer distances, in kilometers or miles, have no decimals. */
const MAX_DECIMAL_DISTANCE = 10;

/** The examples are en-GB. */
const DATE_STYLES = {
  /** Friday 2 April 2027 */
  full: { weekday: 'long', day: 'numeric', month: 'long', year: 'numeric' },
  /** 2 Apr 2027 */
  medium: { day: 'numeric', month: 'short', year: 'numeric' },
  /** Friday 2 April */
  weekdayLong: { weekday: 'long', day: 'numeric', month: 'long' },
  /** Fri 2 Apr */
  weekdayShort: { weekday: 'short', day: 'numeric', month: 'short' },
  /** April 2027 */
  monthYear: { month: 'long', year: 'numeric' },
  /** Apr */
  month: { month: 'short' },
  /** 2 */
  day: { day: 'numeric' },
  /** 09:05, or 9:05 am */
  time: { hour: 'numeric', minute: '2-digit' },
  /** 13:05 BST */
  timeWithZone: { hour: 'numeric', minute: '2-digit', timeZoneName: 'short' },
  /** 2 Apr 2027, 13:05 */
  dateTime: { day: 'numeric', month: 'short', year: 'numeric', hour: 'numeric', minute: '2-digit' },
} as const satisfies Record<string, Intl.DateTimeFormatOptions>;

export type DistanceUnit = 'km' | 'miles';

function roundToTens(value: number): number {
  return Math.round(value / 10) * 10;
}

export function createFormatters(locale: string, distanceUnit: DistanceUnit) {
  // Constructing an Intl format is slow on Hermes, so each one is created once.
  const dateFormats = new Map<string, Intl.DateTimeFormat>();
  const numberFormat = new Intl.NumberFormat(locale, { maximumFractionDigits: 1 });
  const scoreFormat = new Intl.NumberFormat(locale, {
    minimumFractionDigits: 1,
    maximumFractionDigits: 1,
  });
  const { hour12 } = new Intl.DateTimeFormat(locale, DATE_STYLES.time).resolvedOptions();
  const dateStyles = hour12
    ? DATE_STYLES
    : ({ ...DATE_STYLES, time: { hour: '2-digit', minute: '2-digit' } } as const);
  const percentFormat = new Intl.NumberFormat(locale, { style: 'percent' });

  /**
   * `date` is an instant or a calendar date (YYYY-MM-DD). `timeZone` defaults to the device's; leave
   * it out for a calendar date.
   */
  function formatDate(
    date: Date | string,
    style: keyof typeof DATE_STYLES = 'medium',
    timeZone?: string,
  ): string {
    const key = `${style} ${timeZone}`;
    const format =
      dateFormats.get(key) ?? new Intl.DateTimeFormat(locale, { ...dateStyles[style], timeZone });
    dateFormats.set(key, format);
    return format.format(typeof date === 'string' ? parseISO(date) : date);
  }

  function formatLength(unit: 'meters' | 'kilometers' | 'feet' | 'miles', length: number): string {
    const value = numberFormat.format(length < MAX_DECIMAL_DISTANCE ? length : Math.round(length));
    return i18next.t(`units.${unit}`, { value });
  }

  function formatDistance(kilometers: number): string {
    if (distanceUnit === 'miles') {
      const miles = kilometers / KILOMETERS_PER_MILE;
      return miles < MIN_MILES
        ? formatLength('feet', roundToTens(miles * FEET_PER_MILE))
        : formatLength('miles', miles);
    }
    const meters = roundToTens(kilometers * METERS_PER_KILOMETER);
    return meters < METERS_PER_KILOMETER
      ? formatLength('meters', meters)
      : formatLength('kilometers', kilometers);
  }

  function formatDuration(totalMinutes: number): string {
    const hours = Math.floor(Math.round(totalMinutes) / MINUTES_PER_HOUR);
    const minutes = Math.round(totalMinutes) % MINUTES_PER_HOUR;
    if (hours === 0) return i18next.t('units.minutes', { minutes });
    if (minutes === 0) return i18next.t('units.hours', { hours });
    return i18next.t('units.hoursAndMinutes', { hours, minutes });
  }

  return {
    formatDate,
    /** Formats a wall-clock time, HH:mm, with the locale's 12- or 24-hour clock. */
    formatClockTime: (time: string) => formatDate(`2000-01-01T${time}Z`, 'time', 'UTC'),
    formatDistance,
    formatDuration,
    formatNumber: (value: number) => numberFormat.format(value),
    formatScore: (score: number) => scoreFormat.format(score),
    formatPercent: (fraction: number) => percentFormat.format(fraction),
  };
}

export type Formatters = ReturnType<typeof createFormatters>;

/** Joins the known parts of a place's location: "Lyon, France". */
export function formatLocality({ city, country }: { city: string; country: string }): string {
  return [city, country].filter(Boolean).join(', ');
}

/** Joins the non-empty parts of a subtitle: "Lyon, France · 3 visits". */
export function joinDetails(...details: (string | false | null | undefined)[]): string {
  return details.filter(Boolean).join(' · ');
}
