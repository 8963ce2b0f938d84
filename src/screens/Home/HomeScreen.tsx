import { useScrollToTop } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import { useCallback, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';

import { List } from '../../components/List';
import { Screen } from '../../components/Screen';
import type { Title } from '../../domain/catalog';
import type { TitleFilter } from '../../domain/titleFilters';
import { selectPublishedTitles, syncCatalog, useAppSelector } from '../../store';
import { sizes } from '../../theme';
import { useThunk } from '../shared/useThunk';
import { EmptyCatalog } from './EmptyCatalog';
import { HomeHeader } from './HomeHeader';
import { NoMatches } from './NoMatches';
import { TitleCard } from './TitleCard';
import { COLUMN_GAP, useGridLayout } from './useGridLayout';
import { useVisibleTitles } from './useVisibleTitles';

export function HomeScreen() {
  const [query, setQuery] = useState('');
  const [filter, setFilter] = useState<TitleFilter>('all');
  const titles = useVisibleTitles(query, filter);
  const hasTitles = useAppSelector((state) => selectPublishedTitles(state).length > 0);
  const { columnCount, posterWidth } = useGridLayout();
  const [refreshCatalog, isRefreshing] = useThunk(syncCatalog);
  const listRef = useRef<FlashListRef<Title>>(null);
  useScrollToTop(listRef);

  const renderTitle = useCallback(
    ({ item }: { item: Title }) => <TitleCard title={item} posterWidth={posterWidth} />,
    [posterWidth],
  );

  function showAllTitles() {
    setQuery('');
    setFilter('all');
  }

  return (
    <Screen isScrollable={false}>
      <List
        ref={listRef}
        data={titles}
        numColumns={columnCount}
        keyExtractor={(title) => title.id}
        renderItem={renderTitle}
        contentContainerStyle={styles.grid}
        ListHeaderComponent={
          <HomeHeader
            hasTitles={hasTitles}
            query={query}
            filter={filter}
            onChangeQuery={setQuery}
            onChangeFilter={setFilter}
          />
        }
        ListEmptyComponent={
          hasTitles ? (
            <NoMatches query={query} filter={filter} onReset={showAllTitles} />
          ) : (
            <EmptyCatalog />
          )
        }
        refreshing={isRefreshing}
        onRefresh={() => refreshCatalog()}
      />
    </Screen>
  );
}

// Each cell adds half a column gap on both sides.
const styles = StyleSheet.create({
  grid: { paddingHorizontal: sizes.screenMargin - COLUMN_GAP / 2 },
});
