import { createPlace } from '../../testing/factories';
import { createDistanceSort, createNameSort, createNewestFirstSort } from './sortPlaces';

const places = [
  createPlace({ name: 'Zinc', lat: 2, lon: 0, createdAt: '2027-01-02T00:00:00.000Z' }),
  createPlace({ name: 'École', lat: 3, lon: 0, createdAt: '2027-01-03T00:00:00.000Z' }),
  createPlace({ name: 'bistro', lat: 1, lon: 0, createdAt: '2027-01-01T00:00:00.000Z' }),
];
const listNames = (sortPlaces) => sortPlaces(places).map(({ name }) => name);

describe('place sorts', () => {
  it('sorts by name regardless of case and accents', () => {
    expect(listNames(createNameSort())).toEqual(['bistro', 'École', 'Zinc']);
  });

  it('sorts the newest place first', () => {
    expect(listNames(createNewestFirstSort())).toEqual(['École', 'Zinc', 'bistro']);
  });

  it('sorts the nearest place first', () => {
    expect(listNames(createDistanceSort({ lat: 0, lon: 0 }))).toEqual(['bistro', 'Zinc', 'École']);
  });
});
