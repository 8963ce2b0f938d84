import type { UnknownAction } from '@reduxjs/toolkit';
import type { DocumentDefinition, DocumentStorage } from '../../services/storage/documentStorage';
import type { AppDispatch } from '../createAppThunk';
import { editorDraftsDocument, editorDraftsRestored } from '../curator/editorDraftsSlice';
import { groupGameDocument, groupGameRestored } from '../groupGame/groupGameSlice';
import { preferencesDocument, preferencesRestored } from '../preferences/preferencesSlice';
import { spoilersDocument, spoilersRestored } from '../preferences/spoilersSlice';
import type { RootState } from '../rootReducer';

function definePersistedSlice<Value>(
  document: DocumentDefinition<Value>,
  selectValue: (state: RootState) => NoInfer<Value>,
  createRestoreAction: (value: NoInfer<Value>) => UnknownAction,
) {
  return {
    hasChanged: (state: RootState, previousState: RootState) =>
      selectValue(state) !== selectValue(previousState),

    saveState: (storage: DocumentStorage, state: RootState) =>
      storage.writeDocument(document, selectValue(state)),

    async restoreState(storage: DocumentStorage, dispatch: AppDispatch) {
      const value = await storage.readDocument(document);
      if (value !== null) dispatch(createRestoreAction(value));
    },
  };
}

/**
 * Each slice listed here is restored at start-up and written after every change. A slice that
 * belongs to the account starts its key with `ACCOUNT_KEY_PREFIX` and resets on `accountCleared`.
 */
export const PERSISTED_SLICES = [
  definePersistedSlice(preferencesDocument, (state) => state.preferences, preferencesRestored),
  definePersistedSlice(spoilersDocument, (state) => state.spoilers, spoilersRestored),
  definePersistedSlice(groupGameDocument, (state) => state.groupGame, groupGameRestored),
  definePersistedSlice(editorDraftsDocument, (state) => state.editorDrafts, editorDraftsRestored),
];
