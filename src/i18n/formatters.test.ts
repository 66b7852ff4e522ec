import { createFormatters } from './formatters';

it.each([
  ['km', 0.654, '650 m'],
  ['km', 0.998, '1 km'],
  ['km', 2.14, '2.1 km'],
  ['km', 1433.4, '1,433 km'],
  ['miles', 0.1, '330 ft'],
  ['miles', 5, '3.1 mi'],
] as const)('formats a distance in %s: %d km is "%s"', (unit, kilometers, expected) => {
  expect(createFormatters('en-GB', unit).formatDistance(kilometers)).toBe(expected);
});

it.each([
  [45, '45 min'],
  [92, '1 h 32 min'],
  [119.7, '2 h'],
])('formats %d minutes as "%s"', (minutes, expected) => {
  expect(createFormatters('en-GB', 'km').formatDuration(minutes)).toBe(expected);
});

it('formats a score with one decimal and the separator of the locale', () => {
  expect(createFormatters('de-DE', 'km').formatScore(10)).toBe('10,0');
});

it('keeps the day of a calendar date', () => {
  expect(createFormatters('en-GB', 'km').formatDate('2027-04-02')).toBe('2 Apr 2027');
});

it('formats an instant in the given time zone', () => {
  const { formatDate } = createFormatters('en-US', 'miles');
  expect(formatDate('2027-04-02T17:05:00Z', 'timeWithZone', 'America/New_York')).toMatch(
    /^1:05\sPM EDT$/,
  );
});

it('formats a wall-clock time with the clock of the locale', () => {
  expect(createFormatters('en-US', 'miles').formatClockTime('18:30')).toMatch(/^6:30\sPM$/);
});

it('pads the hour of an instant on a 24-hour clock', () => {
  const { formatDate } = createFormatters('en-GB', 'km');
  expect(formatDate('2027-01-17T00:00Z', 'time', 'UTC')).toBe('00:00');
});
