import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { useStackNavigation } from '../../navigation/useStackNavigation';
import { useAdapters } from '../../services/PlatformContext';
import { confirmAnswer } from '../../store';
import { useThunk } from '../shared/useThunk';

interface ConfirmButtonProps {
  dilemmaId: string;
  draftOptionId: string | undefined;
  chosenOptionId: string | undefined;
}

export function ConfirmButton({ dilemmaId, draftOptionId, chosenOptionId }: ConfirmButtonProps) {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { haptics } = useAdapters();

  const [submitAnswer] = useThunk(confirmAnswer, {
    onSuccess(deltas, [{ optionId }]) {
      haptics.playConfirmation();
      // `replace` acts on the focused screen, which Back or a link can change during the write.
      if (navigation.isFocused()) {
        navigation.replace('Result', { dilemmaId, confirmation: { optionId, deltas } });
      }
    },
  });

  function confirmSelection() {
    if (draftOptionId === undefined || draftOptionId === chosenOptionId) {
      navigation.replace('Result', { dilemmaId });
    } else {
      submitAnswer({ dilemmaId, optionId: draftOptionId });
    }
  }

  return (
    <Button
      label={t('dilemma.confirm')}
      isDisabled={draftOptionId === undefined}
      onPress={confirmSelection}
    />
  );
}
