import { fetchAccount, fetchPartnership, patchDisplayName } from '../../api/account';
import type { AppThunk } from '../types';
import { sessionChanged } from './sessionSlice';

/** Loads the account and its partnership from the server, and stores both for offline use. */
export function refreshAccount(signal?: AbortSignal): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { api, repositories, tokenStore }) => {
    const token = tokenStore.getToken();
    const [account, partnership] = await Promise.all([
      fetchAccount(api, signal),
      fetchPartnership(api, signal),
    ]);
    if (token !== tokenStore.getToken()) return;
    repositories.syncState.updateState({ account, partnership });
    dispatch(sessionChanged({ account, partnership }));
  };
}

export function renameAccount(displayName: string): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { api, repositories, tokenStore }) => {
    const token = tokenStore.getToken();
    const account = await patchDisplayName(api, displayName);
    if (token !== tokenStore.getToken()) return;
    repositories.syncState.updateState({ account });
    dispatch(sessionChanged({ account }));
  };
}
