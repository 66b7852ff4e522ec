export const CATEGORIES = [
  'Dining',
  'Cafe',
  'Bar',
  'Park',
  'Nature',
  'Historic',
  'Museum',
  'Stadium',
  'Arena',
  'Ballpark',
  'ConcertHall',
  'Shop',
  'Other',
] as const;

export type Category = (typeof CATEGORIES)[number];
