import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { SearchSheet, type SelectionSheetProps } from '../../components/SearchSheet';
import { localizeField } from '../../domain/localizedText';
import { useLocale } from '../../i18n';
import { selectConcepts, useAppSelector } from '../../store';

export function ConceptSheet(props: SelectionSheetProps) {
  const { t } = useTranslation();
  const locale = useLocale();
  const concepts = useAppSelector(selectConcepts);
  const options = useMemo(
    () =>
      concepts.map((concept) => ({
        value: concept.id,
        label: localizeField(concept, 'name', locale).text,
        description: localizeField(concept, 'explanation', locale).text,
        searchTexts: [concept.nameEn, concept.nameRu],
      })),
    [concepts, locale],
  );
  const emptyMessage = t(concepts.length > 0 ? 'common.nothingFound' : 'curator.concepts.empty');
  return (
    <SearchSheet
      title={t('curator.fields.conceptId')}
      placeholder={t('curator.concepts.search')}
      options={options}
      nullLabel={t('curator.notSet')}
      emptyNotice={{ icon: 'lightbulb-off-outline', message: emptyMessage }}
      {...props}
    />
  );
}
