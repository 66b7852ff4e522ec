import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/EmptyState';
import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { useAdapters } from '../../contexts/AdaptersContext';
import { useToast } from '../../contexts/FeedbackContext';
import type { Trip, TripRequest } from '../../domain/model/trip';
import { listStops } from '../../domain/trips/stops';
import { findNearestDay } from '../../domain/trips/tripSummary';
import { useGuardedAction } from '../../hooks/useGuardedAction';
import { useUnsavedChangesGuard } from '../../hooks/useUnsavedChangesGuard';
import type { StackScreenProps } from '../../navigation/routes';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectPlace } from '../../store/places/placeSelectors';
import { addPlaceToDay, deleteTrip, saveTrip } from '../../store/trips/tripThunks';
import { TripForm } from './form/TripForm';
import { Itinerary } from './itinerary/Itinerary';
import { useTripEditor } from './useTripEditor';

export function TripPlannerScreen({ navigation, route }: StackScreenProps<'TripPlanner'>) {
  const { t } = useTranslation('trips');
  const { tripId, placeId } = route.params ?? {};
  const { haptics } = useAdapters();
  const dispatch = useAppDispatch();
  const runAction = useGuardedAction();
  const showToast = useToast();
  const firstPlace = useAppSelector((state) => (placeId ? selectPlace(state, placeId) : undefined));
  const editor = useTripEditor(tripId);
  const [lastRequest, setLastRequest] = useState<TripRequest>();
  const allowLeaving = useUnsavedChangesGuard(editor.hasUnsavedChanges);

  function openNewTrip(trip: Trip) {
    const { type, origin, destination, startDate } = trip;
    setLastRequest({ type, origin, destination, startDate });
    const isPlaceMissing = firstPlace && !listStops(trip).some((stop) => stop.placeId === placeId);
    const day = isPlaceMissing && findNearestDay(trip, firstPlace);
    editor.startEditing(day ? dispatch(addPlaceToDay(trip, day.index, firstPlace)) : trip);
  }

  function saveDraft(trip: Trip) {
    runAction(() => {
      dispatch(saveTrip(trip));
      navigation.setParams({ tripId: trip.id });
      editor.stopEditing();
      haptics.play('success');
      showToast({ message: t('itinerary.saved') });
    });
  }

  function removeTrip(trip: Trip) {
    runAction(() => {
      dispatch(deleteTrip(trip.id));
      showToast({ message: t('itinerary.deleted'), onUndo: () => dispatch(saveTrip(trip)) });
      allowLeaving();
      navigation.goBack();
    });
  }

  if (editor.trip) {
    return (
      <Itinerary trip={editor.trip} editor={editor} onSave={saveDraft} onDelete={removeTrip} />
    );
  }
  if (tripId) {
    return (
      <Screen header={<Header title={t('list.title')} hasBackButton />}>
        <EmptyState icon="car" title={t('itinerary.missingTitle')} />
      </Screen>
    );
  }
  return (
    <TripForm initialRequest={lastRequest} placeName={firstPlace?.name} onCreate={openNewTrip} />
  );
}
