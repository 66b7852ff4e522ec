import { postSignInCode, postSignInRequest } from '../../api/account';
import type { Account } from '../../domain/model/account';
import { resetSyncProgress } from '../../sync/synchronize';
import type { AppThunk } from '../types';
import { sessionChanged } from './sessionSlice';
import { revokeToken } from './signOutThunks';

/** A session that the server has issued and the device has not adopted yet. */
export interface VerifiedSignIn {
  token: string;
  account: Account;
  /** The account that this device's records synced with so far, when it is another one. */
  otherAccount: Account | null;
}

export function requestSignInCode(email: string): AppThunk<Promise<void>> {
  return (_dispatch, _getState, { publicApi }) => postSignInRequest(publicApi, email);
}

/** Follow with `completeSignIn` or `cancelSignIn`. */
export function verifySignInCode(email: string, code: string): AppThunk<Promise<VerifiedSignIn>> {
  return async (_dispatch, getState, { publicApi }) => {
    const { token, user } = await postSignInCode(publicApi, email, code);
    const deviceAccount = getState().session.account;
    return {
      token,
      account: user,
      otherAccount: deviceAccount?.id === user.id ? null : deviceAccount,
    };
  };
}

/** Adopts the session. The device's records join the account, or resume syncing with it. */
export function completeSignIn({ token, account }: VerifiedSignIn): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { repositories, tokenStore }) => {
    // The token is saved last, so that a crash never pairs it with another account's cursor.
    await tokenStore.removeToken();
    repositories.runTransaction(() => {
      const previousAccount = repositories.syncState.getState().account;
      if (previousAccount?.id !== account.id) {
        // Two accounts can hold the same ids, and a deletion in one must not reach the other.
        if (previousAccount) repositories.records.deletePublicTombstones();
        resetSyncProgress(repositories);
      }
      repositories.syncState.updateState({ account });
    });
    await tokenStore.saveToken(token);
    dispatch(
      sessionChanged({
        status: 'signedIn',
        account,
        syncOutcome: 'syncing',
        ...repositories.outbox.countRecords(),
      }),
    );
  };
}

export function cancelSignIn({ token }: VerifiedSignIn): AppThunk {
  return revokeToken(token);
}
