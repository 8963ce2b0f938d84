import { View } from 'react-native';

import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import type { GroupGame } from '../../../domain/groupGame';
import { createThemedStyles, radii, sizes, spacing } from '../../../theme';
import { PlayerAvatar } from './PlayerAvatar';
import { usePlayers } from './usePlayers';

interface PlayerPickerProps {
  /** The accessibility label of the group. */
  label: string;
  game: GroupGame;
  selectedIndex: number | null;
  onSelect: (playerIndex: number) => void;
}

export function PlayerPicker({ label, game, selectedIndex, onSelect }: PlayerPickerProps) {
  const styles = useStyles();
  const players = usePlayers(game);
  return (
    <View role="radiogroup" aria-label={label} style={styles.options}>
      {players.map(({ index, name }) => {
        const isSelected = index === selectedIndex;
        return (
          <Touchable
            key={index}
            role="radio"
            aria-label={name}
            aria-checked={isSelected}
            onPress={() => onSelect(index)}
            style={[styles.option, isSelected && styles.selected]}
          >
            <PlayerAvatar playerIndex={index} />
            <Text color={isSelected ? 'background' : 'text'} style={styles.name}>
              {name}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  options: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  option: {
    minHeight: sizes.touchTarget,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingRight: spacing.lg,
    paddingLeft: 10,
    borderRadius: radii.sheet,
    backgroundColor: colors.surfaceRaised,
  },
  selected: { backgroundColor: colors.text },
  name: { flexShrink: 1, minWidth: 0 },
}));
