import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheet } from '../../components/ActionSheet';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { useAdapters } from '../../contexts/AdaptersContext';
import { useToast } from '../../contexts/FeedbackContext';
import type { Place } from '../../domain/model/place';
import type { Trip } from '../../domain/model/trip';
import { getDayWarnings } from '../../domain/trips/schedule';
import { listStops } from '../../domain/trips/stops';
import { findNearestDay } from '../../domain/trips/tripSummary';
import { useFormatters } from '../../hooks/useFormatters';
import { useGuardedAction } from '../../hooks/useGuardedAction';
import { useToday } from '../../hooks/useToday';
import { joinDetails } from '../../i18n/formatters';
import type { StackScreenProps } from '../../navigation/routes';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectPlace } from '../../store/places/placeSelectors';
import { selectGroupedTrips } from '../../store/trips/tripSelectors';
import { addPlaceToDay, saveTrip } from '../../store/trips/tripThunks';
import { TripCard } from './TripCard';

export function AddToTripScreen({ navigation, route }: StackScreenProps<'AddToTrip'>) {
  const { t } = useTranslation('trips');
  const { placeId } = route.params;
  const today = useToday();
  const place = useAppSelector((state) => selectPlace(state, placeId));
  const trips = useAppSelector((state) => selectGroupedTrips(state, today).upcoming);
  const header = <Header title={t('addToTrip.title')} subtitle={place?.name} hasBackButton />;
  const newTripAction = {
    label: t('addToTrip.newTrip'),
    icon: 'add',
    onPress: () => navigation.replace('TripPlanner', { placeId }),
  } as const;

  if (!place) {
    return (
      <Screen header={header}>
        <EmptyState title={t('addToTrip.missingPlace')} />
      </Screen>
    );
  }
  if (trips.length === 0) {
    return (
      <Screen header={header}>
        <EmptyState
          icon="car"
          title={t('addToTrip.emptyTitle')}
          message={t('addToTrip.emptyMessage')}
          action={newTripAction}
        />
      </Screen>
    );
  }
  return (
    <Screen header={header} footer={<Button {...newTripAction} variant="secondary" />}>
      {trips.map((trip) => (
        <TripOption key={trip.id} trip={trip} place={place} onAdded={() => navigation.goBack()} />
      ))}
    </Screen>
  );
}

interface TripOptionProps {
  trip: Trip;
  place: Place;
  onAdded: () => void;
}

function TripOption({ trip, place, onAdded }: TripOptionProps) {
  const { t } = useTranslation('trips');
  const { haptics } = useAdapters();
  const { formatDate } = useFormatters();
  const dispatch = useAppDispatch();
  const runAction = useGuardedAction();
  const showToast = useToast();
  const [isChoosingDay, setIsChoosingDay] = useState(false);

  function addToDay(dayIndex: number) {
    runAction(() => {
      const editedTrip = dispatch(addPlaceToDay(trip, dayIndex, place));
      dispatch(saveTrip(editedTrip));
      haptics.play('success');
      const isOverfull = editedTrip.days.some(
        (day) => day.index === dayIndex && getDayWarnings(day).length > 0,
      );
      showToast({
        message: t(`addToTrip.${isOverfull ? 'addedOverfull' : 'added'}`, { number: dayIndex + 1 }),
        onUndo: () => dispatch(saveTrip(trip)),
      });
      onAdded();
    });
  }

  if (listStops(trip).some((stop) => stop.placeId === place.id)) {
    return <TripCard trip={trip} note={t('addToTrip.alreadyAdded')} />;
  }
  const nearestDay = findNearestDay(trip, place);
  return (
    <>
      <TripCard
        trip={trip}
        onPress={() => (trip.days.length > 1 ? setIsChoosingDay(true) : addToDay(0))}
      />
      <ActionSheet
        isVisible={isChoosingDay}
        title={t('addToTrip.chooseDay')}
        onClose={() => setIsChoosingDay(false)}
        options={trip.days.map((day) => ({
          label: t('itinerary.day', { number: day.index + 1 }),
          description: joinDetails(
            formatDate(day.date, 'weekdayShort'),
            day === nearestDay && t('addToTrip.nearest'),
          ),
          onPress: () => addToDay(day.index),
        }))}
      />
    </>
  );
}
