import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { MAX_SCORE } from '../../domain/profile';
import { applyOpacity, createThemedStyles, radii, useTheme, type ColorName } from '../../theme';
import { Gradient, LEFT_TO_RIGHT } from '../Gradient';
import { useAnimatedNumber } from '../useAnimatedNumber';

const KNOB_SIZE = 18;
const TRACK_HEIGHT = 8;

interface AxisTrackProps {
  score: number;
  color: ColorName;
  isAnimated: boolean;
}

/** A fill that grows from the centre of the track to `score`. */
export function AxisTrack({ score, color, isAnimated }: AxisTrackProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const targetPercentage = (50 * score) / MAX_SCORE;
  const offset = useAnimatedNumber(targetPercentage, {
    initialValue: isAnimated ? 0 : targetPercentage,
  });
  const fillStyle = useAnimatedStyle(() => ({
    left: `${50 + Math.min(offset.get(), 0)}%`,
    width: `${Math.abs(offset.get())}%`,
  }));
  const knobStyle = useAnimatedStyle(() => ({ left: `${50 + offset.get()}%` }));
  const centerColor = applyOpacity(colors[color], 0.3);
  return (
    <View style={styles.container}>
      <View style={styles.track} />
      <Animated.View style={[styles.fill, fillStyle]}>
        <Gradient
          colors={score < 0 ? [colors[color], centerColor] : [centerColor, colors[color]]}
          style={StyleSheet.absoluteFill}
          {...LEFT_TO_RIGHT}
        />
      </Animated.View>
      <View style={styles.centerTick} />
      <Animated.View style={[styles.knob, { backgroundColor: colors[color] }, knobStyle]} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: { height: KNOB_SIZE, justifyContent: 'center' },
  track: { height: TRACK_HEIGHT, borderRadius: radii.full, backgroundColor: colors.surfaceRaised },
  fill: { position: 'absolute', height: TRACK_HEIGHT },
  centerTick: {
    position: 'absolute',
    left: '50%',
    width: 1,
    height: KNOB_SIZE - 2,
    backgroundColor: colors.outline,
  },
  knob: {
    position: 'absolute',
    width: KNOB_SIZE,
    height: KNOB_SIZE,
    marginLeft: -KNOB_SIZE / 2,
    borderWidth: 3,
    borderColor: colors.surface,
    borderRadius: radii.full,
  },
}));
