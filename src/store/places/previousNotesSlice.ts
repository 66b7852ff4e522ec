import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { PreviousNote } from '../../domain/model/place';
import { deviceDataErased } from '../atlas/atlasReducer';

const initialState: PreviousNote[] = [];

export const previousNotesSlice = createSlice({
  name: 'previousNotes',
  initialState,
  reducers: {
    previousNotesLoaded: (_notes, action: PayloadAction<PreviousNote[]>) => action.payload,
    previousNoteDeleted: (notes, action: PayloadAction<number>) =>
      notes.filter((note) => note.id !== action.payload),
  },
  extraReducers: (builder) => builder.addCase(deviceDataErased, () => initialState),
});

export const { previousNotesLoaded, previousNoteDeleted } = previousNotesSlice.actions;
