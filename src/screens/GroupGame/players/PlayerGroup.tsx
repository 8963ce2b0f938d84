import { View } from 'react-native';

import { Text } from '../../../components/Text';
import type { GroupGame } from '../../../domain/groupGame';
import { createThemedStyles, radii, spacing } from '../../../theme';
import { PlayerAvatar } from './PlayerAvatar';
import { usePlayers } from './usePlayers';

interface PlayerGroupProps {
  game: GroupGame;
  playerIndexes: readonly number[];
  /** Joins the avatars in one chip and keeps the names for screen readers only. */
  isCompact?: boolean;
}

export function PlayerGroup({ game, playerIndexes, isCompact }: PlayerGroupProps) {
  const styles = useStyles();
  const players = usePlayers(game).filter(({ index }) => playerIndexes.includes(index));

  if (isCompact) {
    const label = players.map(({ name }) => name).join(', ');
    return (
      <View accessible role="img" aria-label={label} style={styles.compactChip}>
        {players.map(({ index }) => (
          <PlayerAvatar key={index} playerIndex={index} />
        ))}
      </View>
    );
  }
  return (
    <View style={styles.chips}>
      {players.map(({ index, name }) => (
        <View key={index} style={styles.chip}>
          <PlayerAvatar playerIndex={index} />
          <Text variant="label" style={styles.name}>
            {name}
          </Text>
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  chip: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    padding: 3,
    paddingRight: spacing.md,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.sheet,
  },
  name: { flexShrink: 1, minWidth: 0 },
  compactChip: {
    flexDirection: 'row',
    gap: 2,
    padding: 3,
    borderRadius: radii.full,
    backgroundColor: colors.border,
  },
}));
