import { View } from 'react-native';

import { createThemedStyles, radii } from '../theme';
import { Icon } from './Icon';
import { Text } from './Text';

interface MarkerProps {
  /** An option letter or a position in a list. */
  label: string;
  isChecked: boolean;
}

/** Decorative: the enclosing control reports the checked state. */
export function Marker({ label, isChecked }: MarkerProps) {
  const styles = useStyles();
  return (
    <View aria-hidden style={[styles.marker, isChecked && styles.checked]}>
      {isChecked ? (
        <Icon name="check" size={16} color="onAccent" />
      ) : (
        <Text variant="captionStrong" color="textSecondary" maxFontSizeMultiplier={1.4}>
          {label}
        </Text>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  marker: {
    width: 28,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radii.full,
  },
  checked: { borderColor: colors.accent, backgroundColor: colors.accent },
}));
