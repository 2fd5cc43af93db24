import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { LoadFailure } from './persistence/readSalon';
import { salonOpened } from './salonSlice';

interface StorageState {
  /** Writing is off until the salon is `open`. */
  phase: 'loading' | 'open' | 'failed';
  loadFailure?: LoadFailure;
  hasUnsavedWork: boolean;
}

export const storageSlice = createSlice({
  name: 'storage',
  initialState: { phase: 'loading', hasUnsavedWork: false } as StorageState,
  reducers: {
    loadFailed(state, { payload }: PayloadAction<LoadFailure>) {
      state.phase = 'failed';
      state.loadFailure = payload;
    },
    saveFailed(state) {
      state.hasUnsavedWork = true;
    },
    saveSucceeded(state) {
      state.hasUnsavedWork = false;
    },
  },
  extraReducers: (builder) =>
    builder.addCase(salonOpened, () => ({ phase: 'open', hasUnsavedWork: false })),
});

export const { loadFailed, saveFailed, saveSucceeded } = storageSlice.actions;
