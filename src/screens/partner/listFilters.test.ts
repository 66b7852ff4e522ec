import { PlaceSearchIndex } from '../../domain/search/PlaceSearchIndex';
import { createPlace } from '../../testing/factories';
import { applyListFilter } from './listFilters';

const cafe = createPlace({ name: 'Café Central', city: 'Vienna', status: 'visited' });
const park = createPlace({ name: 'Central Park', city: 'New York', status: 'wishlist' });

function findMatches(text) {
  const index = new PlaceSearchIndex();
  index.setPlaces([cafe, park]);
  return index.findAllMatches(text);
}

it('matches words of the name and city, without accents', () => {
  expect(applyListFilter([cafe, park], 'all', findMatches('vien cafe'))).toEqual([cafe]);
});

it('combines the query with the filter', () => {
  expect(applyListFilter([cafe, park], 'wishlist', findMatches('central'))).toEqual([park]);
});
