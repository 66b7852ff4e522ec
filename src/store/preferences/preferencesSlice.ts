import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { deviceDataErased } from '../atlas/atlasReducer';

export interface Preferences {
  distanceUnit: 'system' | 'km' | 'miles';
  appearance: 'system' | 'light' | 'dark';
  areRemindersEnabled: boolean;
  isOnboardingComplete: boolean;
}

const initialState: Preferences = {
  distanceUnit: 'system',
  appearance: 'system',
  areRemindersEnabled: true,
  isOnboardingComplete: false,
};

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState,
  reducers: {
    preferencesChanged: (preferences, action: PayloadAction<Partial<Preferences>>) => ({
      ...preferences,
      ...action.payload,
    }),
  },
  extraReducers: (builder) =>
    builder.addCase(deviceDataErased, () => ({ ...initialState, isOnboardingComplete: true })),
});

export const { preferencesChanged } = preferencesSlice.actions;
