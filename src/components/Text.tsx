import { createContext, useContext } from 'react';
import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';

import { typography, useTheme, type ColorName, type TextVariant } from '../theme';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  isCentered?: boolean;
}

export const MAX_FONT_SCALE = 2;

/** The limit for text in a header or a footer, which takes its height from the scrolling content. */
export const MAX_PINNED_FONT_SCALE = 1.4;
/** Headings stop growing at this size, so that a long word still fits on one line. */
const MAX_SCALED_FONT_SIZE = 36;

/** The largest multiplier that the system text size may apply. A fixed-size image sets it to 1. */
export const MaxFontScaleContext = createContext(MAX_FONT_SCALE);

export function Text({
  variant = 'body',
  color = 'text',
  isCentered,
  maxFontSizeMultiplier,
  style,
  ...props
}: TextProps) {
  const { colors } = useTheme();
  const maxScale = Math.min(
    useContext(MaxFontScaleContext),
    maxFontSizeMultiplier ?? MAX_SCALED_FONT_SIZE / typography[variant].fontSize,
  );
  return (
    <NativeText
      maxFontSizeMultiplier={maxScale}
      style={[styles[variant], { color: colors[color] }, isCentered && styles.centered, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({ ...typography, centered: { textAlign: 'center' } });
