import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { COUNTRIES, useLocale } from '../../i18n';
import { SearchSheet, type SelectionSheetProps } from '../SearchSheet';

export function CountrySheet(props: SelectionSheetProps) {
  const { t } = useTranslation();
  const locale = useLocale();
  const options = useMemo(
    () =>
      COUNTRIES.map((country) => ({
        value: country.code,
        label: country[locale],
        searchTexts: [country.en, country.ru, ...country.aliases],
      })),
    [locale],
  );
  return (
    <SearchSheet
      title={t('demographics.country')}
      placeholder={t('demographics.searchCountries')}
      options={options}
      nullLabel={t('demographics.notStated')}
      emptyNotice={{ icon: 'earth-off', message: t('demographics.noCountries') }}
      {...props}
    />
  );
}
