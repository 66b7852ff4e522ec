import { isCacheFresh, listUpcomingEvents } from './venueEvents';

function createEvent(fields) {
  return { id: '1', title: 'Final', timezone: 'Asia/Tokyo', kind: 'game', ...fields };
}

test.each([
  ['2027-04-02T11:59:00Z', true],
  ['2027-04-02T12:01:00Z', false],
  ['2027-04-01T11:00:00Z', false],
])('at %s, freshness of an entry from noon on 1 April is %s', (now, expected) => {
  const entry = { fetchedAt: '2027-04-01T12:00:00Z', events: [] };
  expect(isCacheFresh(entry, new Date(now))).toBe(expected);
});

test('omits an event that has started', () => {
  const events = [createEvent({ startsAt: '2027-04-01T10:00:00Z', isAllDay: false })];
  expect(listUpcomingEvents(events, new Date('2027-04-01T10:01:00Z'))).toEqual([]);
});

test.each([
  ['2027-04-02T14:59:00Z', 1],
  ['2027-04-02T15:01:00Z', 0],
])('lists an all-day event until midnight at the venue (%s)', (now, expectedCount) => {
  const events = [createEvent({ startsAt: '2027-04-01T15:00:00Z', isAllDay: true })];
  expect(listUpcomingEvents(events, new Date(now))).toHaveLength(expectedCount);
});
