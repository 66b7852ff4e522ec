import polylineCodec from '@googlemaps/polyline-codec';
import { afterEach, expect, test, vi } from 'vitest';
import { sampleLinkTransport } from '../dev/sampleLinks.js';
import { loadSampleRegion } from '../dev/sampleRegion/loadSampleRegion.js';
import { getTown, SAMPLE_TOWNS } from '../dev/sampleRegion/network.js';
import { createSampleVenues } from '../dev/sampleRegion/sampleVenues.js';
import { eventFeeds } from '../src/db/schema/events.js';
import { loadEventVenues } from '../src/services/events/eventVenues.js';
import { removeSampleFeeds } from '../src/services/events/feeds.js';
import { refreshDueFeeds } from '../src/services/events/refreshFeeds.js';
import { getDistanceKm } from '../src/services/geo/coordinates.js';
import { CATEGORIES } from '../src/services/places/categories.js';
import { getRegion } from '../src/services/region/getRegion.js';
import { replaceTowns } from '../src/services/towns/loadTowns.js';
import { parseGeonamesTable, readGeonamesTable } from '../src/services/towns/geonames.js';
import { createVenue, loadTestVenues } from './support/placeData.js';
import { startTestServer } from './support/testServer.js';

const { db, config, dependencies, createUser } = await startTestServer({
  linkTransport: sampleLinkTransport,
});
const user = await createUser();
const venues = createSampleVenues();

const towns = parseGeonamesTable(await readGeonamesTable()).filter((town) =>
  SAMPLE_TOWNS.some(({ name }) => name === town.name),
);
await db.transaction((transaction) => replaceTowns(transaction, towns));
await loadSampleRegion(db, config.DATA_DIRECTORY);

afterEach(() => {
  vi.useRealTimers();
});

async function getRoute(fromName: string, toName: string) {
  const [from, to] = [getTown(fromName), getTown(toName)];
  return (await user.get(`/route?from=${from.lat},${from.lon}&to=${to.lat},${to.lon}`)).body;
}

async function getEvents(placeId: string, client = user) {
  return (await client.get(`/events?placeId=${placeId}`)).body.events;
}

test('is credited as sample data', async () => {
  expect((await getRegion(db))?.source).toMatchObject({ name: 'Sample data', isSample: true });
});

test('generates the same venues every time', () => {
  expect(JSON.stringify(createSampleVenues())).toBe(JSON.stringify(venues));
});

test('has venues of every category', () => {
  expect(new Set(venues.map(({ category }) => category))).toEqual(new Set(CATEGORIES));
});

test('has a drive of about 1,400 km from Strasbourg to Valencia', async () => {
  const { distanceKm } = await getRoute('Strasbourg', 'Valencia');

  expect(distanceKm).toBeGreaterThan(1350);
  expect(distanceKm).toBeLessThan(1500);
});

test('connects every town to Lyon or Washington', async () => {
  for (const { name, language } of SAMPLE_TOWNS) {
    const route = await getRoute(language === 'en' ? 'Washington' : 'Lyon', name);

    expect(route, name).toHaveProperty('distanceKm');
  }
});

test.each(['Cafe', 'Dining', 'Historic'])(
  'has a %s venue within 5 km of every point of a long drive',
  async (category) => {
    const candidates = venues.filter((venue) => venue.category === category);
    const points = polylineCodec.decode((await getRoute('Strasbourg', 'Valencia')).polyline);

    const uncoveredPoints = points.filter(([lat, lon]) =>
      candidates.every((venue) => getDistanceKm(venue, { lat, lon }) > 5),
    );

    expect(uncoveredPoints).toEqual([]);
  },
);

test('has upcoming events at every stadium, arena, ballpark and concert hall', async () => {
  for (const { externalId } of await loadEventVenues(db)) {
    expect(await getEvents(externalId), externalId).not.toEqual([]);
  }
});

test('still has upcoming events after a refresh ten years later', async () => {
  await db.update(eventFeeds).set({ nextRefreshAt: new Date(0) });
  vi.setSystemTime(new Date(new Date().getFullYear() + 10, 0));

  await refreshDueFeeds(db, dependencies.logger);

  expect(await getEvents('sample:capital-union-stadium', await createUser())).not.toEqual([]);
});

test('answers a sample short link without the network', async () => {
  const { body } = await user.get('/expand?url=https://maps.app.goo.gl/SampleCafe1?g_st=ic');

  expect(body.url).toContain('/maps/place/Juniper+%26+Finch/');
});

test('marks its feed as a sample, which a real import removes', async () => {
  await removeSampleFeeds(db);

  expect(await db.$count(eventFeeds)).toBe(0);
});

test('leaves an imported region in service', async () => {
  await loadTestVenues(db, [createVenue()]);

  await loadSampleRegion(db, config.DATA_DIRECTORY);

  expect((await getRegion(db))?.source.isSample).toBe(false);
});
