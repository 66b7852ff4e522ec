import { configureStore, createListenerMiddleware } from '@reduxjs/toolkit';
import { persistStore, type Persistor } from 'redux-persist';

import type { Adapters } from '../adapters/types';
import { createPublicApiClient, createSessionApiClient } from '../api/client';
import { createRepositories } from '../db/repositories';
import { createAtlasState } from './atlas/atlasReducer';
import { createRootReducer } from './rootReducer';
import { INITIAL_SESSION, sessionChanged } from './session/sessionSlice';
import { endSession } from './session/signOutThunks';
import { createTokenStore } from './session/tokenStore';
import type { ThunkDependencies } from './types';

/** Opens the device database and resolves when the atlas, session and preferences are loaded. */
export async function createAppStore(adapters: Adapters) {
  const database = await adapters.openDatabase();
  const repositories = createRepositories(database);
  repositories.stagedImports.deleteAbandonedBatches();
  const { account, partnership } = repositories.syncState.getState();

  const tokenStore = createTokenStore(adapters.secureStore);
  // The iOS keychain outlives the app, so a token without an account is from an earlier install.
  if (account) await tokenStore.loadToken();

  const apiOptions = { baseUrl: adapters.apiBaseUrl, transport: adapters.apiTransport };
  const dependencies: ThunkDependencies = {
    adapters,
    database,
    repositories,
    tokenStore,
    listeners: createListenerMiddleware(),
    publicApi: createPublicApiClient(apiOptions),
    api: createSessionApiClient(apiOptions, {
      getToken: tokenStore.getToken,
      onTokenRejected: () => store.dispatch(endSession('expired')),
    }),
  };

  const store = configureStore({
    reducer: createRootReducer(adapters.preferenceStorage),
    preloadedState: {
      atlas: createAtlasState(repositories.records.loadAtlas()),
      partner: createAtlasState(repositories.partner.loadAtlas()),
      previousNotes: repositories.previousNotes.listNotes(),
      importQueue: repositories.importQueue.loadItems(),
      session: {
        ...INITIAL_SESSION,
        account,
        partnership,
        status: tokenStore.getToken() ? 'signedIn' : 'signedOut',
      },
    },
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: dependencies },
        // Both checks walk the whole atlas on each action, and the atlas is held in maps.
        immutableCheck: false,
        serializableCheck: false,
      }).prepend(dependencies.listeners.middleware),
  });

  // A database restored onto another phone, or left by a crash during sign-out, has no token.
  if (account && !tokenStore.getToken()) store.dispatch(endSession('signedOut'));

  const persistor = await new Promise<Persistor>((resolve) => {
    const started = persistStore(store, null, () => resolve(started));
  });
  adapters.connectivity.subscribe((isOnline) => store.dispatch(sessionChanged({ isOnline })));
  return { store, persistor };
}

export type AppStore = Awaited<ReturnType<typeof createAppStore>>['store'];
