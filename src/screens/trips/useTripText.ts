import { differenceInHours } from 'date-fns';
import { useTranslation } from 'react-i18next';

import type { Stop, StopVenue, Trip, TripDay } from '../../domain/model/trip';
import { getTimeZone } from '../../domain/towns/reverseLookup';
import { getArrivalInstant } from '../../domain/trips/schedule';
import { isEmptySlot } from '../../domain/trips/stops';
import { getTripDistanceKm } from '../../domain/trips/tripSummary';
import { useFormatters } from '../../hooks/useFormatters';
import { joinDetails } from '../../i18n/formatters';

/** The length of the shortest day, when the clocks go forward. */
const MIN_ALL_DAY_HOURS = 23;

function hasEstimatedDrive({ stops, finalDrive }: TripDay): boolean {
  return (
    finalDrive?.isRouted === false || stops.some((stop) => stop.driveMinutes && !stop.isDriveRouted)
  );
}

/** Returns the formatters for the text that the trip screens and a shared trip have in common. */
export function useTripText() {
  const { t } = useTranslation('trips');
  const { formatDate, formatDistance, formatDuration, formatClockTime } = useFormatters();

  function formatTitle({ type, origin, destination }: Trip): string {
    return destination
      ? t(`titles.between.${type}`, { origin: origin.name, destination: destination.name })
      : t(`titles.around.${type}`, { origin: origin.name });
  }

  function formatSummary(trip: Trip): string {
    const distanceKm = getTripDistanceKm(trip);
    const date = formatDate(trip.startDate, 'weekdayShort');
    return joinDetails(
      t('dayCount', { count: trip.days.length }),
      distanceKm !== null && formatDistance(distanceKm),
      trip.days.length > 1 ? t('fromDate', { date }) : date,
    );
  }

  function formatDayDetails(day: TripDay): string {
    const driveKey = hasEstimatedDrive(day) ? 'itinerary.estimatedDrive' : 'itinerary.drive';
    return joinDetails(
      t('itinerary.hours', {
        start: formatClockTime(day.legStart),
        end: formatClockTime(day.legEnd),
      }),
      day.driveMinutes > 0 && t(driveKey, { duration: formatDuration(day.driveMinutes) }),
    );
  }

  /** Returns null on the last day, and where the overnight town is not known. */
  function formatNight(trip: Trip, day: TripDay): string | null {
    const isLastDay = day.index === trip.days.length - 1;
    return !isLastDay && day.end?.name ? t('itinerary.night', { town: day.end.name }) : null;
  }

  function formatStopName(stop: Stop, venue: StopVenue | null): string {
    return venue?.name ?? t(isEmptySlot(stop) ? 'stop.emptySlot' : 'stop.privatePlace');
  }

  function formatStopSummary(stop: Stop, { name }: StopVenue): string {
    return t('stop.summary', { kind: t(`kinds.${stop.kind}`), name });
  }

  /** Returns null when the venue's clocks agree with those of the day's departure. */
  function formatLocalTime(day: TripDay, stop: Stop, venue: StopVenue): string | null {
    const arrival = getArrivalInstant(day, stop);
    const time = formatDate(arrival, 'time', getTimeZone(venue));
    return time === formatDate(arrival, 'time', day.timezone)
      ? null
      : t('stop.localTime', { time });
  }

  /** Returns null for a venue that is not verified. */
  function formatHours(venue: StopVenue): string | null {
    if (!venue.verified) return null;
    if (!venue.openInterval) return t('stop.hoursNotListed');
    const { from, until } = venue.openInterval;
    if (!until || differenceInHours(until, from) >= MIN_ALL_DAY_HOURS) return t('stop.openAllDay');
    return t('stop.openUntil', { time: formatDate(until, 'time', getTimeZone(venue)) });
  }

  return {
    formatTitle,
    formatSummary,
    formatDayDetails,
    formatNight,
    formatStopName,
    formatStopSummary,
    formatLocalTime,
    formatHours,
  };
}
