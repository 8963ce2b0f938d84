import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/EmptyState';
import { describeFailure } from '../../i18n';
import { useStackNavigation } from '../../navigation/useStackNavigation';
import {
  selectCatalogSync,
  selectIsCurator,
  selectIsOnline,
  syncCatalog,
  useAppDispatch,
  useAppSelector,
} from '../../store';
import { GridSkeleton } from './GridSkeleton';

/** What Home shows while the phone has no published title. */
export function EmptyCatalog() {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const dispatch = useAppDispatch();
  const { status, failure } = useAppSelector(selectCatalogSync);
  const isOnline = useAppSelector(selectIsOnline);
  const isCurator = useAppSelector(selectIsCurator);
  const heading = { icon: 'movie-open-outline', title: t('home.empty.title') } as const;

  function refreshCatalog() {
    void dispatch(syncCatalog());
  }

  if (!isOnline) {
    return <EmptyState {...heading} message={t('home.empty.offline')} />;
  }
  if (failure) {
    return (
      <EmptyState
        icon="cloud-alert-outline"
        title={t('home.loadFailed')}
        message={describeFailure(t, failure)}
        action={{ label: t('common.retry'), onPress: refreshCatalog }}
      />
    );
  }
  if (status !== 'succeeded') {
    return <GridSkeleton />;
  }
  return isCurator ? (
    <EmptyState
      {...heading}
      message={t('home.empty.curator')}
      action={{ label: t('home.addTitle'), onPress: () => navigation.navigate('TitleEditor', {}) }}
    />
  ) : (
    <EmptyState
      {...heading}
      message={t('home.empty.online')}
      action={{ label: t('home.empty.refresh'), variant: 'secondary', onPress: refreshCatalog }}
    />
  );
}
