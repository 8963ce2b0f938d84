import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card } from '../../components/Card';
import { AxisBar } from '../../components/profile/AxisBar';
import { Text } from '../../components/Text';
import { AXES, type AxisValues } from '../../domain/axes';
import { useStackNavigation } from '../../navigation/useStackNavigation';
import { spacing } from '../../theme';

export function AxisBars({ scores }: { scores: AxisValues }) {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  // The tab mounts while it is hidden, and the bars grow on the first visit.
  const [wasFocused, setWasFocused] = useState(false);
  useFocusEffect(useCallback(() => setWasFocused(true), []));
  return (
    <Card style={styles.bars}>
      {AXES.map((axis) => (
        <AxisBar
          key={axis}
          axis={axis}
          score={scores[axis]}
          isCollapsed={!wasFocused}
          onPress={() => navigation.navigate('Axis', { axis })}
        />
      ))}
      <Text variant="caption" color="textSecondary" isCentered>
        {t('profile.axisHint')}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({ bars: { gap: spacing.sm } });
