import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '../../theme';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

interface CheckboxFieldProps {
  name: string;
  label: string;
  hint: string;
}

export function CheckboxField({ name, label, hint }: CheckboxFieldProps) {
  const { value: isChecked, onChange } = useController<Record<string, boolean>>({ name }).field;
  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      accessibilityHint={hint}
      aria-checked={isChecked}
      onPress={() => onChange(!isChecked)}
      style={styles.row}
    >
      <Icon
        name={isChecked ? 'checkbox-marked' : 'checkbox-blank-outline'}
        color={isChecked ? 'accent' : 'outline'}
        size={26}
      />
      <View style={styles.text}>
        <Text>{label}</Text>
        <Text variant="caption" color="textSecondary">
          {hint}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  text: { flex: 1 },
});
