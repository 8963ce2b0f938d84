import { useId } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Svg, { Defs, RadialGradient, Rect, Stop } from 'react-native-svg';

import { useTheme, type ColorName } from '../theme';

const CENTER_OPACITIES = { dark: 0.2, light: 0.1 };

interface GlowProps {
  color: ColorName;
  diameter: number;
  /** The absolute position. */
  style: StyleProp<ViewStyle>;
}

export function Glow({ color, diameter, style }: GlowProps) {
  const { colors, scheme } = useTheme();
  const gradientId = useId();
  return (
    <View aria-hidden style={styles.clip}>
      <View style={[styles.glow, style]}>
        <Svg width={diameter} height={diameter}>
          <Defs>
            <RadialGradient id={gradientId}>
              <Stop offset="0" stopColor={colors[color]} stopOpacity={CENTER_OPACITIES[scheme]} />
              <Stop offset="1" stopColor={colors[color]} stopOpacity={0} />
            </RadialGradient>
          </Defs>
          <Rect width={diameter} height={diameter} fill={`url(#${gradientId})`} />
        </Svg>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  clip: { ...StyleSheet.absoluteFill, overflow: 'hidden', pointerEvents: 'none' },
  glow: { position: 'absolute' },
});
