import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { shallowEqual } from 'react-redux';

import { ActionSheet, type ActionSheetOption } from '../../../components/ActionSheet';
import { CategoryCover } from '../../../components/Cover';
import { Icon } from '../../../components/Icon';
import { PressableScale } from '../../../components/PressableScale';
import { Text } from '../../../components/Text';
import type { DatePlan } from '../../../domain/model/datePlan';
import { useFormatters } from '../../../hooks/useFormatters';
import { useGuardedAction } from '../../../hooks/useGuardedAction';
import { useUndoToast } from '../../../hooks/useUndoToast';
import { joinDetails } from '../../../i18n/formatters';
import { selectPlanPlaces } from '../../../store/dates/datePlanSelectors';
import { cancelDatePlan } from '../../../store/dates/datePlanThunks';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { radius, spacing } from '../../../styles/tokens';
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
      <PressableScale onPress={() => setOpenSheet('options')}>
        <CategoryCover
          category={places[0]?.category ?? 'Other'}
          seed={plan.id}
          style={styles.cover}
        >
          <View style={styles.texts}>
            <Text variant="overline" color="onCover">
              {t('upcoming.title')}
            </Text>
            <Text variant="heading" color="onCover" numberOfLines={2}>
              {places.map(({ name }) => name).join(', ') || t('upcoming.missingPlace')}
            </Text>
            <Text variant="caption" color="onCover">
              {schedule}
            </Text>
          </View>
          <Icon name="ellipsis-horizontal" color="onCover" />
        </CategoryCover>
      </PressableScale>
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

const styles = StyleSheet.create({
  cover: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radius.card,
  },
  texts: { flex: 1 },
});
