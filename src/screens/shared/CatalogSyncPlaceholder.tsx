import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { EmptyState } from '../../components/EmptyState';
import { Skeleton, SkeletonBlock } from '../../components/Skeleton';
import { describeFailure } from '../../i18n';
import { selectCatalogSync, syncCatalog, useAppDispatch, useAppSelector } from '../../store';
import { radii, spacing } from '../../theme';

/** Replaces content that a running or failed catalog sync has not delivered yet. */
export function CatalogSyncPlaceholder() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { failure } = useAppSelector(selectCatalogSync);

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

const styles = StyleSheet.create({ skeleton: { gap: spacing.md } });
