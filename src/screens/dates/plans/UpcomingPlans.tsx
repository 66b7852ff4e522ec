import { isReviewDue } from '../../../domain/dateIdeas/planTimes';
import { useNow } from '../../../hooks/useNow';
import { selectUnreviewedPlans } from '../../../store/dates/datePlanSelectors';
import { useAppSelector } from '../../../store/hooks';
import { UpcomingPlanRow } from './UpcomingPlanRow';

export function UpcomingPlans() {
  const now = useNow();
  const plans = useAppSelector(selectUnreviewedPlans).filter((plan) => !isReviewDue(plan, now));
  return plans.map((plan) => (
    <UpcomingPlanRow key={plan.id} plan={plan} hasStarted={new Date(plan.plannedFor) <= now} />
  ));
}
