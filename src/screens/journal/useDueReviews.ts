import { isReviewDue } from '../../domain/dateIdeas/planTimes';
import { useNow } from '../../hooks/useNow';
import {
  selectCanDeliverReminders,
  selectUnreviewedPlans,
} from '../../store/dates/datePlanSelectors';
import { useAppSelector } from '../../store/hooks';

export function useDueReviews() {
  const now = useNow();
  return useAppSelector(selectUnreviewedPlans).filter((plan) => isReviewDue(plan, now));
}

/** The badge stands in for the reminder, so it counts nothing while reminders are delivered. */
export function useReviewBadgeCount(): number {
  const dueReviews = useDueReviews();
  return useAppSelector(selectCanDeliverReminders) ? 0 : dueReviews.length;
}
