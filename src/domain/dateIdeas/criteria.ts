import type { DatePlan, TimeOfDay, Vibe } from '../model/datePlan';
import type { Category } from '../model/place';

export const MIN_RADIUS_KM = 1;
export const MAX_RADIUS_KM = 50;

export type DateCriteria = Pick<DatePlan, 'vibe' | 'timeOfDay' | 'radiusKm'>;

const CATEGORIES_BY_VIBE: Record<Vibe, Record<TimeOfDay, readonly Category[]>> = {
  cozy: {
    morning: ['Cafe', 'Shop', 'Park'],
    afternoon: ['Cafe', 'Shop', 'Museum', 'Park'],
    evening: ['Cafe', 'Dining', 'Bar'],
    late: ['Bar', 'Cafe', 'Dining'],
  },
  active: {
    morning: ['Park', 'Nature'],
    afternoon: ['Park', 'Nature', 'Stadium', 'Ballpark'],
    evening: ['Park', 'Stadium', 'Arena', 'Ballpark'],
    late: ['Arena', 'Stadium', 'Bar'],
  },
  foodie: {
    morning: ['Cafe', 'Dining'],
    afternoon: ['Dining', 'Cafe'],
    evening: ['Dining', 'Bar'],
    late: ['Dining', 'Bar'],
  },
  cultural: {
    morning: ['Museum', 'Historic'],
    afternoon: ['Museum', 'Historic'],
    evening: ['ConcertHall', 'Historic', 'Museum'],
    late: ['ConcertHall', 'Historic'],
  },
  nightOut: {
    morning: ['Cafe', 'Dining'],
    afternoon: ['Bar', 'Dining'],
    evening: ['Bar', 'Dining', 'ConcertHall', 'Arena'],
    late: ['Bar', 'ConcertHall'],
  },
};

export function getDateCategories({
  vibe,
  timeOfDay,
}: Omit<DateCriteria, 'radiusKm'>): readonly Category[] {
  return CATEGORIES_BY_VIBE[vibe][timeOfDay];
}
