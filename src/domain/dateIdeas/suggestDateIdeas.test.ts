import { createPlace } from '../../testing/factories';
import { KM_PER_LATITUDE_DEGREE } from '../geo/coordinates';
import { DuplicateIndex } from '../places/DuplicateIndex';
import { listDateCandidates, pickDateIdeas } from './suggestDateIdeas';

const CENTER = { lat: 38.9, lon: -77.03 };
const CRITERIA = { vibe: 'cozy', timeOfDay: 'evening', radiusKm: 5 };

function createPlaceAt(name, distanceKm, fields = {}) {
  return createPlace({
    name,
    ...CENTER,
    lat: CENTER.lat + distanceKm / KM_PER_LATITUDE_DEGREE,
    ...fields,
  });
}

const createFavorite = (name, score = 9) => createPlaceAt(name, 1, { status: 'visited', score });
const createVenue = (name) => ({
  fields: createPlaceAt(name, 0.5, { externalId: name }),
  closesAt: null,
});
const createMany = (count, create) =>
  Array.from({ length: count }, (_, index) => create(`${create.name} ${index}`));
const createWish = (name) => createPlaceAt(name, 2);

function suggestIdeas({ places = [], partnerPlaces = [], venues = [] }, shuffleCount = 0) {
  const index = new DuplicateIndex(places);
  const sources = {
    places,
    partnerPlaces,
    venues,
    getScore: (place) => place.score,
    findOwnPlace: (candidate) => index.find(candidate),
  };
  return pickDateIdeas(listDateCandidates(sources, CENTER, CRITERIA), shuffleCount);
}

const listNames = (ideas) => ideas.map((idea) => idea.place.name);

it.each([
  [10, 10, 3, 2],
  [2, 10, 2, 3],
  [10, 1, 4, 1],
  [0, 10, 0, 5],
  [10, 0, 5, 0],
  [1, 1, 1, 1],
  [0, 0, 0, 0],
])(
  'from %i favorites and %i wishlist places, picks %i and %i',
  (favoriteCount, wishCount, ...expectedCounts) => {
    const ideas = suggestIdeas({
      places: [...createMany(favoriteCount, createFavorite), ...createMany(wishCount, createWish)],
    });
    const countReason = (reason) => ideas.filter((idea) => idea.reason === reason).length;
    expect([countReason('favorite'), countReason('wishlist')]).toEqual(expectedCounts);
  },
);

it('counts a score of 7.0 as a favorite, and offers no visited place below it', () => {
  expect(
    listNames(suggestIdeas({ places: [createFavorite('Low', 6.9), createFavorite('Edge', 7)] })),
  ).toEqual(['Edge']);
});

it('leaves out places beyond the radius', () => {
  expect(
    listNames(
      suggestIdeas({ places: [createPlaceAt('Inside', 4.99), createPlaceAt('Outside', 5.01)] }),
    ),
  ).toEqual(['Inside']);
});

it('leaves out categories that do not suit the vibe', () => {
  expect(suggestIdeas({ places: [createPlaceAt('Gallery', 1, { category: 'Museum' })] })).toEqual(
    [],
  );
});

it('orders new places: both wishlists, own wishlist, place data', () => {
  const ideas = suggestIdeas({
    places: [createPlaceAt('Own', 1), createPlaceAt('Shared', 4)],
    partnerPlaces: [createPlaceAt('Shared', 4), createPlaceAt('Partner only', 1)],
    venues: [createVenue('Venue')],
  });
  expect(ideas.map(({ place, reason }) => `${place.name}: ${reason}`)).toEqual([
    'Shared: bothWishlists',
    'Own: wishlist',
    'Venue: placeData',
  ]);
});

it('does not offer a venue as new when the user has visited and disliked it', () => {
  const disliked = { ...createFavorite('Disliked', 2), externalId: 'Venue' };
  expect(suggestIdeas({ places: [disliked], venues: [createVenue('Venue')] })).toEqual([]);
});

it('shows other places after a shuffle', () => {
  const places = [...createMany(6, createFavorite), ...createMany(4, createWish)];
  const names = [...listNames(suggestIdeas({ places })), ...listNames(suggestIdeas({ places }, 1))];
  expect(new Set(names).size).toBe(10);
});
