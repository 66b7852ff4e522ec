import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { OutboxCounts } from '../../db/outboxRepository';
import type { Account, Partnership } from '../../domain/model/account';
import { deviceDataErased } from '../atlas/atlasReducer';

/** A count reads the whole outbox, so above this `pendingCount` only a sync counts again. */
export const MAX_EXACT_PENDING_COUNT = 500;

export interface SessionState extends OutboxCounts {
  /** `expired` means that the server refused the token; the user has to sign in again. */
  status: 'signedOut' | 'signedIn' | 'expired';
  /** The account that this device's records sync with. It stays set after signing out. */
  account: Account | null;
  /** Null until it has been fetched. */
  partnership: Partnership | null;
  isOnline: boolean;
  /** The outcome of the latest sync, or `syncing` until the session's first one ends. */
  syncOutcome: 'syncing' | 'succeeded' | 'failed';
}

export const INITIAL_SESSION: SessionState = {
  status: 'signedOut',
  account: null,
  partnership: null,
  isOnline: true,
  syncOutcome: 'syncing',
  pendingCount: 0,
  rejectedCount: 0,
};

export const sessionSlice = createSlice({
  name: 'session',
  initialState: INITIAL_SESSION,
  reducers: {
    sessionChanged(session, action: PayloadAction<Partial<SessionState>>) {
      Object.assign(session, action.payload);
    },
  },
  extraReducers: (builder) =>
    builder.addCase(deviceDataErased, ({ isOnline }) => ({ ...INITIAL_SESSION, isOnline })),
});

export const { sessionChanged } = sessionSlice.actions;
