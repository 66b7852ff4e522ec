import { createAction, isAnyOf } from '@reduxjs/toolkit';

import type { Unsubscribe } from '../../adapters/types';
import { ApiError } from '../../api/ApiError';
import { connectSocketIo, RECORD_EVENTS } from '../../sync/socket';
import { createSyncScheduler } from '../../sync/syncScheduler';
import { localChangesCommitted } from '../atlas/commitChanges';
import { refreshAccount } from '../session/accountThunks';
import { sessionChanged } from '../session/sessionSlice';
import type { AppThunk } from '../types';
import { runSync } from './runSync';

const POLL_INTERVAL_MS = 60_000;

/** Asks for a sync now, which also reloads the account and partnership. */
export const syncRequested = createAction('sync/requested');

/** Syncs on each local change, socket event and poll, until the returned function is called. */
export function openSyncSession(token: string): AppThunk<Unsubscribe> {
  return (dispatch, _getState, { adapters, repositories, listeners }) => {
    const abortController = new AbortController();
    const { signal } = abortController;
    const socket = (adapters.connectSocket ?? connectSocketIo)(adapters.apiBaseUrl, token);
    let isAccountStale = true;
    let isAtlasStale = true;

    const scheduler = createSyncScheduler(async () => {
      const shouldRefreshAccount = isAccountStale;
      const isUpToDate = !isAtlasStale && socket.id !== undefined;
      isAccountStale = false;
      isAtlasStale = false;
      try {
        await dispatch(runSync(signal, { socketId: socket.id, isUpToDate }));
        if (shouldRefreshAccount) await dispatch(refreshAccount(signal));
        dispatch(
          sessionChanged({ syncOutcome: 'succeeded', ...repositories.outbox.countRecords() }),
        );
        return true;
      } catch (error) {
        if (signal.aborted) return false;
        if (!(error instanceof ApiError)) console.error('Sync failed on the device.', error);
        isAccountStale ||= shouldRefreshAccount;
        isAtlasStale = true;
        dispatch(sessionChanged({ syncOutcome: 'failed', ...repositories.outbox.countRecords() }));
        return false;
      }
    });

    function requestPull(): void {
      isAtlasStale = true;
      scheduler.requestSync();
    }

    function requestFullSync(): void {
      isAccountStale = true;
      requestPull();
    }

    for (const event of RECORD_EVENTS) socket.on(event, requestPull);
    socket.on('partner:state', requestFullSync);
    socket.on('connect', requestFullSync);
    // The server closes the sockets of a revoked session; the next request then reports it.
    socket.on('disconnect', requestPull);

    const pollTimer = setInterval(() => {
      // Socket.IO does not retry a handshake that the server refused, even for a passing fault.
      if (!socket.active) socket.connect();
      requestFullSync();
    }, POLL_INTERVAL_MS);

    const removeListener = listeners.startListening({
      matcher: isAnyOf(localChangesCommitted, syncRequested),
      effect: (action) =>
        syncRequested.match(action) ? requestFullSync() : scheduler.requestSync(),
    });
    scheduler.requestSync();

    return () => {
      abortController.abort();
      scheduler.stop();
      clearInterval(pollTimer);
      removeListener();
      socket.disconnect();
    };
  };
}
