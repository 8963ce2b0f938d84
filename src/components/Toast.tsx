import { AccessibilityInfo, View } from 'react-native';
import FlashMessage, { showMessage, type MessageComponentProps } from 'react-native-flash-message';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles, radii, spacing } from '../theme';
import { Notice } from './Notice';

const DURATIONS_MS = { success: 2500, danger: 5000 };

function showToast(message: string, type: keyof typeof DURATIONS_MS): void {
  showMessage({ message, type, duration: DURATIONS_MS[type] });
  AccessibilityInfo.announceForAccessibility(message);
}

export function showSuccessToast(message: string): void {
  showToast(message, 'success');
}

export function showErrorToast(message: string): void {
  showToast(message, 'danger');
}

function Toast({ message }: MessageComponentProps) {
  const styles = useStyles();
  // The library's own status bar offset is zero on Android.
  const marginTop = useSafeAreaInsets().top + spacing.sm;
  const isError = message.type === 'danger';
  return (
    <View role="alert" style={[styles.toast, { marginTop }]}>
      <Notice
        icon={isError ? 'alert-circle-outline' : 'check-circle-outline'}
        iconColor={isError ? 'error' : 'accent'}
        message={message.message}
      />
    </View>
  );
}

export function ToastHost() {
  const isMotionReduced = useReducedMotion();
  return <FlashMessage position="top" animated={!isMotionReduced} MessageComponent={Toast} />;
}

const useStyles = createThemedStyles((colors) => ({
  toast: {
    marginHorizontal: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radii.card,
    backgroundColor: colors.surfaceRaised,
  },
}));
