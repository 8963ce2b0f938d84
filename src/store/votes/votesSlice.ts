import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Vote } from '../../domain/votes';

type VotesByDilemmaId = Record<string, Vote>;

const initialState: VotesByDilemmaId = {};

export const votesSlice = createSlice({
  name: 'votes',
  initialState,
  reducers: {
    votesChanged: (_state, { payload }: PayloadAction<VotesByDilemmaId>) => payload,
  },
});

export const { votesChanged } = votesSlice.actions;
