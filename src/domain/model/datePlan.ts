export const VIBES = ['cozy', 'active', 'foodie', 'cultural', 'nightOut'] as const;
export type Vibe = (typeof VIBES)[number];

export const TIMES_OF_DAY = ['morning', 'afternoon', 'evening', 'late'] as const;
export type TimeOfDay = (typeof TIMES_OF_DAY)[number];

/** `plannedFor`, `reminderAt` and `reviewedAt` are ISO 8601 instants. */
export interface DatePlan {
  id: string;
  placeIds: string[];
  vibe: Vibe;
  timeOfDay: TimeOfDay;
  radiusKm: number;
  plannedFor: string;
  reminderAt: string;
  reviewedAt: string | null;
}
