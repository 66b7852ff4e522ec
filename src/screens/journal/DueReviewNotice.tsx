import { useNavigation } from '@react-navigation/native';
import { differenceInCalendarDays } from 'date-fns';
import { useTranslation } from 'react-i18next';
import { shallowEqual } from 'react-redux';

import { Notice } from '../../components/Notice';
import { useAdapters } from '../../contexts/AdaptersContext';
import type { DatePlan } from '../../domain/model/datePlan';
import { useFormatters } from '../../hooks/useFormatters';
import { selectPlanPlaces } from '../../store/dates/datePlanSelectors';
import { useAppSelector } from '../../store/hooks';

export function DueReviewNotice({ plan }: { plan: DatePlan }) {
  const { t } = useTranslation(['journal', 'dates']);
  const { clock } = useAdapters();
  const { formatDate } = useFormatters();
  const navigation = useNavigation();
  const [place, ...otherPlaces] = useAppSelector(
    (state) => selectPlanPlaces(state, plan),
    shallowEqual,
  );
  const wasYesterday = differenceInCalendarDays(clock.now(), plan.plannedFor) === 1;

  return (
    <Notice
      tone="accent"
      icon="heart"
      title={
        place && otherPlaces.length === 0
          ? t('dates:review.titleOfPlace', { name: place.name })
          : t('dates:review.title')
      }
      message={
        wasYesterday
          ? t('review.yesterday')
          : t('review.earlier', { date: formatDate(plan.plannedFor, 'weekdayShort') })
      }
      action={{
        label: t('review.action'),
        onPress: () => navigation.navigate('DateReview', { datePlanId: plan.id }),
      }}
    />
  );
}
