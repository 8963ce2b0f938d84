import { useEffect, useState, type PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';

const DOUBLE_TAP_TIMEOUT_MS = 500;

/**
 * Ignores touches just after it mounts. Every step has its main action in the same position, where
 * the second tap of a double tap would skip the step.
 */
export function DoubleTapGuard({ children }: PropsWithChildren) {
  const [isBlocking, setIsBlocking] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setIsBlocking(false), DOUBLE_TAP_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, []);
  return <View style={[styles.actions, isBlocking && styles.blocking]}>{children}</View>;
}

const styles = StyleSheet.create({
  actions: { gap: spacing.sm },
  blocking: { pointerEvents: 'none' },
});
