import { addDays, format } from 'date-fns';

import { getCurrentTimeOfDay, getNextStart, getPlanTimes } from './planTimes';

const formatLocal = (instant) => format(instant, 'yyyy-MM-dd HH:mm');

it('reminds at 10:00 on the next day, for every day of a year with its clock changes', () => {
  const days = Array.from({ length: 365 }, (_, index) => addDays(new Date(2027, 0, 1), index));
  const reminders = days.map((day) =>
    formatLocal(getPlanTimes(format(day, 'yyyy-MM-dd'), 'late').reminderAt),
  );
  expect(reminders).toEqual(days.map((day) => `${format(addDays(day, 1), 'yyyy-MM-dd')} 10:00`));
});

it.each([
  [8, 'morning'],
  [12, 'afternoon'],
  [17, 'evening'],
  [23, 'late'],
])('takes hour %i as %s', (hour, expected) => {
  expect(getCurrentTimeOfDay(new Date(2027, 0, 11, hour))).toBe(expected);
});

it.each([
  [9, '2027-01-11 19:00'],
  [21, '2027-01-11 21:00'],
])('at hour %i, starts an evening date at %s', (hour, expected) => {
  expect(formatLocal(getNextStart(new Date(2027, 0, 11, hour), 'evening'))).toBe(expected);
});

it('starts a morning date tomorrow once the morning is over', () => {
  expect(formatLocal(getNextStart(new Date(2027, 0, 11, 12), 'morning'))).toBe('2027-01-12 10:00');
});
