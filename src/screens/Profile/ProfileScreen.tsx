import { useDeferredValue } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/EmptyState';
import { LargeTitle } from '../../components/LargeTitle';
import { Screen } from '../../components/Screen';
import { selectProfile, useAppSelector } from '../../store';
import { CatalogSyncPlaceholder } from '../shared/CatalogSyncPlaceholder';
import { useBrowseAction } from '../shared/useBrowseAction';
import { ProfileContent } from './ProfileContent';
import { useProfileSync } from './useProfileSync';

export function ProfileScreen() {
  const { t } = useTranslation();
  const profile = useAppSelector(selectProfile);
  // This tab is hidden during a vote, so its update must not delay Result.
  const deferredProfile = useDeferredValue(profile);
  const { isAwaitingCatalog } = useProfileSync();
  const browseAction = useBrowseAction();

  if (deferredProfile.answerCount > 0) {
    return <ProfileContent profile={deferredProfile} />;
  }
  return (
    <Screen>
      <LargeTitle title={t('common.tabs.Profile')} />
      {isAwaitingCatalog || profile.answerCount > 0 ? (
        <CatalogSyncPlaceholder />
      ) : (
        <EmptyState icon="drama-masks" title={t('profile.empty')} action={browseAction} />
      )}
    </Screen>
  );
}
