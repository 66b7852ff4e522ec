import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card } from '../../../components/Card';
import { Chip, ChipRow } from '../../../components/Chip';
import { DateField } from '../../../components/DateField';
import { Header } from '../../../components/Header';
import { Screen } from '../../../components/Screen';
import { Text } from '../../../components/Text';
import type { Trip } from '../../../domain/model/trip';
import { hasEditableDays } from '../../../domain/trips/editing/editTrip';
import { MAX_DAY_COUNT } from '../../../domain/trips/rules';
import { getDayWarnings } from '../../../domain/trips/schedule';
import { useFormatters } from '../../../hooks/useFormatters';
import { spacing } from '../../../styles/tokens';
import type { TripEditor } from '../useTripEditor';
import { useTripText } from '../useTripText';
import { DayCard } from './DayCard';
import { ItineraryFooter } from './ItineraryFooter';
import { TripMap } from './TripMap';
import { TripMenu } from './TripMenu';

interface ItineraryProps {
  trip: Trip;
  editor: TripEditor;
  onSave: (trip: Trip) => void;
  onDelete: (trip: Trip) => void;
}

export function Itinerary({ trip, editor, onSave, onDelete }: ItineraryProps) {
  const { t } = useTranslation('trips');
  const { formatDate } = useFormatters();
  const { formatTitle, formatSummary } = useTripText();
  const [dayIndex, setDayIndex] = useState(0);
  const day = trip.days[dayIndex] ?? trip.days.at(-1);
  const canAddDay = editor.isEditing && hasEditableDays(trip) && trip.days.length < MAX_DAY_COUNT;

  function addDay() {
    editor.applyEdit({ type: 'addDay' });
    setDayIndex(trip.days.length);
  }

  return (
    <Screen
      header={
        <Header
          title={formatTitle(trip)}
          subtitle={formatSummary(trip)}
          hasBackButton
          actions={!editor.isEditing && <TripMenu trip={trip} onDelete={() => onDelete(trip)} />}
        />
      }
      footer={<ItineraryFooter trip={trip} editor={editor} onSave={() => onSave(trip)} />}
    >
      {day && <TripMap trip={trip} day={day} />}
      {(trip.days.length > 1 || canAddDay) && (
        <ChipRow label={t('itinerary.days')} style={styles.days}>
          {trip.days.map((other) => (
            <Chip
              key={other.index}
              role="radio"
              label={t('itinerary.day', { number: other.index + 1 })}
              icon={getDayWarnings(other).length > 0 ? 'warning' : undefined}
              isSelected={other === day}
              onPress={() => setDayIndex(other.index)}
            />
          ))}
          {canAddDay && <Chip label={t('itinerary.addDay')} icon="add" onPress={addDay} />}
        </ChipRow>
      )}
      {day && <DayCard trip={trip} day={day} editor={editor} />}
      {editor.isEditing && (
        <Card>
          <DateField
            label={t('form.startDate')}
            value={trip.startDate}
            onChange={(startDate) => editor.applyEdit({ type: 'setStartDate', startDate })}
          />
        </Card>
      )}
      {trip.source && (
        <Text variant="caption" color="textSecondary" align="center">
          {t('itinerary.source', { name: trip.source.name, date: formatDate(trip.source.date) })}
        </Text>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  days: { marginHorizontal: -spacing.lg, marginVertical: -spacing.sm },
});
