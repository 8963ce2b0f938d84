import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { ErrorMessage } from '../../../components/ErrorMessage';
import { Sheet } from '../../../components/Sheet';
import { Text } from '../../../components/Text';
import type { GroupGame } from '../../../domain/groupGame';
import { useAppSelector } from '../../../store';
import { savePlayerAnswers, selectAnswerDiff } from '../../../store/groupGame';
import { useThunk } from '../../shared/useThunk';
import { PlayerPicker } from '../players/PlayerPicker';

export function SaveAnswersSheet({ game, onClose }: { game: GroupGame; onClose: () => void }) {
  const { t } = useTranslation();
  const [playerIndex, setPlayerIndex] = useState<number | null>(null);
  const [error, setError] = useState<string>();
  const [saveAnswers, isSaving] = useThunk(savePlayerAnswers, {
    onError: (message) => setError(message),
  });
  const diff = useAppSelector((state) =>
    playerIndex === null ? null : selectAnswerDiff(state, playerIndex),
  );

  function submitPlayer() {
    if (playerIndex !== null) saveAnswers(playerIndex);
  }

  function closeSheet() {
    // The sheet stays open during a save, because it displays a failed write.
    if (!isSaving) onClose();
  }

  return (
    <Sheet title={t('groupGame.save.title')} onClose={closeSheet}>
      <Text color="textSecondary">{t('groupGame.save.message')}</Text>
      <PlayerPicker
        label={t('groupGame.save.title')}
        game={game}
        selectedIndex={playerIndex}
        onSelect={setPlayerIndex}
      />
      {diff && (
        <Banner
          icon={diff.replacedCount > 0 ? 'swap-horizontal' : 'information-outline'}
          message={
            diff.replacedCount > 0
              ? t('groupGame.save.replaces', { count: diff.replacedCount })
              : t('groupGame.save.replacesNone')
          }
        />
      )}
      {diff && diff.unavailableCount > 0 && (
        <Banner
          icon="archive-outline"
          message={t('groupGame.save.unavailable', { count: diff.unavailableCount })}
        />
      )}
      {error !== undefined && !isSaving && <ErrorMessage message={error} />}
      <Button
        label={t('groupGame.save.confirm')}
        isDisabled={!diff || diff.unavailableCount === game.rounds.length}
        isLoading={isSaving}
        onPress={submitPlayer}
      />
    </Sheet>
  );
}
