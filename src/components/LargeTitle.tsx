import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '../theme';
import { Text } from './Text';

/** The heading of a tab. `children` are its trailing actions. */
export function LargeTitle({ title, children }: PropsWithChildren<{ title: string }>) {
  return (
    <View style={styles.row}>
      <Text role="heading" variant="display" style={styles.title}>
        {title}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    columnGap: spacing.sm,
    marginTop: spacing.sm,
  },
  title: { flexGrow: 1 },
});
