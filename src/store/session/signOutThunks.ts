import { deleteServerAccount, postLogout } from '../../api/account';
import { eraseDatabase } from '../../db/eraseDatabase';
import { deviceDataErased, partnerRecordsCleared } from '../atlas/atlasReducer';
import { selectPlaces } from '../places/placeSelectors';
import type { AppThunk } from '../types';
import { sessionChanged } from './sessionSlice';

export interface DeviceOnlyCounts {
  privatePlaceCount: number;
  unsentChangeCount: number;
}

/** Revokes a token in the background. If that fails, the token is still gone from this device. */
export function revokeToken(token: string): AppThunk {
  return (_dispatch, _getState, { publicApi }) => {
    postLogout(publicApi, token).catch((error: unknown) =>
      console.warn('The server did not revoke the session.', error),
    );
  };
}

/** Stops sync and drops the partner's data. The user's records, cursor and outbox stay. */
export function endSession(status: 'signedOut' | 'expired'): AppThunk {
  return (dispatch, _getState, { repositories }) => {
    dispatch(sessionChanged({ status, partnership: null }));
    repositories.runTransaction(() => {
      repositories.partner.deleteAll();
      repositories.syncState.updateState({ partnershipId: null, partnership: null });
    });
    dispatch(partnerRecordsCleared());
  };
}

/** Signs out, also offline, and keeps the user's records. */
export function signOut(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { tokenStore }) => {
    const token = tokenStore.getToken();
    if (token !== null && getState().session.status === 'signedIn') dispatch(revokeToken(token));
    dispatch(endSession('signedOut'));
    await tokenStore.removeToken();
  };
}

/** Counts what exists on this device alone, and so would be lost by `eraseDeviceData`. */
export function countDeviceOnlyRecords(): AppThunk<DeviceOnlyCounts> {
  return (_dispatch, getState, { repositories }) => {
    const { pendingCount, rejectedCount } = repositories.outbox.countRecords();
    // The import queue never syncs, but an item that is already pinned has a place with its id.
    const { importQueue, atlas } = getState();
    const unsavedImportIds = [...importQueue.keys()].filter((id) => !atlas.place.has(id));
    return {
      privatePlaceCount: selectPlaces(getState()).filter((place) => place.isPrivate).length,
      unsentChangeCount: pendingCount + rejectedCount + unsavedImportIds.length,
    };
  };
}

/** Signs out and empties this device. It writes no tombstones, so the account keeps its records. */
export function eraseDeviceData(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { database }) => {
    await dispatch(signOut());
    eraseDatabase(database);
    dispatch(deviceDataErased());
  };
}

/** Erases the account on the server and signs out. This device keeps its records, with no account. */
export function deleteAccount(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { api, repositories, tokenStore }) => {
    await deleteServerAccount(api);
    dispatch(endSession('signedOut'));
    repositories.syncState.updateState({ account: null });
    dispatch(sessionChanged({ account: null }));
    await tokenStore.removeToken();
  };
}
