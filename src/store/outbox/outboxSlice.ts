import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { IDLE_FLUSH_STATE, type FlushState } from '../../services/outbox/taskRunner';

export const outboxSlice = createSlice({
  name: 'outbox',
  initialState: IDLE_FLUSH_STATE,
  reducers: {
    flushStateChanged: (_state, { payload }: PayloadAction<FlushState>) => payload,
  },
});

export const { flushStateChanged } = outboxSlice.actions;
