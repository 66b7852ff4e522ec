import fc from 'fast-check';

import { createPlace } from '../../testing/factories';
import { PlaceSearchIndex } from './PlaceSearchIndex';
import { listTypoVariants } from './typoVariants';

function createIndex(places) {
  const index = new PlaceSearchIndex();
  index.setPlaces(places);
  return index;
}

const createNamedIndex = (names) => createIndex(names.map((name) => createPlace({ name })));
const searchNames = (index, query, limit = 10) =>
  index.search(query, limit).map(({ name }) => name);

describe('PlaceSearchIndex', () => {
  it.each([
    ['without punctuation or accents', 'st johns cafe', "St. John's Café"],
    ['with a curly apostrophe', 'john’s', "St. John's Café"],
    ['with words in another order', 'cafe john', "St. John's Café"],
    ['by word prefixes', 'noo ro', 'Noodle Room'],
    ['with "and" for an ampersand', 'paper and bean', 'Paper & Bean'],
    ['with folded letters', 'lodz', 'Łódź Fabryczna'],
    ['inside a compound word', 'garten', 'Tiergarten'],
    ['without a space', 'noodleroom', 'Noodle Room'],
    ['with a typo in an unfinished word', 'fabyrc', 'Łódź Fabryczna'],
    ['in Cyrillic', 'пушк', 'Кафе Пушкинъ'],
    ['in Cyrillic with a typo', 'пушкен', 'Кафе Пушкинъ'],
    ['inside Japanese text', '寿司', '築地寿司清'],
  ])('finds a place %s', (_description, query, expectedName) => {
    const index = createNamedIndex([
      "St. John's Café",
      'Noodle Room',
      'Paper & Bean',
      'Łódź Fabryczna',
      'Tiergarten',
      'Кафе Пушкинъ',
      '築地寿司清',
    ]);
    expect(searchNames(index, query)).toEqual([expectedName]);
  });

  it('finds a place by its city and a tag', () => {
    const index = createIndex([
      createPlace({ name: 'Le Quai', city: 'Lyon', tags: ['brunch'] }),
      createPlace({ name: 'Le Pont', city: 'Lyon' }),
    ]);
    expect(searchNames(index, 'lyon brunch')).toEqual(['Le Quai']);
  });

  it('orders exact names, name prefixes, words of the name, then other fields', () => {
    const index = createIndex([
      createPlace({ name: 'Zoo', tags: ['park'] }),
      createPlace({ name: 'Hyde Park' }),
      createPlace({ name: 'Park Street Bakery' }),
      createPlace({ name: 'Park' }),
    ]);
    expect(searchNames(index, 'park')).toEqual(['Park', 'Park Street Bakery', 'Hyde Park', 'Zoo']);
  });

  it('keeps the best matches when there are more than the limit', () => {
    const index = createNamedIndex(['Old Mill Inn', 'The Mill', 'Millbank', 'Mill']);
    expect(searchNames(index, 'mill', 2)).toEqual(['Mill', 'Millbank']);
  });

  it('corrects no typo when the query matches as typed', () => {
    expect(searchNames(createNamedIndex(['Bean', 'Bear']), 'bean')).toEqual(['Bean']);
  });

  it('returns nothing for a query of punctuation', () => {
    expect(searchNames(createNamedIndex(['Bean']), '(*')).toEqual([]);
  });

  it('finds a place that background indexing has not reached', () => {
    const index = createNamedIndex(['First', 'Second', 'Third']);
    expect(index.indexPendingPlaces(1)).toBe(true);
    expect(searchNames(index, 'first')).toEqual(['First']);
  });

  it('finds a renamed place by its new name only', () => {
    const place = createPlace({ name: 'Lantern' });
    const index = createIndex([place]);
    index.indexPendingPlaces();
    index.setPlaces([{ ...place, name: 'Ember' }]);
    expect([searchNames(index, 'lantern'), searchNames(index, 'ember')]).toEqual([[], ['Ember']]);
  });

  it('drops a deleted place', () => {
    const index = createNamedIndex(['Lantern']);
    index.indexPendingPlaces();
    index.setPlaces([]);
    expect(searchNames(index, 'lantern')).toEqual([]);
  });

  it('lists exactly the current places after any sequence of updates', () => {
    const versions = ['a', 'b', 'c', 'd'].flatMap((id) =>
      ['old', 'new'].map((version) => createPlace({ id, name: `Bar ${id} ${version}` })),
    );
    const atlases = fc.uniqueArray(fc.constantFrom(...versions), { selector: ({ id }) => id });
    fc.assert(
      fc.property(fc.array(fc.tuple(atlases, fc.nat(4)), { minLength: 1 }), (updates) => {
        const index = new PlaceSearchIndex();
        for (const [places, chunkSize] of updates) {
          index.setPlaces(places);
          index.indexPendingPlaces(chunkSize);
        }
        expect(new Set(index.search('bar', 10))).toEqual(new Set(updates.at(-1)[0]));
      }),
      { seed: 1, numRuns: 1_000 },
    );
  });

  it('finds a word after any single edit', () => {
    fc.assert(
      fc.property(fc.stringMatching(/^[a-z]{5,12}$/), fc.nat(), (name, variantIndex) => {
        const variants = listTypoVariants(name);
        const query = variants[variantIndex % variants.length];
        expect(searchNames(createNamedIndex([name]), query)).toEqual([name]);
      }),
      { seed: 1, numRuns: 2_000 },
    );
  });

  it('never throws on arbitrary text', () => {
    const index = createNamedIndex(['Lantern']);
    fc.assert(
      fc.property(fc.string({ unit: 'binary' }), (query) => {
        expect(index.search(query, 5).length).toBeLessThanOrEqual(1);
      }),
      { seed: 1, numRuns: 1_000 },
    );
  });
});
