import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/Banner';
import { selectCatalogSync, selectIsOnline, syncCatalog, useAppSelector } from '../../store';
import { useThunk } from '../shared/useThunk';

/** States why the listed titles may be out of date. Without titles, `EmptyCatalog` shows a failure. */
export function SyncBanner({ hasTitles }: { hasTitles: boolean }) {
  const { t } = useTranslation();
  const isOnline = useAppSelector(selectIsOnline);
  const hasSyncFailed = useAppSelector((state) => selectCatalogSync(state).status === 'failed');
  const [retrySync] = useThunk(syncCatalog);
  if (!isOnline) {
    return <Banner icon="cloud-off-outline" message={t('home.offline')} />;
  }
  if (!hasTitles || !hasSyncFailed) {
    return null;
  }
  return (
    <Banner
      icon="cloud-alert-outline"
      message={t('home.syncFailed')}
      action={{ label: t('common.retry'), onPress: () => retrySync() }}
    />
  );
}
