import { View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { createThemedStyles, radii, useTheme, type ColorName } from '../theme';
import { useAnimatedNumber } from './useAnimatedNumber';

interface ProgressBarProps {
  percentage: number;
  color?: ColorName;
}

/** Decorative: adjacent text states the percentage. */
export function ProgressBar({ percentage, color = 'accent' }: ProgressBarProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const width = useAnimatedNumber(percentage);
  const widthStyle = useAnimatedStyle(() => ({ width: `${width.get()}%` }));
  return (
    <View style={styles.track}>
      <Animated.View style={[styles.fill, { backgroundColor: colors[color] }, widthStyle]} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: {
    height: 8,
    overflow: 'hidden',
    borderRadius: radii.full,
    backgroundColor: colors.surfaceRaised,
  },
  fill: { height: '100%', borderRadius: radii.full },
}));
