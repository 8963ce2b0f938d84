import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import * as v from 'valibot';
import type { EditorDrafts } from '../../domain/curator/catalogRows';
import type { EditorDraft } from '../../domain/curator/content';
import type { DilemmaFormValues } from '../../domain/curator/dilemmaForm';
import type { TitleFormValues } from '../../domain/curator/titleForm';
import { ACCOUNT_KEY_PREFIX } from '../../services/storage/documentStorage';
import { accountCleared } from '../account/accountSlice';
import { dilemmaDraftSchema, titleDraftSchema } from './draftSchemas';

export const editorDraftsDocument = {
  key: `${ACCOUNT_KEY_PREFIX}editorDrafts`,
  version: 1,
  schema: v.object({
    titles: v.record(v.string(), titleDraftSchema),
    dilemmas: v.record(v.string(), dilemmaDraftSchema),
  }),
};

type DraftAction<Values> = PayloadAction<{ id: string; draft: EditorDraft<Values> }>;

const initialState: EditorDrafts = { titles: {}, dilemmas: {} };

export const editorDraftsSlice = createSlice({
  name: 'editorDrafts',
  initialState,
  reducers: {
    editorDraftsRestored: (_state, { payload }: PayloadAction<EditorDrafts>) => payload,
    // Parsing copies the values: the store freezes its state, and the form mutates its own.
    titleDraftChanged(state, { payload }: DraftAction<TitleFormValues>) {
      state.titles[payload.id] = v.parse(titleDraftSchema, payload.draft);
    },
    dilemmaDraftChanged(state, { payload }: DraftAction<DilemmaFormValues>) {
      state.dilemmas[payload.id] = v.parse(dilemmaDraftSchema, payload.draft);
    },
    draftRemoved(state, { payload: id }: PayloadAction<string>) {
      Reflect.deleteProperty(state.titles, id);
      Reflect.deleteProperty(state.dilemmas, id);
    },
    titleDeleted(state, { payload: titleId }: PayloadAction<string>) {
      state.dilemmas = Object.fromEntries(
        Object.entries(state.dilemmas).filter(([, { values }]) => values.titleId !== titleId),
      );
    },
  },
  extraReducers: (builder) => builder.addCase(accountCleared, () => initialState),
  selectors: { selectEditorDrafts: (state) => state },
});

export const { selectEditorDrafts } = editorDraftsSlice.selectors;

export const {
  editorDraftsRestored,
  titleDraftChanged,
  dilemmaDraftChanged,
  draftRemoved,
  titleDeleted,
} = editorDraftsSlice.actions;
