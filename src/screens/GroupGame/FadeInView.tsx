import type { ViewProps } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { useAnimatedNumber } from '../../components/useAnimatedNumber';

const SLIDE_DISTANCE = 16;

export function FadeInView({ style, ...props }: ViewProps) {
  const progress = useAnimatedNumber(1);
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ translateY: (1 - progress.get()) * SLIDE_DISTANCE }],
  }));
  return <Animated.View style={[style, animatedStyle]} {...props} />;
}
