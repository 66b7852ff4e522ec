import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { MapRegion } from '../../adapters/map/types';
import { deviceDataErased } from '../atlas/atlasReducer';

interface MapState {
  lastRegion: MapRegion | null;
}

const initialState: MapState = { lastRegion: null };

export const mapSlice = createSlice({
  name: 'map',
  initialState,
  reducers: {
    mapMoved: (_state, action: PayloadAction<MapRegion>) => ({ lastRegion: action.payload }),
  },
  extraReducers: (builder) => builder.addCase(deviceDataErased, () => initialState),
});

export const { mapMoved } = mapSlice.actions;
