import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge } from '../../../components/Badge';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Notice } from '../../../components/Notice';
import { Text } from '../../../components/Text';
import { useConfirm } from '../../../contexts/FeedbackContext';
import type { Trip, TripDay } from '../../../domain/model/trip';
import { hasEditableDays } from '../../../domain/trips/editing/editTrip';
import { getDayWarnings } from '../../../domain/trips/schedule';
import { useFormatters } from '../../../hooks/useFormatters';
import { spacing } from '../../../styles/tokens';
import { StopPickerSheet } from '../stops/StopPickerSheet';
import { StopSheet } from '../stops/StopSheet';
import type { TripEditor } from '../useTripEditor';
import { useTripText } from '../useTripText';
import { ArrivalRow, StopRow } from './TimelineRows';

interface DayCardProps {
  trip: Trip;
  day: TripDay;
  editor: TripEditor;
}

export function DayCard({ trip, day, editor }: DayCardProps) {
  const { t } = useTranslation('trips');
  const { formatDate, formatClockTime } = useFormatters();
  const { formatDayDetails, formatNight } = useTripText();
  const confirm = useConfirm();
  // The stop outlives the sheet, so that the sheet keeps its content while it closes.
  const [stopId, setStopId] = useState<string | null>(null);
  const [sheet, setSheet] = useState<'stop' | 'picker' | null>(null);
  const stop = day.stops.find(({ id }) => id === stopId) ?? null;
  const night = formatNight(trip, day);
  const warnings = getDayWarnings(day).map((warning) =>
    t(`itinerary.warnings.${warning}`, { time: formatClockTime(day.legEnd) }),
  );
  const sheetProps = { trip, day, editor, onClose: () => setSheet(null) };

  function openSheet(name: typeof sheet, id: string | null) {
    setStopId(id);
    setSheet(name);
  }

  async function removeDay() {
    const title = t('itinerary.removeDayTitle');
    const isConfirmed =
      day.stops.length === 0 ||
      (await confirm({ title, confirmLabel: t('itinerary.remove'), isDestructive: true }));
    if (isConfirmed) editor.applyEdit({ type: 'removeDay', dayIndex: day.index });
  }

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <Text role="heading" variant="heading">
          {formatDate(day.date, 'weekdayLong')}
        </Text>
        {night ? <Badge label={night} icon="bed" tone="accent" /> : null}
        <Text variant="caption" color="textSecondary" style={styles.details}>
          {formatDayDetails(day)}
        </Text>
      </View>
      {warnings.length > 0 && (
        <Notice tone="error" title={t('itinerary.warningTitle')} message={warnings.join(' ')} />
      )}
      {day.stops.length === 0 && <Text color="textSecondary">{t('itinerary.noStops')}</Text>}
      <View>
        {day.stops.map((each) => (
          <StopRow
            key={each.id}
            day={day}
            stop={each}
            onPress={() => openSheet('stop', each.id)}
            onSwap={editor.isEditing ? () => openSheet('picker', each.id) : undefined}
          />
        ))}
        {day.stops.length > 0 && <ArrivalRow day={day} />}
      </View>
      {editor.isEditing && (
        <Button
          label={t('itinerary.addStop')}
          icon="add"
          variant="text"
          size="compact"
          onPress={() => openSheet('picker', null)}
        />
      )}
      {editor.isEditing && hasEditableDays(trip) && trip.days.length > 1 && (
        <Button
          label={t('itinerary.removeDay')}
          variant="destructiveText"
          size="compact"
          onPress={() => void removeDay()}
        />
      )}
      {stop && <StopSheet {...sheetProps} stop={stop} isVisible={sheet === 'stop'} />}
      <StopPickerSheet {...sheetProps} stop={stop} isVisible={sheet === 'picker'} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, paddingBottom: spacing.md },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    rowGap: 2,
  },
  details: { width: '100%' },
});
