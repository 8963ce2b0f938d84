import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { CollageScreen } from '../../components/CollageScreen';
import { Text } from '../../components/Text';
import { discardLocalAnswers, keepLocalAnswers, selectEmail, useAppSelector } from '../../store';
import { ThunkConfirmSheet } from '../shared/ThunkConfirmSheet';
import { useThunk } from '../shared/useThunk';

export function AccountRecoveryScreen() {
  const { t } = useTranslation();
  const email = useAppSelector(selectEmail);
  const [isConfirming, setIsConfirming] = useState(false);
  const [keepAnswers, isKeeping] = useThunk(keepLocalAnswers);
  return (
    <CollageScreen
      headline={t('welcome.recovery.title')}
      description={t('welcome.recovery.description')}
    >
      <Button
        label={t('welcome.recovery.keep')}
        isLoading={isKeeping}
        onPress={() => keepAnswers()}
      />
      <Button
        label={t('welcome.recovery.startOver')}
        variant="secondary"
        onPress={() => setIsConfirming(true)}
      />
      {email !== null && (
        <Text variant="caption" color="textSecondary" isCentered>
          {t('welcome.recovery.signInHint', { email })}
        </Text>
      )}
      {isConfirming && (
        <ThunkConfirmSheet
          createAction={discardLocalAnswers}
          title={t('welcome.recovery.confirmTitle')}
          message={t('welcome.recovery.confirmMessage')}
          confirmLabel={t('welcome.recovery.confirm')}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </CollageScreen>
  );
}
