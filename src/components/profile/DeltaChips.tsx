import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import type { AxisDelta } from '../../domain/profile';
import { applyOpacity, radii, spacing, useTheme } from '../../theme';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { useAnimatedNumber } from '../useAnimatedNumber';

const SLIDE_DISTANCE = 8;
const TINT_OPACITIES = { dark: 0.16, light: 0.1 };

function DeltaChip({ delta: { pole, direction, change } }: { delta: AxisDelta }) {
  const { t } = useTranslation();
  const { colors, scheme } = useTheme();
  const progress = useAnimatedNumber(1);
  const slideStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ translateX: direction * SLIDE_DISTANCE * (progress.get() - 1) }],
  }));
  const suffix = change === null ? '' : ` ${change}`;
  return (
    <View
      accessible
      role="img"
      aria-label={t(`common.towardPole.${pole}`) + suffix}
      style={[
        styles.chip,
        direction < 0 && styles.reversed,
        { backgroundColor: applyOpacity(colors[pole], TINT_OPACITIES[scheme]) },
      ]}
    >
      <Text variant="labelStrong" color={pole}>
        {t(`common.poles.${pole}`) + suffix}
      </Text>
      <Animated.View style={slideStyle}>
        <Icon name={direction < 0 ? 'arrow-left' : 'arrow-right'} size={16} color={pole} />
      </Animated.View>
    </View>
  );
}

export function DeltaChips({ deltas }: { deltas: readonly AxisDelta[] }) {
  return (
    <View style={styles.row}>
      {deltas.map((delta) => (
        <DeltaChip key={delta.axis} delta={delta} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  chip: {
    minHeight: 32,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: spacing.md,
    borderRadius: radii.full,
  },
  reversed: { flexDirection: 'row-reverse' },
});
