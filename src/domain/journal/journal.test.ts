import { createPlace, createVisit } from '../../testing/factories';
import { insertMonthHeadings } from './journalRows';
import { countTotals } from './totals';

const createVisited = (city, countryCode) => createPlace({ status: 'visited', city, countryCode });

it('counts countries and cities of visited places only', () => {
  const places = [createVisited('Lyon', 'FR'), createPlace({ city: 'Kyoto', countryCode: 'JP' })];
  expect(countTotals(places)).toMatchObject({
    countryCount: 1,
    cityCount: 1,
    visitedCount: 1,
    wishlistCount: 1,
  });
});

it('counts spellings of one city once, and namesakes in two countries twice', () => {
  const places = [
    createVisited('València', 'ES'),
    createVisited('valencia', 'ES'),
    createVisited('Valencia', 'VE'),
  ];
  expect(countTotals(places).cityCount).toBe(2);
});

it('counts no city or country for a place at sea', () => {
  expect(countTotals([createVisited('', '')])).toMatchObject({ countryCount: 0, cityCount: 0 });
});

it('puts a heading before the first visit of each month', () => {
  const visits = ['2027-01-09', '2027-01-03', '2026-01-28'].map((date) =>
    createVisit({ placeId: 'place', date }),
  );
  expect(insertMonthHeadings(visits)).toEqual([
    '2027-01-01',
    visits[0],
    visits[1],
    '2026-01-01',
    visits[2],
  ]);
});
