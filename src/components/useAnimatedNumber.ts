import { useEffect } from 'react';
import { Easing, useSharedValue, withTiming, type SharedValue } from 'react-native-reanimated';

import { durationsMs } from '../theme';

interface AnimationOptions {
  initialValue?: number;
  durationMs?: number;
}

/**
 * Animates from `initialValue` to `target` on mount, and on to each later `target`. Under Reduce
 * Motion, Reanimated jumps straight to the target.
 */
export function useAnimatedNumber(
  target: number,
  { initialValue = 0, durationMs = durationsMs.long }: AnimationOptions = {},
): SharedValue<number> {
  const value = useSharedValue(initialValue);
  useEffect(() => {
    value.set(withTiming(target, { duration: durationMs, easing: Easing.out(Easing.cubic) }));
  }, [value, target, durationMs]);
  return value;
}
