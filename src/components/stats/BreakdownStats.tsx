import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { DilemmaOption } from '../../domain/catalog';
import type { StatsBreakdown } from '../../domain/stats';
import { UNLOCK_VOTE_COUNT, type StatsGroup } from '../../domain/statsGroups';
import { formatAgeBand, getCountryName, getOptionLetter, useLocale } from '../../i18n';
import { spacing, useIsCompactLayout } from '../../theme';
import { Divider } from '../Divider';
import { Notice } from '../Notice';
import { ProgressBar } from '../ProgressBar';
import { Text } from '../Text';
import { OptionLabel } from './OptionLabel';

interface BreakdownStatsProps {
  breakdown: StatsBreakdown;
  options: readonly DilemmaOption[];
  chosenOptionId: string;
  groups: readonly StatsGroup[];
}

/** One row per group and one column per option, followed by the key to the option letters. */
export function BreakdownStats({
  breakdown,
  options,
  chosenOptionId,
  groups,
}: BreakdownStatsProps) {
  const { t } = useTranslation();
  const locale = useLocale();
  const isCompact = useIsCompactLayout();
  const layoutStyle = isCompact ? styles.group : styles.row;

  function getGroupName(key: string): string {
    if (key === 'other') return t('stats.other');
    if (key === 'unknown') return t('demographics.notStated');
    return breakdown === 'age' ? formatAgeBand(key) : getCountryName(key, locale);
  }

  if (groups.length === 0) {
    return (
      <Notice icon="incognito" message={t('stats.noGroups', { threshold: UNLOCK_VOTE_COUNT })} />
    );
  }
  return (
    <>
      {groups.map(({ key, percentages }) => (
        <View key={key} accessible style={styles.group}>
          <Text variant="labelStrong">{getGroupName(key)}</Text>
          <View style={layoutStyle}>
            {options.map(({ id }, index) => {
              const isChosen = id === chosenOptionId;
              const percentage = percentages[id] ?? 0;
              return (
                <View key={id} style={[styles.cell, !isCompact && styles.fill]}>
                  <ProgressBar percentage={percentage} color={isChosen ? 'accent' : 'outline'} />
                  <Text
                    variant={isChosen ? 'captionStrong' : 'caption'}
                    color={isChosen ? 'accent' : 'textSecondary'}
                  >
                    {`${getOptionLetter(index, locale)} · ${percentage}%`}
                  </Text>
                </View>
              );
            })}
          </View>
        </View>
      ))}
      <Divider />
      {options.map((option, index) => (
        <View key={option.id} accessible style={layoutStyle}>
          <Text
            variant="labelStrong"
            color={option.id === chosenOptionId ? 'accent' : 'textSecondary'}
          >
            {getOptionLetter(index, locale)}
          </Text>
          <OptionLabel option={option} isChosen={option.id === chosenOptionId} />
        </View>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  group: { gap: 6 },
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md },
  cell: { gap: spacing.xs },
  fill: { flex: 1 },
});
