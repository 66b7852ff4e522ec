import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { eventFeeds } from '../../src/db/schema/events.js';
import { importFeed } from '../../src/services/events/feeds.js';
import { matchEventVenues } from '../../src/services/events/matchEventVenues.js';
import { createCalendar, createEvent } from '../support/calendar.js';
import { createTown, createVenue, loadTestTowns, loadTestVenues } from '../support/placeData.js';
import { startTestServer } from '../support/testServer.js';

const VALENCIA = createTown({
  name: 'Valencia',
  lat: 39.47,
  lon: -0.377,
  countryCode: 'ES',
  timezone: 'Europe/Madrid',
});
const MESTALLA = createVenue({
  name: 'Mestalla',
  category: 'Stadium',
  lat: 39.4746,
  lon: -0.3582,
  notability: 1,
});
const NOU_MESTALLA = createVenue({
  name: 'Nou Mestalla',
  category: 'Stadium',
  lat: 39.4895,
  lon: -0.3964,
});
const FIXTURE = { DTSTART: '20270306T200000Z', LOCATION: 'Estadio Mestalla\\, València' };
const WEMBLEY = { LOCATION: 'Wembley Stadium', GEO: '51.556;-0.2796' };

const server = await startTestServer();
const user = await server.createUser();
await loadTestTowns(server.db, [VALENCIA]);

beforeEach(async () => {
  vi.setSystemTime('2027-03-01T12:00:00Z');
  await server.db.delete(eventFeeds);
  await loadTestVenues(server.db, [MESTALLA, NOU_MESTALLA]);
});

afterEach(() => {
  vi.useRealTimers();
});

async function importEvents(properties: Record<string, string>[], fileName = 'feed.ics') {
  const source = path.join(server.config.DATA_DIRECTORY, fileName);
  await writeFile(source, createCalendar(...properties.map(createEvent)));
  return importFeed(server.db, { source, kind: null });
}

async function getEvents(query: Record<string, string> = { placeId: MESTALLA.externalId }) {
  return (await user.get(`/events?${new URLSearchParams(query)}`)).body.events;
}

test('requires a session', async () => {
  expect((await server.anonymous.get('/events?placeId=a')).status).toBe(401);
});

test.each(['', 'name=Mestalla', 'lat=39.47', 'lat=&lon=', 'lat=91&lon=0', 'placeId=%00'])(
  'rejects the query "%s"',
  async (query) => {
    expect((await user.get(`/events?${query}`)).body.error.code).toBe('invalid_request');
  },
);

test("lists an event with the venue's time zone", async () => {
  await importEvents([{ ...FIXTURE, SUMMARY: 'Valencia v Sevilla' }]);

  expect(await getEvents()).toEqual([
    {
      id: expect.any(String),
      title: 'Valencia v Sevilla',
      startsAt: '2027-03-06T20:00:00.000Z',
      timezone: 'Europe/Madrid',
      kind: 'game',
      isAllDay: false,
    },
  ]);
});

test('lists the soonest event first', async () => {
  await importEvents([
    { ...FIXTURE, SUMMARY: 'April', DTSTART: '20270406T200000Z' },
    { ...FIXTURE, SUMMARY: 'March' },
  ]);

  expect(await getEvents()).toMatchObject([{ title: 'March' }, { title: 'April' }]);
});

test("reads a time without a zone in the venue's zone", async () => {
  await importEvents([{ ...FIXTURE, DTSTART: '20270706T210000' }]);

  expect(await getEvents()).toMatchObject([{ startsAt: '2027-07-06T19:00:00.000Z' }]);
});

test('omits an event that has started', async () => {
  await importEvents([{ ...FIXTURE, DTSTART: '20270301T115900Z' }]);

  expect(await getEvents()).toEqual([]);
});

test('lists an all-day event until its day ends at the venue', async () => {
  await importEvents([{ LOCATION: FIXTURE.LOCATION, 'DTSTART;VALUE=DATE': '20270301' }]);

  vi.setSystemTime('2027-03-01T22:59:00Z');
  expect(await getEvents()).toMatchObject([
    { startsAt: '2027-02-28T23:00:00.000Z', isAllDay: true },
  ]);
  vi.setSystemTime('2027-03-01T23:01:00Z');
  expect(await getEvents()).toEqual([]);
});

test('lists an event once when two feeds carry it', async () => {
  await importEvents([FIXTURE], 'club.ics');
  await importEvents([FIXTURE], 'league.ics');

  expect(await getEvents()).toHaveLength(1);
});

test('lists no event of a venue with a similar name', async () => {
  await importEvents([FIXTURE]);

  expect(await getEvents({ placeId: NOU_MESTALLA.externalId })).toEqual([]);
});

test('lists the events under both ids of a venue that is mapped twice', async () => {
  const duplicate = { ...MESTALLA, externalId: 'osm:node:3', name: 'Estadi de Mestalla' };
  await loadTestVenues(server.db, [MESTALLA, duplicate]);
  await importEvents([FIXTURE]);

  expect([await getEvents(), await getEvents({ placeId: 'osm:node:3' })]).toMatchObject([
    [{}],
    [{}],
  ]);
});

test('matches a place from a link by its name and position', async () => {
  await importEvents([FIXTURE]);

  const query = { placeId: '0xd60:0x1a2', name: 'Mestalla Stadium', lat: '39.476', lon: '-0.36' };
  expect(await getEvents(query)).toHaveLength(1);
});

test('matches an event by GEO when it has no LOCATION', async () => {
  await importEvents([{ DTSTART: FIXTURE.DTSTART, GEO: `${MESTALLA.lat};${MESTALLA.lon}` }]);

  expect(await getEvents()).toHaveLength(1);
});

test('finds the town in an address with a street and a postcode', async () => {
  await importEvents([
    { ...FIXTURE, LOCATION: 'Banco Mestalla\\, Av. de Suècia\\, 46010 Valencia' },
  ]);

  expect(await getEvents()).toHaveLength(1);
});

test('serves a stadium outside the region from the positions in its feed', async () => {
  await importEvents([{ ...FIXTURE, ...WEMBLEY }]);

  expect(await getEvents({ name: 'Wembley', lat: '51.5565', lon: '-0.28' })).toMatchObject([
    { timezone: 'Europe/London' },
  ]);
});

test('reports the locations that match no venue', async () => {
  const report = await importEvents([FIXTURE, { ...FIXTURE, ...WEMBLEY }]);

  expect(report).toEqual({ eventCount: 2, unmatchedLocations: ['Wembley Stadium'] });
});

test('matches stored events to the venues of a later region', async () => {
  await importEvents([FIXTURE]);
  await loadTestVenues(server.db, [{ ...MESTALLA, externalId: 'osm:relation:9' }]);

  await matchEventVenues(server.db);

  expect(await getEvents({ placeId: 'osm:relation:9' })).toHaveLength(1);
});
