import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { createThemedStyles, getPlayerColor, radii, ThemeProvider } from '../../../theme';
import { PlayerAvatar } from '../players/PlayerAvatar';
import type { RoundProps } from './types';

function TurnMarker({ playerIndex, turnIndex }: { playerIndex: number; turnIndex: number }) {
  const styles = useStyles();
  if (playerIndex === turnIndex) {
    return <PlayerAvatar playerIndex={playerIndex} size="regular" />;
  }
  if (playerIndex > turnIndex) {
    return (
      <View style={[styles.marker, styles.pending]}>
        <Text variant="captionStrong" color="textSecondary" maxFontSizeMultiplier={1.4}>
          {playerIndex + 1}
        </Text>
      </View>
    );
  }
  return (
    <View style={[styles.marker, { backgroundColor: getPlayerColor(playerIndex) }]}>
      {/* A player's fill needs a dark icon in both themes. */}
      <ThemeProvider scheme="dark">
        <Icon name="check" size={16} color="onAccent" />
      </ThemeProvider>
    </View>
  );
}

/** Shows who has chosen, who is choosing and who is waiting. */
export function TurnIndicator({ game, round }: RoundProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const turnIndex = round.optionIds.length;
  const label = t('groupGame.handover.chosenCount', {
    number: turnIndex,
    total: game.playerNames.length,
  });
  return (
    <View accessible role="img" aria-label={label} style={styles.row}>
      {game.playerNames.map((_name, index) => (
        <TurnMarker key={index} playerIndex={index} turnIndex={turnIndex} />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 6 },
  marker: {
    width: 28,
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
  },
  pending: { borderWidth: 1, borderColor: colors.outline },
}));
