import type {
  ListenerMiddlewareInstance,
  ThunkAction,
  ThunkDispatch,
  UnknownAction,
} from '@reduxjs/toolkit';

import type { Adapters } from '../adapters/types';
import type { ApiClient } from '../api/client';
import type { AppDatabase } from '../db/database';
import type { Repositories } from '../db/repositories';
import type { createRootReducer } from './rootReducer';
import type { TokenStore } from './session/tokenStore';

export interface ThunkDependencies {
  adapters: Adapters;
  database: AppDatabase;
  repositories: Repositories;
  /** For every route that needs a session. */
  api: ApiClient;
  /** For the sign-in routes. */
  publicApi: ApiClient;
  tokenStore: TokenStore;
  listeners: ListenerMiddlewareInstance;
}

export type RootState = ReturnType<ReturnType<typeof createRootReducer>>;
export type AppDispatch = ThunkDispatch<RootState, ThunkDependencies, UnknownAction>;
export type AppThunk<Result = void> = ThunkAction<
  Result,
  RootState,
  ThunkDependencies,
  UnknownAction
>;
