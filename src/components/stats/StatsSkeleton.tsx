import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import { Skeleton, SkeletonBlock } from '../Skeleton';

export function StatsSkeleton({ rowCount }: { rowCount: number }) {
  return (
    <Skeleton isFocusable={false} style={styles.rows}>
      {Array.from({ length: rowCount }, (_, index) => (
        <View key={index} style={styles.row}>
          <SkeletonBlock width="60%" height={14} />
          <SkeletonBlock height={8} />
        </View>
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({ rows: { gap: spacing.lg }, row: { gap: spacing.sm } });
