import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

interface AppState {
  /** `failed` means that storage could not be read; `startApp` can be dispatched again. */
  bootStatus: 'idle' | 'loading' | 'ready' | 'failed';
  isOnline: boolean;
  /** The active endpoint. Poster URLs are relative to it. */
  apiBaseUrl: string;
  /** A write that no screen was waiting for has failed. */
  hasStorageFailure: boolean;
}

const initialState: AppState = {
  bootStatus: 'idle',
  isOnline: true,
  apiBaseUrl: '',
  hasStorageFailure: false,
};

export const appSlice = createSlice({
  name: 'app',
  initialState,
  reducers: {
    bootStatusChanged(state, { payload }: PayloadAction<AppState['bootStatus']>) {
      state.bootStatus = payload;
    },
    connectivityChanged(state, { payload }: PayloadAction<boolean>) {
      state.isOnline = payload;
    },
    apiBaseUrlChanged(state, { payload }: PayloadAction<string>) {
      state.apiBaseUrl = payload;
    },
    storageWriteFailed(state) {
      state.hasStorageFailure = true;
    },
    dismissStorageFailure(state) {
      state.hasStorageFailure = false;
    },
  },
  selectors: {
    selectBootStatus: (state) => state.bootStatus,
    selectIsOnline: (state) => state.isOnline,
    selectApiBaseUrl: (state) => state.apiBaseUrl,
    selectHasStorageFailure: (state) => state.hasStorageFailure,
  },
});

export const {
  bootStatusChanged,
  connectivityChanged,
  apiBaseUrlChanged,
  storageWriteFailed,
  dismissStorageFailure,
} = appSlice.actions;
export const { selectBootStatus, selectIsOnline, selectApiBaseUrl, selectHasStorageFailure } =
  appSlice.selectors;
