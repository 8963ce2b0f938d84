import { View } from 'react-native';

import { createThemedStyles, radii, sizes, spacing } from '../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  onPress: () => void;
  /** When set, the chip is a radio button. When omitted, it is an action. */
  isSelected?: boolean;
  icon?: IconName;
}

export function Chip({ label, onPress, isSelected, icon }: ChipProps) {
  const styles = useStyles();
  const isAction = isSelected === undefined;
  const unselectedColor = isAction ? 'text' : 'textSecondary';
  return (
    <Touchable
      role={isAction ? 'button' : 'radio'}
      aria-label={label}
      aria-checked={isSelected}
      onPress={onPress}
      style={styles.target}
    >
      <View style={[styles.chip, isSelected && styles.selected]}>
        {icon && <Icon name={icon} size={18} color={isSelected ? 'background' : 'accent'} />}
        <Text
          variant={isSelected === false ? 'label' : 'labelStrong'}
          color={isSelected ? 'background' : unselectedColor}
          style={styles.label}
        >
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  target: { minWidth: sizes.touchTarget, paddingVertical: spacing.xs },
  chip: {
    minHeight: sizes.touchTarget - 2 * spacing.xs,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: 14,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.full,
  },
  label: { flexShrink: 1 },
  selected: { borderColor: colors.text, backgroundColor: colors.text },
}));
