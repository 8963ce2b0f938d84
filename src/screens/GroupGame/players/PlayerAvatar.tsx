import { StyleSheet, View } from 'react-native';

import { Text } from '../../../components/Text';
import { getPlayerColor, ON_PLAYER_COLOR, radii } from '../../../theme';

const TEXT_VARIANTS = { small: 'captionStrong', regular: 'bodyStrong' } as const;

interface PlayerAvatarProps {
  playerIndex: number;
  size?: keyof typeof TEXT_VARIANTS;
}

/** Decorative: adjacent text or the enclosing element names the player. */
export function PlayerAvatar({ playerIndex, size = 'small' }: PlayerAvatarProps) {
  return (
    <View
      aria-hidden
      style={[styles.avatar, styles[size], { backgroundColor: getPlayerColor(playerIndex) }]}
    >
      <Text variant={TEXT_VARIANTS[size]} maxFontSizeMultiplier={1.4} style={styles.number}>
        {playerIndex + 1}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.full },
  small: { width: 24, height: 24 },
  regular: { width: 36, height: 36 },
  number: { color: ON_PLAYER_COLOR },
});
