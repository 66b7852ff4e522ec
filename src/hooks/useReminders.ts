import { useNavigation } from '@react-navigation/native';
import { useCallback, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { shallowEqual } from 'react-redux';

import { useAdapters } from '../contexts/AdaptersContext';
import {
  selectCanDeliverReminders,
  selectPlanPlaces,
  selectUnreviewedPlans,
} from '../store/dates/datePlanSelectors';
import { reconcileReminders } from '../store/dates/reminderThunks';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import type { RootState } from '../store/types';
import { useCloseNativeModal } from './useCloseNativeModal';
import { useGuardedAction } from './useGuardedAction';

/** Everything that decides which reminders exist and what they say. */
function selectReminderInputs(state: RootState) {
  const plans = selectUnreviewedPlans(state);
  return [
    selectCanDeliverReminders(state),
    plans,
    ...plans.flatMap((plan) => selectPlanPlaces(state, plan)),
  ];
}

/** Keeps review reminders in step with the date plans, and opens the review when one is tapped. */
export function useReminders(): void {
  const { t } = useTranslation('dates');
  const { notifier, appState } = useAdapters();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const closeNativeModal = useCloseNativeModal();
  const runAction = useGuardedAction();
  const inputs = useAppSelector(selectReminderInputs, shallowEqual);
  const latestRun = useRef<Promise<unknown>>(Promise.resolve());

  const reconcile = useCallback(() => {
    const thunk = reconcileReminders((place) => ({
      title: place ? t('review.titleOfPlace', { name: place.name }) : t('review.title'),
      body: t('reminder.body'),
    }));
    const run = Promise.allSettled([latestRun.current]).then(() => dispatch(thunk));
    latestRun.current = run;
    runAction(() => run, t('reminder.failed'));
  }, [dispatch, runAction, t]);

  useEffect(reconcile, [reconcile, inputs]);
  // The user may have changed the permission in the system settings.
  useEffect(() => appState.subscribe(reconcile), [appState, reconcile]);
  useEffect(
    () =>
      notifier.subscribeToTaps((datePlanId) => {
        closeNativeModal();
        navigation.navigate('DateReview', { datePlanId });
      }),
    [closeNativeModal, navigation, notifier],
  );
}
