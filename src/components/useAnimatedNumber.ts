import { useEffect } from 'react';
import { Easing, useSharedValue, withTiming, type SharedValue } from 'react-native-reanimated';

import { durationsMs } from '../theme';

/**
 * Animates from 0 to `target` on mount, and on to each later `target`. Under Reduce Motion,
 * Reanimated jumps straight to the target.
 */
export function useAnimatedNumber(
  target: number,
  durationMs: number = durationsMs.long,
): SharedValue<number> {
  const value = useSharedValue(0);
  useEffect(() => {
    value.set(withTiming(target, { duration: durationMs, easing: Easing.out(Easing.cubic) }));
  }, [value, target, durationMs]);
  return value;
}
