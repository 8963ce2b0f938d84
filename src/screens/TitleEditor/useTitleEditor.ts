import { useState } from 'react';
import type { UseFormReturn } from 'react-hook-form';

import type { CuratorTitle } from '../../domain/curator/content';
import {
  EMPTY_TITLE_VALUES,
  NO_POSTER_CHANGE,
  titleFormSchema,
  toTitleFields,
  toTitleValues,
  type PosterChange,
  type TitleFormValues,
} from '../../domain/curator/titleForm';
import { isPermanentFailure, type FieldError } from '../../domain/failure';
import { createPosterRequest } from '../../services/curator/createPosterRequest';
import { useAdapters } from '../../services/PlatformContext';
import { getQueryFailure } from '../../store';
import {
  useReloadTitleMutation,
  useSavePosterMutation,
  useSaveTitleMutation,
} from '../../store/curator/curatorApi';
import { titleDraftChanged } from '../../store/curator/editorDraftsSlice';
import { createResolver } from '../shared/curator/createResolver';
import { useContentEditor, type EditorTarget } from '../shared/curator/useContentEditor';

export function useTitleEditor(target: EditorTarget<CuratorTitle>) {
  const { imagePicker } = useAdapters();
  const [saveTitle] = useSaveTitleMutation();
  const [reloadTitle] = useReloadTitleMutation();
  const [savePoster, posterMutation] = useSavePosterMutation();
  const [uploadPercentage, setUploadPercentage] = useState(0);
  const isUploading = posterMutation.isLoading && posterMutation.originalArgs?.method === 'PUT';

  async function savePosterChange(
    { poster }: TitleFormValues,
    form: UseFormReturn<TitleFormValues>,
  ): Promise<FieldError[]> {
    if (poster.action === 'keep') return [];
    const setPoster = (change: PosterChange) =>
      form.setValue('poster', change, { shouldDirty: true });
    const image = poster.action === 'upload' ? poster : null;
    // Saving the title has reset the form, but this change is still unsaved.
    setPoster(poster);
    setUploadPercentage(0);
    const request = await createPosterRequest(imagePicker, {
      titleId: target.id,
      image,
      onProgress: setUploadPercentage,
    });
    const failure = getQueryFailure((await savePoster(request)).error);
    if (failure && !isPermanentFailure(failure))
      return [{ field: 'poster', code: 'posterNotSent' }];
    setPoster(NO_POSTER_CHANGE);
    return failure?.kind === 'server' ? [{ field: 'poster', code: failure.code }] : [];
  }

  const editor = useContentEditor<TitleFormValues, CuratorTitle>({
    ...target,
    resolver: createResolver(titleFormSchema),
    toValues: (title) => (title ? toTitleValues(title) : EMPTY_TITLE_VALUES),
    findDraft: ({ titles }) => titles[target.id],
    createDraftAction: titleDraftChanged,
    saveContent: (request) => saveTitle({ ...request, fields: toTitleFields(request.fields) }),
    reloadContent: reloadTitle,
    saveAttachments: savePosterChange,
  });

  return { editor, isUploading, uploadPercentage };
}
