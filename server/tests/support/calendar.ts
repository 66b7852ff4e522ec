import { randomUUID } from 'node:crypto';

/** Each key is an iCalendar property with its parameters; `DTSTART` has no default. */
export function createEvent(properties: Record<string, string>): string {
  const allProperties = { UID: randomUUID(), SUMMARY: 'Home v Away', ...properties };
  const lines = Object.entries(allProperties).map(([name, value]) => `${name}:${value}`);
  return ['BEGIN:VEVENT', ...lines, 'END:VEVENT'].join('\r\n');
}

export function createCalendar(...events: string[]): string {
  return ['BEGIN:VCALENDAR', 'VERSION:2.0', ...events, 'END:VCALENDAR', ''].join('\r\n');
}
