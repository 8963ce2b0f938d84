import type { SerializedError } from '@reduxjs/toolkit';
import { useRef, useState } from 'react';
import type { FieldPath, FieldValues, UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { useFormScroll } from '../../../components/form/useFormScroll';
import { showErrorToast, showSuccessToast } from '../../../components/Toast';
import type { CuratorContent } from '../../../domain/curator/content';
import { FailureError, toFailure, type Failure, type FieldError } from '../../../domain/failure';
import { useStackNavigation } from '../../../navigation/useStackNavigation';
import { useAdapters } from '../../../services/PlatformContext';
import { getQueryFailure } from '../../../store';
import type { SaveRequest } from '../../../store/curator/curatorApi';
import { useDraftForm, type DraftFormOptions } from './useDraftForm';

type MutationResult<Data> = Promise<{ data?: Data; error?: Failure | SerializedError }>;

export interface EditorTarget<Content> {
  id: string;
  stored: Content | undefined;
  /** Called when the stored content has been deleted and the text has moved to a new id. */
  onIdChange: (id: string) => void;
}

interface ContentEditorOptions<Values extends FieldValues, Content>
  extends EditorTarget<Content>, DraftFormOptions<Values, Content> {
  saveContent: (request: SaveRequest<Values>) => MutationResult<Content>;
  reloadContent: (id: string) => MutationResult<Content>;
  /** Whether a change to content that has votes needs a confirmation. */
  confirmsVotedChanges?: boolean;
  /** Saves what the main request omits. The errors that it resolves with appear at their fields. */
  saveAttachments?: (values: Values, form: UseFormReturn<Values>) => Promise<FieldError[]>;
}

export interface SaveIntent {
  isPublishing: boolean;
  /** Replaces the success toast. Not called if the curator has left the screen. */
  onSaved?: () => void;
}

/** A question that interrupts a save. `latest` is the content as the server holds it now. */
export interface SavePrompt<Content = CuratorContent> {
  type: 'votes' | 'conflict';
  latest: Content;
  onConfirm: () => void;
}

async function unwrapResult<Data>(result: MutationResult<Data>): Promise<Data> {
  const { data, error } = await result;
  if (data === undefined) throw new FailureError(getQueryFailure(error) ?? toFailure(error));
  return data;
}

function hasErrorCode(failure: Failure, code: string) {
  return failure.kind === 'server' && failure.code === code;
}

export type ContentEditor<Values extends FieldValues, Content extends CuratorContent> = ReturnType<
  typeof useContentEditor<Values, Content>
>;

/** The save flow of the title and dilemma forms. No failure changes the values in the form. */
export function useContentEditor<Values extends FieldValues, Content extends CuratorContent>(
  options: ContentEditorOptions<Values, Content>,
) {
  const { id, stored, saveContent, reloadContent, saveAttachments } = options;
  const { t } = useTranslation();
  const { uuid } = useAdapters();
  const navigation = useStackNavigation();
  const { form, ...draft } = useDraftForm(options);
  const scroll = useFormScroll();
  const [activeIntent, setActiveIntent] = useState<SaveIntent | null>(null);
  const [prompt, setPrompt] = useState<SavePrompt<Content> | null>(null);
  /** The reason of the last failed save, unless the fields show all of it. */
  const [failure, setFailure] = useState<Failure | null>(null);
  // A second tap can arrive before the render that disables the buttons.
  const isSavingRef = useRef(false);

  const isFormField = (name: string): name is FieldPath<Values> => scroll.hasField(name);

  function showFieldErrors(fieldErrors: FieldError[]) {
    for (const { field, code } of fieldErrors) {
      if (isFormField(field)) form.setError(field, { type: 'server', message: code });
    }
    scroll.scrollToFirstError();
  }

  function showFailure(cause: Failure) {
    const fieldErrors = cause.kind === 'server' ? cause.fieldErrors : [];
    // The server never accepts the id of deleted content again.
    if (hasErrorCode(cause, 'notFound') || fieldErrors.some(({ field }) => field === 'id')) {
      const newId = uuid.createUuid();
      draft.moveDraft(newId);
      options.onIdChange(newId);
      showErrorToast(t('curator.deletedElsewhere'));
      return;
    }
    showFieldErrors(fieldErrors);
    if (fieldErrors.length === 0 || !fieldErrors.every(({ field }) => isFormField(field))) {
      setFailure(cause);
    }
  }

  /** Runs one step of a save. An open prompt stays until the step resolves with the next or null. */
  async function runStep(intent: SaveIntent, step: () => Promise<SavePrompt<Content> | null>) {
    if (isSavingRef.current) return;
    isSavingRef.current = true;
    setActiveIntent(intent);
    setFailure(null);
    try {
      setPrompt(await step());
    } catch (error) {
      setPrompt(null);
      showFailure(toFailure(error));
    }
    isSavingRef.current = false;
    setActiveIntent(null);
  }

  async function sendValues(
    values: Values,
    intent: SaveIntent,
    baseVersion: number | null,
  ): Promise<SavePrompt<Content> | null> {
    const { isPublishing, onSaved } = intent;
    try {
      const request = { id, baseVersion, fields: values, isPublishing };
      draft.loadContent(await unwrapResult(saveContent(request)));
    } catch (error) {
      if (!hasErrorCode(toFailure(error), 'staleVersion')) throw error;
      const latest = await unwrapResult(reloadContent(id));
      const onConfirm = () =>
        void runStep(intent, () => sendValues(values, intent, latest.version));
      return { type: 'conflict', latest, onConfirm };
    }
    const attachmentErrors = (await saveAttachments?.(values, form)) ?? [];
    if (attachmentErrors.length > 0) {
      showFieldErrors(attachmentErrors);
    } else if (onSaved && navigation.isFocused()) {
      onSaved();
    } else {
      showSuccessToast(t(isPublishing ? 'curator.published' : 'curator.saved'));
    }
    return null;
  }

  async function startSave(intent: SaveIntent): Promise<SavePrompt<Content> | null> {
    const isDraft = !intent.isPublishing && (stored?.status ?? 'draft') === 'draft';
    const values = await draft.validateValues({ isDraft });
    if (!values) {
      scroll.scrollToFirstError();
      return null;
    }
    const baseVersion = draft.getBaseVersion();
    const sendRequest = () => sendValues(values, intent, baseVersion);
    // After a lost response to its creation, content is stored although `baseVersion` is null.
    const isNew = !stored && baseVersion === null;
    if (options.confirmsVotedChanges && !isNew && draft.hasChanges()) {
      // Votes may have arrived since the form was opened.
      const latest = await unwrapResult(reloadContent(id));
      if (latest.voteCount > 0) {
        return { type: 'votes', latest, onConfirm: () => void runStep(intent, sendRequest) };
      }
    }
    return sendRequest();
  }

  function submitForm(intent: SaveIntent) {
    Keyboard.dismiss();
    void runStep(intent, () => startSave(intent));
  }

  function discardChanges(content: Content | undefined) {
    draft.loadContent(content);
    setPrompt(null);
    setFailure(null);
  }

  return {
    form,
    scroll,
    stored,
    activeIntent,
    prompt,
    failure,
    isRestored: draft.isRestored,
    hasChanges: draft.hasChanges,
    submitForm,
    discardChanges,
    closePrompt: () => setPrompt(null),
  };
}
