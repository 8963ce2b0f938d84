import { useTranslation } from 'react-i18next';

import { Notice } from '../../components/Notice';
import { formatOverallPercentage } from '../../components/stats/formatPercentage';
import { StackedBar } from '../../components/stats/StackedBar';
import { StatsSkeleton } from '../../components/stats/StatsSkeleton';
import { Text } from '../../components/Text';
import type { Stats } from '../../domain/stats';
import { getOverallPercentages, UNLOCK_VOTE_COUNT } from '../../domain/statsGroups';
import type { CountedAnswer } from '../../store';
import { DilemmaCard } from '../shared/DilemmaCard';

interface StatsRowProps {
  answer: CountedAnswer;
  stats: Stats | undefined;
  isLoading: boolean;
  onPress: () => void;
}

export function StatsRow({
  answer: { dilemma, title, option },
  stats,
  isLoading,
  onPress,
}: StatsRowProps) {
  const { t } = useTranslation();
  const percentages = getOverallPercentages(stats);
  return (
    <DilemmaCard dilemma={dilemma} title={title} onPress={onPress}>
      {!stats && isLoading && <StatsSkeleton rowCount={1} />}
      {stats && !percentages && (
        <Notice
          icon="lock-outline"
          message={t('stats.locked', { threshold: UNLOCK_VOTE_COUNT, total: stats.total })}
        />
      )}
      {stats && percentages && (
        <>
          <StackedBar
            options={dilemma.options}
            chosenOptionId={option.id}
            percentages={percentages}
          />
          <Text variant="label" color="textSecondary">
            <Text variant="labelStrong">
              {t('stats.browser.agreement', {
                percentage: formatOverallPercentage(percentages[option.id] ?? 0, true),
              })}
            </Text>
            {` · ${t('stats.voteCount', { count: stats.total })}`}
          </Text>
        </>
      )}
    </DilemmaCard>
  );
}
