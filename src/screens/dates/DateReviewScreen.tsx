import { useTranslation } from 'react-i18next';
import { shallowEqual } from 'react-redux';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import type { DatePlan } from '../../domain/model/datePlan';
import { useFormatters } from '../../hooks/useFormatters';
import { useGuardedAction } from '../../hooks/useGuardedAction';
import { useUndoToast } from '../../hooks/useUndoToast';
import type { StackScreenProps } from '../../navigation/routes';
import { selectDatePlan, selectPlanPlaces } from '../../store/dates/datePlanSelectors';
import { dismissReview } from '../../store/dates/datePlanThunks';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { ReviewPlaceCard } from './ReviewPlaceCard';

export function DateReviewScreen({ navigation, route }: StackScreenProps<'DateReview'>) {
  const { t } = useTranslation(['dates', 'common']);
  const { formatDate } = useFormatters();
  const dispatch = useAppDispatch();
  const runAction = useGuardedAction();
  const showUndoToast = useUndoToast();
  const plan = useAppSelector((state) => selectDatePlan(state, route.params.datePlanId));
  const places = useAppSelector(
    (state) => (plan ? selectPlanPlaces(state, plan) : []),
    shallowEqual,
  );

  const header = (
    <Header
      title={t('review.title')}
      subtitle={plan && formatDate(plan.plannedFor, 'weekdayLong')}
      hasBackButton
    />
  );
  const doneAction = { label: t('common:actions.done'), onPress: () => navigation.goBack() };

  if (!plan) {
    return (
      <Screen header={header}>
        <EmptyState
          icon="heart"
          title={t('review.missingTitle')}
          message={t('review.missingMessage')}
          action={doneAction}
        />
      </Screen>
    );
  }

  function dismissAndLeave(unreviewedPlan: DatePlan): void {
    const undoChanges = dispatch(dismissReview(unreviewedPlan));
    showUndoToast(t('review.dismissed'), undoChanges);
    navigation.goBack();
  }

  const footer = plan.reviewedAt ? (
    <Button {...doneAction} />
  ) : (
    <Button
      label={t('review.dismiss')}
      variant="neutralText"
      onPress={() => runAction(() => dismissAndLeave(plan))}
    />
  );
  return (
    <Screen header={header} footer={footer}>
      <Text color="textSecondary">
        {t(places.length > 0 ? 'review.prompt' : 'review.noPlaces')}
      </Text>
      {places.map((place) => (
        <ReviewPlaceCard key={place.id} place={place} plan={plan} />
      ))}
    </Screen>
  );
}
