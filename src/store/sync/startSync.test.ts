import { createTestStore } from '../../testing/createTestStore';
import { createPlace } from '../../testing/factories';
import { updatePlace } from '../places/placeThunks';
import { MAX_EXACT_PENDING_COUNT, sessionChanged } from '../session/sessionSlice';
import { startSync } from './startSync';

it.each([
  [MAX_EXACT_PENDING_COUNT, 1],
  [MAX_EXACT_PENDING_COUNT + 1, 0],
])(
  'counts an outbox of %i records %i times after an edit',
  async (placeCount, expectedCallCount) => {
    const places = Array.from({ length: placeCount }, () => createPlace());
    const { dispatch, repositories } = await createTestStore({ places });
    dispatch(sessionChanged({ status: 'signedIn', isOnline: false }));
    const stopSync = dispatch(startSync());
    const countRecords = jest.spyOn(repositories.outbox, 'countRecords');
    dispatch(updatePlace(places[0].id, { name: 'Renamed' }));
    stopSync();
    expect(countRecords).toHaveBeenCalledTimes(expectedCallCount);
  },
);
