import { createPlace } from '../../testing/factories';
import { sortPlaces } from './sortPlaces';

const places = [
  createPlace({ name: 'Zinc', lat: 2, lon: 0, createdAt: '2027-01-02T00:00:00.000Z' }),
  createPlace({ name: 'École', lat: 3, lon: 0, createdAt: '2027-01-03T00:00:00.000Z' }),
  createPlace({ name: 'bistro', lat: 1, lon: 0, createdAt: '2027-01-01T00:00:00.000Z' }),
];
const listNames = (order) => sortPlaces(places, order, { lat: 0, lon: 0 }).map(({ name }) => name);

describe('sortPlaces', () => {
  it('sorts by name regardless of case and accents', () => {
    expect(listNames('name')).toEqual(['bistro', 'École', 'Zinc']);
  });

  it('sorts the newest place first', () => {
    expect(listNames('date')).toEqual(['École', 'Zinc', 'bistro']);
  });

  it('sorts the nearest place first', () => {
    expect(listNames('distance')).toEqual(['bistro', 'Zinc', 'École']);
  });
});
