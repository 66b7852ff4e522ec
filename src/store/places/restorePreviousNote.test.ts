import { createTestStore } from '../../testing/createTestStore';
import { createPlace } from '../../testing/factories';
import { selectPlace, selectPreviousNotes } from './placeSelectors';
import { restorePreviousNote } from './restorePreviousNote';

test('swaps the previous notes with the current ones', async () => {
  const place = createPlace({ notes: 'Current' });
  const { dispatch, getState, repositories } = await createTestStore({ places: [place] });
  const replacedAt = '2027-01-02T00:00:00.000Z';
  repositories.previousNotes.addNote({ placeId: place.id, notes: 'Previous', replacedAt });

  dispatch(restorePreviousNote(repositories.previousNotes.listNotes()[0]));
  expect(selectPlace(getState(), place.id)?.notes).toBe('Previous');
  expect(selectPreviousNotes(getState(), place.id)).toMatchObject([{ notes: 'Current' }]);
});
