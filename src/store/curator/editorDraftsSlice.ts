import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import * as v from 'valibot';
import { ACCOUNT_KEY_PREFIX } from '../../services/storage/documentStorage';
import { accountCleared } from '../account/accountSlice';

export const editorDraftsDocument = {
  key: `${ACCOUNT_KEY_PREFIX}editorDrafts`,
  version: 1,
  schema: v.object({}),
};

type State = v.InferOutput<typeof editorDraftsDocument.schema>;

const initialState: State = {};

export const editorDraftsSlice = createSlice({
  name: 'editorDrafts',
  initialState,
  reducers: { editorDraftsRestored: (_state, { payload }: PayloadAction<State>) => payload },
  extraReducers: (builder) => builder.addCase(accountCleared, () => initialState),
});

export const { editorDraftsRestored } = editorDraftsSlice.actions;
