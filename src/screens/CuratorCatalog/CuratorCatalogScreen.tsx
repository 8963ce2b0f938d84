import { useTranslation } from 'react-i18next';

import { Screen } from '../../components/Screen';
import type { ScreenProps } from '../../navigation/types';
import { CatalogFallbackScreen } from '../shared/curator/CatalogFallbackScreen';
import { useCuratorCatalog } from '../shared/curator/useCuratorCatalog';
import { ScreenHeader } from '../shared/ScreenHeader';
import { CatalogList } from './CatalogList';

export function CuratorCatalogScreen({ navigation }: ScreenProps<'CuratorCatalog'>) {
  const { t } = useTranslation();
  const query = useCuratorCatalog({ refetchesOnMount: true });
  if (!query.catalog) {
    return <CatalogFallbackScreen query={query} />;
  }
  const addAction = {
    label: t('home.addTitle'),
    onPress: () => navigation.navigate('TitleEditor', {}),
  };
  return (
    <Screen
      header={<ScreenHeader title={t('settings.editor')} action={{ icon: 'plus', ...addAction }} />}
      isScrollable={false}
    >
      <CatalogList
        catalog={query.catalog}
        hasRefreshFailed={query.failure !== null}
        addAction={addAction}
        onRefresh={query.refetch}
      />
    </Screen>
  );
}
