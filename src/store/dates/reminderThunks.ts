import type { NotificationPayload, ScheduledNotification } from '../../adapters/types';
import type { DatePlan } from '../../domain/model/datePlan';
import type { Place } from '../../domain/model/place';
import type { AppThunk } from '../types';
import {
  selectCanDeliverReminders,
  selectPlanPlaces,
  selectUnreviewedPlans,
} from './datePlanSelectors';
import { notificationPermissionRead } from './notificationPermissionSlice';

/** iOS keeps 64 pending notifications for an app. Later plans are scheduled as earlier ones pass. */
const MAX_REMINDER_COUNT = 60;

/** `place` is undefined unless the plan has exactly one place, and that one is not private. */
export type DescribeReminder = (place: Place | undefined) => Omit<NotificationPayload, 'id'>;

export function requestNotificationPermission(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { adapters }) => {
    dispatch(notificationPermissionRead(await adapters.notifier.requestPermission()));
  };
}

function isSameReminder(
  first: ScheduledNotification,
  second: ScheduledNotification | undefined,
): boolean {
  return first.at.getTime() === second?.at.getTime() && first.title === second.title;
}

/** Makes the scheduled and delivered notifications match the unreviewed plans. Calls must not overlap. */
export function reconcileReminders(describeReminder: DescribeReminder): AppThunk<Promise<void>> {
  return async (dispatch, getState, { adapters: { notifier, clock } }) => {
    const permission = await notifier.getPermission();
    dispatch(notificationPermissionRead(permission));
    const scheduledById = new Map(
      (await notifier.getScheduled()).map((reminder) => [reminder.id, reminder]),
    );

    const deliveredIds = await notifier.getDeliveredIds();
    const state = getState();
    function createReminder(plan: DatePlan): ScheduledNotification {
      const [place] = plan.placeIds.length === 1 ? selectPlanPlaces(state, plan) : [];
      return {
        id: plan.id,
        at: new Date(plan.reminderAt),
        ...describeReminder(place?.isPrivate ? undefined : place),
      };
    }
    const reminders = selectCanDeliverReminders(state)
      ? selectUnreviewedPlans(state).map(createReminder)
      : [];
    // Android may deliver a reminder late, so one that is already due stays scheduled.
    const expected = reminders
      .filter(
        (reminder) =>
          reminder.at > clock.now() || isSameReminder(reminder, scheduledById.get(reminder.id)),
      )
      .slice(0, MAX_REMINDER_COUNT);

    for (const id of deliveredIds) {
      if (!reminders.some((reminder) => reminder.id === id)) await notifier.cancel(id);
    }
    for (const id of scheduledById.keys()) {
      if (!expected.some((reminder) => reminder.id === id)) await notifier.cancel(id);
    }
    for (const reminder of expected) {
      const { at, ...payload } = reminder;
      if (!isSameReminder(reminder, scheduledById.get(reminder.id)))
        await notifier.schedule(at, payload);
    }
  };
}
