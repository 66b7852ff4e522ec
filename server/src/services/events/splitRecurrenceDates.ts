import ical, { type VEvent } from 'node-ical';
import { z } from 'zod';

const MAX_RECURRENCE_DATE_COUNT = 5000;

/** node-ical leaves RDATE unparsed: one text, or one text with parameters, for each property. */
const propertySchema = z.union([
  z.string().transform((val) => ({ val, params: { TZID: undefined } })),
  z.object({ val: z.string(), params: z.object({ TZID: z.coerce.string().optional() }) }),
]);

/** Returns each RDATE value of `event` as a DTSTART line. A period gives its start. */
function listRecurrenceDateLines(event: VEvent): string[] {
  const properties = 'rdate' in event ? [event.rdate].flat() : [];
  return properties.flatMap((property) => {
    const { val, params } = propertySchema.parse(property);
    const name = params.TZID ? `DTSTART;TZID="${params.TZID}"` : 'DTSTART';
    return val.split(',').map((value) => `${name}:${value.replace(/\/.*/, '').trim()}`);
  });
}

/** node-ical reads a date without a time as midnight in the process's zone. */
function formatStartLine({ start }: VEvent): string {
  const offsetMs = start.dateOnly ? start.getTimezoneOffset() * 60_000 : 0;
  const digits = new Date(start.getTime() - offsetMs).toISOString().replace(/[-:]|\.\d+/g, '');
  return `DTSTART:${start.dateOnly ? digits.replace(/T.*/, '') : digits}`;
}

function parseSingleOccurrence(startLine: string): Pick<VEvent, 'start' | 'datetype' | 'rrule'> {
  const lines = ['BEGIN:VEVENT', 'UID:single', startLine, 'RRULE:FREQ=DAILY;COUNT=1', 'END:VEVENT'];
  const { single } = ical.sync.parseICS(lines.join('\r\n'));
  if (single?.type !== 'VEVENT' || !(single.start instanceof Date)) {
    throw new Error(`The feed has an invalid RDATE value: ${startLine.split(':').at(-1)}`);
  }
  return { start: single.start, datetype: single.datetype, rrule: single.rrule };
}

/**
 * Returns `event` and one copy of it for each RDATE value. Each copy is a series of one occurrence,
 * because node-ical applies EXDATE and RECURRENCE-ID only to the occurrences of an RRULE.
 */
export function splitRecurrenceDates(event: VEvent): VEvent[] {
  const lines = listRecurrenceDateLines(event);
  if (lines.length === 0) return [event];
  if (lines.length > MAX_RECURRENCE_DATE_COUNT) {
    throw new Error(`An event exceeds ${MAX_RECURRENCE_DATE_COUNT} RDATE values`);
  }
  const rrule = event.rrule ?? parseSingleOccurrence(formatStartLine(event)).rrule;
  return [
    { ...event, rrule },
    ...lines.map((line) => ({ ...event, ...parseSingleOccurrence(line) })),
  ];
}
