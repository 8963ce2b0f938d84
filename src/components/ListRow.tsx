import { StyleSheet, View } from 'react-native';

import { sizes, spacing, useIsCompactLayout } from '../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ListRowProps {
  icon: IconName;
  label: string;
  description?: string;
  isDestructive?: boolean;
  /** Without a handler, the row is static text. */
  onPress?: () => void;
}

export function ListRow({ icon, label, description, isDestructive, onPress }: ListRowProps) {
  const isCompact = useIsCompactLayout();
  const content = (
    <>
      {!isCompact && (
        <Icon name={icon} size={22} color={isDestructive ? 'error' : 'textSecondary'} />
      )}
      <View style={styles.text}>
        <Text color={isDestructive ? 'error' : 'text'}>{label}</Text>
        {description !== undefined && (
          <Text variant="label" color="textSecondary">
            {description}
          </Text>
        )}
      </View>
    </>
  );
  if (!onPress) {
    return (
      <View accessible style={styles.row}>
        {content}
      </View>
    );
  }
  return (
    <Touchable role="button" onPress={onPress} style={styles.row}>
      {content}
      <Icon name="chevron-right" size={20} color="textSecondary" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  text: { flex: 1 },
});
