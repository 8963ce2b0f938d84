import type { PropsWithChildren, ReactNode } from 'react';
import { FormProvider, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ErrorMessage } from '../../../components/ErrorMessage';
import { FormScreen } from '../../../components/form/FormScreen';
import type { IconButtonProps } from '../../../components/IconButton';
import { MAX_PINNED_FONT_SCALE, MaxFontScaleContext } from '../../../components/Text';
import type { ContentKind, CuratorContent } from '../../../domain/curator/content';
import type { Failure } from '../../../domain/failure';
import { describeFailure, useLocale } from '../../../i18n';
import { useStackNavigation } from '../../../navigation/useStackNavigation';
import { ScreenHeader } from '../ScreenHeader';
import { describeMissingFields } from './describeMissingFields';
import { EditorNotices } from './EditorNotices';
import { RemovalActions } from './RemovalActions';
import { SaveButtons, type PrimaryAction } from './SaveButtons';
import { SavePromptSheet } from './SavePromptSheet';
import type { ContentEditor } from './useContentEditor';

function SaveFailure({ failure }: { failure: Failure }) {
  const { t } = useTranslation();
  const locale = useLocale();
  const fieldErrors = failure.kind === 'server' ? failure.fieldErrors : [];
  const titleErrors = fieldErrors.filter(({ field }) => field.startsWith('title.'));
  if (titleErrors.length > 0) {
    const fields = describeMissingFields(t, locale, titleErrors);
    return <ErrorMessage message={t('curator.completeTitleFirst', { fields })} />;
  }
  if (fieldErrors.some(({ field }) => field === 'titleId')) {
    return <ErrorMessage message={t('curator.titleDeleted')} />;
  }
  return <ErrorMessage message={t('curator.notSaved', { reason: describeFailure(t, failure) })} />;
}

interface EditorLayoutProps<
  Values extends FieldValues,
  Content extends CuratorContent,
> extends PropsWithChildren {
  kind: ContentKind;
  editor: ContentEditor<Values, Content>;
  titleName: string;
  headerAction?: IconButtonProps;
  primaryAction?: PrimaryAction;
  /** Shown above the buttons. */
  progress?: ReactNode;
}

/** Everything around the fields of the title and dilemma forms. */
export function EditorLayout<Values extends FieldValues, Content extends CuratorContent>({
  kind,
  editor,
  titleName,
  headerAction,
  primaryAction,
  progress,
  children,
}: EditorLayoutProps<Values, Content>) {
  const { form, scroll, stored, activeIntent, prompt, failure, discardChanges } = editor;
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const status = stored?.status ?? 'draft';
  const isSaving = activeIntent !== null;

  function closeDeletedContent() {
    discardChanges(stored);
    if (navigation.isFocused()) navigation.goBack();
  }

  const header = (
    <ScreenHeader title={t(`curator.${kind}.${stored ? 'edit' : 'new'}`)} action={headerAction} />
  );
  const footer = (
    <>
      <MaxFontScaleContext value={MAX_PINNED_FONT_SCALE}>
        {progress}
        {failure && <SaveFailure failure={failure} />}
      </MaxFontScaleContext>
      <SaveButtons
        status={status}
        activeIntent={activeIntent}
        primaryAction={primaryAction}
        onSubmit={editor.submitForm}
      />
    </>
  );
  return (
    <FormProvider {...form}>
      <FormScreen header={header} footer={footer} scroll={scroll} isBusy={isSaving}>
        <EditorNotices
          titleName={titleName}
          status={status}
          isRestored={editor.isRestored}
          onDiscard={() => discardChanges(stored)}
        />
        {children}
        {stored && <RemovalActions kind={kind} content={stored} onDeleted={closeDeletedContent} />}
      </FormScreen>
      {prompt && (
        <SavePromptSheet
          prompt={prompt}
          isSaving={isSaving}
          onLoadLatest={() => discardChanges(prompt.latest)}
          onClose={editor.closePrompt}
        />
      )}
    </FormProvider>
  );
}
