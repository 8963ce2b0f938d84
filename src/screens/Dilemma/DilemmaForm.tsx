import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { OptionList } from '../../components/dilemma/OptionList';
import type { Dilemma, Title } from '../../domain/catalog';
import { useStackNavigation } from '../../navigation/useStackNavigation';
import { useAdapters } from '../../services/PlatformContext';
import { ConfirmButton } from './ConfirmButton';
import { DilemmaLayout } from './DilemmaLayout';
import { RemoveAnswerButton } from './RemoveAnswerButton';

interface DilemmaFormProps {
  dilemma: Dilemma;
  title: Title;
  chosenOptionId: string | undefined;
}

export const DilemmaForm = memo(function DilemmaForm({
  dilemma,
  title,
  chosenOptionId,
}: DilemmaFormProps) {
  const dilemmaId = dilemma.id;
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { haptics } = useAdapters();
  /** The unconfirmed selection. An answered dilemma without one is read-only. */
  const [draftOptionId, setDraftOptionId] = useState<string>();
  const isReadOnly = chosenOptionId !== undefined && draftOptionId === undefined;

  function openResult() {
    navigation.replace('Result', { dilemmaId });
  }

  function selectOption(optionId: string) {
    haptics.playSelection();
    setDraftOptionId(optionId);
  }

  const footer = isReadOnly ? (
    <ButtonRow>
      <Button
        label={t('dilemma.change')}
        variant="secondary"
        onPress={() => setDraftOptionId(chosenOptionId)}
      />
      <Button label={t('dilemma.seeResult')} onPress={openResult} />
    </ButtonRow>
  ) : (
    <ConfirmButton
      dilemmaId={dilemmaId}
      draftOptionId={draftOptionId}
      chosenOptionId={chosenOptionId}
    />
  );

  return (
    <DilemmaLayout dilemma={dilemma} title={title} footer={footer}>
      <OptionList
        options={dilemma.options}
        selectedOptionId={draftOptionId ?? chosenOptionId}
        isReadOnly={isReadOnly}
        onSelect={selectOption}
      />
      {isReadOnly && <RemoveAnswerButton dilemmaId={dilemmaId} />}
    </DilemmaLayout>
  );
});
