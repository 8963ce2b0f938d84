import { StyleSheet, View } from 'react-native';

import { spacing, type ColorName } from '../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface OverlineProps {
  label: string;
  icon?: IconName;
  color?: ColorName;
}

/** The small capitalized heading of a card or a section. */
export function Overline({ label, icon, color = 'textSecondary' }: OverlineProps) {
  return (
    <View style={styles.row}>
      {icon && <Icon name={icon} size={16} color={color} />}
      <Text role="heading" variant="overline" color={color} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  label: { flexShrink: 1 },
});
