import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import * as v from 'valibot';
import { ACCOUNT_KEY_PREFIX } from '../../services/storage/documentStorage';
import { accountCleared } from '../account/accountSlice';

export const groupGameDocument = {
  key: `${ACCOUNT_KEY_PREFIX}groupGame`,
  version: 1,
  schema: v.object({}),
};

type State = v.InferOutput<typeof groupGameDocument.schema>;

const initialState: State = {};

export const groupGameSlice = createSlice({
  name: 'groupGame',
  initialState,
  reducers: { groupGameRestored: (_state, { payload }: PayloadAction<State>) => payload },
  extraReducers: (builder) => builder.addCase(accountCleared, () => initialState),
});

export const { groupGameRestored } = groupGameSlice.actions;
