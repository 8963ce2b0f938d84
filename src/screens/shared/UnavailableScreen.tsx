import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { Skeleton, SkeletonBlock } from '../../components/Skeleton';
import { describeFailure } from '../../i18n';
import { selectCatalogSync, syncCatalog, useAppDispatch, useAppSelector } from '../../store';
import { radii, spacing } from '../../theme';
import { ScreenHeader } from './ScreenHeader';
import { useBrowseAction } from './useBrowseAction';

interface UnavailableScreenProps {
  heading: string;
  /** False when the cached catalog lacks the id, in which case a sync may still deliver it. */
  isRetired: boolean;
}

function UnavailableContent({ heading, isRetired }: UnavailableScreenProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { status, failure } = useAppSelector(selectCatalogSync);
  const browseAction = useBrowseAction();

  if (isRetired || status === 'succeeded') {
    return (
      <EmptyState
        icon="movie-open-off-outline"
        title={heading}
        message={t('title.unavailable.message')}
        action={browseAction}
      />
    );
  }
  if (failure) {
    return (
      <EmptyState
        icon="cloud-off-outline"
        title={t('title.unavailable.notDownloaded')}
        message={describeFailure(t, failure)}
        action={{ label: t('common.retry'), onPress: () => void dispatch(syncCatalog()) }}
      />
    );
  }
  return (
    <Skeleton style={styles.skeleton}>
      <SkeletonBlock width="60%" height={32} />
      <SkeletonBlock height={160} borderRadius={radii.card} />
      <SkeletonBlock height={68} borderRadius={radii.card} />
      <SkeletonBlock height={68} borderRadius={radii.card} />
    </Skeleton>
  );
}

/** Replaces a screen whose title, dilemma or concept is not in the published catalog. */
export function UnavailableScreen(props: UnavailableScreenProps) {
  return (
    <Screen header={<ScreenHeader />}>
      <UnavailableContent {...props} />
    </Screen>
  );
}

const styles = StyleSheet.create({ skeleton: { gap: spacing.md } });
