import { useTranslation } from 'react-i18next';

import { BilingualField } from '../../components/form/BilingualField';
import { CheckboxField } from '../../components/form/CheckboxField';
import { FormSection } from '../../components/form/FormSection';
import { IntegerField } from '../../components/form/IntegerField';
import type { CuratorDilemma, CuratorTitle } from '../../domain/curator/content';
import {
  createEmptyDilemmaValues,
  dilemmaFormSchema,
  toDilemmaFields,
  toDilemmaValues,
  toLocalDilemma,
  type DilemmaFormValues,
} from '../../domain/curator/dilemmaForm';
import { useLocalizeField } from '../../i18n';
import { useStackNavigation } from '../../navigation/useStackNavigation';
import { useAdapters } from '../../services/PlatformContext';
import { useReloadDilemmaMutation, useSaveDilemmaMutation } from '../../store/curator/curatorApi';
import { dilemmaDraftChanged } from '../../store/curator/editorDraftsSlice';
import { createResolver } from '../shared/curator/createResolver';
import { EditorLayout } from '../shared/curator/EditorLayout';
import { useContentEditor, type EditorTarget } from '../shared/curator/useContentEditor';
import { ConceptField } from './ConceptField';
import { OptionsSection } from './OptionsSection';
import { TitleNotice } from './TitleNotice';

interface DilemmaEditorFormProps extends EditorTarget<CuratorDilemma> {
  titleId: string;
  /** Undefined when the title has been deleted. */
  title: CuratorTitle | undefined;
}

export function DilemmaEditorForm({ titleId, title, ...target }: DilemmaEditorFormProps) {
  const { id, stored } = target;
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const localizeField = useLocalizeField();
  const { uuid } = useAdapters();
  const [saveDilemma] = useSaveDilemmaMutation();
  const [reloadDilemma] = useReloadDilemmaMutation();
  const editor = useContentEditor<DilemmaFormValues, CuratorDilemma>({
    ...target,
    resolver: createResolver(dilemmaFormSchema),
    toValues: (dilemma) =>
      dilemma
        ? toDilemmaValues(dilemma)
        : createEmptyDilemmaValues(titleId, () => uuid.createUuid()),
    findDraft: ({ dilemmas }) => dilemmas[id],
    createDraftAction: dilemmaDraftChanged,
    saveContent: (request) => saveDilemma({ ...request, fields: toDilemmaFields(request.fields) }),
    reloadContent: reloadDilemma,
    confirmsVotedChanges: true,
  });
  const titleNames = { nameEn: title?.nameEn ?? '', nameRu: title?.nameRu ?? '' };
  const hasSeason = title?.type === 'series' || editor.form.getValues('seasonNumber') !== '';

  function openPreview() {
    const dilemma = toLocalDilemma(id, dilemmaFormSchema.cast(editor.form.getValues()));
    navigation.navigate('DilemmaPreview', {
      title: titleNames,
      dilemma: { ...dilemma, status: 'published' },
    });
  }

  return (
    <EditorLayout
      kind="dilemmas"
      editor={editor}
      titleName={localizeField(titleNames, 'name').text}
      headerAction={{ icon: 'eye-outline', label: t('curator.preview'), onPress: openPreview }}
    >
      {title && <TitleNotice title={title} />}
      <FormSection title={t('curator.sections.scene')} description={t('curator.hints.setup')}>
        <BilingualField field="setup" minLineCount={6} />
      </FormSection>
      <OptionsSection votedOptions={stored && stored.voteCount > 0 ? stored.options : null} />
      <FormSection title={t('curator.sections.listing')} description={t('curator.hints.listing')}>
        <BilingualField field="heading" />
        <BilingualField field="characterName" />
        {hasSeason && <IntegerField name="seasonNumber" />}
        <IntegerField name="order" hint={t('curator.hints.order')} />
        <CheckboxField
          name="spoiler"
          label={t('curator.fields.spoiler')}
          hint={t('curator.hints.spoiler')}
        />
      </FormSection>
      <FormSection title={t('curator.sections.result')} description={t('curator.hints.result')}>
        <BilingualField field="outcome" minLineCount={3} />
        <BilingualField field="discussionQuestion" minLineCount={3} />
        <ConceptField />
      </FormSection>
    </EditorLayout>
  );
}
