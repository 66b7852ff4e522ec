import fc from 'fast-check';

import { reverseLookup } from './reverseLookup';

describe('reverseLookup', () => {
  it('returns the city, country and time zone of a point in a city', () => {
    expect(reverseLookup({ lat: 38.873, lon: -77.007 })).toEqual({
      city: 'Washington',
      country: 'United States',
      countryCode: 'US',
      timezone: 'America/New_York',
    });
  });

  it.each([
    ['Westminster', 51.5, -0.124, 'London'],
    ['Brooklyn', 40.68, -73.97, 'New York City'],
    ['Kreuzberg', 52.497, 13.41, 'Berlin'],
  ])('names the city and not its district %s', (_district, lat, lon, expectedCity) => {
    expect(reverseLookup({ lat, lon }).city).toBe(expectedCity);
  });

  it('prefers the enclosing city to a suburb whose center is closer', () => {
    expect(reverseLookup({ lat: 48.858, lon: 2.294 }).city).toBe('Paris');
  });

  it('names a town beside a larger city', () => {
    expect(reverseLookup({ lat: 48.805, lon: 2.12 }).city).toBe('Versailles');
  });

  it('never names a town across the border', () => {
    expect(reverseLookup({ lat: 48.573, lon: 7.815 })).toMatchObject({
      city: 'Kehl',
      countryCode: 'DE',
    });
  });

  it('distinguishes an enclave from the city around it', () => {
    expect(reverseLookup({ lat: 41.902, lon: 12.454 }).countryCode).toBe('VA');
  });

  it('finds a town across the antimeridian', () => {
    expect(reverseLookup({ lat: -16.8, lon: -179.99 })).toMatchObject({
      city: 'Labasa',
      country: 'Fiji',
    });
  });

  it('returns the country without a city in a remote area', () => {
    expect(reverseLookup({ lat: -25.5, lon: 126 })).toMatchObject({ city: '', countryCode: 'AU' });
  });

  it('returns empty fields on the open sea', () => {
    expect(reverseLookup({ lat: 30, lon: -40 })).toMatchObject({
      city: '',
      country: '',
      countryCode: '',
    });
  });

  it('returns a country name with every country code', () => {
    const coordinates = fc.record({
      lat: fc.integer({ min: -900, max: 900 }).map((tenths) => tenths / 10),
      lon: fc.integer({ min: -1800, max: 1800 }).map((tenths) => tenths / 10),
    });
    fc.assert(
      fc.property(coordinates, (point) => {
        const { country, countryCode } = reverseLookup(point);
        expect(country === '').toBe(countryCode === '');
      }),
      { seed: 1, numRuns: 2_000 },
    );
  });
});
