import { createSlice, freeze, type PayloadAction } from '@reduxjs/toolkit';
import type { Vote } from '../../domain/votes';

type VotesByDilemmaId = Record<string, Vote>;

const initialState: VotesByDilemmaId = {};

export const votesSlice = createSlice({
  name: 'votes',
  initialState,
  reducers: {
    // Immer does not traverse a frozen value, which would cost time for each of its records.
    votesChanged: (_state, { payload }: PayloadAction<VotesByDilemmaId>) => freeze(payload),
  },
});

export const { votesChanged } = votesSlice.actions;
