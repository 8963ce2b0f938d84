import { StyleSheet, View } from 'react-native';

import { radii, spacing, useTheme, type ColorName } from '../theme';
import { Text } from './Text';

interface BadgeProps {
  label: string;
  color?: ColorName;
  isFilled?: boolean;
}

export function Badge({ label, color = 'textSecondary', isFilled }: BadgeProps) {
  const { colors } = useTheme();
  return (
    <View
      style={[
        styles.badge,
        { borderColor: colors[color] },
        isFilled && { backgroundColor: colors[color] },
      ]}
    >
      <Text variant="captionStrong" color={isFilled ? 'onAccent' : color}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { paddingHorizontal: spacing.sm, borderWidth: 1, borderRadius: radii.full },
});
