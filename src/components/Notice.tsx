import { StyleSheet, View } from 'react-native';

import { sizes, spacing, useIsCompactLayout, type ColorName } from '../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface NoticeProps {
  icon: IconName;
  iconColor?: ColorName;
  message: string;
  action?: { label: string; onPress: () => void };
}

/** One line of status with an optional action, for use inside a card. */
export function Notice({ icon, iconColor = 'textSecondary', message, action }: NoticeProps) {
  const isCompact = useIsCompactLayout();
  return (
    <View style={isCompact ? styles.column : styles.row}>
      <Icon name={icon} size={20} color={iconColor} />
      <Text variant="label" style={!isCompact && styles.message}>
        {message}
      </Text>
      {action && (
        <Touchable role="button" onPress={action.onPress} style={styles.action}>
          <Text variant="labelStrong" color="accent">
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 40, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  column: { gap: spacing.xs, paddingVertical: spacing.md },
  message: { flex: 1, paddingVertical: spacing.sm },
  action: { minWidth: sizes.touchTarget, minHeight: sizes.touchTarget, justifyContent: 'center' },
});
