import { searchTowns } from './searchTowns';

describe('searchTowns', () => {
  it.each([
    ['a prefix', 'lisb', 'Lisbon'],
    ['a name without its accents', 'sao paulo', 'São Paulo'],
    ['a local name', 'munchen', 'Munich'],
    ['a name in another script', '東京', 'Tokyo'],
    ['an abbreviated saint', 'st etienne', 'Saint-Étienne'],
    ['a missing letter', 'barcelna', 'Barcelona'],
    ['transposed letters', 'lisbno', 'Lisbon'],
    ['the name of a district', 'brooklyn', 'Brooklyn'],
  ])('finds a town by %s', (_description, query, expectedName) => {
    expect(searchTowns(query)[0].name).toBe(expectedName);
  });

  it('ranks the largest of several towns with one name first', () => {
    expect(searchTowns('paris')[0].countryCode).toBe('FR');
  });

  it('filters by a state after the name', () => {
    expect(searchTowns('Paris, TX')).toMatchObject([{ name: 'Paris', region: 'TX' }]);
  });

  it('filters by a country after the name', () => {
    expect(searchTowns('valencia spain')[0].countryCode).toBe('ES');
  });

  it('ranks a nearby town above a larger one with the same name', () => {
    expect(searchTowns('valencia', { near: { lat: 39, lon: -1 } })[0].countryCode).toBe('ES');
  });

  it('corrects no typo when asked not to', () => {
    expect(searchTowns('lisbno', { isTypoTolerant: false })).toEqual([]);
  });

  it('returns at most the limit', () => {
    expect(searchTowns('san', { limit: 3 })).toHaveLength(3);
  });

  it('returns nothing for a query of punctuation', () => {
    expect(searchTowns(' .,- ')).toEqual([]);
  });
});
