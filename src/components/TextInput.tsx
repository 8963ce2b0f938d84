import type { Ref } from 'react';
import {
  Platform,
  TextInput as NativeTextInput,
  type TextInputProps as NativeTextInputProps,
} from 'react-native';

import { createThemedStyles, spacing, typography, useTheme } from '../theme';
import { MAX_FONT_SCALE } from './Text';

export interface TextInputProps extends NativeTextInputProps {
  ref?: Ref<NativeTextInput>;
}

/** A borderless input with the theme's font, caret and keyboard. */
export function TextInput({ style, ...props }: TextInputProps) {
  const styles = useStyles();
  const { colors, scheme } = useTheme();
  return (
    <NativeTextInput
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      placeholderTextColor={colors.textSecondary}
      cursorColor={colors.accent}
      // iOS draws the caret in this color; Android would draw an opaque highlight.
      selectionColor={Platform.select({ ios: colors.accent })}
      keyboardAppearance={scheme}
      style={[styles.input, style]}
      {...props}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  // lineHeight is omitted because it shifts single-line text downward on iOS.
  input: {
    minHeight: 46,
    paddingVertical: spacing.md,
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
    color: colors.text,
  },
}));
