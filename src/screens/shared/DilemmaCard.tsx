import type { PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';

import { TouchableCard } from '../../components/Card';
import { useStackNavigation } from '../../navigation/useStackNavigation';
import { spacing } from '../../theme';
import { DilemmaSummary, type DilemmaSummaryProps } from './DilemmaSummary';

interface DilemmaCardProps extends PropsWithChildren<DilemmaSummaryProps> {
  /** The default opens the dilemma. */
  onPress?: () => void;
}

/** A row of a list of dilemmas from several titles. */
export function DilemmaCard({ onPress, children, ...summaryProps }: DilemmaCardProps) {
  const navigation = useStackNavigation();
  const dilemmaId = summaryProps.dilemma.id;
  return (
    <TouchableCard
      role="button"
      onPress={onPress ?? (() => navigation.navigate('Dilemma', { dilemmaId }))}
      style={styles.card}
    >
      <DilemmaSummary {...summaryProps} />
      {children}
    </TouchableCard>
  );
}

const styles = StyleSheet.create({ card: { gap: 10, marginTop: spacing.sm, padding: 14 } });
