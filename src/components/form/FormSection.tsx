import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import { Text } from '../Text';

interface FormSectionProps extends PropsWithChildren {
  title: string;
  description?: string;
}

export function FormSection({ title, description, children }: FormSectionProps) {
  return (
    <View style={styles.section}>
      <View style={styles.heading}>
        <Text role="heading" variant="heading">
          {title}
        </Text>
        {description !== undefined && (
          <Text variant="label" color="textSecondary">
            {description}
          </Text>
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.lg, marginBottom: spacing.lg },
  heading: { gap: spacing.xs },
});
