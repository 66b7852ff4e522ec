import type { Unsubscribe } from '../../adapters/types';
import { localChangesCommitted } from '../atlas/commitChanges';
import { selectCanReachServer, selectIsSignedIn } from '../session/sessionSelectors';
import { MAX_EXACT_PENDING_COUNT, sessionChanged } from '../session/sessionSlice';
import type { AppThunk } from '../types';
import { openSyncSession, syncRequested } from './openSyncSession';

/** Keeps a sync session open whenever the device is signed in and online. Returns the stop function. */
export function startSync(): AppThunk<Unsubscribe> {
  return (dispatch, getState, { adapters, repositories, tokenStore, listeners }) => {
    let openToken: string | null = null;
    let closeSession: Unsubscribe | undefined;

    function updateSession(): void {
      const token = selectCanReachServer(getState()) ? tokenStore.getToken() : null;
      if (token === openToken) return;
      openToken = token;
      closeSession?.();
      closeSession = token === null ? undefined : dispatch(openSyncSession(token));
    }

    function updateOutboxCounts(): void {
      const state = getState();
      if (!selectIsSignedIn(state) || state.session.pendingCount > MAX_EXACT_PENDING_COUNT) return;
      dispatch(sessionChanged(repositories.outbox.countRecords()));
    }

    const subscriptions = [
      listeners.startListening({ actionCreator: sessionChanged, effect: updateSession }),
      listeners.startListening({
        actionCreator: localChangesCommitted,
        effect: updateOutboxCounts,
      }),
      adapters.appState.subscribe((isForeground) => {
        if (isForeground) dispatch(syncRequested());
      }),
    ];
    updateSession();
    updateOutboxCounts();

    return () => {
      for (const unsubscribe of subscriptions) unsubscribe();
      closeSession?.();
    };
  };
}
