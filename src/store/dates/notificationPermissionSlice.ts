import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { PermissionStatus } from '../../adapters/types';

export const notificationPermissionSlice = createSlice({
  name: 'notificationPermission',
  initialState: (): PermissionStatus => 'undetermined',
  reducers: {
    notificationPermissionRead: (_status, action: PayloadAction<PermissionStatus>) =>
      action.payload,
  },
});

export const { notificationPermissionRead } = notificationPermissionSlice.actions;
