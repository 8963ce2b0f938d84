import { useScrollToTop } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type ScrollView } from 'react-native';

import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { Glow } from '../../components/Glow';
import { SHARE_ICON } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { LargeTitle } from '../../components/LargeTitle';
import { AxisBar } from '../../components/profile/AxisBar';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { listLeanings } from '../../domain/archetypes';
import { AXES } from '../../domain/axes';
import { useStackNavigation } from '../../navigation/useStackNavigation';
import { selectProfile, useAppSelector } from '../../store';
import { spacing } from '../../theme';
import { CatalogSyncPlaceholder } from '../shared/CatalogSyncPlaceholder';
import { useBrowseAction } from '../shared/useBrowseAction';
import { ArchetypeSummary } from './ArchetypeSummary';
import { ChallengeFilms } from './ChallengeFilms';
import { Comparisons } from './Comparisons';
import { HistoryCard } from './HistoryCard';
import { useProfileSync } from './useProfileSync';

export function ProfileScreen() {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const profile = useAppSelector(selectProfile);
  const { isAwaitingCatalog } = useProfileSync();
  const browseAction = useBrowseAction();
  const scrollRef = useRef<ScrollView>(null);
  useScrollToTop(scrollRef);

  if (profile.answerCount === 0) {
    return (
      <Screen>
        <LargeTitle title={t('common.tabs.Profile')} />
        {isAwaitingCatalog ? (
          <CatalogSyncPlaceholder />
        ) : (
          <EmptyState icon="drama-masks" title={t('profile.empty')} action={browseAction} />
        )}
      </Screen>
    );
  }
  const [strongestPole] = listLeanings(profile.scores);
  return (
    <Screen
      scrollRef={scrollRef}
      backdrop={<Glow color={strongestPole ?? 'accent'} diameter={480} style={styles.glow} />}
    >
      <LargeTitle title={t('common.tabs.Profile')}>
        <IconButton
          icon={SHARE_ICON}
          label={t('profile.share.title')}
          onPress={() => navigation.navigate('ShareProfile')}
        />
      </LargeTitle>
      <ArchetypeSummary profile={profile} />
      <Card style={styles.bars}>
        {AXES.map((axis) => (
          <AxisBar
            key={axis}
            axis={axis}
            score={profile.scores[axis]}
            onPress={() => navigation.navigate('Axis', { axis })}
          />
        ))}
        <Text variant="caption" color="textSecondary" isCentered>
          {t('profile.axisHint')}
        </Text>
      </Card>
      <HistoryCard />
      <Comparisons />
      <ChallengeFilms profile={profile} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  glow: { top: -120, right: -180 },
  bars: { gap: spacing.sm },
});
