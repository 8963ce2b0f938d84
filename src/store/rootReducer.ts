import { combineSlices } from '@reduxjs/toolkit';
import { accountSlice } from './account/accountSlice';
import { baseApi } from './api/baseApi';
import { appSlice } from './app/appSlice';
import { catalogSlice } from './catalog/catalogSlice';
import { editorDraftsSlice } from './curator/editorDraftsSlice';
import { groupGameSlice } from './groupGame/groupGameSlice';
import { outboxSlice } from './outbox/outboxSlice';
import { preferencesSlice } from './preferences/preferencesSlice';
import { spoilersSlice } from './preferences/spoilersSlice';
import { votesSlice } from './votes/votesSlice';

export const rootReducer = combineSlices(
  accountSlice,
  appSlice,
  baseApi,
  catalogSlice,
  editorDraftsSlice,
  groupGameSlice,
  outboxSlice,
  preferencesSlice,
  spoilersSlice,
  votesSlice,
);

export type RootState = ReturnType<typeof rootReducer>;
