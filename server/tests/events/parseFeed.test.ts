import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest';
import { inferEventKind } from '../../src/services/events/inferEventKind.js';
import { parseFeed } from '../../src/services/events/parseFeed.js';
import { createCalendar, createEvent } from '../support/calendar.js';

const NOW = new Date('2027-03-01T12:00:00Z');

afterEach(() => {
  vi.unstubAllEnvs();
});

function parseEvents(...properties: Record<string, string>[]) {
  return parseFeed(createCalendar(...properties.map(createEvent)), null, NOW);
}

async function parseStartTimes(properties: Record<string, string>) {
  return (await parseEvents(properties)).map(({ startTime }) => startTime.slice(0, 16));
}

describe.each(['UTC', 'America/Los_Angeles', 'Pacific/Auckland'])('in a process in %s', (zone) => {
  beforeEach(() => {
    vi.stubEnv('TZ', zone);
  });

  test('converts a TZID without a VTIMEZONE to UTC', async () => {
    expect(await parseEvents({ 'DTSTART;TZID=Europe/Paris': '20270306T210000' })).toMatchObject([
      { startTime: '2027-03-06T20:00:00.000Z', isFloating: false, isAllDay: false },
    ]);
  });

  test('keeps the date of an all-day event', async () => {
    expect(await parseEvents({ 'DTSTART;VALUE=DATE': '20270306' })).toMatchObject([
      { startTime: '2027-03-06T00:00:00.000Z', isFloating: true, isAllDay: true },
    ]);
  });

  test('keeps the wall-clock time of an event without a zone', async () => {
    expect(await parseEvents({ DTSTART: '20270306T193000' })).toMatchObject([
      { startTime: '2027-03-06T19:30:00.000Z', isFloating: true },
    ]);
  });

  test.each([
    ['RDATE;TZID=Europe/Paris', '20270313T210000,20270403T210000', ['03-13T20:00', '04-03T19:00']],
    ['RDATE;TZID="Romance Standard Time"', '20270403T210000', ['04-03T19:00']],
    ['RDATE', '20270201T180000Z,20270313T180000Z', ['03-13T18:00']],
    ['RDATE', '20270410T180000', ['04-10T18:00']],
    ['RDATE;VALUE=PERIOD', '20270313T180000Z/PT2H', ['03-13T18:00']],
  ])('adds the occurrences of %s:%s', async (name, value, expectedTimes) => {
    expect(await parseStartTimes({ DTSTART: '20270306T200000Z', [name]: value })).toEqual(
      ['03-06T20:00', ...expectedTimes].map((time) => `2027-${time}`),
    );
  });

  test('adds the RDATE days of an all-day event', async () => {
    const properties = { 'DTSTART;VALUE=DATE': '20270306', 'RDATE;VALUE=DATE': '20270410' };
    expect(await parseStartTimes(properties)).toEqual(['2027-03-06T00:00', '2027-04-10T00:00']);
  });

  test('applies EXDATE to a series of RDATE values', async () => {
    const startTimes = await parseStartTimes({
      DTSTART: '20270306T200000Z',
      RDATE: '20270313T200000Z,20270320T200000Z',
      EXDATE: '20270306T200000Z,20270313T200000Z',
    });
    expect(startTimes).toEqual(['2027-03-20T20:00']);
  });

  test('keeps the local time of a series across a daylight-saving change', async () => {
    const startTimes = await parseStartTimes({
      'DTSTART;TZID=Europe/Paris': '20270320T200000',
      RRULE: 'FREQ=WEEKLY;COUNT=3',
      'EXDATE;TZID=Europe/Paris': '20270327T200000',
    });

    expect(startTimes).toEqual(['2027-03-20T19:00', '2027-04-03T18:00']);
  });

  test('keeps the wall-clock time of a series without a zone', async () => {
    const startTimes = await parseStartTimes({
      DTSTART: '20270306T193000',
      RRULE: 'FREQ=WEEKLY;INTERVAL=6;COUNT=2',
    });

    expect(startTimes).toEqual(['2027-03-06T19:30', '2027-04-17T19:30']);
  });

  test('keeps the dates of an all-day series', async () => {
    const startTimes = await parseStartTimes({
      'DTSTART;VALUE=DATE': '20270306',
      RRULE: 'FREQ=WEEKLY;INTERVAL=6;COUNT=2',
    });

    expect(startTimes).toEqual(['2027-03-06T00:00', '2027-04-17T00:00']);
  });
});

test('expands an endless series for one year', async () => {
  expect(await parseEvents({ DTSTART: '20200115T190000Z', RRULE: 'FREQ=MONTHLY' })).toHaveLength(
    12,
  );
});

test('moves an overridden occurrence and keeps the location of its series', async () => {
  const events = await parseEvents(
    { UID: 'a', DTSTART: '20270306T190000Z', RRULE: 'FREQ=DAILY;COUNT=2', LOCATION: 'Mestalla' },
    { UID: 'a', DTSTART: '20270307T210000Z', 'RECURRENCE-ID': '20270307T190000Z' },
  );

  expect(events[1]).toMatchObject({ startTime: '2027-03-07T21:00:00.000Z', location: 'Mestalla' });
});

test.each<[string, Record<string, string>]>([
  ['is past', { DTSTART: '20270201T190000Z' }],
  ['is cancelled', { DTSTART: '20270306T190000Z', STATUS: 'CANCELLED' }],
  ['has no title', { DTSTART: '20270306T190000Z', SUMMARY: '' }],
  ['has an invalid start', { DTSTART: 'soon' }],
])('omits an event that %s', async (_, properties) => {
  expect(await parseEvents(properties)).toEqual([]);
});

test('uses the first of two locations', async () => {
  const events = await parseEvents({
    DTSTART: '20270306T190000Z',
    LOCATION: 'Mestalla',
    'LOCATION;LANGUAGE=ca': 'Camp de Mestalla',
  });

  expect(events).toMatchObject([{ location: 'Mestalla' }]);
});

test('ignores a GEO that is out of range', async () => {
  expect(await parseEvents({ DTSTART: '20270306T190000Z', GEO: '95;10' })).toMatchObject([
    { lat: null, lon: null },
  ]);
});

test("prefers the feed's kind to the title", async () => {
  const calendar = createCalendar(createEvent({ DTSTART: '20270306T190000Z', SUMMARY: 'A v B' }));

  expect(await parseFeed(calendar, 'concert', NOW)).toMatchObject([{ kind: 'concert' }]);
});

test('rejects a file of another format', async () => {
  await expect(parseFeed('<html></html>', null, NOW)).rejects.toThrow('not an iCalendar file');
});

test('rejects a truncated feed', async () => {
  await expect(parseFeed(createCalendar().slice(0, -8), null, NOW)).rejects.toThrow('truncated');
});

test('rejects a recurrence rule that yields an event every second', async () => {
  await expect(
    parseEvents({ DTSTART: '20270306T190000Z', RRULE: 'FREQ=SECONDLY' }),
  ).rejects.toThrow(/iterations/i);
});

test.each([
  ['England V Norway', 'game'],
  ['Orioles vs. Nationals', 'game'],
  ['The Carabao Cup Final', 'game'],
  ['Foo Fighters', 'concert'],
  ['The Final Tour', 'concert'],
])('infers that "%s" is a %s', (title, expectedKind) => {
  expect(inferEventKind(title)).toBe(expectedKind);
});

test('names an invalid RDATE value', async () => {
  await expect(parseEvents({ DTSTART: '20270306T200000Z', RDATE: 'soon' })).rejects.toThrow('soon');
});
