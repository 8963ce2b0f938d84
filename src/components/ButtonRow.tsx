import { Children, type PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing, useIsNarrowLayout } from '../theme';

/** Lays buttons out side by side, and wraps them when their labels do not fit on one line. */
export function ButtonRow({ children }: PropsWithChildren) {
  const minWidth = useIsNarrowLayout() ? '40%' : '47%';
  return (
    <View style={styles.row}>
      {Children.map(
        children,
        (child) => child && <View style={[styles.cell, { minWidth }]}>{child}</View>,
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  cell: { flexGrow: 1, flexShrink: 1 },
});
