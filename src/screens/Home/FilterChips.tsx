import { useTranslation } from 'react-i18next';

import { ChipGroup } from '../../components/ChipGroup';
import { useUrgentValue } from '../../components/useUrgentValue';
import { TITLE_FILTERS, type TitleFilter } from '../../domain/titleFilters';

interface FilterChipsProps {
  value: TitleFilter;
  onChange: (filter: TitleFilter) => void;
}

export function FilterChips({ value, onChange }: FilterChipsProps) {
  const { t } = useTranslation();
  const [selectedFilter, selectFilter] = useUrgentValue(value, onChange);
  return (
    <ChipGroup
      label={t('home.filterLabel')}
      overflow="scroll"
      options={TITLE_FILTERS.map((filter) => ({
        value: filter,
        label: t(`home.filters.${filter}`),
      }))}
      value={selectedFilter}
      onChange={selectFilter}
    />
  );
}
