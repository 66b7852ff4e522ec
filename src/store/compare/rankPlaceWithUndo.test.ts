import { createTestStore } from '../../testing/createTestStore';
import { createPlace } from '../../testing/factories';
import { commitChanges } from '../atlas/commitChanges';
import { rankPlace } from '../ranking/rankingThunks';
import { rankPlaceWithUndo } from './rankPlaceWithUndo';

it('returns the changes that restore the earlier rank and delete the new answers', async () => {
  const [first, second] = [createPlace(), createPlace()];
  const { dispatch, getState } = await createTestStore({ places: [first, second] });
  dispatch(rankPlace(first, 0));
  dispatch(rankPlace(second, 1, [{ referenceId: first.id, answer: 'worse' }]));
  const expected = getState().atlas;

  const undoChanges = dispatch(
    rankPlaceWithUndo(second, 0, [{ referenceId: first.id, answer: 'better' }]),
  );
  expect(getState().atlas).not.toEqual(expected);
  dispatch(commitChanges(undoChanges));

  expect(getState().atlas).toEqual(expected);
});
