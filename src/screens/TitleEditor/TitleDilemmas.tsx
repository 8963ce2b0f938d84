import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../components/Button';
import { FormSection } from '../../components/form/FormSection';
import { listDilemmaRows } from '../../domain/curator/catalogRows';
import type { CuratorDilemma } from '../../domain/curator/content';
import { useAppSelector } from '../../store';
import { selectEditorDrafts } from '../../store/curator/editorDraftsSlice';
import { CuratorDilemmaRow } from '../shared/curator/CuratorDilemmaRow';

interface TitleDilemmasProps {
  titleId: string;
  dilemmas: CuratorDilemma[];
  onAdd: () => void;
}

export function TitleDilemmas({ titleId, dilemmas, onAdd }: TitleDilemmasProps) {
  const { t } = useTranslation();
  const drafts = useAppSelector((state) => selectEditorDrafts(state).dilemmas);
  const rows = listDilemmaRows(dilemmas, drafts).filter(
    ({ content }) => content.titleId === titleId,
  );
  return (
    <FormSection title={t('curator.sections.dilemmas')}>
      <View>
        {rows.map((row) => (
          <CuratorDilemmaRow key={row.content.id} {...row} />
        ))}
        <Button label={t('curator.addDilemma')} icon="plus" variant="secondary" onPress={onAdd} />
      </View>
    </FormSection>
  );
}
