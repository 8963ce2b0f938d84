import { StyleSheet, View } from 'react-native';

import { POSTER_HEIGHT_RATIO } from '../../components/poster/Poster';
import { Skeleton, SkeletonBlock } from '../../components/Skeleton';
import { spacing } from '../../theme';
import { COLUMN_GAP, useGridLayout } from './useGridLayout';

const ROW_COUNT = 3;

export function GridSkeleton() {
  const { columnCount, posterWidth } = useGridLayout();
  return (
    <Skeleton style={styles.grid}>
      {Array.from({ length: columnCount * ROW_COUNT }, (_, index) => (
        <View key={index} style={[styles.cell, { width: Math.floor(posterWidth) }]}>
          <SkeletonBlock height={posterWidth * POSTER_HEIGHT_RATIO} />
          <SkeletonBlock width="85%" height={12} />
          <SkeletonBlock width="55%" height={10} />
        </View>
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  cell: { gap: spacing.sm, marginHorizontal: COLUMN_GAP / 2, marginBottom: spacing.xl },
});
