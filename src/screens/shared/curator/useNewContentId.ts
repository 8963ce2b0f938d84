import { useState } from 'react';
import { useStore } from 'react-redux';

import { findNewContentId } from '../../../domain/curator/catalogRows';
import { useAdapters } from '../../../services/PlatformContext';
import type { RootState } from '../../../store';
import { selectEditorDrafts } from '../../../store/curator/editorDraftsSlice';

/**
 * Returns the id for a new dilemma of `titleId` or, without `titleId`, for a new title. It resumes
 * the text that was left in such a form before its first save.
 */
export function useNewContentId(titleId?: string): string {
  const { uuid } = useAdapters();
  const store = useStore<RootState>();
  const [id] = useState(
    () => findNewContentId(selectEditorDrafts(store.getState()), titleId) ?? uuid.createUuid(),
  );
  return id;
}
