import { expect, test } from 'vitest';
import { startRealDataServer } from './realDataServer.js';

const user = await (await startRealDataServer()).createUser();

async function getEvents(query: Record<string, string>) {
  return (await user.get(`/events?${new URLSearchParams(query)}`)).body.events;
}

async function getEventsOfSearchResult(searchText: string) {
  const { body } = await user.get(`/geocode?${new URLSearchParams({ q: searchText })}`);
  return getEvents({ placeId: body.results[0].externalId });
}

test.each([
  ['Red Bull Arena, Leipzig', 10, /^RB Leipzig v /, 'Europe/Berlin'],
  ['Mestalla, Valencia', 9, /^Valencia CF v /, 'Europe/Madrid'],
])('%s lists its %i home fixtures', async (searchText, expectedCount, titlePattern, timezone) => {
  const fixture = { title: expect.stringMatching(titlePattern), kind: 'game', timezone };

  expect(await getEventsOfSearchResult(searchText)).toMatchObject(
    Array(expectedCount).fill(fixture),
  );
});

test("Nou Mestalla lists none of Mestalla's fixtures", async () => {
  expect(await getEventsOfSearchResult('Nou Mestalla, Valencia')).toEqual([]);
});

test('a stadium saved by hand lists the fixtures of its venue', async () => {
  const events = await getEvents({ name: 'Estadi de Mestalla', lat: '39.475', lon: '-0.359' });

  expect(events).toHaveLength(9);
});

test('the Wembley feed loads, although no extract covers the stadium', async () => {
  const events = await getEvents({ name: 'Wembley Stadium', lat: '51.556', lon: '-0.2796' });

  expect(events).toMatchObject(Array(15).fill({ isAllDay: true, timezone: 'Europe/London' }));
});
