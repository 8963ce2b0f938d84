import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, Ellipse, LinearGradient, Path, Stop } from 'react-native-svg';

import { spacing, useTheme } from '../theme';
import { Icon, type IconName } from './Icon';

const WIDTH = 168;
const HEIGHT = 136;

/** Draws `icon` on a stage under a spotlight. */
export function Illustration({ icon }: { icon: IconName }) {
  const { colors } = useTheme();
  const gradientId = useId();
  return (
    <View aria-hidden style={styles.container}>
      <Svg width={WIDTH} height={HEIGHT} style={StyleSheet.absoluteFill}>
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={colors.accent} stopOpacity={0.4} />
            <Stop offset="1" stopColor={colors.accent} stopOpacity={0.04} />
          </LinearGradient>
        </Defs>
        <Path d="M73 12h22l57 108H16z" fill={`url(#${gradientId})`} />
        <Ellipse cx={84} cy={121} rx={68} ry={13} fill={colors.background} />
        <Ellipse cx={84} cy={121} rx={68} ry={13} fill={colors.accent} opacity={0.22} />
        <Ellipse cx={84} cy={121} rx={24} ry={4} fill={colors.background} opacity={0.7} />
        <Path d="M70 13a14 13 0 0 1 28 0z" fill={colors.accent} />
      </Svg>
      <View style={styles.icon}>
        <Icon name={icon} size={52} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { width: WIDTH, height: HEIGHT, alignItems: 'center', marginBottom: spacing.sm },
  icon: { marginTop: 60 },
});
