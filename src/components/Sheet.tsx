import { NavigationContext } from '@react-navigation/native';
import { useContext, useEffect, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles, durationsMs, radii, SCRIM_COLOR, sizes, spacing } from '../theme';
import { IconButton } from './IconButton';
import { MAX_PINNED_FONT_SCALE, Text } from './Text';
import { useAnimatedNumber } from './useAnimatedNumber';

const SLIDE_DISTANCE = 80;

interface SheetProps extends PropsWithChildren {
  title: string;
  /** Called by the close button, the scrim, Android back and the VoiceOver escape gesture. */
  onClose: () => void;
  /** Pass false when `children` is a virtualized list. */
  isScrollable?: boolean;
  /** Keeps the sheet's controls in place while the height of its content changes. */
  isFullHeight?: boolean;
}

/** A modal bottom sheet, shown for as long as it is mounted. */
export function Sheet({ title, onClose, isScrollable = true, isFullHeight, children }: SheetProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  const progress = useAnimatedNumber(1, { durationMs: durationsMs.medium });
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: (1 - progress.get()) * SLIDE_DISTANCE }],
  }));

  // The modal would otherwise cover the screen that a link opens.
  const navigation = useContext(NavigationContext);
  useEffect(() => navigation?.addListener('blur', () => onClose()), [navigation, onClose]);

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      animationType={isMotionReduced ? 'none' : 'fade'}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={[styles.scrim, { paddingTop: insets.top + spacing.xxl }]}
      >
        <Pressable accessible={false} onPress={onClose} style={StyleSheet.absoluteFill} />
        <Animated.View
          onAccessibilityEscape={onClose}
          style={[
            styles.panel,
            isFullHeight && styles.fullHeight,
            isScrollable && { paddingBottom: insets.bottom },
            slideStyle,
          ]}
        >
          <View style={styles.header}>
            <Text
              role="heading"
              variant="heading"
              maxFontSizeMultiplier={MAX_PINNED_FONT_SCALE}
              style={styles.title}
            >
              {title}
            </Text>
            <IconButton
              icon="close"
              color="textSecondary"
              label={t('common.close')}
              onPress={onClose}
            />
          </View>
          {isScrollable ? (
            <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
              {children}
            </ScrollView>
          ) : (
            children
          )}
        </Animated.View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = createThemedStyles((colors) => ({
  scrim: { flex: 1, justifyContent: 'flex-end', backgroundColor: SCRIM_COLOR },
  panel: {
    flexShrink: 1,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  fullHeight: { flex: 1 },
  header: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    paddingTop: spacing.md,
    paddingRight: spacing.sm,
    paddingLeft: sizes.screenMargin,
  },
  title: { flex: 1, paddingVertical: spacing.sm },
  content: { gap: spacing.lg, padding: sizes.screenMargin, paddingTop: spacing.xs },
}));
