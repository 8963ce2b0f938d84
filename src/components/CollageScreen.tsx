import { Image } from 'expo-image';
import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import collage from '../../assets/welcome-collage.webp';
import { applyOpacity, createThemedStyles, sizes, spacing, useTheme } from '../theme';
import { Gradient, TOP_TO_BOTTOM } from './Gradient';
import { Text } from './Text';

interface CollageScreenProps extends PropsWithChildren {
  headline: string;
  description: string;
}

/** The layout of the signed-out screens. The collage takes the height that the text leaves. */
export function CollageScreen({ headline, description, children }: CollageScreenProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { background } = useTheme().colors;
  const insets = useSafeAreaInsets();
  const transparent = applyOpacity(background, 0);
  return (
    <View style={styles.screen}>
      <ScrollView bounces={false} contentContainerStyle={styles.scrollContent}>
        <View aria-hidden style={[styles.collage, { minHeight: insets.top + 72 }]}>
          <Image
            source={collage}
            accessibilityIgnoresInvertColors
            style={StyleSheet.absoluteFill}
          />
          <Gradient
            colors={[transparent, background]}
            locations={[0.45, 0.98]}
            style={styles.fade}
            {...TOP_TO_BOTTOM}
          />
        </View>
        <View style={[styles.content, { paddingBottom: insets.bottom + spacing.md }]}>
          <Text variant="overline" color="accent">
            {t('common.appName')}
          </Text>
          <Text role="heading" variant="display">
            {headline}
          </Text>
          <Text color="textSecondary" style={styles.description}>
            {description}
          </Text>
          {children}
        </View>
      </ScrollView>
      <Gradient
        colors={[applyOpacity(background, 0.9), transparent]}
        style={[styles.statusBarScrim, { height: 2 * insets.top }]}
        {...TOP_TO_BOTTOM}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  scrollContent: { flexGrow: 1 },
  collage: { flexGrow: 1 },
  // The extra point covers the image's edge at a fractional height.
  fade: { ...StyleSheet.absoluteFill, bottom: -1 },
  content: { gap: spacing.sm, paddingHorizontal: sizes.screenMargin },
  description: { marginBottom: spacing.md },
  statusBarScrim: { position: 'absolute', top: 0, right: 0, left: 0 },
}));
