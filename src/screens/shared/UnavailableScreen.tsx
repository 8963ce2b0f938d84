import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { selectCatalogSync, useAppSelector } from '../../store';
import { CatalogSyncPlaceholder } from './CatalogSyncPlaceholder';
import { ScreenHeader } from './ScreenHeader';
import { useBrowseAction } from './useBrowseAction';

interface UnavailableScreenProps {
  heading: string;
  /** False when the cached catalog lacks the id, in which case a sync may still deliver it. */
  isRetired: boolean;
}

function UnavailableContent({ heading, isRetired }: UnavailableScreenProps) {
  const { t } = useTranslation();
  const { status } = useAppSelector(selectCatalogSync);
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
  return <CatalogSyncPlaceholder />;
}

/** Replaces a screen whose title, dilemma or concept is not in the published catalog. */
export function UnavailableScreen(props: UnavailableScreenProps) {
  return (
    <Screen header={<ScreenHeader />}>
      <UnavailableContent {...props} />
    </Screen>
  );
}
