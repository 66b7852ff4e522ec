import { createPlace } from '../../testing/factories';
import { countValues, filterPlaces } from './placeFilter';

describe('filterPlaces', () => {
  it.each([
    [{ status: 'visited' }, { status: 'visited' }],
    [{ isBucketListOnly: true }, { onBucketList: true }],
    [{ category: 'Bar' }, { category: 'Bar' }],
    [{ tag: 'brunch' }, { tags: ['quiet', 'brunch'] }],
    [{ city: 'Lyon' }, { city: 'Lyon' }],
  ])('keeps only the places that pass %j', (filter, fields) => {
    const expectedPlace = createPlace(fields);
    expect(filterPlaces([createPlace(), expectedPlace], filter)).toEqual([expectedPlace]);
  });

  it('requires every condition', () => {
    const places = [createPlace({ city: 'Lyon' }), createPlace({ category: 'Bar' })];
    expect(filterPlaces(places, { city: 'Lyon', category: 'Bar' })).toEqual([]);
  });
});

describe('countValues', () => {
  it('lists the most frequent value first and omits empty ones', () => {
    expect(countValues(['Lyon', '', 'Paris', 'Paris'])).toEqual([
      { value: 'Paris', count: 2 },
      { value: 'Lyon', count: 1 },
    ]);
  });
});
