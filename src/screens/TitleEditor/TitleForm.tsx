import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { BilingualField } from '../../components/form/BilingualField';
import { CheckboxField } from '../../components/form/CheckboxField';
import { FormSection } from '../../components/form/FormSection';
import { IntegerField } from '../../components/form/IntegerField';
import { SegmentedControl } from '../../components/SegmentedControl';
import { TITLE_TYPES } from '../../domain/catalog';
import type { CuratorDilemma, CuratorTitle } from '../../domain/curator/content';
import { useLocalizeField } from '../../i18n';
import { useStackNavigation } from '../../navigation/useStackNavigation';
import { useAppSelector } from '../../store';
import { selectEditorDrafts } from '../../store/curator/editorDraftsSlice';
import { EditorLayout } from '../shared/curator/EditorLayout';
import type { EditorTarget } from '../shared/curator/useContentEditor';
import { PosterField } from './PosterField';
import { TagsField } from './TagsField';
import { TitleDilemmas } from './TitleDilemmas';
import { UploadProgress } from './UploadProgress';
import { useTitleEditor } from './useTitleEditor';

interface TitleFormProps extends EditorTarget<CuratorTitle> {
  dilemmas: CuratorDilemma[];
}

export function TitleForm({ dilemmas, ...target }: TitleFormProps) {
  const { id, stored } = target;
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const localizeField = useLocalizeField();
  const { editor, isUploading, uploadPercentage } = useTitleEditor(target);
  const hasUnsavedDilemma = useAppSelector((state) =>
    Object.values(selectEditorDrafts(state).dilemmas).some(({ values }) => values.titleId === id),
  );
  const hasDilemmas = dilemmas.length > 0 || hasUnsavedDilemma;

  /** Saves the title first, because a dilemma is published with the stored title. */
  function addDilemma() {
    const openDilemmaForm = () => navigation.navigate('DilemmaEditor', { titleId: id });
    if (stored && !editor.hasChanges()) {
      openDilemmaForm();
    } else {
      editor.submitForm({ isPublishing: false, onSaved: openDilemmaForm });
    }
  }

  const addAction = { label: t('curator.addFirstDilemma'), onPress: addDilemma };
  const typeOptions = TITLE_TYPES.map((type) => ({
    value: type,
    label: t(`common.titleTypes.${type}`),
  }));
  return (
    <EditorLayout
      kind="titles"
      editor={editor}
      titleName={stored ? localizeField(stored, 'name').text : ''}
      // Players see no title without a dilemma, and publishing the first one publishes the title.
      primaryAction={hasDilemmas ? undefined : addAction}
      progress={isUploading && <UploadProgress percentage={uploadPercentage} />}
    >
      {hasDilemmas && <TitleDilemmas titleId={id} dilemmas={dilemmas} onAdd={addDilemma} />}
      <FormSection title={t('curator.sections.about')}>
        <PosterField stored={stored} onRetry={() => editor.submitForm({ isPublishing: false })} />
        <Controller
          control={editor.form.control}
          name="type"
          render={({ field: { value, onChange } }) => (
            <SegmentedControl
              label={t('curator.fields.type')}
              options={typeOptions}
              size="regular"
              value={value}
              onChange={onChange}
            />
          )}
        />
        <BilingualField field="name" />
        <IntegerField name="year" />
        <BilingualField field="synopsis" minLineCount={4} hint={t('curator.hints.synopsis')} />
        <CheckboxField
          name="isPsychologyThemed"
          label={t('curator.fields.isPsychologyThemed')}
          hint={t('curator.hints.isPsychologyThemed')}
        />
      </FormSection>
      <FormSection title={t('curator.sections.tags')} description={t('curator.hints.tags')}>
        <TagsField />
      </FormSection>
    </EditorLayout>
  );
}
