import worldAtlas from 'world-atlas/countries-110m.json';

import { getCountryRings, getLabeledTowns } from './basemap';

function listTownNames(region) {
  return getLabeledTowns(region).map(({ name }) => name);
}

test('no outline jumps across the map at the antimeridian', () => {
  const steps = getCountryRings(worldAtlas).flatMap((ring) =>
    ring.slice(1).map(([lon], index) => Math.abs(lon - ring[index][0])),
  );
  expect(Math.max(...steps)).toBeLessThan(180);
});

test('labels a capital and not its suburbs at country zoom', () => {
  const names = listTownNames({ lat: 46.6, lon: 2.4, latDelta: 12, lonDelta: 9 });
  expect(names).toContain('Paris');
  expect(names).not.toContain('Boulogne-Billancourt');
});

test('labels towns beyond the antimeridian', () => {
  expect(listTownNames({ lat: -18, lon: -179, latDelta: 8, lonDelta: 8 })).toContain('Labasa');
});
