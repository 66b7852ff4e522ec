export interface Visit {
  id: string;
  placeId: string;
  /** Calendar date, YYYY-MM-DD. */
  date: string;
  note: string;
  /** True when the visit was logged from the review of a date plan. */
  reviewed: boolean;
}
