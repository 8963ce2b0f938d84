import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { removeAnswer } from '../../store';
import { ThunkConfirmSheet } from '../shared/ThunkConfirmSheet';

export function RemoveAnswerButton({ dilemmaId }: { dilemmaId: string }) {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Button
        label={t('dilemma.removal.action')}
        variant="plainDestructive"
        icon="trash-can-outline"
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ThunkConfirmSheet
          createAction={() => removeAnswer(dilemmaId)}
          title={t('dilemma.removal.title')}
          message={t('dilemma.removal.message')}
          confirmLabel={t('dilemma.removal.confirm')}
          successMessage={t('dilemma.removal.done')}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
