import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { shallowEqual } from 'react-redux';

import { ActionSheet, type ActionSheetOption } from '../../../components/ActionSheet';
import { Icon } from '../../../components/Icon';
import { PlaceRow } from '../../../components/PlaceRow';
import type { DatePlan } from '../../../domain/model/datePlan';
import { useFormatters } from '../../../hooks/useFormatters';
import { useGuardedAction } from '../../../hooks/useGuardedAction';
import { useUndoToast } from '../../../hooks/useUndoToast';
import { joinDetails } from '../../../i18n/formatters';
import { selectPlanPlaces } from '../../../store/dates/datePlanSelectors';
import { cancelDatePlan } from '../../../store/dates/datePlanThunks';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { MovePlanSheet } from './MovePlanSheet';

interface UpcomingPlanRowProps {
  plan: DatePlan;
  hasStarted: boolean;
}

export function UpcomingPlanRow({ plan, hasStarted }: UpcomingPlanRowProps) {
  const { t } = useTranslation('dates');
  const { formatDate } = useFormatters();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const runAction = useGuardedAction();
  const showUndoToast = useUndoToast();
  const places = useAppSelector((state) => selectPlanPlaces(state, plan), shallowEqual);
  const [openSheet, setOpenSheet] = useState<'options' | 'move' | null>(null);
  const schedule = joinDetails(
    formatDate(plan.plannedFor, 'weekdayLong'),
    t(`timesOfDay.${plan.timeOfDay}`),
  );

  function cancelPlan(): void {
    const undoChanges = dispatch(cancelDatePlan(plan));
    showUndoToast(t('upcoming.cancelled'), undoChanges);
  }

  const reviewOption: ActionSheetOption = {
    label: t('upcoming.reviewNow'),
    icon: 'heart-outline',
    onPress: () => navigation.navigate('DateReview', { datePlanId: plan.id }),
  };
  const options: ActionSheetOption[] = [
    ...(hasStarted ? [reviewOption] : []),
    ...places.map(({ id, name }): ActionSheetOption => ({
      label: t('upcoming.open', { name }),
      icon: 'location-outline',
      onPress: () => navigation.navigate('PlaceDetails', { placeId: id }),
    })),
    { label: t('upcoming.move'), icon: 'calendar-outline', onPress: () => setOpenSheet('move') },
    {
      label: t('upcoming.cancel'),
      icon: 'close-circle-outline',
      isDestructive: true,
      onPress: () => runAction(cancelPlan),
    },
  ];

  return (
    <>
      <PlaceRow
        name={places.map(({ name }) => name).join(', ') || t('upcoming.missingPlace')}
        category={places[0]?.category ?? 'Other'}
        subtitle={schedule}
        trailing={<Icon name="ellipsis-horizontal" color="textSecondary" />}
        onPress={() => setOpenSheet('options')}
      />
      <ActionSheet
        isVisible={openSheet === 'options'}
        title={schedule}
        options={options}
        onClose={() => setOpenSheet(null)}
      />
      <MovePlanSheet
        isVisible={openSheet === 'move'}
        plan={plan}
        onClose={() => setOpenSheet(null)}
      />
    </>
  );
}
