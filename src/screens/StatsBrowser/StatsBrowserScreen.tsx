import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ChipGroup } from '../../components/ChipGroup';
import { EmptyState } from '../../components/EmptyState';
import { List } from '../../components/List';
import { RequestNotice } from '../../components/RequestNotice';
import { Screen } from '../../components/Screen';
import { getOverallPercentages } from '../../domain/statsGroups';
import { sortStatsRows, STATS_ORDERS, type StatsOrder } from '../../domain/statsOrder';
import {
  getQueryFailure,
  selectCountedAnswers,
  useAppSelector,
  useGetMyStatsQuery,
  type CountedAnswer,
} from '../../store';
import { ScreenHeader } from '../shared/ScreenHeader';
import { useBrowseAction } from '../shared/useBrowseAction';
import { BreakdownSheet } from './BreakdownSheet';
import { StatsRow } from './StatsRow';

export function StatsBrowserScreen() {
  const { t } = useTranslation();
  const answers = useAppSelector(selectCountedAnswers);
  const { data, error, isFetching, refetch } = useGetMyStatsQuery();
  const failure = isFetching ? null : getQueryFailure(error);
  const [order, setOrder] = useState<StatsOrder>('recent');
  const [openAnswer, setOpenAnswer] = useState<CountedAnswer | null>(null);
  const browseAction = useBrowseAction();

  const rows = useMemo(() => {
    const recentRows = answers.map((answer) => {
      const stats = data?.[answer.dilemma.id];
      const percentages = getOverallPercentages(stats);
      return { answer, stats, percentages, chosenOptionId: answer.option.id };
    });
    return sortStatsRows(recentRows, order);
  }, [answers, data, order]);

  const listHeader = (
    <>
      {data && (
        <ChipGroup
          label={t('stats.browser.orderLabel')}
          overflow="scroll"
          options={STATS_ORDERS.map((value) => ({
            value,
            label: t(`stats.browser.orders.${value}`),
          }))}
          value={order}
          onChange={setOrder}
        />
      )}
      {failure && (
        <RequestNotice
          failure={failure}
          errorMessage={t('stats.loadFailed')}
          onRetry={() => void refetch()}
        />
      )}
    </>
  );

  return (
    <Screen header={<ScreenHeader title={t('stats.browser.title')} />} isScrollable={false}>
      <List
        data={rows}
        keyExtractor={({ answer }) => answer.dilemma.id}
        ListHeaderComponent={listHeader}
        ListEmptyComponent={
          <EmptyState icon="poll" title={t('profile.empty')} action={browseAction} />
        }
        renderItem={({ item: { answer, stats } }) => (
          <StatsRow
            answer={answer}
            stats={stats}
            isLoading={isFetching}
            onPress={() => setOpenAnswer(answer)}
          />
        )}
      />
      {openAnswer && <BreakdownSheet answer={openAnswer} onClose={() => setOpenAnswer(null)} />}
    </Screen>
  );
}
