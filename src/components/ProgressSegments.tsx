import { View } from 'react-native';

import { createThemedStyles, radii } from '../theme';

interface ProgressSegmentsProps {
  completedCount: number;
  totalCount: number;
}

/** Decorative: adjacent text or the enclosing control states the same counts. */
export function ProgressSegments({ completedCount, totalCount }: ProgressSegmentsProps) {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      {Array.from({ length: totalCount }, (_, index) => (
        <View key={index} style={[styles.segment, index < completedCount && styles.completed]} />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row', gap: 3 },
  segment: { flex: 1, height: 3, borderRadius: radii.full, backgroundColor: colors.border },
  completed: { backgroundColor: colors.accent },
}));
