import type { PropsWithChildren, ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import { Screen } from '../Screen';
import { FieldRegistryContext, type FormScroll } from './useFormScroll';
import { useIsKeyboardVisible } from './useIsKeyboardVisible';

interface FormScreenProps extends PropsWithChildren {
  header: ReactNode;
  /** Hidden while the keyboard is open, where a small phone has space only for the field. */
  footer: ReactNode;
  scroll: FormScroll;
  /** Blocks input, which the response of a pending save would overwrite. */
  isBusy: boolean;
}

export function FormScreen({ header, footer, scroll, isBusy, children }: FormScreenProps) {
  const { scrollRef, contentRef, scrollProps, registry } = scroll;
  const isKeyboardVisible = useIsKeyboardVisible();
  return (
    <Screen
      header={header}
      footer={!isKeyboardVisible && footer}
      scrollRef={scrollRef}
      scrollProps={{ ...scrollProps, onScrollBeginDrag: () => Keyboard.dismiss() }}
    >
      <View ref={contentRef} collapsable={false} style={[styles.content, isBusy && styles.busy]}>
        <FieldRegistryContext value={registry}>{children}</FieldRegistryContext>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg },
  busy: { pointerEvents: 'none' },
});
