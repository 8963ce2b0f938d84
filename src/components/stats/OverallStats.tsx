import { StyleSheet, View } from 'react-native';

import type { DilemmaOption } from '../../domain/catalog';
import type { PercentagesByOptionId } from '../../domain/statsGroups';
import { spacing, useIsCompactLayout } from '../../theme';
import { ProgressBar } from '../ProgressBar';
import { Text } from '../Text';
import { formatOverallPercentage } from './formatPercentage';
import { OptionLabel } from './OptionLabel';

export interface OverallStatsProps {
  options: readonly DilemmaOption[];
  chosenOptionId: string;
  percentages: PercentagesByOptionId;
}

export function OverallStats({ options, chosenOptionId, percentages }: OverallStatsProps) {
  const isCompact = useIsCompactLayout();
  return options.map((option) => {
    const isChosen = option.id === chosenOptionId;
    const percentage = percentages[option.id] ?? 0;
    return (
      <View key={option.id} accessible style={styles.option}>
        <View style={[styles.labels, !isCompact && styles.row]}>
          <OptionLabel option={option} isChosen={isChosen} />
          <Text variant="bodyStrong">{formatOverallPercentage(percentage, isChosen)}</Text>
        </View>
        <ProgressBar percentage={percentage} color={isChosen ? 'accent' : 'outline'} />
      </View>
    );
  });
}

const styles = StyleSheet.create({
  option: { gap: 6 },
  labels: { gap: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'flex-end' },
});
