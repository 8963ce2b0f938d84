import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RequestNotice } from '../../components/RequestNotice';
import { SegmentedControl } from '../../components/SegmentedControl';
import { BreakdownStats } from '../../components/stats/BreakdownStats';
import { LockedStats } from '../../components/stats/LockedStats';
import { OverallStats } from '../../components/stats/OverallStats';
import { StatsSkeleton } from '../../components/stats/StatsSkeleton';
import { Text } from '../../components/Text';
import type { Dilemma } from '../../domain/catalog';
import { getOverallPercentages, groupStatsEntries } from '../../domain/statsGroups';
import { getQueryFailure, useGetStatsQuery } from '../../store';
import { spacing } from '../../theme';

const VIEWS = ['all', 'age', 'country'] as const;

interface StatsPanelProps {
  dilemma: Dilemma;
  chosenOptionId: string;
}

export function StatsPanel({ dilemma: { id, options }, chosenOptionId }: StatsPanelProps) {
  const { t } = useTranslation();
  const [view, setView] = useState<(typeof VIEWS)[number]>('all');
  const breakdown = view === 'all' ? undefined : view;
  // `data` keeps the previous view's response, so the total and the control stay during a switch.
  const { data, currentData, error, isFetching, refetch } = useGetStatsQuery({
    dilemmaId: id,
    by: breakdown,
  });
  const failure = isFetching ? null : getQueryFailure(error);

  if (data && 'locked' in data) {
    return <LockedStats total={data.total} />;
  }

  function renderFigures() {
    if (!currentData || 'locked' in currentData) {
      return failure ? (
        <RequestNotice
          failure={failure}
          errorMessage={t('stats.loadFailed')}
          onRetry={() => void refetch()}
        />
      ) : (
        <StatsSkeleton rowCount={options.length} />
      );
    }
    return breakdown ? (
      <BreakdownStats
        breakdown={breakdown}
        options={options}
        chosenOptionId={chosenOptionId}
        groups={groupStatsEntries(currentData.groups)}
      />
    ) : (
      <OverallStats
        options={options}
        chosenOptionId={chosenOptionId}
        percentages={getOverallPercentages(currentData) ?? {}}
      />
    );
  }

  return (
    <>
      <View style={styles.header}>
        <Text role="heading" variant="subheading">
          {t('stats.title')}
        </Text>
        {data && (
          <Text variant="caption" color="textSecondary">
            {t('stats.voteCount', { count: data.total })}
          </Text>
        )}
      </View>
      {data && (
        <SegmentedControl
          label={t('stats.breakdownLabel')}
          options={VIEWS.map((value) => ({ value, label: t(`stats.breakdowns.${value}`) }))}
          value={view}
          onChange={setView}
        />
      )}
      {renderFigures()}
    </>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
});
