import { useScrollToTop } from '@react-navigation/native';
import { memo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type ScrollView } from 'react-native';

import { Banner } from '../../components/Banner';
import { Glow } from '../../components/Glow';
import { SHARE_ICON } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { LargeTitle } from '../../components/LargeTitle';
import { Screen } from '../../components/Screen';
import { listLeanings } from '../../domain/archetypes';
import type { Profile } from '../../domain/profile';
import { useStackNavigation } from '../../navigation/useStackNavigation';
import { selectIsAwaitingCatalog, useAppSelector } from '../../store';
import { ArchetypeSummary } from './ArchetypeSummary';
import { AxisBars } from './AxisBars';
import { ProfileDetails } from './ProfileDetails';

export const ProfileContent = memo(function ProfileContent({ profile }: { profile: Profile }) {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const isAwaitingCatalog = useAppSelector(selectIsAwaitingCatalog);
  const scrollRef = useRef<ScrollView>(null);
  useScrollToTop(scrollRef);
  const [strongestPole] = listLeanings(profile.scores);
  return (
    <Screen
      scrollRef={scrollRef}
      collapsedTitle={t('common.tabs.Profile')}
      backdrop={<Glow color={strongestPole ?? 'accent'} diameter={480} style={styles.glow} />}
    >
      <LargeTitle title={t('common.tabs.Profile')}>
        <IconButton
          icon={SHARE_ICON}
          label={t('profile.share.title')}
          onPress={() => navigation.navigate('ShareProfile')}
        />
      </LargeTitle>
      {isAwaitingCatalog && <Banner icon="sync" message={t('profile.incomplete')} />}
      <ArchetypeSummary profile={profile} />
      <AxisBars scores={profile.scores} />
      <ProfileDetails profile={profile} />
    </Screen>
  );
});

const styles = StyleSheet.create({ glow: { top: -120, right: -180 } });
