import { useTranslation } from 'react-i18next';

import { SectionTitle } from '../../../components/SectionTitle';
import { isReviewDue } from '../../../domain/dateIdeas/planTimes';
import { useNow } from '../../../hooks/useNow';
import { selectUnreviewedPlans } from '../../../store/dates/datePlanSelectors';
import { useAppSelector } from '../../../store/hooks';
import { UpcomingPlanRow } from './UpcomingPlanRow';

export function UpcomingPlans() {
  const { t } = useTranslation('dates');
  const now = useNow();
  const plans = useAppSelector(selectUnreviewedPlans).filter((plan) => !isReviewDue(plan, now));
  if (plans.length === 0) return null;
  return (
    <>
      <SectionTitle title={t('upcoming.title')} />
      {plans.map((plan) => (
        <UpcomingPlanRow key={plan.id} plan={plan} hasStarted={new Date(plan.plannedFor) <= now} />
      ))}
    </>
  );
}
