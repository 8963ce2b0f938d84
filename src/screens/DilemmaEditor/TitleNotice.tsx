import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/Banner';
import type { CuratorTitle } from '../../domain/curator/content';
import { useLocale } from '../../i18n';
import { useStackNavigation } from '../../navigation/useStackNavigation';
import { describeMissingFields } from '../shared/curator/describeMissingFields';

/** Explains why the state of `title` keeps its dilemmas from players. */
export function TitleNotice({ title }: { title: CuratorTitle }) {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const fields = describeMissingFields(t, useLocale(), title.missingFields);
  const isRetired = title.status === 'retired';
  if (!isRetired && fields === '') {
    return null;
  }
  return (
    <Banner
      icon="information-outline"
      message={isRetired ? t('curator.titleRetired') : t('curator.titleNeeds', { fields })}
      action={{
        label: t('curator.openTitle'),
        onPress: () => navigation.popTo('TitleEditor', { titleId: title.id }),
      }}
    />
  );
}
