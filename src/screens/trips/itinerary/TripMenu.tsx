import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheet } from '../../../components/ActionSheet';
import { IconButton } from '../../../components/IconButton';
import { useAdapters } from '../../../contexts/AdaptersContext';
import type { Trip, TripDay } from '../../../domain/model/trip';
import { createTripCalendar } from '../../../domain/trips/createTripCalendar';
import { listStops } from '../../../domain/trips/stops';
import { useFormatters } from '../../../hooks/useFormatters';
import { useGuardedAction } from '../../../hooks/useGuardedAction';
import { joinDetails } from '../../../i18n/formatters';
import { useTripText } from '../useTripText';

/** Both exports list only the stops that have a `venue`, which a private place never has. */
export function TripMenu({ trip, onDelete }: { trip: Trip; onDelete: () => void }) {
  const { t } = useTranslation('trips');
  const { files, clock } = useAdapters();
  const { formatDate, formatClockTime } = useFormatters();
  const text = useTripText();
  const runAction = useGuardedAction();
  const [isOpen, setIsOpen] = useState(false);
  const title = text.formatTitle(trip);
  const hasPrivateStop = listStops(trip).some((stop) => stop.placeId && !stop.venue);

  function formatDay(day: TripDay): string {
    const stopLines = day.stops.map((stop) => {
      const { venue, arrive } = stop;
      if (!venue) return null;
      const line = `${formatClockTime(arrive)} ${text.formatStopSummary(stop, venue)}`;
      return joinDetails(line, venue.city, text.formatLocalTime(day, stop, venue));
    });
    const heading = joinDetails(formatDate(day.date, 'weekdayLong'), text.formatDayDetails(day));
    return [heading, ...stopLines, text.formatNight(trip, day)].filter(Boolean).join('\n');
  }

  function shareText() {
    const heading = `${title}\n${text.formatSummary(trip)}`;
    return files.shareText([heading, ...trip.days.map(formatDay)].join('\n\n'));
  }

  function shareCalendar() {
    const options = { title, createdAt: clock.now(), formatSummary: text.formatStopSummary };
    return files.shareFile({
      name: `pinfolio-trip-${trip.startDate}.ics`,
      mimeType: 'text/calendar',
      content: createTripCalendar(trip, options),
    });
  }

  return (
    <>
      <IconButton
        variant="header"
        icon="ellipsis-horizontal"
        label={t('itinerary.options')}
        onPress={() => setIsOpen(true)}
      />
      <ActionSheet
        isVisible={isOpen}
        title={title}
        message={hasPrivateStop ? t('itinerary.privateOmitted') : undefined}
        onClose={() => setIsOpen(false)}
        options={[
          {
            label: t('itinerary.shareText'),
            icon: 'share-outline',
            onPress: () => runAction(shareText, t('itinerary.shareFailed')),
          },
          {
            label: t('itinerary.shareCalendar'),
            icon: 'calendar-outline',
            onPress: () => runAction(shareCalendar, t('itinerary.shareFailed')),
          },
          {
            label: t('itinerary.delete'),
            icon: 'trash-outline',
            isDestructive: true,
            onPress: onDelete,
          },
        ]}
      />
    </>
  );
}
