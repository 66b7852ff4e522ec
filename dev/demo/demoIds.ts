const UUID_GROUPS = { place: '8000', visit: '9000', datePlan: '9001', trip: '9002', stop: '9003' };

/** Ids are stable, so seeding a second browser adds no duplicates to the demo account. */
export function formatId(kind: keyof typeof UUID_GROUPS, index: number): string {
  return `00000000-0000-4000-${UUID_GROUPS[kind]}-${String(index).padStart(12, '0')}`;
}
