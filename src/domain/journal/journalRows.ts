import type { Visit } from '../model/visit';

/** A visit, or the heading of a month as its first calendar date, YYYY-MM-01. */
export type JournalRow = Visit | string;

/** `visits` must be in date order. */
export function insertMonthHeadings(visits: readonly Visit[]): JournalRow[] {
  const rows: JournalRow[] = [];
  let month: string | undefined;
  for (const visit of visits) {
    if (month === undefined || !visit.date.startsWith(month)) {
      month = visit.date.slice(0, 'YYYY-MM'.length);
      rows.push(`${month}-01`);
    }
    rows.push(visit);
  }
  return rows;
}
