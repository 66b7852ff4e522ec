import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { sessionChanged } from '../session/sessionSlice';

const initialState: string[] = [];

/** The ids of queued links whose expansion failed for now. They are skipped until a retry. */
export const deferredLinksSlice = createSlice({
  name: 'deferredLinkIds',
  initialState,
  reducers: {
    linkDeferred: (ids, action: PayloadAction<string>) => [...ids, action.payload],
    deferredLinksRetried: () => initialState,
  },
  extraReducers: (builder) =>
    builder.addCase(sessionChanged, (ids, { payload }) =>
      payload.isOnline || payload.status === 'signedIn' ? initialState : ids,
    ),
});

export const { linkDeferred, deferredLinksRetried } = deferredLinksSlice.actions;
