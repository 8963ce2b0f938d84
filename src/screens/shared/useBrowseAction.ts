import { useTranslation } from 'react-i18next';

import type { ButtonProps } from '../../components/Button';
import { useStackNavigation } from '../../navigation/useStackNavigation';

/** Returns the action that leads from an empty state back to the catalog. */
export function useBrowseAction(): ButtonProps {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  return {
    label: t('common.browseTitles'),
    onPress: () => navigation.popTo('Tabs', { screen: 'Home' }),
  };
}
