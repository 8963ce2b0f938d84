import { useState, type PropsWithChildren, type Ref } from 'react';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';

import { darkColors, radii, sizes, spacing, ThemeProvider } from '../theme';
import { MaxFontScaleContext } from './Text';

export const SHARE_IMAGE_PIXELS = { width: 1080, height: 1920 };
const LAYOUT_SIZE = { width: 360, height: 640 };

/**
 * Lays `children` out at 360 × 640 pt, in the dark theme and at the default text size, so that the
 * captured image is the same on every phone. Only the preview around it is scaled to fit.
 */
export function ShareImagePreview({
  imageRef,
  children,
}: PropsWithChildren<{ imageRef: Ref<View> }>) {
  const [scale, setScale] = useState(0.5);

  function fitPreview({ nativeEvent: { layout } }: LayoutChangeEvent) {
    setScale(Math.min(layout.width / LAYOUT_SIZE.width, layout.height / LAYOUT_SIZE.height));
  }

  return (
    <View onLayout={fitPreview} style={styles.container}>
      <View style={[styles.frame, { transform: [{ scale }] }]}>
        {/* A view that Android has flattened cannot be captured. */}
        <View ref={imageRef} collapsable={false} style={styles.image}>
          <ThemeProvider scheme="dark">
            <MaxFontScaleContext value={1}>{children}</MaxFontScaleContext>
          </ThemeProvider>
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    marginHorizontal: sizes.screenMargin,
    marginVertical: spacing.xs,
  },
  frame: {
    position: 'absolute',
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: darkColors.border,
    borderRadius: radii.card,
  },
  image: { ...LAYOUT_SIZE, backgroundColor: darkColors.surface },
});
