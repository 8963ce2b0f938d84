import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { EmptyState } from '../../../components/EmptyState';
import { Screen } from '../../../components/Screen';
import { Skeleton, SkeletonBlock } from '../../../components/Skeleton';
import { describeFailure } from '../../../i18n';
import { refreshAccount, useAppDispatch } from '../../../store';
import { radii, spacing } from '../../../theme';
import { ScreenHeader } from '../ScreenHeader';
import { useBrowseAction } from '../useBrowseAction';
import type { CuratorCatalogQuery } from './useCuratorCatalog';

const SKELETON_ROW_COUNT = 4;

function AccessRevoked() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const browseAction = useBrowseAction();
  // The refreshed account removes the editor's screens, so it is requested after this one closes.
  useEffect(() => () => void dispatch(refreshAccount()), [dispatch]);
  return (
    <EmptyState
      icon="lock-outline"
      title={t('curator.revoked.title')}
      message={t('curator.revoked.message')}
      action={browseAction}
    />
  );
}

function FallbackContent({ isForbidden, isFetching, failure, refetch }: CuratorCatalogQuery) {
  const { t } = useTranslation();
  if (isForbidden) {
    return <AccessRevoked />;
  }
  if (isFetching || !failure) {
    return (
      <Skeleton style={styles.skeleton}>
        <SkeletonBlock height={46} borderRadius={radii.field} />
        <SkeletonBlock width="70%" height={36} borderRadius={radii.full} />
        {Array.from({ length: SKELETON_ROW_COUNT }, (_, index) => (
          <SkeletonBlock key={index} height={72} borderRadius={radii.card} />
        ))}
      </Skeleton>
    );
  }
  const isOffline = failure.kind === 'offline';
  return (
    <EmptyState
      icon={isOffline ? 'cloud-off-outline' : 'alert-circle-outline'}
      title={t(isOffline ? 'curator.offline.title' : 'home.loadFailed')}
      message={isOffline ? t('curator.offline.message') : describeFailure(t, failure)}
      action={{ label: t('common.retry'), onPress: () => void refetch() }}
    />
  );
}

/** Replaces an editor screen while the curator's lists are loading or unavailable. */
export function CatalogFallbackScreen({ query }: { query: CuratorCatalogQuery }) {
  const { t } = useTranslation();
  return (
    <Screen header={<ScreenHeader title={t('settings.editor')} />}>
      <FallbackContent {...query} />
    </Screen>
  );
}

const styles = StyleSheet.create({ skeleton: { gap: spacing.md } });
