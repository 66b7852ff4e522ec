import { min } from 'date-fns';
import { useTranslation } from 'react-i18next';
import { shallowEqual } from 'react-redux';

import { useAdapters } from '../../contexts/AdaptersContext';
import { useConfirm, useToast } from '../../contexts/FeedbackContext';
import { formatCalendarDate } from '../../domain/calendarDate';
import type { Place } from '../../domain/model/place';
import type { Rank } from '../../domain/ranking/rankings';
import type { StackScreenProps } from '../../navigation/routes';
import { selectDatePlan } from '../../store/dates/datePlanSelectors';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectPlace } from '../../store/places/placeSelectors';
import { selectRank } from '../../store/ranking/rankingSelectors';
import { logVisit } from '../../store/visits/visitThunks';
import { MissingVisit } from './MissingVisit';
import { VisitForm } from './VisitForm';

export function LogVisitScreen({ navigation, route }: StackScreenProps<'LogVisit'>) {
  const { placeId, datePlanId } = route.params;
  const { t } = useTranslation(['ranking', 'common']);
  const { clock } = useAdapters();
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const showToast = useToast();
  const place = useAppSelector((state) => selectPlace(state, placeId));
  const rank = useAppSelector((state) => selectRank(state, placeId), shallowEqual);
  const plannedFor = useAppSelector(
    (state) => datePlanId && selectDatePlan(state, datePlanId)?.plannedFor,
  );

  if (!place) return <MissingVisit title={t('visit.logTitle')} />;

  async function confirmRerank({ name, category }: Place, { rankIndex, rankedCount }: Rank) {
    if (rankedCount === 1) return false;
    return confirm({
      title: t('visit.rerankTitle'),
      message: t('visit.rerankMessage', {
        name,
        rank: rankIndex + 1,
        rankedCount,
        category: t(`common:categories.${category}`),
      }),
      confirmLabel: t('visit.rerank'),
      cancelLabel: t('visit.keepRank'),
    });
  }

  const leaveScreen = async () => {
    if (!rank || (await confirmRerank(place, rank))) {
      navigation.replace('Compare', { placeId, isJustVisited: true });
      return;
    }
    showToast({ message: t('visit.saved') });
    navigation.goBack();
  };

  const initialDate = plannedFor ? min([plannedFor, clock.now()]) : clock.now();
  return (
    <VisitForm
      title={t('visit.logTitle')}
      place={place}
      initialValues={{ date: formatCalendarDate(initialDate), note: '' }}
      onSave={(values) => dispatch(logVisit({ ...values, placeId }, datePlanId))}
      onFinish={leaveScreen}
    />
  );
}
