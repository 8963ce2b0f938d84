import { View } from 'react-native';

import { createThemedStyles, radii } from '../../theme';
import type { OverallStatsProps } from './OverallStats';

/** One segment per option, the user's own in the accent color. Adjacent text states the figure. */
export function StackedBar({ options, chosenOptionId, percentages }: OverallStatsProps) {
  const styles = useStyles();
  return (
    <View style={styles.bar}>
      {options.map(({ id }) => (
        <View
          key={id}
          style={[
            styles.segment,
            id === chosenOptionId && styles.chosen,
            { flexGrow: percentages[id] },
          ]}
        />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: { flexDirection: 'row', gap: 3 },
  segment: { minWidth: 3, height: 8, borderRadius: radii.full, backgroundColor: colors.border },
  chosen: { backgroundColor: colors.accent },
}));
