import { MAX_TAG_COUNT } from '../../domain/model/place';
import {
  createAddTagEdit,
  createFieldEdit,
  createRemoveTagEdit,
} from '../../domain/places/bulkEdit';
import { createTestStore } from '../../testing/createTestStore';
import { createPlace } from '../../testing/factories';
import { selectPlace, selectPlaces } from '../places/placeSelectors';
import { deletePlaces, updatePlace } from '../places/placeThunks';
import { selectRank } from '../ranking/rankingSelectors';
import { rankPlace } from '../ranking/rankingThunks';
import { editPlaces, undoPlaceEdits } from './bulkEditThunks';

describe('editPlaces', () => {
  it('adds a tag to the places that lack it in any letter case', async () => {
    const places = [createPlace({ tags: ['Brunch'] }), createPlace({ tags: ['quiet'] })];
    const { dispatch, getState } = await createTestStore({ places });
    dispatch(editPlaces(places, createAddTagEdit('brunch')));
    expect(selectPlaces(getState()).map(({ tags }) => tags)).toEqual([
      ['Brunch'],
      ['quiet', 'brunch'],
    ]);
  });

  it('skips a place that has the maximum number of tags', async () => {
    const tags = Array.from({ length: MAX_TAG_COUNT }, (_value, index) => `tag ${index}`);
    const places = [createPlace({ tags })];
    const { dispatch } = await createTestStore({ places });
    expect(dispatch(editPlaces(places, createAddTagEdit('brunch')))).toEqual([]);
  });

  it('removes one tag and keeps the others', async () => {
    const place = createPlace({ tags: ['brunch', 'quiet'] });
    const { dispatch, getState } = await createTestStore({ places: [place] });
    dispatch(editPlaces([place], createRemoveTagEdit('brunch')));
    expect(selectPlace(getState(), place.id).tags).toEqual(['quiet']);
  });
});

describe('undoPlaceEdits', () => {
  it('restores the rank that a change of category removed', async () => {
    const place = createPlace({ status: 'visited' });
    const { dispatch, getState } = await createTestStore({ places: [place] });
    dispatch(rankPlace(place, 0));
    dispatch(undoPlaceEdits(dispatch(editPlaces([place], createFieldEdit('category', 'Bar')))));
    expect(selectRank(getState(), place.id)).toMatchObject({ score: 10 });
  });

  it('keeps a place private that became private after the edit', async () => {
    const place = createPlace();
    const { dispatch, getState } = await createTestStore({ places: [place] });
    const reversals = dispatch(editPlaces([place], createAddTagEdit('brunch')));
    dispatch(updatePlace(place.id, { isPrivate: true }));
    dispatch(undoPlaceEdits(reversals));
    expect(selectPlace(getState(), place.id)).toMatchObject({ tags: [], isPrivate: true });
  });

  it('does not revive a place that was deleted after the edit', async () => {
    const place = createPlace();
    const { dispatch, getState } = await createTestStore({ places: [place] });
    const reversals = dispatch(editPlaces([place], createAddTagEdit('brunch')));
    dispatch(deletePlaces([place.id]));
    dispatch(undoPlaceEdits(reversals));
    expect(selectPlaces(getState())).toEqual([]);
  });
});
