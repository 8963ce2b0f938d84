import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../components/Card';
import { Notice, type NoticeProps } from '../../components/Notice';
import { RequestNotice } from '../../components/RequestNotice';
import { Skeleton, SkeletonBlock } from '../../components/Skeleton';
import { Text } from '../../components/Text';
import { listLeanings, UNLOCK_ANSWER_COUNT } from '../../domain/archetypes';
import type { Profile } from '../../domain/profile';
import { getQueryFailure, useGetRecommendationsQuery } from '../../store';
import { spacing } from '../../theme';
import { RecommendationRow } from './RecommendationRow';

function RecommendationsSkeleton() {
  return (
    <Skeleton style={styles.list}>
      {[0, 1, 2].map((index) => (
        <View key={index} style={styles.skeletonRow}>
          <SkeletonBlock width={44} height={66} />
          <View style={styles.list}>
            <SkeletonBlock width={120} height={14} />
            <SkeletonBlock width={170} height={12} />
          </View>
        </View>
      ))}
    </Skeleton>
  );
}

function Recommendations() {
  const { t } = useTranslation();
  const { data, error, isFetching, refetch } = useGetRecommendationsQuery();
  const failure = isFetching ? null : getQueryFailure(error);
  // After a failure, the last response may describe a profile that has since changed.
  if (failure) {
    return (
      <Card style={styles.notice}>
        <RequestNotice
          failure={failure}
          errorMessage={t('profile.challenges.loadFailed')}
          onRetry={() => void refetch()}
        />
      </Card>
    );
  }
  if (!data) {
    return <RecommendationsSkeleton />;
  }
  if (data.length === 0) {
    return <NoticeCard icon="trophy-outline" message={t('profile.challenges.exhausted')} />;
  }
  return data.map((item) => <RecommendationRow key={item.titleId} recommendation={item} />);
}

function NoticeCard(props: NoticeProps) {
  return (
    <Card style={styles.notice}>
      <Notice {...props} />
    </Card>
  );
}

export const ChallengeFilms = memo(function ChallengeFilms({ profile }: { profile: Profile }) {
  const { t } = useTranslation();

  function renderContent() {
    if (profile.answerCount < UNLOCK_ANSWER_COUNT) {
      const message = t('profile.challenges.locked', { threshold: UNLOCK_ANSWER_COUNT });
      return <NoticeCard icon="lock-outline" message={message} />;
    }
    if (listLeanings(profile.scores).length === 0) {
      return <NoticeCard icon="scale-balance" message={t('profile.challenges.balanced')} />;
    }
    return <Recommendations />;
  }

  return (
    <View style={[styles.list, styles.section]}>
      <Text role="heading" variant="heading">
        {t('profile.challenges.title')}
      </Text>
      {renderContent()}
    </View>
  );
});

const styles = StyleSheet.create({
  section: { marginTop: spacing.md },
  list: { gap: spacing.sm },
  notice: { paddingVertical: spacing.sm },
  skeletonRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
});
