import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ContentText } from '../../../components/ContentText';
import { Divider } from '../../../components/Divider';
import { Text } from '../../../components/Text';
import type { GroupGame } from '../../../domain/groupGame';
import {
  findMostDivisiveRounds,
  findMostSimilarPlayers,
  findTopOutliers,
  groupPlayersByOption,
} from '../../../domain/groupGameResults';
import { spacing } from '../../../theme';
import { PlayerGroup } from '../players/PlayerGroup';
import type { RoundProps } from '../round/types';
import { useRoundHeading } from '../useRoundHeading';
import { SummaryCard } from './SummaryCard';

export function SimilarPlayersCard({ game }: { game: GroupGame }) {
  const { t } = useTranslation();
  const { groups, matchCount } = findMostSimilarPlayers(game);

  function describeMatches() {
    const roundCount = game.rounds.length;
    if (matchCount === 0) return t('groupGame.summary.similar.nobody');
    if (matchCount === roundCount) return t('groupGame.summary.similar.always');
    return t('groupGame.summary.similar.matches', { number: matchCount, count: roundCount });
  }

  return (
    <SummaryCard
      icon="account-multiple-outline"
      title={t('groupGame.summary.similar.title')}
      isTie={groups.length > 1}
    >
      {groups.map((playerIndexes, groupIndex) => (
        <Fragment key={playerIndexes.join()}>
          {groupIndex > 0 && <Divider />}
          <PlayerGroup game={game} playerIndexes={playerIndexes} />
        </Fragment>
      ))}
      <Text variant="prose">{describeMatches()}</Text>
    </SummaryCard>
  );
}

export function OutliersCard({ game }: { game: GroupGame }) {
  const { t } = useTranslation();
  const { playerIndexes, roundCount } = findTopOutliers(game);
  return (
    <SummaryCard
      icon="account-star-outline"
      title={t('groupGame.summary.outliers.title')}
      isTie={playerIndexes.length > 1}
    >
      {roundCount > 0 && <PlayerGroup game={game} playerIndexes={playerIndexes} />}
      <Text variant="prose">
        {roundCount > 0
          ? t('groupGame.summary.outliers.count', { count: roundCount })
          : t('groupGame.summary.outliers.nobody')}
      </Text>
    </SummaryCard>
  );
}

function DivisiveRound({ game, round }: RoundProps) {
  const { t } = useTranslation();
  const heading = useRoundHeading(game, round);
  return (
    <View style={styles.round}>
      <ContentText value={heading} variant="subheading" />
      <View style={styles.groups}>
        {groupPlayersByOption(round).map((group, groupIndex) => (
          <Fragment key={group.join()}>
            {groupIndex > 0 && (
              <Text variant="caption" color="textSecondary">
                {t('groupGame.summary.divisive.versus')}
              </Text>
            )}
            <PlayerGroup game={game} playerIndexes={group} isCompact />
          </Fragment>
        ))}
      </View>
    </View>
  );
}

export function DivisiveRoundsCard({ game }: { game: GroupGame }) {
  const { t } = useTranslation();
  const rounds = findMostDivisiveRounds(game);
  return (
    <SummaryCard
      icon="call-split"
      title={t('groupGame.summary.divisive.title')}
      isTie={rounds.length > 1}
    >
      {rounds.map((round) => (
        <DivisiveRound key={round.dilemma.id} game={game} round={round} />
      ))}
      {rounds.length === 0 && <Text variant="prose">{t('groupGame.summary.divisive.none')}</Text>}
    </SummaryCard>
  );
}

const styles = StyleSheet.create({
  round: { gap: spacing.sm },
  groups: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
});
