import type { Visit } from '../model/visit';

/** A visit, or the heading of a month as its first calendar date, YYYY-MM-01. */
export type JournalRow = Visit | string;

/** `visits` must be in date order. */
export function insertMonthHeadings(visits: readonly Visit[]): JournalRow[] {
  const rows: JournalRow[] = [];
  let previousMonth;
  for (const visit of visits) {
    const month = `${visit.date.slice(0, 'YYYY-MM'.length)}-01`;
    if (month !== previousMonth) rows.push(month);
    rows.push(visit);
    previousMonth = month;
  }
  return rows;
}
