import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../../components/Button';
import { Chip } from '../../../components/Chip';
import { OptionList } from '../../../components/dilemma/OptionList';
import { Scene } from '../../../components/dilemma/Scene';
import { Text } from '../../../components/Text';
import { useAdapters } from '../../../services/PlatformContext';
import { useAppDispatch } from '../../../store';
import { confirmChoice } from '../../../store/groupGame';
import { spacing } from '../../../theme';
import { GameLayout } from '../GameLayout';
import { PlayerAvatar } from '../players/PlayerAvatar';
import type { Player } from '../players/usePlayers';
import { useRoundHeading } from '../useRoundHeading';
import { PlayerBackdrop } from './PlayerBackdrop';
import type { RoundProps } from './types';

export function ChoiceStep({ game, round, player }: RoundProps & { player: Player }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { haptics } = useAdapters();
  const heading = useRoundHeading(game, round);
  const [isSceneExpanded, setIsSceneExpanded] = useState(false);
  const [optionId, setOptionId] = useState<string>();

  function selectOption(selectedId: string) {
    haptics.playSelection();
    setOptionId(selectedId);
  }

  function confirmSelection() {
    if (optionId === undefined) return;
    haptics.playConfirmation();
    dispatch(confirmChoice({ roundIndex: game.roundIndex, playerIndex: player.index, optionId }));
  }

  return (
    <GameLayout
      backdrop={<PlayerBackdrop playerIndex={player.index} height={160} />}
      footer={
        <Button
          label={t('dilemma.confirm')}
          isDisabled={optionId === undefined}
          onPress={confirmSelection}
        />
      }
    >
      <View style={styles.player}>
        <PlayerAvatar playerIndex={player.index} size="regular" />
        <Text variant="bodyStrong" style={styles.name}>
          {player.name}
        </Text>
      </View>
      <Scene dilemma={round.dilemma} heading={heading} isCovered={!isSceneExpanded} />
      <View style={styles.sceneToggle}>
        <Chip
          icon={isSceneExpanded ? 'chevron-up' : 'chevron-down'}
          label={t(isSceneExpanded ? 'groupGame.choice.hideScene' : 'groupGame.choice.showScene')}
          onPress={() => setIsSceneExpanded(!isSceneExpanded)}
        />
      </View>
      <OptionList
        options={round.dilemma.options}
        selectedOptionId={optionId}
        onSelect={selectOption}
      />
    </GameLayout>
  );
}

const styles = StyleSheet.create({
  player: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, marginBottom: spacing.xs },
  name: { flex: 1 },
  sceneToggle: { alignSelf: 'flex-start', maxWidth: '100%' },
});
