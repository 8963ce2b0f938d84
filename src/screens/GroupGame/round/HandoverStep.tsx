import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../../components/Button';
import { Text } from '../../../components/Text';
import { useAnnouncement } from '../../../components/useAnnouncement';
import { spacing } from '../../../theme';
import { GameLayout } from '../GameLayout';
import type { Player } from '../players/usePlayers';
import { PlayerBackdrop } from './PlayerBackdrop';
import { PlayerTicket } from './PlayerTicket';
import { TurnIndicator } from './TurnIndicator';
import type { RoundStepProps } from './types';

/** A longer name is set in a smaller size. */
const MAX_LARGE_NAME_LENGTH = 13;

export function HandoverStep({
  game,
  round,
  player,
  onContinue,
}: RoundStepProps & { player: Player }) {
  const { t } = useTranslation();
  const heading = `${t('groupGame.handover.heading')} ${player.name}`;
  useAnnouncement(heading);

  return (
    <GameLayout
      backdrop={<PlayerBackdrop playerIndex={player.index} height="80%" />}
      footer={<Button label={t('groupGame.handover.confirm')} onPress={onContinue} />}
    >
      <View style={styles.player}>
        <PlayerTicket playerIndex={player.index} />
        <View accessible role="heading" aria-label={heading} style={styles.heading}>
          <Text variant="sceneItalic" isCentered>
            {t('groupGame.handover.heading')}
          </Text>
          <Text
            variant={player.name.length > MAX_LARGE_NAME_LENGTH ? 'headline' : 'display'}
            isCentered
          >
            {player.name}
          </Text>
        </View>
        <Text variant="label" color="textSecondary" isCentered>
          {t('groupGame.handover.hint')}
        </Text>
      </View>
      <TurnIndicator game={game} round={round} />
    </GameLayout>
  );
}

const styles = StyleSheet.create({
  player: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.md },
  heading: { alignSelf: 'stretch' },
});
