import { createTestStore } from '../../testing/createTestStore';
import { createPlace } from '../../testing/factories';
import { commitChanges } from '../atlas/commitChanges';
import { selectRankedPlaces, selectUnrankedPlaces } from './rankingSelectors';
import { rankPlace, removeFromRanking } from './rankingThunks';

async function createStoreWithRanking(names) {
  const places = names.map((name) => createPlace({ name, status: 'visited' }));
  const app = await createTestStore({ places });
  places.forEach((place, rankIndex) => app.dispatch(rankPlace(place, rankIndex)));
  const listScores = () =>
    selectRankedPlaces(app.getState(), 'Dining').map(
      ({ place, score }) => `${place.name} ${score}`,
    );
  return { ...app, places, listScores };
}

it('recalculates every score after a reorder', async () => {
  const { dispatch, places, listScores } = await createStoreWithRanking(['A', 'B', 'C']);
  dispatch(rankPlace(places[0], 2));
  expect(listScores()).toEqual(['B 10', 'C 5.5', 'A 1']);
});

it('leaves place records untouched by a reorder', async () => {
  const { dispatch, getState, places } = await createStoreWithRanking(['A', 'B', 'C']);
  const placesById = getState().atlas.place;
  dispatch(rankPlace(places[2], 0));
  expect(getState().atlas.place).toBe(placesById);
});

it('saves each answer as a comparison', async () => {
  const { dispatch, getState, places } = await createStoreWithRanking(['A', 'B', 'C']);
  const [first, second, third] = places;
  dispatch(
    rankPlace(third, 1, [
      { referenceId: second.id, answer: 'better' },
      { referenceId: first.id, answer: 'tie' },
    ]),
  );
  expect([...getState().atlas.comparison.values()]).toMatchObject([
    { winnerId: third.id, loserId: second.id, tie: false },
    { winnerId: first.id, loserId: third.id, tie: true },
  ]);
});

it('lists a removed place as not ranked yet', async () => {
  const { dispatch, getState, places } = await createStoreWithRanking(['A', 'B']);
  dispatch(removeFromRanking(places[0].id));
  expect(selectUnrankedPlaces(getState())).toEqual([places[0]]);
});

it('returns a place to its position when a removal is undone', async () => {
  const { dispatch, places, listScores } = await createStoreWithRanking(['A', 'B', 'C']);
  dispatch(commitChanges(dispatch(removeFromRanking(places[1].id))));
  expect(listScores()).toEqual(['A 10', 'B 5.5', 'C 1']);
});

it('returns the changes that restore the earlier rank and delete the new answers', async () => {
  const [first, second] = [createPlace(), createPlace()];
  const { dispatch, getState } = await createTestStore({ places: [first, second] });
  dispatch(rankPlace(first, 0));
  dispatch(rankPlace(second, 1, [{ referenceId: first.id, answer: 'worse' }]));
  const expected = getState().atlas;

  const undoChanges = dispatch(rankPlace(second, 0, [{ referenceId: first.id, answer: 'better' }]));
  expect(getState().atlas).not.toEqual(expected);
  dispatch(commitChanges(undoChanges));

  expect(getState().atlas).toEqual(expected);
});
