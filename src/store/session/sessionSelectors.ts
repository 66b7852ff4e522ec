import type { RootState } from '../types';

export type SyncStatus =
  'signedOut' | 'expired' | 'offline' | 'failed' | 'syncing' | 'waiting' | 'synced';

export const selectIsOnline = (state: RootState) => state.session.isOnline;
export const selectIsSignedIn = (state: RootState) => state.session.status === 'signedIn';
export const selectCanReachServer = (state: RootState) =>
  selectIsOnline(state) && selectIsSignedIn(state);
export const selectPartner = (state: RootState) => state.session.partnership?.partner ?? null;

export function selectSyncStatus({ session }: RootState): SyncStatus {
  if (session.status !== 'signedIn') return session.status;
  if (!session.isOnline) return 'offline';
  if (session.syncOutcome !== 'succeeded') return session.syncOutcome;
  return session.pendingCount > 0 ? 'waiting' : 'synced';
}

/** Returns the most urgent state that the user can only resolve in Settings. */
export function selectSettingsAlert(state: RootState): 'expired' | 'failed' | 'invite' | null {
  const status = selectSyncStatus(state);
  if (status === 'expired' || status === 'failed') return status;
  return state.session.partnership?.incomingInvites.length ? 'invite' : null;
}
