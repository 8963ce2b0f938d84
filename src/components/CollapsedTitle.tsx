import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles, durationsMs } from '../theme';
import { MAX_PINNED_FONT_SCALE, Text } from './Text';
import { useAnimatedNumber } from './useAnimatedNumber';

/** Repeats the screen's heading, so it is hidden from screen readers. */
export function CollapsedTitle({ title }: { title: string }) {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const opacity = useAnimatedNumber(1, { durationMs: durationsMs.short });
  const opacityStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return (
    <Animated.View aria-hidden style={[styles.bar, { paddingTop: top }, opacityStyle]}>
      <Text
        variant="bodyStrong"
        maxFontSizeMultiplier={MAX_PINNED_FONT_SCALE}
        isCentered
        style={styles.title}
      >
        {title}
      </Text>
    </Animated.View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    position: 'absolute',
    top: 0,
    right: 0,
    left: 0,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
    backgroundColor: colors.background,
  },
  title: { paddingVertical: 10 },
}));
