import type { UnknownAction } from '@reduxjs/toolkit';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useForm, type DefaultValues, type FieldValues, type Resolver } from 'react-hook-form';
import { AppState } from 'react-native';
import { useStore } from 'react-redux';

import type { EditorDrafts } from '../../../domain/curator/catalogRows';
import type { CuratorContent, EditorDraft } from '../../../domain/curator/content';
import type { ValidationContext } from '../../../domain/curator/fieldRules';
import type { RootState } from '../../../store';
import { draftRemoved, selectEditorDrafts } from '../../../store/curator/editorDraftsSlice';

/** Continuous typing causes at most one storage write in this interval. */
const AUTOSAVE_INTERVAL_MS = 1000;

export interface DraftFormOptions<Values extends FieldValues, Content> {
  /** Must not change while the form is mounted. */
  id: string;
  /** Undefined before the first save. */
  stored: Content | undefined;
  toValues: (content: Content | undefined) => Values & DefaultValues<Values>;
  resolver: Resolver<Values, ValidationContext>;
  findDraft: (drafts: EditorDrafts) => EditorDraft<Values> | undefined;
  createDraftAction: (payload: { id: string; draft: EditorDraft<Values> }) => UnknownAction;
}

/** A form whose unsaved values are stored on the device and restored when it opens again. */
export function useDraftForm<Values extends FieldValues, Content extends CuratorContent>({
  id,
  stored,
  toValues,
  resolver,
  findDraft,
  createDraftAction,
}: DraftFormOptions<Values, Content>) {
  // Read once: a subscription would render the whole form on each autosave.
  const store = useStore<RootState>();
  const [initialDraft] = useState(() => findDraft(selectEditorDrafts(store.getState())));
  const [isRestored, setIsRestored] = useState(initialDraft !== undefined);
  const [defaultValues] = useState(() => toValues(stored));
  const baseVersionRef = useRef(
    initialDraft ? initialDraft.baseVersion : (stored?.version ?? null),
  );
  const isDirtyRef = useRef(false);
  const timerRef = useRef<ReturnType<typeof setTimeout>>(null);
  const contextRef = useRef<ValidationContext>({ isDraft: true });
  const form = useForm<Values>({
    defaultValues,
    shouldFocusError: false,
    resolver: (values, _context, options) => resolver(values, contextRef.current, options),
  });

  function flushDraft() {
    if (timerRef.current === null) return;
    clearTimeout(timerRef.current);
    timerRef.current = null;
    const draft = { values: form.getValues(), baseVersion: baseVersionRef.current };
    store.dispatch(isDirtyRef.current ? createDraftAction({ id, draft }) : draftRemoved(id));
  }

  function resetForm(content: Content | undefined) {
    baseVersionRef.current = content?.version ?? null;
    form.reset(toValues(content));
    flushDraft();
  }

  const startAutosave = useEffectEvent(() => {
    const unsubscribe = form.subscribe({
      formState: { values: true, isDirty: true },
      callback({ isDirty = false }) {
        isDirtyRef.current = isDirty;
        timerRef.current ??= setTimeout(flushDraft, AUTOSAVE_INTERVAL_MS);
      },
    });
    // Timers stop in the background, where the system may end the process.
    const appStateSubscription = AppState.addEventListener('change', flushDraft);
    if (initialDraft) form.reset(initialDraft.values, { keepDefaultValues: true });
    return () => {
      unsubscribe();
      appStateSubscription.remove();
      flushDraft();
    };
  });
  useEffect(() => startAutosave(), []);

  const adoptNewerVersion = useEffectEvent((content: Content) => {
    if (!isDirtyRef.current && content.version > (baseVersionRef.current ?? 0)) resetForm(content);
  });
  useEffect(() => {
    if (stored) adoptNewerVersion(stored);
  }, [stored]);

  /** Replaces the values with those of `content` and removes the unsaved text. */
  function loadContent(content: Content | undefined) {
    resetForm(content);
    setIsRestored(false);
  }

  /** Resolves with the trimmed values, or with null after showing the errors at their fields. */
  function validateValues(context: ValidationContext) {
    contextRef.current = context;
    flushDraft();
    return new Promise<Values | null>((resolve, reject) => {
      form
        .handleSubmit(resolve, () => resolve(null))()
        .catch(reject);
    });
  }

  /** Stores the values as the unsaved text of new content with `newId`. */
  function moveDraft(newId: string) {
    const draft = { values: form.getValues(), baseVersion: null };
    store.dispatch(createDraftAction({ id: newId, draft }));
    resetForm(undefined);
  }

  return {
    form,
    isRestored,
    loadContent,
    validateValues,
    moveDraft,
    getBaseVersion: () => baseVersionRef.current,
    hasChanges: () => isDirtyRef.current,
  };
}
