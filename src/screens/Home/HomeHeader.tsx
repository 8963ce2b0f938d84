import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Chip } from '../../components/Chip';
import { IconButton } from '../../components/IconButton';
import { LargeTitle } from '../../components/LargeTitle';
import { SearchField } from '../../components/SearchField';
import type { TitleFilter } from '../../domain/titleFilters';
import { useStackNavigation } from '../../navigation/useStackNavigation';
import { selectConcepts, selectIsCurator, useAppSelector } from '../../store';
import { spacing } from '../../theme';
import { ContinueCard } from './ContinueCard';
import { FilterChips } from './FilterChips';
import { SyncBanner } from './SyncBanner';
import { COLUMN_GAP } from './useGridLayout';

interface HomeHeaderProps {
  hasTitles: boolean;
  query: string;
  filter: TitleFilter;
  onChangeQuery: (query: string) => void;
  onChangeFilter: (filter: TitleFilter) => void;
}

export function HomeHeader({
  hasTitles,
  query,
  filter,
  onChangeQuery,
  onChangeFilter,
}: HomeHeaderProps) {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const isCurator = useAppSelector(selectIsCurator);
  const hasConcepts = useAppSelector((state) => selectConcepts(state).length > 0);
  return (
    <View style={styles.header}>
      <LargeTitle title={t('common.tabs.Home')}>
        {isCurator && hasTitles && (
          <IconButton
            icon="plus"
            label={t('home.addTitle')}
            onPress={() => navigation.navigate('TitleEditor', {})}
          />
        )}
        {hasConcepts && (
          <Chip
            icon="lightbulb-outline"
            label={t('concepts.title')}
            onPress={() => navigation.navigate('Concepts')}
          />
        )}
      </LargeTitle>
      <SyncBanner hasTitles={hasTitles} />
      {hasTitles && (
        <>
          <SearchField
            placeholder={t('home.searchPlaceholder')}
            value={query}
            onChangeText={onChangeQuery}
          />
          <FilterChips value={filter} onChange={onChangeFilter} />
        </>
      )}
      {query === '' && filter === 'all' && <ContinueCard />}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    gap: spacing.sm,
    paddingHorizontal: COLUMN_GAP / 2,
    paddingTop: spacing.xs,
    paddingBottom: spacing.md,
  },
});
