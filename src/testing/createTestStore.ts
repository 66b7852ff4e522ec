import { createHeadlessAdapters } from '../../dev/fakes/createHeadlessAdapters';
import type { Place } from '../domain/model/place';
import { createUpsert } from '../domain/model/records';
import { commitChanges } from '../store/atlas/commitChanges';
import { createAppStore } from '../store/createAppStore';

/** Creates the real store on fake adapters. Pass earlier `adapters` to simulate a restart. */
export async function createTestStore({
  places = [] as Place[],
  adapters = createHeadlessAdapters(),
} = {}) {
  const { store } = await createAppStore(adapters);
  store.dispatch(commitChanges(places.map((place) => createUpsert('place', place))));
  const dependencies = store.dispatch(
    (_dispatch, _getState, thunkDependencies) => thunkDependencies,
  );
  return { ...dependencies, store, adapters, dispatch: store.dispatch, getState: store.getState };
}
