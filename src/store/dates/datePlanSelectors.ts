import { createSelector } from '@reduxjs/toolkit';

import type { DatePlan } from '../../domain/model/datePlan';
import type { Place } from '../../domain/model/place';
import type { RootState } from '../types';

export const selectDatePlan = (state: RootState, planId: string) =>
  state.atlas.datePlan.get(planId);

/** Soonest first. */
export const selectUnreviewedPlans = createSelector(
  [(state: RootState) => state.atlas.datePlan],
  (plansById): readonly DatePlan[] =>
    Array.from(plansById.values())
      .filter((plan) => plan.reviewedAt === null)
      .sort((first, second) => Date.parse(first.plannedFor) - Date.parse(second.plannedFor)),
);

/**
 * Omits deleted places and those that are private to another device. Returns a new array on each
 * call, so subscribe with `shallowEqual`.
 */
export function selectPlanPlaces(state: RootState, plan: DatePlan): Place[] {
  return plan.placeIds.flatMap((placeId) => state.atlas.place.get(placeId) ?? []);
}

export function selectCanDeliverReminders(state: RootState): boolean {
  return state.preferences.areRemindersEnabled && state.notificationPermission === 'granted';
}
