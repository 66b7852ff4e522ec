import ICAL from 'ical.js';

import { createTripWorld } from '../../testing/tripWorld';
import { createTripCalendar } from './createTripCalendar';

const origin = { name: 'Paris', lat: 48.85, lon: 2 };

async function exportTrip(editStops = (_stops) => {}) {
  const trip = await createTripWorld().plan({ type: 'day', origin, destination: null });
  editStops(trip.days[0].stops);
  const text = createTripCalendar(trip, {
    title: 'A day in Paris',
    createdAt: new Date('2027-01-11T10:00:00Z'),
    formatSummary: (_stop, venue) => venue.name,
  });
  return { text, events: ICAL.Component.fromString(text).getAllSubcomponents('vevent') };
}

test("writes each stop at its arrival in the day's time zone", async () => {
  const { text, events } = await exportTrip();

  expect(events).toHaveLength(4);
  expect(text).toContain('DTSTART:20270508T083000Z\r\nDTEND:20270508T085000Z');
  expect(text).toMatch(/GEO:48\.\d+;2\.\d+/);
});

test('keeps a name with line breaks and separators inside its property', async () => {
  const { events } = await exportTrip((stops) => {
    stops[0].venue.name = 'Tea; cake, more\r\nEND:VEVENT';
  });

  expect(events[0].getFirstPropertyValue('summary')).toBe('Tea; cake, more END:VEVENT');
});

test('leaves out a private place', async () => {
  const { events } = await exportTrip((stops) => {
    Object.assign(stops[0], { placeId: 'private-place', venue: null });
  });

  expect(events).toHaveLength(3);
});
