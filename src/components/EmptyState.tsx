import { StyleSheet, View } from 'react-native';

import { spacing } from '../theme';
import { Button, type ButtonProps } from './Button';
import type { IconName } from './Icon';
import { Illustration } from './Illustration';
import { Text } from './Text';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message?: string;
  action?: ButtonProps;
}

export function EmptyState({ icon, title, message, action }: EmptyStateProps) {
  return (
    <View style={styles.container}>
      <Illustration icon={icon} />
      <Text role="heading" variant="heading" isCentered>
        {title}
      </Text>
      {message !== undefined && (
        <Text color="textSecondary" isCentered>
          {message}
        </Text>
      )}
      {action && (
        <View style={styles.action}>
          <Button {...action} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xxl,
  },
  action: { minWidth: 220, maxWidth: '100%', marginTop: spacing.md },
});
