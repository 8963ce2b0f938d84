import { useEffect, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type DimensionValue, type StyleProp, type ViewStyle } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { radii, useTheme } from '../theme';

const PULSE_DURATION_MS = 800;

interface SkeletonProps extends PropsWithChildren {
  style?: StyleProp<ViewStyle>;
  /** Lets a hardware keyboard scroll a list that has no rows yet. Pass false inside a control. */
  isFocusable?: boolean;
}

/** Groups skeleton blocks into one pulsing element that screen readers announce as loading. */
export function Skeleton({ style, isFocusable = true, children }: SkeletonProps) {
  const { t } = useTranslation();
  const opacity = useSharedValue(1);
  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.5, { duration: PULSE_DURATION_MS }), -1, true));
  }, [opacity]);
  const opacityStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return (
    <Animated.View
      accessible
      tabIndex={isFocusable ? 0 : undefined}
      role="progressbar"
      aria-label={t('common.loading')}
      style={[style, opacityStyle]}
    >
      {children}
    </Animated.View>
  );
}

interface SkeletonBlockProps {
  width?: DimensionValue;
  height: number;
  borderRadius?: number;
}

export function SkeletonBlock({ width, height, borderRadius = radii.poster }: SkeletonBlockProps) {
  const { colors } = useTheme();
  return <View style={{ width, height, borderRadius, backgroundColor: colors.surfaceRaised }} />;
}
